import { formatPlaceTime } from "./dates";
import { formatMoney } from "./money";

// i18next's own plurals need Intl.PluralRules, which Hermes lacks.
const counted = (t, key, number) =>
  t(number === 1 ? `${key}.one` : `${key}.many`, { number });

export const joinFacts = (facts, separator = " · ") =>
  facts.filter(Boolean).join(separator);

const routeLine = ({ origin, destination, stops, name }, t) => {
  const nameSaysIt = !origin && destination && name.includes(destination);
  return joinFacts([
    !nameSaysIt && joinFacts([origin, destination], " – "),
    stops === 0 && t("card.direct"),
    stops > 0 && counted(t, "card.stops", stops),
  ]);
};

const dateLines = ({ startAt, endAt, origin }, t, language) => {
  if (!startAt) return [];
  const start = formatPlaceTime(startAt, language);
  if (!endAt) return [start];
  const end = formatPlaceTime(endAt, language);
  if (origin) return [start, t("card.return", { end })];
  return [end === start ? start : `${start} – ${end}`];
};

const basisLine = ({ priceBasis }, t) => {
  if (!priceBasis) return "";
  const { kind, nights, guests } = priceBasis;
  if (kind !== "stay") return t(`card.basis.${kind}`);
  return t("card.basis.stay", {
    nights: counted(t, "card.nights", nights),
    guests: counted(t, "card.guests", guests),
  });
};

const taxesLine = ({ extraTaxes }, t, language) =>
  extraTaxes &&
  t("card.extraTaxes", {
    amount: formatMoney(extraTaxes.amount, extraTaxes.currency, language),
  });

/** Words a card or a saved item. What the partner left out gives no line. */
export const describeCard = (card, t, language) => ({
  trip: [routeLine(card, t), ...dateLines(card, t, language)].filter(Boolean),
  terms: [basisLine(card, t), taxesLine(card, t, language)].filter(Boolean),
  caution: card.nearbyDate ? t("card.nearbyDate") : null,
  price:
    card.priceAmount == null
      ? null
      : formatMoney(card.priceAmount, card.currency, language),
  label: t(`card.priceKind.${card.priceKind}`),
});
