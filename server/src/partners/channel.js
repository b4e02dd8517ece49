import { LRUCache } from "lru-cache";
import { createBreaker } from "./breaker.js";
import { fetchJson } from "./http.js";

const MAX_CACHED_REPLIES = 2000;
const MAX_CACHED_CHARACTERS = 16_000_000;

function createCache(ttl, now) {
  return new LRUCache({
    ttl,
    ttlResolution: 0,
    perf: { now },
    max: MAX_CACHED_REPLIES,
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (reply) => JSON.stringify(reply).length,
  });
}

/**
 * The line to one priced source. Gives `ask(request)`, which resolves with
 * what the source's `unwrap` made of the reply. Identical requests in flight
 * share one call, and replies are kept only if the source sets `cacheMs`.
 */
export function createChannel(source, { log, ...transport }) {
  const guard = createBreaker(transport.now);
  const cache = source.cacheMs && createCache(source.cacheMs, transport.now);
  const inFlight = new Map();

  async function call(request) {
    try {
      return source.unwrap(await fetchJson(request, transport));
    } catch (error) {
      log.warn(
        { partner: source.name, reason: error.reason },
        "A partner call failed",
      );
      throw error;
    }
  }

  async function callOnce(key, request) {
    try {
      const reply = await guard(() => call(request));
      cache?.set(key, reply);
      return reply;
    } finally {
      inFlight.delete(key);
    }
  }

  return async function ask(request) {
    const key = JSON.stringify(request);
    const cached = cache?.get(key);
    if (cached) return cached;
    if (!inFlight.has(key)) inFlight.set(key, callOnce(key, request));
    return inFlight.get(key);
  };
}
