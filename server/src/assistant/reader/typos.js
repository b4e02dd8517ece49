const SHORTEST_WORD = 5;

const withOneLetterLess = (word) =>
  Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

/**
 * Returns a look-up from a misspelling to the tags of its keyword. Two words
 * are one slip apart when dropping a letter from either or both makes them equal.
 */
export function typoFinder(tagsByKeyword) {
  const index = new Map();
  for (const [word, tags] of tagsByKeyword) {
    if (word.length < SHORTEST_WORD) continue;
    for (const form of [word, ...withOneLetterLess(word)]) {
      if (!index.has(form)) index.set(form, { initial: word[0], tags });
    }
  }
  return (word) => {
    if (word.length < SHORTEST_WORD - 1 || word.length > 20) return undefined;
    return [word, ...withOneLetterLess(word)]
      .map((form) => index.get(form))
      .find((entry) => entry?.initial === word[0])?.tags;
  };
}
