/**
 * Calls into native code, which may throw, reject or never answer.
 * Resolves with `fallback` in each of those cases.
 */
export function bounded(call, limitMs, fallback) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    const settle = (value) => {
      clearTimeout(timer);
      resolve(value);
    };
    new Promise((answer) => answer(call())).then(settle, () =>
      settle(fallback),
    );
  });
}

/** Makes a native call whose answer nobody waits for. */
export function attempt(call, onFailure = () => {}) {
  new Promise((answer) => answer(call())).catch(onFailure);
}

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** One pending timeout: setting it again replaces the last. */
export function createTimer() {
  let id;
  return {
    set(ms, action) {
      clearTimeout(id);
      id = setTimeout(action, ms);
    },
    clear: () => clearTimeout(id),
  };
}
