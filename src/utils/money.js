import { phoneLocale } from "./locale";

// The phone's region refines the interface language, but never replaces it.
const numberLocale = (language) => {
  const locale = phoneLocale();
  return locale.startsWith(`${language}-`) ? locale : language;
};

/** "€142" and "€142.50" in English; "142 €" and "142,50 €" in Italian. */
export const formatMoney = (amount, currency, language) =>
  new Intl.NumberFormat(numberLocale(language), {
    style: "currency",
    currency,
    ...(Number.isInteger(amount) && {
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
  }).format(amount);
