import {
  isQualifier,
  placeByCode,
  placeName,
  placesNear,
  resolvePlace,
} from "../../places/index.js";
import { has, indexBefore, isUntagged, joinSpans } from "./spans.js";

const CUES = ["from", "to", "in", "near", "via", "here", "between", "for"];
const VERBS = ["leave", "arrive", "go", "instead", "correction"];
const LONGEST_UNKNOWN_NAME = 5;
const MOST_TYPO_LOOKUPS = 6;
const LARGE_CITY = 100_000;

const isMajor = (place) =>
  place.kind !== "city" || place.wellKnown || place.population >= LARGE_CITY;

const isNameLike = (span) =>
  isUntagged(span) && (span.capital || !span.ordinary);

const isAddressWord = (span) =>
  isUntagged(span) ||
  has(span, "otherTopic", "subject", "spot") ||
  [span.tags.category, span.tags.thing].includes("hotel");

function surroundings(spans, at) {
  const [previous, next] = [spans[at - 1], spans[at + 1]];
  const cue =
    spans[indexBefore(spans, at, ["hesitation", "article", "copula"])];
  const afterArticle = has(previous, "article") && previous !== cue;
  const closesRoute = has(previous, "to") && spans[at - 2]?.tags.place?.known;
  return {
    cued: has(cue, ...CUES),
    hinted:
      has(cue, ...VERBS, "category", "place") ||
      has(next, "to", "category") ||
      (next && !next.ordinary && placeByCode(next.words)),
    afterArticle,
    // In "in nice hotels" and "to split the cost" the word is not a place.
    modifies:
      !(closesRoute && next?.words !== "the") &&
      next?.sentence === spans[at].sentence &&
      !next.afterPause &&
      (has(next, "category", "thing") ||
        next.words === "the" ||
        (isUntagged(next) && next.ordinary && !next.places)),
    alone: spans.every(
      (span, index) =>
        index === at ||
        !isUntagged(span) ||
        (span.upper && placeByCode(span.words)),
    ),
    opensRoute: has(next, "to") && spans[at + 2]?.places !== undefined,
  };
}

/** Is a span that spells a place name meant as one? The commoner the word, the more it takes. */
function isMeant(span, around, language) {
  const [place] = span.places;
  const { cued, hinted, modifies, afterArticle, alone, opensRoute } = around;
  if (!isUntagged(span)) {
    const isTime = has(span, "month", "weekday", "holiday", "spot", "own");
    if (place.kind === "country" && (span.upper || afterArticle))
      return !isTime;
    return span.capital && cued && !afterArticle && !isTime && isMajor(place);
  }
  if (place.kind === "country" && span.words.includes(" ")) return true;
  if (!span.ordinary) return cued || hinted || alone || isMajor(place);
  if (span.capital) return isMajor(place) || (cued && !modifies);
  const isOwnName =
    placeName(place, language.code).length === span.words.length;
  const isTerminus = ["station", "airport"].includes(place.kind);
  if (isTerminus && span.words.length > 6) return cued || hinted;
  if (!isOwnName) return false;
  if (!isMajor(place)) {
    return cued && !modifies && !afterArticle && place.population > 15_000;
  }
  const isPlain = span.words.includes(" ") || language.listHasNames;
  if (isPlain && place.wellKnown) return true;
  if (modifies) return false;
  if (afterArticle) return cued && place.kind === "country";
  return cued || opensRoute || (place.wellKnown && (hinted || alone));
}

function nameRun(spans, at, fits) {
  const run = [];
  for (const span of spans.slice(at, at + LONGEST_UNKNOWN_NAME)) {
    const isBreak = span.afterPause || span.places?.[0].wellKnown;
    if (!fits(span) || (run.length > 0 && isBreak && !span.ordinary)) break;
    run.push(span);
  }
  return run;
}

