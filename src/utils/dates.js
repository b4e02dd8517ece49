import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enUS } from "date-fns/locale/en-US";
import { it } from "date-fns/locale/it";
import { parseISO } from "date-fns/parseISO";

const MONTH_NAMES = { en: enUS, it };

const formatWithYearIfNeeded = (date, pattern, language) =>
  format(date, isSameYear(date, Date.now()) ? pattern : `${pattern} yyyy`, {
    locale: MONTH_NAMES[language],
  });

/** The phone's own date for an instant: "6 Jan". */
export const formatDay = (instant, language) =>
  formatWithYearIfNeeded(new Date(instant), "d MMM", language);

/**
 * A date, or date and clock time, at the place itself: "Wed 12 May, 06:05".
 * The clock never passes through Date, where the phone's zone could shift it.
 */
export const formatPlaceTime = (local, language) => {
  const [day, clock] = local.split("T");
  const date = formatWithYearIfNeeded(parseISO(day), "EEE d MMM", language);
  return clock ? `${date}, ${clock.slice(0, 5)}` : date;
};

/** Rounds up, so that a countdown never shows zero while there is time left. */
export const timeUntil = (instant, now) => {
  const minutes = Math.max(1, Math.ceil((new Date(instant) - now) / 60_000));
  return { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
};
