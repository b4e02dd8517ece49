import { createTimer } from "../guards";
import { createEchoFilter } from "./echo";

// How long each way of listening waits before any words, and after the last.
// A held button waits for its release.
const PATIENCE = {
  handsFree: { beforeMs: 8000, afterMs: 2000 },
  latched: { beforeMs: 30000, afterMs: 30000 },
};
// A television in the room never pauses.
const LONGEST_MS = 90000;

/** The clock of one spell of listening, and its guard against echo. */
export function createListeningTurn({ mode, justSpoken, onPause, onNothing }) {
  const timer = createTimer();
  const withoutEcho = justSpoken ? createEchoFilter(justSpoken) : null;
  let patience = PATIENCE[mode];
  let openedAt = Date.now();
  let heardWords = false;

  function wait() {
    if (!patience) {
      return;
    }
    const openMs = Date.now() - openedAt;
    if (heardWords) {
      timer.set(Math.min(patience.afterMs, LONGEST_MS - openMs), onPause);
    } else {
      timer.set(patience.beforeMs - openMs, onNothing);
    }
  }

  wait();
  return {
    opened() {
      openedAt = Date.now();
      wait();
    },
    /** Returns the traveller's own words. */
    hear(text) {
      const own = withoutEcho ? withoutEcho(text, Date.now() - openedAt) : text;
      heardWords = own !== "";
      wait();
      return own;
    },
    stopClock() {
      patience = null;
      timer.clear();
    },
  };
}
