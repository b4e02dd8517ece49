import countryToCurrency from "country-to-currency";
import { cached } from "./wording/formats.js";

const DEFAULT_CURRENCY = "USD";

const dayFormat = cached(
  (timeZone) =>
    new Intl.DateTimeFormat("en", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    }),
);

/** The traveller's own date, as YYYY-MM-DD. */
export function todayIn(timeZone, now) {
  const parts = dayFormat(timeZone).formatToParts(now);
  const { year, month, day } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${year}-${month}-${day}`;
}

/** What a locale settles: the currency, and whether English dates read "May 12". */
export const habitsOf = cached((locale) => {
  const { region } = new Intl.Locale(locale).maximize();
  return {
    currency: countryToCurrency[region] ?? DEFAULT_CURRENCY,
    monthFirst: ["US", "CA", "PH"].includes(region),
  };
});
