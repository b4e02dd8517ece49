import { callbackify } from "node:util";
import rateLimit from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../api-error.js";
import { HOUR } from "../durations.js";

/**
 * Limits each network address (each /64, for IPv6) on routes that set
 * `config.rateLimit`. The counts live in the database, under keyed hashes.
 */
export default fastifyPlugin(async (app, { counters, keyedHash }) => {
  const count = callbackify(async (route, address, windowMs) => {
    const name = `network:${keyedHash("network", route, address)}`;
    const { hits, msLeft } = await counters.hit(name, windowMs);
    return { current: hits, ttl: msLeft };
  });

  class DatabaseStore {
    constructor({ routeInfo }) {
      this.route = routeInfo?.url;
    }
    child(options) {
      return new DatabaseStore(options);
    }
    incr(address, done, windowMs) {
      count(this.route, address, windowMs, done);
    }
  }

  await app.register(rateLimit, {
    global: false,
    // After validation, so that junk neither costs a write nor locks out a hotel.
    hook: "preHandler",
    timeWindow: HOUR,
    store: DatabaseStore,
    errorResponseBuilder: () => new ApiError("too_many_requests"),
  });
});
