import {
  MAX_NAME_WORDS,
  placeByCode,
  placesNamed,
} from "../../places/index.js";
import {
  internationalBook,
  LANGUAGES,
  OTHER_LANGUAGES,
} from "./languages/index.js";
import { longestPhrase } from "./phrase-book.js";

const OWN_WORD_VOTE = 6;
const CONVERSATION_VOTE = 3;
const LOCALE_VOTE = 1;
// Declining costs the traveller a message, so another language must lead clearly.
const OTHER_LANGUAGE_HANDICAP = 7;

function vote(language, { word, beforePlace }) {
  // The "a" of "hotel a Prato" is in every language, but says where only in some.
  const tags = beforePlace && language.book?.next.get(word)?.tags;
  if (tags?.in || tags?.to) return OWN_WORD_VOTE + CONVERSATION_VOTE;
  if (language.ownWords.has(word)) return OWN_WORD_VOTE;
  const rank = language.ranks.get(word);
  return rank ? Math.min(OWN_WORD_VOTE, Math.log(40000 / rank)) : 0;
}

function placeNameLength(tokens, at) {
  if (tokens[at].upper && placeByCode(tokens[at].word)) return 1;
  const words = tokens.slice(at, at + MAX_NAME_WORDS).map(({ word }) => word);
  for (let length = words.length; length > 0; length -= 1) {
    const [place] = placesNamed(words.slice(0, length).join(" "));
    if (!place) continue;
    if (length > 1) return length;
    const isKeyword = LANGUAGES.some(({ book }) => book.next.has(words[0]));
    const isSmall = place.kind === "city" && place.population < 100000;
    return isKeyword || (isSmall && !tokens[at].capital) ? 0 : 1;
  }
  const isWord = LANGUAGES.some(({ ownWords }) => ownWords.has(words[0]));
  return !isWord && placeByCode(words[0]) ? 1 : 0;
}

/** Place names and words such as "hotel" belong to every language. */
function tellingWords(tokens) {
  const words = [];
  for (let at = 0; at < tokens.length;) {
    const place = placeNameLength(tokens, at);
    const neutral =
      place || longestPhrase(internationalBook, tokens, at)?.length;
    if (place && at > 1 && words.at(-1)?.at === at - 1) {
      words.at(-1).beforePlace = !LANGUAGES[0].ranks.has(tokens[at].word);
    }
    if (!neutral && tokens[at].kind === "word")
      words.push({ ...tokens[at], at });
    at += neutral || 1;
  }
  return words;
}

function isMostlyOtherScript(words) {
  const other = words.filter(({ word }) => /[^\p{Script=Latin}]/u.test(word));
  return other.length * 2 > words.length;
}

/** The language to fall back on: the conversation's, the locale's, or English. */
export function expectedLanguage({ conversation, locale }) {
  const named = (code) => LANGUAGES.find((language) => language.code === code);
  return named(conversation) ?? named(locale.split("-")[0]) ?? LANGUAGES[0];
}

/** One of LANGUAGES, or null for a language that the reader does not know. */
export function detectLanguage(tokens, hints) {
  const words = tellingWords(tokens);
  if (isMostlyOtherScript(words)) return null;
  const expected = expectedLanguage(hints);
  const headStart = (language) => {
    if (!language.code) return -OTHER_LANGUAGE_HANDICAP;
    if (language !== expected) return 0;
    return hints.conversation ? CONVERSATION_VOTE : LOCALE_VOTE;
  };
  // A request opens in its own language; titles and names from another come later, in capitals.
  const weightOf = (token) => {
    if (token.at === 0) return 2;
    return token.capital ? 0.2 : 1;
  };
  let best = { score: -Infinity };
  for (const language of [...LANGUAGES, ...OTHER_LANGUAGES]) {
    const score = words.reduce(
      (sum, token) => sum + vote(language, token) * weightOf(token),
      headStart(language) +
        (language.marks?.test(hints.text) ? OWN_WORD_VOTE : 0),
    );
    if (score > best.score) best = { score, language };
  }
  return best.language.code ? best.language : null;
}
