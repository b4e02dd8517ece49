import { createTimer } from "../guards";
import { causeAfterStop, createRestartPolicy } from "./restarts";
import { createTranscript } from "./transcript";

const FINAL_LIMIT_MS = 2000;
// After a final result, a moment for another piece to follow it.
const LAST_PIECE_MS = 40;
// After an error, a moment for a final result that comes out of order.
const STRAGGLER_MS = 400;

/**
 * One question, over as many runs as the engine needs. It listens until it is
 * stopped or gives up, then calls `onFinal({text, failure})` exactly once.
 */
export function createDictation({ recogniser, os, options, listeners }) {
  const timer = createTimer();
  const finalLimit = createTimer();
  const judge = createRestartPolicy();
  const transcripts = [];
  let running = false;
  let announced = false;
  let stopping = false;
  let done = false;
  let awaitsFinal = false;

  const text = () =>
    transcripts
      .map((transcript) => transcript.text())
      .filter(Boolean)
      .join(" ");

  function cancel() {
    done = true;
    timer.clear();
    finalLimit.clear();
    recogniser.abort();
  }

  function finish(failure = null) {
    if (!done) {
      cancel();
      listeners.onFinal({ text: text(), failure });
    }
  }

  function hear(transcript, result) {
    const before = text();
    // Chrome on Android calls its partial results final, with no confidence.
    const provisional = os === "web" && result.confidence === 0;
    transcript.add(result.text, result.isFinal && !provisional);
    const changed = text() !== before;
    awaitsFinal = !result.isFinal;
    if (stopping && result.isFinal && !provisional) {
      timer.set(LAST_PIECE_MS, finish);
    } else if (stopping && changed) {
      timer.clear();
    }
    if (changed) {
      listeners.onPartial(text());
    }
  }

  function endAfterStop(error) {
    if (text() && !awaitsFinal) {
      finish();
    } else if (error || !text()) {
      timer.set(STRAGGLER_MS, () =>
        finish(text() ? null : causeAfterStop(error)),
      );
    }
  }

  function listen() {
    if (done) {
      return;
    }
    const transcript = createTranscript();
    const startedAt = Date.now();
    transcripts.push(transcript);
    running = true;
    recogniser.open(options, {
      onReady() {
        if (!announced) {
          announced = true;
          listeners.onReady();
        }
      },
      onResult: (result) => !done && hear(transcript, result),
      onEnd(error) {
        running = false;
        if (stopping) {
          endAfterStop(error);
          return;
        }
        const { failure, waitMs } = judge({
          error,
          heardWords: transcript.text() !== "",
          lastedMs: Date.now() - startedAt,
        });
        if (failure) {
          finish(failure);
        } else {
          timer.set(waitMs, listen);
        }
      },
    });
  }

  function stop() {
    if (stopping || done) {
      return;
    }
    stopping = true;
    if (running && !recogniser.isWaiting()) {
      finalLimit.set(FINAL_LIMIT_MS, finish);
      recogniser.stop();
    } else {
      finish();
    }
  }

  return { listen, stop, cancel };
}
