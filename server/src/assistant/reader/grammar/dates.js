import { rule } from "./rewrite.js";

const DAY = "ordinal|number";

function dayOf(tags) {
  const day = tags.ordinal ?? tags.number;
  return day >= 1 && day <= 31 ? day : undefined;
}

const dated = (tags, rest) =>
  dayOf(tags) && { date: { day: dayOf(tags), ...rest } };

const weeksAhead = (tags) => (tags.next ? 1 : 0);

function numericDate([{ numeric }], { monthFirst, language }) {
  const parts = numeric.split(/\D/).map(Number);
  if (parts[0] > 1900) {
    return { date: { year: parts[0], month: parts[1], day: parts[2] } };
  }
  const isDecimal = parts.length === 2 && numeric.includes(".");
  if (isDecimal && !language.cardinalDays) return null;
  const [first, second, year] = parts;
  const startsWithMonth = second > 12 || (monthFirst && first <= 12);
  const [month, day] = startsWithMonth ? [first, second] : [second, first];
  if (month < 1 || month > 12) return null;
  return dated(
    { number: day },
    { month, year: year < 100 ? 2000 + year : year },
  );
}

/** "the 8th" and "il tre" are days; "the first train" and "the two of us" are not. */
function loneDay([tags], { before, after, language }) {
  if (after.category || after.ticket || after.unit) {
    if (!tags.digits || !before.dayArticle) return null;
  }
  if (tags.ordinal && tags.digits) return dated(tags);
  if (!before.dayArticle && !before.weekday) return null;
  if (!tags.ordinal)
    return (tags.digits || language.cardinalDays) && dated(tags);
  const ends = ["end", "to", "until", "and", "at", "for", "from", "in", "with"];
  return ends.some((tag) => after[tag]) && dated(tags);
}

function monthAlone([{ month }], { before, after }) {
  const cues = ["in", "for", "of", "to", "from", "this", "next", "instead"];
  const isCued = cues.some((tag) => before[tag]) || before.partOfMonth;
  // English "may" is more often a verb.
  return (month !== 5 || isCued || after.end) && { date: { month } };
}

const isOnlyWeekday = ({ date }) => date.weekday && !date.day;

export const dateRules = [
  rule("numeric", (captured, around) =>
    around.before.at ? null : numericDate(captured, around),
  ),
  rule("this|next unit", ([which, { unit }]) => periodOf(which, unit)),
  rule("unit next", ([{ unit }, which]) => periodOf(which, unit)),
  rule("weekOfMonth month", ([{ weekOfMonth }, { month }]) => ({
    date: { day: weekOfMonth * 7 - 6, month },
  })),
  rule("month dayArticle? ordinal", ([{ month }, , day], { before, after }) => {
    const takenByEarlierDay = before.ordinal || before.of;
    return !takenByEarlierDay && !after.month && dated(day, { month });
  }),
  rule(`${DAY} of? month`, ([day, , { month }], { before, after }) => {
    // In "for 2 May 12" the month belongs to the second number.
    const isParty = before.for && !day.ordinal && dayOf(after);
    return !isParty && dated(day, { month });
  }),
  rule(`month dayArticle? ${DAY}`, ([{ month }, , day]) =>
    dated(day, { month }),
  ),
  rule(`${DAY} of|in? article? monthsAhead`, ([day, , , { monthsAhead }]) =>
    dated(day, { monthsAhead }),
  ),
  rule(
    "month of? number",
    ([{ month }, , { number }]) =>
      number > 1900 && { date: { month, year: number } },
  ),
  rule("month", monthAlone),
  rule("monthsAhead", ([{ monthsAhead }]) => ({ date: { monthsAhead } })),
  rule("holiday", ([{ holiday }]) => ({ date: { holiday } })),
  rule(
    "date of? number",
    ([{ date }, , { number: year }]) =>
      year > 1900 && year < 2200 && { date: { ...date, year } },
  ),
  rule(DAY, loneDay),
  rule("weekday of|in? article? weeksAhead", ([{ weekday }, , , week]) => ({
    date: { weekday, weeksAhead: week.weeksAhead },
  })),
  rule("weeksAhead on? weekday", ([week, , { weekday }]) => ({
    date: { weekday, weeksAhead: week.weeksAhead },
  })),
  rule("this|next? weekday next?", ([which, { weekday }, trailing]) => ({
    date: {
      weekday,
      fromToday: Boolean(which.this || which.next || trailing.next),
      mayBeToday: Boolean(which.this),
    },
  })),
  rule("this|next? weekend next?", ([which, , trailing]) => ({
    date: { weekend: weeksAhead(which) || weeksAhead(trailing) },
  })),
  rule(
    "weeksAhead",
    ([week]) => week.weeksAhead > 0 && { date: { weekday: 1, weeksAhead: 1 } },
  ),
  rule("daysAhead", ([{ daysAhead }]) => ({ date: { daysAhead } })),
  // "Friday the 14th" and "the weekend of 12 May" are one date each.
  rule("date of|on? dayArticle? date", ([first, , , second]) => {
    if (first.date.weekend !== undefined && second.date.day) {
      return { date: { ...second.date, weekend: 0 } };
    }
    if (isOnlyWeekday(first) === isOnlyWeekday(second)) return null;
    return isOnlyWeekday(first) ? second : first;
  }),
];

/** The bare number in "12 to 15 May" or "May 12-15" is a day too. */
export const rangeRules = [
  rule(`${DAY} to|until|and dayArticle? date`, ([day, , , { date }]) =>
    date.day && dayOf(day)
      ? { date: { day: dayOf(day) }, lastDate: date }
      : null,
  ),
  rule(`date to|until|and dayArticle? ${DAY}`, ([first, link, , day]) => {
    const isRange =
      first.date.day && !link.for && (!link.and || dayOf(day) > first.date.day);
    return isRange && dayOf(day) && { ...first, lastDate: { day: dayOf(day) } };
  }),
];

function periodOf(which, unit) {
  if (unit === "week") return { weeksAhead: weeksAhead(which) };
  if (unit === "month") return { monthsAhead: weeksAhead(which) };
  return null;
}
