import { fold } from "../../src/places/fold.js";

const nameOf = (label) => fold(label.split(",")[0]);
const countryOf = (label) => label?.match(/, ([A-Z]{2})$/)?.[1] ?? null;

function fieldMatches(search, field, wanted) {
  if (field.endsWith("Country")) {
    return countryOf(search[field.replace("Country", "")]) === wanted;
  }
  const given = search[field] ?? null;
  const isPlace = field === "origin" || field === "destination";
  if (!isPlace || given === null || wanted === null) return given === wanted;
  return [wanted].flat().some((name) => nameOf(name) === nameOf(given));
}

const allFieldsMatch = (search, expected) =>
  Object.entries(expected).every(([field, wanted]) =>
    fieldMatches(search, field, wanted),
  );

// Order does not count, so each expectation tries every search that is still free.
function pairsUp(searches, [expected, ...rest], matches) {
  if (!expected) return searches.length === 0;
  return searches.some(
    (search, at) =>
      matches(search, expected) &&
      pairsUp(searches.toSpliced(at, 1), rest, matches),
  );
}

/** Marks one answer. A mark is null when the case does not label it. */
export function scoreCase({ expect, language }, answer) {
  if (!expect) return { whollyRight: null, category: null, language: null };
  const expected = [expect].flat().filter((one) => one.category !== null);
  const agrees = (matches) =>
    !answer.error && pairsUp(answer.searches, expected, matches);
  return {
    whollyRight: agrees(allFieldsMatch),
    category: agrees((search, one) => search.category === one.category),
    language: language ? answer.language?.split("-")[0] === language : null,
  };
}

export function rateOf(scores, mark) {
  const marked = scores.filter((score) => score[mark] !== null);
  const right = marked.filter((score) => score[mark]).length;
  return { right, total: marked.length, share: right / marked.length };
}
