import { PartnerError } from "./partner-error.js";

export const FAILURES_BEFORE_REST = 4;
export const REST_MS = 20_000;

/**
 * Gives `guard(call)`, which refuses at once while the partner has asked for
 * a pause or keeps failing. After a rest, one call at a time tries it again.
 */
export function createBreaker(now) {
  let failures = 0;
  let pausedUntil = 0;
  let onTrial = false;

  function record(error) {
    // One traveller's odd search must not turn prices off for everyone.
    if (error.requestAtFault) return;
    failures += 1;
    const rest = failures >= FAILURES_BEFORE_REST ? REST_MS : 0;
    const pause = Math.max(rest, error.pauseMs ?? 0);
    pausedUntil = Math.max(pausedUntil, now() + pause);
  }

  return async function guard(call) {
    if (onTrial || now() < pausedUntil) throw new PartnerError("paused");
    const isTrial = failures >= FAILURES_BEFORE_REST;
    onTrial = isTrial;
    try {
      const result = await call();
      failures = 0;
      return result;
    } catch (error) {
      record(error);
      throw error;
    } finally {
      if (isTrial) onTrial = false;
    }
  };
}
