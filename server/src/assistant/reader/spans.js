import { MAX_NAME_WORDS, placesNamed } from "../../places/index.js";
import { longestPhrase } from "./phrase-book.js";

/** One span covering several, with new tags. */
export function joinSpans(spans, tags) {
  const words = spans.map((span) => span.words).join(" ");
  const { start, sentence, afterPause, capital, upper } = spans[0];
  const { end } = spans.at(-1);
  return { words, start, end, sentence, afterPause, capital, upper, tags };
}

/** Does the span exist and carry one of the tags? */
export const has = (span, ...tags) =>
  span !== undefined && tags.some((tag) => span.tags[tag] !== undefined);

export const isUntagged = (span) => Object.keys(span.tags).length === 0;

/** Index of the nearest earlier span of the sentence that has none of `skipped`, or -1. */
export function indexBefore(spans, at, skipped) {
  const earliest = Math.max(0, at - 6);
  for (let index = at - 1; index >= earliest; index -= 1) {
    if (spans[index].sentence !== spans[at].sentence) break;
    if (!has(spans[index], ...skipped)) return index;
  }
  return -1;
}

function longestPlaceName(tokens, at) {
  let found = null;
  let name = "";
  for (const [offset, token] of tokens
    .slice(at, at + MAX_NAME_WORDS)
    .entries()) {
    if (offset > 0 && token.sentence !== tokens[at].sentence) break;
    name += offset > 0 ? ` ${token.word}` : token.word;
    const places = placesNamed(name);
    if (places.length > 0) found = { length: offset + 1, places };
  }
  return found;
}

function figureTags({ kind, word }) {
  if (kind === "clock") return { time: true };
  if (kind === "numeric") return { numeric: word };
  return { [kind]: Number(word), digits: true };
}

/** "the valley" and "the airport" (code THE) are places too, but rarely meant as such. */
function hidesKeywords(name, covered, language) {
  const [place] = name.places;
  if (place.kind === "country") return false;
  if (place.kind !== "airport" && place.population > 50000) return false;
  return (
    !covered.slice(1).some((token) => token.capital) &&
    covered.every(({ word }) => language.book.next.get(word)?.tags)
  );
}

function spanAt(tokens, at, language) {
  const phrase = longestPhrase(language.book, tokens, at);
  if (!phrase && tokens[at].kind !== "word") {
    return { length: 1, tags: figureTags(tokens[at]) };
  }
  const name = longestPlaceName(tokens, at);
  if (!name || name.length < phrase?.length) {
    return phrase ?? { length: 1, tags: {} };
  }
  if (name.length === phrase?.length) return { ...phrase, ...name };
  const covered = tokens.slice(at, at + name.length);
  const isHiding = phrase && hidesKeywords(name, covered, language);
  return isHiding ? phrase : { ...name, tags: {} };
}

/**
 * Covers the tokens with the longest known phrases and place names. A span's
 * `places` are only candidates: the place stage decides whether one is meant.
 */
export function tagSpans(tokens, language) {
  const spans = [];
  for (let at = 0; at < tokens.length;) {
    const { length, tags, places } = spanAt(tokens, at, language);
    const covered = tokens.slice(at, at + length);
    const parts = covered.map((token) => ({ ...token, words: token.word }));
    const span = joinSpans(parts, tags);
    span.places = places;
    span.ordinary = covered.every(({ word }) => language.ranks.has(word));
    if (isUntagged(span) && !places && !span.ordinary && !span.capital) {
      span.tags = language.correctTypo(span.words) ?? tags;
      span.corrected = span.tags !== tags;
    }
    spans.push(span);
    at += length;
  }
  return spans;
}
