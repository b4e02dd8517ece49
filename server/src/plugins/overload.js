import { EventEmitter, once } from "node:events";
import underPressure from "@fastify/under-pressure";
import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../api-error.js";
import { SECOND } from "../durations.js";

/** On close, refuses new requests and waits for the open ones. */
function drainOnClose(app) {
  const events = new EventEmitter();
  let open = 0;
  let closing = false;

  app.addHook("onRequest", async (request, reply) => {
    if (closing) {
      reply.header("connection", "close");
      throw new ApiError("overloaded");
    }
    if (reply.raw.destroyed) return;
    open += 1;
    reply.raw.once("close", () => {
      open -= 1;
      if (open === 0) events.emit("drained");
    });
  });

  app.addHook("preClose", async () => {
    closing = true;
    if (open > 0) await once(events, "drained");
  });
}

export default fastifyPlugin(async (app) => {
  drainOnClose(app);
  await app.register(underPressure, {
    maxEventLoopDelay: 2 * SECOND,
    sampleInterval: 5 * SECOND,
    pressureHandler: async () => {
      throw new ApiError("overloaded");
    },
  });
});
