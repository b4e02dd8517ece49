import { beginsWith, dropWords, plainWordsOf } from "../words";

const PAUSE_MS = 1000;

/**
 * Some iPhones start the text afresh after a pause, with no final result.
 * A correction keeps most of the words, or at least their number.
 */
function startsAfresh(before, after, paused) {
  const kept = before.filter((word) => after.includes(word)).length;
  const shorter = after.length < before.length;
  if (!paused) {
    // "one hundred and two" may shrink to "102".
    const hasNumber = /\d/.test(after.join(""));
    return shorter && kept === 0 && before.length > 2 && !hasNumber;
  }
  if (shorter) {
    return kept * 2 <= before.length;
  }
  return kept * 2 < before.length && before[0][0] !== after[0][0];
}

/** Joins the results of one recognition run, whichever way they repeat. */
export function createTranscript() {
  const pieces = [];
  let open = "";
  let changedAt = 0;

  function withoutRepeats(text) {
    const words = plainWordsOf(text);
    const known = [pieces.join(" "), pieces.at(-1) ?? ""].map(plainWordsOf);
    const repeated = known.find((opening) => beginsWith(words, opening));
    return dropWords(text, repeated?.length);
  }

  function closePiece() {
    pieces.push(open);
    open = "";
  }

  function add(result, closesPiece) {
    const text = withoutRepeats(result.trim());
    const words = plainWordsOf(text);
    if (words.length === 0) {
      return;
    }
    if (closesPiece) {
      open = text;
      closePiece();
      return;
    }
    // A partial that arrives late says less than what is already known.
    if (beginsWith(plainWordsOf(open || (pieces.at(-1) ?? "")), words)) {
      return;
    }
    const paused = Date.now() - changedAt >= PAUSE_MS;
    if (open && startsAfresh(plainWordsOf(open), words, paused)) {
      closePiece();
    }
    open = text;
    changedAt = Date.now();
  }

  return { add, text: () => [...pieces, open].join(" ").trim() };
}
