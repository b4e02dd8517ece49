import fastifyPlugin from "fastify-plugin";
import { MINUTE } from "../durations.js";

/** Deletes expired rows. Queries ignore them anyway, so a missed turn is safe. */
export default fastifyPlugin(async (app, { stores }) => {
  async function sweep() {
    try {
      for (const store of stores) await store.sweep();
    } catch (err) {
      app.log.error({ err }, "Expired rows were not swept");
    }
  }

  const timer = setInterval(sweep, MINUTE).unref();
  app.decorate("sweep", sweep);
  app.addHook("onReady", sweep);
  app.addHook("preClose", async () => clearInterval(timer));
});
