import { beginsWith, dropWords, plainWordsOf } from "../words";

// Counted from the microphone opening to the first words.
const ECHO_WINDOW_MS = 1500;
const REACTION_MS = 700;
// This many of the reply's words in a row are no coincidence.
const TELLING_WORDS = 3;
const ENDS_IN_CHOICE = /\s(or|o|oppure|ou|oder)\s[^.!?]*\?$/i;

/** How many of the first words heard are the last words spoken. */
function overlap(heard, spoken) {
  for (let count = Math.min(heard.length, spoken.length); count > 0; count--) {
    if (beginsWith(heard, spoken.slice(-count))) {
      return count;
    }
  }
  return 0;
}

/**
 * Returns a function that takes the reply's own ending off a transcript, given
 * how long the microphone has been open. "Milan" still answers "Rome or Milan?".
 */
export function createEchoFilter(spokenText) {
  const spoken = plainWordsOf(spokenText);
  let firstHeardMs = null;
  let alone = { count: 0, atMs: 0 };
  let confirmed = 0;

  const couldAnswer = (count) =>
    ENDS_IN_CHOICE.test(spokenText)
      ? count <= TELLING_WORDS
      : count < TELLING_WORDS &&
        spokenText.endsWith("?") &&
        firstHeardMs > REACTION_MS;

  return (text, openMs) => {
    firstHeardMs ??= openMs;
    if (firstHeardMs > ECHO_WINDOW_MS) {
      return text;
    }
    const heard = plainWordsOf(text);
    // The very last word is the one most often clipped.
    const clipped = overlap(heard, spoken.slice(0, -1));
    const count =
      overlap(heard, spoken) || (clipped >= TELLING_WORDS ? clipped : 0);
    if (couldAnswer(count)) {
      return text;
    }
    if (count === heard.length) {
      alone = { count, atMs: openMs };
      return "";
    }
    // "Lisbon hotels" runs on from its first word. An echo is followed by a gap.
    if (alone.count === count && openMs - alone.atMs >= REACTION_MS) {
      confirmed = count;
    }
    alone = { count: 0, atMs: 0 };
    return count >= TELLING_WORDS || count === confirmed
      ? dropWords(text, count)
      : text;
  };
}
