import { dateRules, rangeRules } from "./dates.js";
import { countRules, loosePartyRules } from "./party.js";
import { durationRules, looseTimeRules, measureRules } from "./quantities.js";
import { rewrite } from "./rewrite.js";

const RULES = [
  ...measureRules,
  ...durationRules,
  ...countRules,
  ...dateRules,
  ...looseTimeRules,
  ...rangeRules,
  ...loosePartyRules,
];

const MONTH_FIRST_LOCALES = /^en(-(US|CA|PH|PR)\b|$)/i;

/** The locale's order, unless a date such as 15/4 shows the traveller's own. */
function writesMonthFirst(spans, language, locale) {
  for (const { tags } of spans) {
    const [first, second] = tags.numeric?.split("/").map(Number) ?? [];
    if (second > 12) return true;
    if (second && first > 12) return false;
  }
  return language.code === "en" && MONTH_FIRST_LOCALES.test(locale);
}

/** Joins spans into dates, lengths of stay, times, amounts and head counts. */
export function applyGrammar(spans, { language, locale }) {
  const monthFirst = writesMonthFirst(spans, language, locale);
  return rewrite(spans, RULES, { language, monthFirst });
}
