import { attempt, bounded, createTimer } from "../guards";

const START_CHECK_MS = 3000;
const SLACK_MS = 4000;
// About twice a voice's usual pace.
const MS_PER_CHARACTER = 130;
// A digit or an ideograph is a whole syllable or more.
const SLOW_CHARACTERS = /[\d\u2e80-\ud7af]/g;

function timeLimit(text, rate) {
  const slow = text.match(SLOW_CHARACTERS)?.length ?? 0;
  return SLACK_MS + ((text.length + 2 * slow) * MS_PER_CHARACTER) / rate;
}

/**
 * Speaks one piece of text. `outcome` resolves with "finished", "cancelled",
 * "failed", or "refused" when the engine would not begin.
 */
export function startUtterance(engine, text, options, { voiceIsGone, hush }) {
  const watchdog = createTimer();
  const startCheck = createTimer();
  let started = false;
  let ended = false;
  let abandoned = false;
  let resolve;
  const outcome = new Promise((settle) => (resolve = settle));

  function end(how) {
    ended = true;
    watchdog.clear();
    startCheck.clear();
    resolve(how);
  }

  function abandon(how) {
    if (!ended) {
      // Marked first, because iOS reports a stop as a finish.
      abandoned = true;
      end(how);
      hush();
    }
  }

  watchdog.set(timeLimit(text, options.rate), () => abandon("failed"));
  // iOS throws on a voice that was removed, where no caller can catch it.
  startCheck.set(START_CHECK_MS, async () => {
    if ((await bounded(voiceIsGone, SLACK_MS, false)) && !started) {
      abandon("refused");
    }
  });
  attempt(
    () =>
      engine.speak(text, {
        ...options,
        onStart() {
          started = true;
          startCheck.clear();
          // Text queued while the engine started up outlives a stop.
          if (abandoned) {
            hush();
          }
        },
        onDone: () => end("finished"),
        onStopped: () => abandon("cancelled"),
        onError: () => abandon(started ? "failed" : "refused"),
      }),
    () => abandon("refused"),
  );

  return { outcome, cancel: () => abandon("cancelled") };
}
