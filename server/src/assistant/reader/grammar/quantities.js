import { rule } from "./rewrite.js";

const DAYS_IN = { night: 1, day: 1, week: 7, fortnight: 14, month: 30 };

const countOf = (tags) => tags.number ?? 1;
const daysOf = (count, { unit }) => countOf(count) * DAYS_IN[unit];
const money = ({ currency }) => ({ money: currency, preference: true });
const time = () => ({ time: true });

/** Numbers that are neither a day nor a party, taken out of the way first. */
export const measureRules = [
  rule("number|numeric|one magnitude and? number?", () => ({ number: 1000 })),
  rule("number|numeric currency", ([, name]) => money(name)),
  rule("currency number|numeric", ([name]) => money(name)),
  rule("in currency", ([, name]) => money(name)),
  // "10 GB" still speaks of an eSIM.
  rule("number|numeric to? measure", ([, , { thing }]) =>
    thing ? { thing } : { preference: true },
  ),
  rule("pastHour number oclock?", time),
  rule("number|numeric|time oclock", time),
  rule(
    "number time",
    ([hour], { before }) => before.at && !hour.digits && time(),
  ),
];

/** Clock times that look like a bare number until the dates are known. */
export const looseTimeRules = [
  rule("number|numeric number? in|of? article? daypart", time),
  rule("at number|numeric number?", time),
];

export const durationRules = [
  rule("number|one to? more? unit later|earlier", ([count, , , unit, way]) => ({
    shift: daysOf(count, unit) * (way.later ? 1 : -1),
  })),
  rule("later|earlier of|for? number|one unit", ([way, , count, unit]) => ({
    shift: daysOf(count, unit) * (way.later ? 1 : -1),
  })),
  rule("number|one unit fromNow", ([count, unit]) => ({
    date: { daysAhead: daysOf(count, unit) },
  })),
  rule(
    "within number|one unit",
    ([, count, unit]) =>
      unit.unit !== "night" && { date: { daysAhead: daysOf(count, unit) } },
  ),
  rule("number|one? more number? unit", ([count, , inner, unit]) => ({
    extension: daysOf(inner.number ? inner : count, unit),
  })),
  rule("number|one unit more|fewer", ([count, unit, way]) => ({
    extension: daysOf(count, unit) * (way.more ? 1 : -1),
  })),
  // "a day tour" and "$90 a night" give no length of stay.
  rule("number|one to? unit", ([count, , unit], { before, after }) => {
    const isRate = before.money || (!count.number && after.category);
    if (isRate) return { filler: true };
    return { nights: daysOf(count, unit), inDays: unit.unit === "day" };
  }),
];
