// Days are YYYY-MM-DD strings and the arithmetic is in UTC, so the server's own
// time zone plays no part. "31 February" is passed on for the checks to flag.

import { DAY } from "../../durations.js";

const SATURDAY = 6;

const pad = (number, width = 2) => String(number).padStart(width, "0");
const isoDay = (year, month, day) =>
  `${pad(year, 4)}-${pad(month)}-${pad(day)}`;
const partsOf = (date) => date.split("-").map(Number);

function timeOf(date) {
  const [year, month, day] = partsOf(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date, days) {
  const moved = new Date(timeOf(date) + days * DAY);
  return isoDay(
    moved.getUTCFullYear(),
    moved.getUTCMonth() + 1,
    moved.getUTCDate(),
  );
}

export const daysBetween = (first, last) =>
  (timeOf(last) - timeOf(first)) / DAY;

const weekdayOf = (date) => new Date(timeOf(date)).getUTCDay() || 7;
const exists = (date) => addDays(date, 0) === date;

function dayInMonth(date, monthsAhead, day) {
  const [year, month] = partsOf(date);
  const index = year * 12 + month - 1 + monthsAhead;
  return isoDay(Math.floor(index / 12), (index % 12) + 1, day);
}

const firstFrom = (earliest, candidates) =>
  candidates.find((date) => date >= earliest && exists(date)) ??
  candidates.find((date) => date >= earliest) ??
  earliest;

const weekdayFrom = (earliest, weekday) =>
  addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7);

/** Gauss's rule for Western Easter, valid from 1900 to 2099. */
function easter(year) {
  const moon = (19 * (year % 19) + 24) % 30;
  const lateMoon = moon === 29 || (moon === 28 && year % 19 > 10);
  return weekdayFrom(addDays(isoDay(year, 3, 22), moon - Number(lateMoon)), 7);
}

/** A holiday is "12-25", "easter+1", or "11-22/4": the first Thursday from 22 November. */
function holidayIn(year, holiday) {
  if (holiday.startsWith("easter")) {
    return addDays(easter(year), Number(holiday.slice("easter".length)));
  }
  const [monthAndDay, weekday] = holiday.split("/");
  const date = `${pad(year, 4)}-${monthAndDay}`;
  return weekday ? weekdayFrom(date, Number(weekday)) : date;
}

function yearly(said, earliest) {
  const dayIn = (year) =>
    said.holiday
      ? holidayIn(year, said.holiday)
      : isoDay(year, said.month, said.day);
  if (said.year) return dayIn(said.year);
  const [year] = partsOf(earliest);
  return firstFrom(earliest, [year, year + 1].map(dayIn));
}

const isYearly = (said) => said.holiday || (said.month && said.day);

/** Days that do not depend on the rest of the trip. */
function fixedDay(said, today) {
  if (said.daysAhead !== undefined) return addDays(today, said.daysAhead);
  if (isYearly(said)) return yearly(said, today);
  if (said.day && said.monthsAhead !== undefined) {
    return dayInMonth(today, said.monthsAhead, said.day);
  }
  if (said.weeksAhead !== undefined) {
    const date = addDays(
      today,
      said.weekday - weekdayOf(today) + 7 * said.weeksAhead,
    );
    return date < today ? addDays(date, 7) : date;
  }
  return null;
}

const monthly = (day, earliest) =>
  firstFrom(
    earliest,
    [0, 1, 2].map((ahead) => dayInMonth(earliest, ahead, day)),
  );

const latest = (first, second) => (first > second ? first : second);

export const isWholeMonth = (said) =>
  !said.day && (said.month !== undefined || said.monthsAhead !== undefined);

/** The next such month, as YYYY-MM. */
export function resolveMonth(said, today) {
  const first = said.month
    ? yearly({ ...said, day: 1 }, dayInMonth(today, 0, 1))
    : dayInMonth(today, said.monthsAhead, 1);
  return first.slice(0, 7);
}

/** Saturday and Sunday, or what is left of them. */
export function resolveWeekend(said, { today, around }) {
  const isNamed = said.day || said.holiday;
  const day = isNamed ? resolveStart(said, { today, around }) : today;
  const saturday = addDays(day, SATURDAY - weekdayOf(day) + 7 * said.weekend);
  return { startDate: latest(saturday, today), endDate: addDays(saturday, 1) };
}

/** `around` is the day the trip was on so far: "the 14th" and "Friday" stay near it. */
export function resolveStart(said, { today, around }) {
  const fixed = fixedDay(said, today);
  if (fixed) return fixed;
  if (said.day) {
    const sameMonth = around && dayInMonth(around, 0, said.day);
    return sameMonth >= today ? sameMonth : monthly(said.day, today);
  }
  if (around && !said.fromToday && daysBetween(today, around) > 7) {
    return weekdayFrom(addDays(around, -3), said.weekday);
  }
  return weekdayFrom(addDays(today, said.mayBeToday ? 0 : 1), said.weekday);
}

export function resolveEnd(said, { today, start }) {
  const from = latest(start ?? today, today);
  if (isYearly(said)) {
    // "20 Dec to 10 Jan" crosses the new year; "15 May to 12 May" is a slip.
    const afterStart = yearly(said, from);
    if (daysBetween(from, afterStart) < 300) return afterStart;
  }
  const fixed = fixedDay(said, today);
  if (fixed) return fixed;
  if (said.day) return monthly(said.day, from);
  return weekdayFrom(addDays(from, 1), said.weekday);
}

/** The first day of "3 to 7 March", which takes its month from the last. */
export function resolveStartBefore(day, lastSaid, today) {
  const last = fixedDay(lastSaid, today);
  if (!last) return null;
  return dayInMonth(last, day > partsOf(last)[2] ? -1 : 0, day);
}
