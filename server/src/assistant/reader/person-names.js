import { has, isUntagged } from "./spans.js";

const LONGEST_NAME = 2;
const CUES = "from to in near here between for instead correction".split(" ");

const isNameWord = (span) =>
  span !== undefined && isUntagged(span) && (span.capital || !span.ordinary);

/** How many spans after "my name is" or "I am" spell the speaker's name. */
function nameLength(spans, at) {
  let length = 0;
  while (length < LONGEST_NAME) {
    const span = spans[at + length];
    if (!isNameWord(span) || span.afterPause) break;
    length += 1;
  }
  // "This is Rome to Paris" names nobody.
  return has(spans[at + length], "to", "bound") ? 0 : length;
}

/**
 * Keeps "Sydney Clark" from becoming a route. A name follows an introduction,
 * or answers a question that has nothing to do with places ("Which airline?").
 */
export function markPersonNames(spans, asked) {
  const isAside = asked.length > 0 && asked.every((field) => field === "aside");
  const hasNoPlace = isAside && !spans.some((span) => has(span, ...CUES));
  let nameEnd = 0;
  return spans.map((span, at) => {
    if (has(span, "introduces")) nameEnd = at + 1 + nameLength(spans, at + 1);
    const isName = isUntagged(span) && (at < nameEnd || hasNoPlace);
    return isName ? { ...span, places: undefined, tags: { name: true } } : span;
  });
}
