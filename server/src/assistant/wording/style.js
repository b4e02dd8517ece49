import { joinWithAnd } from "./formats.js";
import { LANGUAGES } from "./languages/index.js";

/** All that is said in a language that code cannot write. The model translates them in its one call. */
export const FIXED_PHRASES = {
  estimate: "estimate",
  live: "live price",
  from: "from",
  cheapest: "Cheapest",
  results: "Here is your search.",
  prompt: "Tell me where and when you want to travel.",
  unusable: "I could not use that place or date. Could you say it again?",
  noPrices: "Some prices are only on the partner's site.",
  noMore: "I have no more results.",
  sample: "These prices are sample data, not real offers.",
  nearbyDate: "Some fares are for nearby dates.",
};

/**
 * How one answer is worded. It has either `say`, a language that code writes,
 * or `phrases`, the model's translations for any other.
 */
export function styleFor(plan, { today, monthFirst }) {
  const translated = plan.reply || Object.keys(plan.phrases ?? {}).length > 0;
  if (!LANGUAGES[plan.language] && translated) {
    const phrases = { ...FIXED_PHRASES, ...plan.phrases };
    return { language: plan.language, phrases };
  }
  const language = LANGUAGES[plan.language] ? plan.language : "en";
  const say = LANGUAGES[language];
  return { language, say, and: joinWithAnd(language), today, monthFirst };
}
