#!/usr/bin/env node
import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { ANSWER_DEADLINE_MS } from "./routes/chat.js";
import { loadEnvironment, readSettings } from "./settings.js";

try {
  const env = readSettings(loadEnvironment());
  const app = await buildApp({ env });
  await app.listen({ port: env.PORT, host: env.HOST });

  closeWithGrace(
    { delay: ANSWER_DEADLINE_MS + 1000, logger: app.log },
    async ({ err }) => {
      if (err) app.log.fatal({ err }, "Stopping after an unexpected error");
      await app.close();
    },
  );

  const unearning = app.partners.unearning();
  if (unearning.length > 0) {
    console.log(`These categories earn no commission: ${unearning.join(", ")}`);
  }
  const host = env.HOST.includes(":") ? `[${env.HOST}]` : env.HOST;
  console.log(`Listening on http://${host}:${app.server.address().port}`);
} catch (error) {
  console.error(`Cannot start. ${error.message}`);
  process.exit(1);
}
