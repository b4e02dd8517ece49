import { LRUCache } from "lru-cache";

/** Building an Intl formatter costs far more than using one. The bound is there because keys come from requests. */
export function cached(build) {
  const cache = new LRUCache({
    max: 500,
    memoMethod: (_key, _stale, { context }) => build(...context),
  });
  return (...context) => cache.memo(context.join(" "), { context });
}

const calendarNames = cached((language) => {
  const names = (options, length, dateAt) => {
    const format = new Intl.DateTimeFormat(language, {
      ...options,
      timeZone: "UTC",
    });
    return Array.from({ length }, (_, index) => format.format(dateAt(index)));
  };
  return {
    // 2023 began on a Sunday, which is day 0.
    weekdays: names({ weekday: "long" }, 7, (day) =>
      Date.UTC(2023, 0, 1 + day),
    ),
    months: names({ month: "long" }, 12, (month) => Date.UTC(2023, month)),
  };
});

/** The words of a YYYY-MM-DD or YYYY-MM date. The year is null when it is today's. */
export function dateParts(iso, { language, today, monthFirst }) {
  const date = new Date(iso);
  const { weekdays, months } = calendarNames(language);
  return {
    weekday: weekdays[date.getUTCDay()],
    day: date.getUTCDate(),
    month: months[date.getUTCMonth()],
    year: iso.slice(0, 4) === today.slice(0, 4) ? null : date.getUTCFullYear(),
    monthFirst,
  };
}

const moneyFormat = cached(
  (language, currency) =>
    new Intl.NumberFormat(language, {
      style: "currency",
      currency,
      currencyDisplay: "name",
      trailingZeroDisplay: "stripIfInteger",
    }),
);

/** "142 euros": a voice reads the name more reliably than the symbol. */
export function spokenMoney(amount, currency, language) {
  return moneyFormat(language, currency).format(amount);
}

/** A function that joins items with the language's "and". */
export const joinWithAnd = cached((language) => {
  // British English has no comma before "and".
  const format = new Intl.ListFormat(language === "en" ? "en-GB" : language);
  return (items) => format.format(items);
});
