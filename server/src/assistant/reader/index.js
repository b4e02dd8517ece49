import { markAddresses } from "./addresses.js";
import { applyGrammar } from "./grammar/index.js";
import { detectLanguage, expectedLanguage } from "./language.js";
import { remember } from "./memory.js";
import { markPersonNames } from "./person-names.js";
import { longestPhrase } from "./phrase-book.js";
import { markPlaces } from "./place-names.js";
import { tagSpans } from "./spans.js";
import { tokenize } from "./tokens.js";
import { readTurn } from "./turn.js";

const ISO_DAY = /^\d{4}-\d{2}-\d{2}$/;
const ISO_MONTH = /^\d{4}-\d{2}$/;

/** The fields that an assistant's message asks for, in order. */
function questionsIn(text, language) {
  if (!text.includes("?") && /\d/.test(text)) return [];
  const tokens = tokenize(text);
  const asked = [];
  for (let at = 0; at < tokens.length;) {
    const phrase = longestPhrase(language.questions, tokens, at);
    if (phrase) asked.push(phrase.tags.asks);
    at += phrase?.length ?? 1;
  }
  return asked;
}

function readMessage(text, lastReply, state, { today, locale }) {
  const tokens = tokenize(text);
  const hints = { conversation: state.language, locale, text };
  const language = detectLanguage(tokens, hints);
  if (!language) {
    const { code } = expectedLanguage(hints);
    return { intent: "unknownLanguage", searches: [], language: code };
  }
  const tagged = markAddresses(tagSpans(tokens, language), text);
  const phrases = applyGrammar(tagged, { language, locale });
  const asked = lastReply ? questionsIn(lastReply, language) : [];
  const answersRide =
    state.searches.some(({ category }) => category === "transfer") &&
    asked.some((field) => ["origin", "destination"].includes(field));
  const spans = markPlaces(markPersonNames(phrases, asked), {
    text,
    language,
    answersRide,
  });
  const turn = readTurn(spans, state, { text, asked, today, locale });
  return { ...turn, language: language.code };
}

// A context comes back from the phone, so its dates may be anything.
const withSaneDates = (search) => ({
  ...search,
  startDate: ISO_DAY.test(search.startDate) ? search.startDate : null,
  endDate: ISO_DAY.test(search.endDate) ? search.endDate : null,
  month: ISO_MONTH.test(search.month) ? search.month : null,
});

const replyText = (turn) => (turn?.role === "assistant" ? turn.text : null);

/** A reply's context says what a message meant; without one the message is read again. */
function recall(history, settings) {
  let state = { searches: [] };
  for (const [at, { role, text, context }] of history.entries()) {
    if (context) {
      const searches = context.searches.map(withSaneDates);
      state = remember(state, { searches, language: context.language });
    } else if (role === "user" && !history[at + 1]?.context?.searches.length) {
      const lastReply = replyText(history[at - 1]);
      state = remember(state, readMessage(text, lastReply, state, settings));
    }
  }
  return state;
}

/** Reads a traveller's message, in the light of the conversation, into a plan. */
export function readSentence({ text, history = [], today, locale }) {
  const settings = { today, locale };
  const { language, intent, searches } = readMessage(
    text,
    replyText(history.at(-1)),
    recall(history, settings),
    settings,
  );
  return {
    language,
    reply: null,
    intent,
    searches: searches.map((search) => ({
      ...search,
      nights: search.startDate ? null : search.nights,
    })),
  };
}
