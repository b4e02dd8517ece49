import { beginsWith, plainWordsOf } from "../words";
import { startRun } from "./run";

// How long a run's words may turn up again, with and without its final result.
const REPEAT_MS = 1000;
const OWED_MS = 6000;

/** Gives the engine to one run at a time, and keeps runs' results apart. */
export function createRecogniser(engine, os) {
  // A phone's events name no run. A browser makes a recogniser for each.
  const sharesEvents = os !== "web";
  let run = null;
  let busy = false;
  let waiting = null;
  let lastHeard = { words: [], until: 0 };

  function isLeftover({ text, isFinal }, ready) {
    const repeats =
      Date.now() < lastHeard.until &&
      beginsWith(plainWordsOf(text), lastHeard.words);
    return sharesEvents && (isFinal ? repeats || !ready : repeats && !ready);
  }

  function begin({ options, handlers }) {
    let heard = false;
    run?.unsubscribe();
    waiting = null;
    busy = true;
    run = startRun({ engine, sharesEvents }, options, {
      ...handlers,
      isLeftover: (result, ready) => !heard && isLeftover(result, ready),
      onResult(result) {
        heard = true;
        lastHeard = {
          words: plainWordsOf(result.text),
          until: Date.now() + (result.isFinal ? REPEAT_MS : OWED_MS),
        };
        handlers.onResult(result);
      },
      onSettled() {
        busy = false;
        if (waiting) {
          begin(waiting);
        }
      },
    });
  }

  return {
    open(options, handlers) {
      waiting = { options, handlers };
      if (!busy) {
        begin(waiting);
      }
    },
    stop: () => run.stop(),
    abort() {
      waiting = null;
      run?.abort();
    },
    isWaiting: () => waiting !== null,
    closed: () => run?.closed,
    unsubscribe: () => run?.unsubscribe(),
  };
}
