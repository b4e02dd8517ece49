import Fastify, { LogController } from "fastify";
import { createAccounts } from "./accounts/accounts.js";
import { createSessions } from "./accounts/sessions.js";
import { createSignIn } from "./accounts/sign-in.js";
import { createAssistant } from "./assistant/index.js";
import { createCounters } from "./db/counters.js";
import { openDatabase } from "./db/index.js";
import { createKeyedHash } from "./keyed-hash.js";
import { loggerOptions } from "./logger.js";
import { createMailer } from "./mail/mailer.js";
import { createPartners } from "./partners/index.js";
import authentication from "./plugins/authentication.js";
import errorReplies, { replyWithError } from "./plugins/error-replies.js";
import networkLimits from "./plugins/network-limits.js";
import openApi from "./plugins/open-api.js";
import overload from "./plugins/overload.js";
import preview from "./plugins/preview.js";
import securityHeaders from "./plugins/security-headers.js";
import sweeper from "./plugins/sweeper.js";
import { createQuota } from "./quota/quota.js";
import accountRoutes from "./routes/account.js";
import chatRoutes from "./routes/chat.js";
import { formats } from "./routes/formats.js";
import healthRoutes from "./routes/health.js";
import signInRoutes from "./routes/sign-in.js";

const MAX_BODY_BYTES = 256 * 1024;

/**
 * `env` comes from `readSettings`. `now` gives the time as a Date, `print`
 * takes lines meant for the terminal, and `logStream` takes the JSON log.
 */
export async function buildApp({
  env,
  now = () => new Date(),
  print = console.log,
  logStream = process.stderr,
  answerDeadlineMs,
}) {
  const app = Fastify({
    logger: loggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: env.TRUST_PROXY,
    frameworkErrors: replyWithError,
    ajv: { customOptions: { coerceTypes: false, formats } },
    // plugins/overload.js lets open requests finish first. That runs in a hook,
    // which the plugin timeout would cut short.
    return503OnClosing: false,
    forceCloseConnections: true,
    pluginTimeout: 0,
  });
  const { log } = app;
  if (env.DATABASE_URL && !env.SECRET) {
    log.warn("SECRET is not set, so this must be the database's only instance");
  }

  const keyedHash = createKeyedHash(env);
  const { db, eraseDeleted } = await openDatabase(env);
  const mailer = await createMailer({ env, log, print });
  const partners = createPartners({ env, log });
  const assistant = createAssistant({ env, log, partners });
  app.decorate("db", db);
  app.decorate("partners", partners);
  app.addHook("onClose", async () => {
    mailer.close();
    await Promise.all([assistant.close(), partners.close(), db.destroy()]);
  });

  const counters = createCounters({ db, now });
  const accounts = createAccounts({ db, eraseDeleted, now });
  const sessions = createSessions({ db, now });
  const shared = { db, counters, keyedHash, now };
  const signIn = createSignIn({ ...shared, accounts, sessions, mailer });
  const quota = createQuota({
    ...shared,
    serviceModelCalls: env.MODEL_CALLS_PER_DAY,
  });

  await app.register(errorReplies);
  await app.register(securityHeaders, { production: env.production });
  await app.register(overload);
  await app.register(openApi);
  await app.register(authentication, { sessions });
  await app.register(networkLimits, { counters, keyedHash });
  await app.register(sweeper, { stores: [counters, sessions, signIn, quota] });

  await app.register(healthRoutes);
  await app.register(signInRoutes, {
    signIn,
    codeRequestsPerHour: env.CODE_REQUESTS_PER_HOUR,
  });
  await app.register(accountRoutes, { accounts, sessions, quota });
  await app.register(chatRoutes, {
    assistant,
    quota,
    now,
    maxOpenChats: env.MAX_OPEN_CHATS,
    deadlineMs: answerDeadlineMs,
  });
  if (!env.production) await app.register(preview, { root: env.PREVIEW_DIR });
  return app;
}
