import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isValid } from "date-fns/isValid";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const write = (date) => lightFormat(date, "yyyy-MM-dd");

export const isDay = (text) => isValid(parseISO(text));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const dayAfter = (day, count) => write(addDays(parseISO(day), count));

/** The days a search covers, as `{from, to}`: its dates, or what is left of its month. */
export function dayRange({ startDate, endDate, month }, today) {
  if (startDate) return { from: startDate, to: endDate ?? startDate };
  if (!month) return null;
  const first = `${month}-01`;
  const to = write(lastDayOfMonth(parseISO(first)));
  return to < today ? null : { from: first < today ? today : first, to };
}
