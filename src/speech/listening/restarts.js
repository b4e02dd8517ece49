const AT_ONCE_MS = 1000;
const MAX_ENDING_AT_ONCE = 5;
const MAX_WORDLESS = 20;
const BACK_OFF_MS = 150;
// Apple ends a server run near 60 s, and reports that as an error.
const CAPPED_AFTER_MS = 50000;

const ORDINARY = ["no-speech", "speech-timeout", "client", "busy"];

// Trying again cannot mend these.
const LASTING = {
  "not-allowed": "denied",
  "service-not-allowed": "setUp",
  "language-not-supported": "language",
  interrupted: "interrupted",
};

const PASSING = {
  network: "network",
  "audio-capture": "audio",
  "too-many-requests": "throttled",
};

/** Why a stopped run heard nothing. Most errors are the stop's own doing. */
export const causeAfterStop = (error) =>
  error === "network" ? PASSING.network : (LASTING[error] ?? null);

/**
 * Judges each run that ends unasked: `{failure}` to give up, or `{waitMs}`
 * before the next run.
 */
export function createRestartPolicy() {
  let endedAtOnce = 0;
  let wordless = 0;
  let retried = false;

  return ({ error, heardWords, lastedMs }) => {
    if (LASTING[error]) {
      return { failure: LASTING[error] };
    }
    if (error && !ORDINARY.includes(error) && lastedMs < CAPPED_AFTER_MS) {
      if (heardWords || retried) {
        return { failure: PASSING[error] ?? "stalled" };
      }
      retried = true;
    } else if (heardWords) {
      retried = false;
    }
    wordless = heardWords ? 0 : wordless + 1;
    endedAtOnce = !heardWords && lastedMs < AT_ONCE_MS ? endedAtOnce + 1 : 0;
    return endedAtOnce >= MAX_ENDING_AT_ONCE || wordless >= MAX_WORDLESS
      ? { failure: "stalled" }
      : { waitMs: endedAtOnce * BACK_OFF_MS };
  };
}
