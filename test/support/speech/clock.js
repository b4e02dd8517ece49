import FakeTimers from "@sinonjs/fake-timers";

// Longer than any chain of promises between two timers.
const PROMISE_TURNS = 30;

async function settlePromises() {
  for (let turn = 0; turn < PROMISE_TURNS; turn++) await null;
}

/** Replaces the timers and the date. `pass(ms)` takes no real time. */
export function installVirtualClock() {
  const clock = FakeTimers.withGlobal(globalThis).install({
    toFake: ["setTimeout", "clearTimeout", "Date"],
  });

  // The library's own tickAsync waits for a real timer between two fake ones.
  async function pass(ms) {
    let arrived = false;
    await settlePromises();
    clock.setTimeout(() => (arrived = true), ms);
    while (!arrived) {
      clock.next();
      await settlePromises();
    }
  }

  return {
    pass,
    reset: () => clock.reset(),
    pending: () => clock.countTimers(),
    uninstall: () => clock.uninstall(),
  };
}

/** Gives each test of a file a new virtual clock. */
export function withVirtualClock() {
  const clock = {};
  beforeEach(() => {
    Object.assign(clock, installVirtualClock());
  });
  afterEach(() => clock.uninstall());
  return clock;
}
