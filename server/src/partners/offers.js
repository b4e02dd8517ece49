const MAX_NAME_LENGTH = 140;
const MAX_URL_LENGTH = 2000;
const MAX_AMOUNT = 1e10;
const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));

export const isText = (value) => typeof value === "string";

/** The objects in what should be a list of them. */
export const rowsOf = (value) =>
  Array.isArray(value)
    ? value.filter((row) => row && typeof row === "object")
    : [];

/** `{amount, currency}` if a partner's figures make a real price, else null. */
export function moneyOf(amount, currency) {
  const code = isText(currency) ? currency.toUpperCase() : null;
  const isPrice =
    Number.isFinite(amount) && amount >= 0.01 && amount < MAX_AMOUNT;
  return isPrice && CURRENCIES.has(code)
    ? { amount: Math.round(amount * 1000) / 1000, currency: code }
    : null;
}

/** A partner's title, fit to show and to read aloud. Null if nothing is left. */
export function nameOf(title) {
  if (!isText(title)) return null;
  const name = title
    .slice(0, MAX_NAME_LENGTH * 10)
    .toWellFormed()
    .replace(/<\/?[a-z][^<>]*>|(?:https?:\/\/|www\.)\S+/gi, " ")
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, " ")
    .trim();
  const letters = [...name];
  if (letters.length <= MAX_NAME_LENGTH) return name || null;
  return `${letters
    .slice(0, MAX_NAME_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}

/** Whether an address is plain https on the domain or under it. */
export function isOnDomain(address, domain) {
  if (!isText(address) || address.length > MAX_URL_LENGTH) return false;
  // Parsers disagree about backslashes, spaces and user names, so none may appear.
  const host = /^https:\/\/([a-z0-9.-]+)\/[^\s\\\p{Cc}]*$/iu.exec(address)?.[1];
  return (
    URL.canParse(address) && `.${host}`.toLowerCase().endsWith(`.${domain}`)
  );
}

/** Cheapest first. Amounts in different currencies cannot be compared, so they stay apart. */
export function cheapestFirst(offers) {
  const currencies = [...new Set(offers.map((offer) => offer.currency))];
  const group = (offer) => currencies.indexOf(offer.currency);
  const cost = ({ priceAmount, currency, extraTaxes }) =>
    priceAmount + (extraTaxes?.currency === currency ? extraTaxes.amount : 0);
  return offers.toSorted((a, b) => group(a) - group(b) || cost(a) - cost(b));
}

/** The first offer for each address, since Saved tells cards apart by it. */
export function withoutRepeats(offers) {
  const seen = new Set();
  return offers.filter(({ url }) => !seen.has(url) && seen.add(url));
}
