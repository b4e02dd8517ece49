/* global TextEncoder -- built into Hermes */
import { bodyWith } from "../failures";
import { paths } from "../paths";

// The backend takes 256 KB. The rest of a request is under 8 KB.
const MAX_HISTORY_BYTES = 240_000;

const newestThatFit = (history) => {
  let bytes = 0;
  let first = history.length;
  while (first > 0) {
    bytes += new TextEncoder().encode(
      JSON.stringify(history[first - 1]),
    ).length;
    if (bytes > MAX_HISTORY_BYTES) break;
    first -= 1;
  }
  return history.slice(first);
};

export const chatCalls = (http) => ({
  ask: (userId, question) =>
    http
      .post(
        paths.chat,
        { ...question, history: newestThatFit(question.history) },
        { userId },
      )
      .then(bodyWith("cards")),

  readQuota: (userId) =>
    http.get(paths.quota, { userId }).then(bodyWith("remaining")),
});
