import { readSentence } from "../../src/assistant/reader/index.js";

export const TODAY = "2027-01-06"; // A Wednesday.

/** Reads the last message, with the earlier ones as history that has no context. */
export function read(messages, { locale = "en-GB" } = {}) {
  const turns = [messages]
    .flat()
    .map((turn) => (turn.role ? turn : { role: "user", text: turn }));
  const { text } = turns.pop();
  return readSentence({ text, history: turns, today: TODAY, locale });
}

export const assistant = (text, context) => ({
  role: "assistant",
  text,
  context,
});

/** The plan's searches without their empty fields. */
export const searchesOf = (messages, options) =>
  read(messages, options).searches.map((search) =>
    Object.fromEntries(
      Object.entries(search).filter(([, value]) => value !== null),
    ),
  );
