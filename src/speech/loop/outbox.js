import { bounded } from "../guards";

// The app gives up on a request at 30 s. This covers one that never settles.
export const REPLY_LIMIT_MS = 35000;

/** Sends spoken questions one at a time, and loses none that it cannot send. */
export function createOutbox(chat) {
  let inFlight = null;
  let waiting = [];

  function track(request) {
    const own = bounded(() => request, REPLY_LIMIT_MS).then(() => {
      if (inFlight === own) {
        inFlight = null;
        waiting.shift()?.send();
      }
    });
    inFlight = own;
    return request;
  }

  /** Resolves with the reply, or rejects with `{code}`. */
  function sendSpoken(text) {
    return new Promise((resolve, reject) => {
      const send = () => track(chat.send(text, "voice")).then(resolve, reject);
      if (inFlight) {
        waiting.push({ text, send });
      } else {
        send();
      }
    });
  }

  /** Moves the questions that are still waiting to the text field. */
  function withdraw() {
    waiting.forEach(({ text }) => chat.keep(text));
    waiting = [];
  }

  return { track, sendSpoken, withdraw };
}
