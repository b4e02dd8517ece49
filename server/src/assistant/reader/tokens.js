import { fold } from "../../places/index.js";

const PIECES = new RegExp(
  [
    String.raw`(?<clock>\d{1,2}[:h]\d{2})`,
    String.raw`(?<numeric>\d{1,4}(?:[/.]\d{1,4}){1,2}|\d{1,4}-\d{1,2}-\d{2,4})`,
    String.raw`(?<digits>\d+)(?<suffix>(?:st|nd|rd|th|er|[°º])(?!\p{L}))?`,
    String.raw`(?<initials>\p{L}\. ?\p{L}(?:\.|(?![\p{L}'’])))`,
    String.raw`(?<letters>\p{L}[\p{L}\p{M}]*)`,
    String.raw`(?<dash>->|[→>–—]|(?<=[\d ])-|-(?=\d))`,
    String.raw`(?<symbol>[$€£¥&+])`,
    String.raw`(?<stop>[.!?\n])`,
    String.raw`(?<pause>[,;:(])`,
  ].join("|"),
  "giu",
);

// A full stop after one of these does not end the sentence.
const ABBREVIATION = /^(\d+|st|ft|mt|s|dr|sept?|oct|nov|dec|jan|feb|apr|aug)$/;

/** Most words are plain already, and folding is the slow part of loading the lists. */
export const foldWord = (word) => (/^[a-z]+$/.test(word) ? word : fold(word));

function wordOf({ letters, initials, dash, digits }, raw) {
  if (letters) return foldWord(letters);
  if (initials) return fold(initials).replaceAll(" ", "");
  return dash ? "-" : (digits ?? raw);
}

function kindOf(groups) {
  if (groups.digits) return groups.suffix ? "ordinal" : "number";
  return ["clock", "numeric"].find((kind) => groups[kind]) ?? "word";
}

/**
 * Splits text into folded words and figures. Punctuation becomes `sentence`
 * and `afterPause`. `capital` is set only where the writer chose a capital.
 */
export function tokenize(text) {
  const tokens = [];
  const hasLowerCase = text !== text.toUpperCase();
  let sentence = 0;
  let afterPause = false;
  for (const { 0: raw, groups, index } of text.matchAll(PIECES)) {
    const previous = tokens.at(-1);
    if (groups.stop || groups.pause) {
      afterPause = true;
      const abbreviated = raw === "." && ABBREVIATION.test(previous?.word);
      if (groups.stop && !abbreviated) sentence += 1;
      continue;
    }
    const cased = hasLowerCase && raw.length > 1 && /^\p{Lu}/u.test(raw);
    tokens.push({
      word: wordOf(groups, raw),
      kind: kindOf(groups),
      start: index,
      end: index + raw.length,
      capital: cased && previous?.sentence === sentence,
      upper: cased && raw === raw.toUpperCase(),
      sentence,
      afterPause,
    });
    afterPause = false;
  }
  return tokens;
}
