import { once } from "node:events";
import { ApiError } from "../api-error.js";
import { ModelError } from "../assistant/errors.js";
import { SECOND } from "../durations.js";
import { chatSchema, HISTORY_TURNS } from "./chat-schema.js";

// The app waits 30 s, and must find its refund made by then.
export const ANSWER_DEADLINE_MS = 28 * SECOND;
const MAX_NESTING = 32;

const nestsDeeperThan = (depth, value) =>
  typeof value === "object" &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some((inner) => nestsDeeperThan(depth - 1, inner)));

async function trimText({ body }) {
  if (typeof body?.text === "string") body.text = body.text.trim();
}

function readMessage(body) {
  const history = body.history.slice(-HISTORY_TURNS);
  // `context` may be anything, and deep enough JSON overflows the stack.
  if (nestsDeeperThan(MAX_NESTING, history)) {
    throw new ApiError("invalid_request", {
      message: "body/history is nested too deeply",
    });
  }
  return { ...body, history, locale: new Intl.Locale(body.locale).baseName };
}

/** Gives a signal that aborts at the deadline, or when the caller hangs up. */
function whileAwaited(response, deadlineMs) {
  const controller = new AbortController();
  const giveUp = () => controller.abort();
  if (response.destroyed) giveUp();
  const timer = setTimeout(giveUp, deadlineMs).unref();
  response.once("close", () => {
    clearTimeout(timer);
    if (!response.writableEnded) giveUp();
  });
  return controller.signal;
}

export default async function chatRoutes(
  app,
  { assistant, quota, now, maxOpenChats, deadlineMs = ANSWER_DEADLINE_MS },
) {
  async function answerAndSettle(message, charge, signal) {
    const { text, history, timeZone, locale } = message;
    signal.throwIfAborted();
    const answer = await Promise.race([
      once(signal, "abort"),
      assistant.answer({
        text,
        history,
        timeZone,
        locale,
        now: now(),
        useModel: charge.useModel,
        signal,
      }),
    ]);
    signal.throwIfAborted();
    const quotaNow = await quota.settle(charge);
    signal.throwIfAborted();
    return { ...answer, ...quotaNow };
  }

  async function chat({ body, session, log }, reply) {
    const message = readMessage(body);
    const signal = whileAwaited(reply.raw, deadlineMs);
    const charge = await quota.charge(session.accountId, message, {
      wantsModel: assistant.usesModel,
    });
    try {
      return await answerAndSettle(message, charge, signal);
    } catch (error) {
      await quota.refund(charge).catch((err) => {
        log.error({ err }, "A refund must wait for its lease to run out");
      });
      if (signal.aborted) throw new ApiError("model_late");
      if (!(error instanceof ModelError)) throw error;
      throw new ApiError(error.late ? "model_late" : "model_failed");
    }
  }

  let openChats = 0;
  app.post(
    "/chat",
    { schema: chatSchema, preValidation: trimText },
    async (request, reply) => {
      if (openChats >= maxOpenChats) throw new ApiError("overloaded");
      openChats += 1;
      try {
        return await chat(request, reply);
      } finally {
        openChats -= 1;
      }
    },
  );
}