/** "Paris, Texas" and "Portland OR", but not "Portland or Seattle". */
function qualifierLength(candidates, spans, at) {
  const skip = spans[at]?.words === "in" && spans[at + 1]?.places ? 1 : 0;
  const span = spans[at + skip];
  if (!span) return 0;
  const isLast = spans[at + skip + 1]?.sentence !== span.sentence;
  const isWord = !isUntagged(span) || (span.ordinary && !span.places);
  if (isWord && !span.upper && !(span.afterPause && isLast)) return 0;
  if (span.sentence !== spans[at - 1].sentence) return 0;
  return candidates.some((place) => isQualifier(place, span.words))
    ? skip + 1
    : 0;
}

function knownPlace(spans, at, candidates, wordsOf) {
  const length = qualifierLength(candidates, spans, at + 1);
  const name = wordsOf([spans[at]]);
  return {
    length: length + 1,
    text: length ? `${name}, ${wordsOf([spans[at + length]])}` : name,
    known: candidates[0],
  };
}

function placeAt(spans, at, { language, wordsOf, lookups, wantsRide }) {
  const span = spans[at];
  if (has(span, "sight")) {
    const text = span.tags.sight;
    return { length: 1, text, known: resolvePlace(text, {}), isSight: true };
  }
  const namesHotel =
    span.tags.category === "hotel" &&
    spans[at + 1] &&
    isUntagged(spans[at + 1]);
  const mayOpenAddress =
    wantsRide && (namesHotel || has(span, "otherTopic", "subject"));
  if (!span.places && !isUntagged(span) && !span.corrected && !mayOpenAddress)
    return null;
  if (has(spans[at + 1], "airline") || spans[at - 1]?.words === "air") {
    return null;
  }
  const around = surroundings(spans, at);
  const run = nameRun(spans, at, isNameLike);
  if (span.places && isMeant(span, around, language)) {
    const found = knownPlace(spans, at, span.places, wordsOf);
    const startsLongerName =
      around.cued && run.length > found.length && !isMajor(span.places[0]);
    // "the Hanover Hotel" need not be in Hanover.
    const isLoose = around.afterArticle && has(spans[at + 1], "category");
    if (!startsLongerName) return { ...found, isLoose };
  }
  const coded = placeByCode(span.words);
  const isPointedAt = around.cued || around.hinted || around.alone;
  const isCode =
    !span.ordinary ||
    (/^[A-Z]+$/.test(wordsOf([span])) && (span.upper || spans.length === 1));
  if (coded && isPointedAt && isCode) {
    return { length: 1, text: span.words.toUpperCase(), known: coded };
  }
  if (isPointedAt && run.length > 0 && lookups.left-- > 0) {
    const name = run.map(({ words }) => words).join(" ");
    const near = placesNear(name).filter((place) =>
      place.keys.some((key) => key[0] === name[0]),
    );
    if (near.length > 0 && name.length > 4) {
      return { length: run.length, text: name, known: near[0] };
    }
  }
  const address =
    around.cued && wantsRide ? nameRun(spans, at, isAddressWord) : [];
  if (address.length > run.length) {
    return { length: address.length, text: wordsOf(address), isAddress: true };
  }
  const isOnlyName =
    around.alone &&
    (around.hinted || !spans.some((other) => has(other, "place")));
  if (run.length > 0 && (around.cued || isOnlyName || around.opensRoute)) {
    return { length: run.length, text: wordsOf(run), isLoose: !around.cued };
  }
  // "to the opera house" is an address for a taxi, and nothing for a flight.
  const words = around.cued ? nameRun(spans, at, isUntagged) : [];
  if (words.length === 0) return null;
  return { length: words.length, text: wordsOf(words), isAddress: true };
}

/** Gives a `place` tag to each span that is meant as a place, known to the table or not. */
export function markPlaces(spans, { text, language, answersRide }) {
  const settings = {
    language,
    wordsOf: (run) => text.slice(run[0].start, run.at(-1).end),
    wantsRide:
      answersRide || spans.some(({ tags }) => tags.category === "transfer"),
    lookups: { left: MOST_TYPO_LOOKUPS },
  };
  const marked = [...spans];
  for (let at = 0; at < marked.length; at += 1) {
    const place = placeAt(marked, at, settings);
    if (!place) continue;
    const covered = marked.slice(at, at + place.length);
    marked.splice(at, place.length, joinSpans(covered, { place }));
  }
  return marked;
}
