import { rule } from "./rewrite.js";

const AGE_LIST = "number and? number? and? number?";
const FARE_CATEGORIES = ["flight", "bus"];

const countOf = (tags) => tags.number ?? 1;
const numbersIn = (captured) => captured.flatMap((tags) => tags.number ?? []);
const isPartySize = ({ number }) => number >= 1 && number < 100;

/** Counts with a noun: run before the dates, so that "May 2 adults" is no date. */
export const countRules = [
  rule(`aged ${AGE_LIST} years?`, (found) => ({ ages: numbersIn(found) })),
  rule(`of ${AGE_LIST} years`, (found) => ({ ages: numbersIn(found) })),
  rule("number to? years", ([{ number }]) => ({ ages: [number] })),
  rule("number|one more people|adult|child", ([count, , who]) => ({
    joining: countOf(count),
    joiningChildren: who.child ? countOf(count) : 0,
  })),
  rule("number|one people|adult|child more", ([count, who]) => ({
    joining: countOf(count),
    joiningChildren: who.child ? countOf(count) : 0,
  })),
  rule("own? number|one quality? adult", ([, count]) => ({
    adults: countOf(count),
  })),
  rule("own? number|one quality? ages? child", ([, count, , { ages }]) => ({
    children: countOf(count),
    ages,
  })),
  rule("own quality? ages? child", ([, , { ages }, { child }]) => ({
    children: child,
    ages,
  })),
  rule("own|one ages", ([, { ages }]) => ages[0] < 18 && { children: 1, ages }),
  rule("own? number quality? companion", ([, { number }]) => ({
    companions: number,
  })),
  rule("own|one quality? companion", ([, , { companion }]) => ({
    companions: companion,
  })),
  rule("number couples", ([{ number }]) => ({ adults: number * 2 })),
  rule("number|one to? people", ([count]) => ({ total: countOf(count) })),
  rule("group of|for|in? number", ([, , size]) =>
    isPartySize(size) ? { total: size.number } : null,
  ),
  rule("number quality? category? room", ([{ number }, , { category }]) => ({
    rooms: number,
    ...(category ? { category } : { thing: "hotel" }),
  })),
];

const QUALITIES = "quality|oneWay|direct|cheapest?";

/** What is left once dates and times have claimed their numbers. */
export const loosePartyRules = [
  rule(
    `number ${QUALITIES} ${QUALITIES} category? ticket|category`,
    ([count, first, second, ...things]) => {
      const [means, noun] = things;
      if (!isPartySize(count)) return null;
      return { ...first, ...second, ...means, ...noun, total: count.number };
    },
  ),
  rule(
    `number ${QUALITIES} ${QUALITIES} category`,
    ([count, first, second, noun]) =>
      FARE_CATEGORIES.includes(noun.category) &&
      isPartySize(count) && {
        ...first,
        ...second,
        ...noun,
        total: count.number,
      },
  ),
  rule("for hedge? number", ([, , size]) =>
    isPartySize(size) ? { total: size.number } : null,
  ),
];
