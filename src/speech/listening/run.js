import { attempt, createTimer } from "../guards";

const START_LIMIT_MS = 3000;
const END_LIMIT_MS = 500;
// An old run's events trail its end by up to about 50 ms.
const SETTLE_MS = 60;

/**
 * One recognition attempt, from the engine's start to its last event.
 *
 * `onEnd(error)` comes once, unless the run is aborted. Results may still
 * follow it. `onSettled` comes when the engine is free for another run.
 */
export function startRun({ engine, sharesEvents }, options, handlers) {
  const timer = createTimer();
  let markClosed;
  const closed = new Promise((resolve) => (markClosed = resolve));
  let ready = false;
  let stopped = false;
  let over = false;
  let aborted = false;
  let error = null;
  let foreignEndDue = false;
  let subscriptions = [];

  const abortEngine = () => attempt(() => engine.abort());
  const stopEngine = () => attempt(() => engine.stop(), cutOff);

  function drain(ms) {
    timer.set(ms, () => {
      markClosed();
      handlers.onSettled();
    });
  }

  function end(drainMs) {
    drain(drainMs);
    if (!over) {
      over = true;
      handlers.onEnd(error);
    }
  }

  function cutOff() {
    if (!over) {
      end(END_LIMIT_MS);
      abortEngine();
    }
  }

  function fail(code) {
    error ??= code;
    cutOff();
  }

  const listeners = {
    start() {
      if (over) {
        // The microphone opened after the run was given up.
        abortEngine();
      } else if (!ready) {
        ready = true;
        if (!error) {
          timer.clear();
        }
        if (stopped) {
          stopEngine();
        } else {
          handlers.onReady();
        }
      }
    },
    result(event) {
      const { transcript, confidence } = event?.results?.[0] ?? {};
      if (aborted || typeof transcript !== "string") {
        return;
      }
      const result = { text: transcript, isFinal: event.isFinal, confidence };
      if (handlers.isLeftover(result, ready)) {
        return;
      }
      if (!ready) {
        listeners.start();
      }
      handlers.onResult(result);
    },
    error(event) {
      if (event?.error === "aborted") {
        // A phone answers every abort with this error, and then an end.
        foreignEndDue = sharesEvents && !over;
      } else if (event?.error === "interrupted") {
        // At once, or a release before the end event would send a fragment.
        fail(event.error);
      } else if (!over && !error) {
        error = event?.error ?? "unknown";
        timer.set(END_LIMIT_MS, cutOff);
      }
    },
    end() {
      if (foreignEndDue) {
        foreignEndDue = false;
      } else if (sharesEvents && !over && !stopped) {
        // This end may be an older run's, with this one still recording.
        cutOff();
      } else {
        markClosed();
        end(SETTLE_MS);
      }
    },
  };

  timer.set(START_LIMIT_MS, () => fail("never-started"));
  attempt(
    () => {
      subscriptions = Object.entries(listeners).map(([name, listener]) =>
        engine.addListener(name, listener),
      );
      return engine.start(options);
    },
    () => fail("never-started"),
  );

  return {
    closed,
    stop() {
      stopped = true;
      stopEngine();
    },
    abort() {
      aborted = true;
      if (!over) {
        over = true;
        drain(END_LIMIT_MS);
        abortEngine();
      }
    },
    unsubscribe() {
      subscriptions.forEach((entry) => attempt(() => entry.remove()));
    },
  };
}
