import { Agent, request } from "undici";
import { ModelError } from "../errors.js";
import { buildMessages } from "./prompt.js";
import { planSchema, toPlan } from "./schema.js";
import { scrub, scrubName } from "./scrub.js";

// Self-run servers send the model's reasoning beside the answer.
const MAX_RESPONSE_BYTES = 512 * 1024;

const RESPONSE_FORMAT = {
  type: "json_schema",
  json_schema: { name: "travel_plan", strict: true, schema: planSchema },
};

function planIn(completion) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal) throw new ModelError("refusal");
  if (choice?.finish_reason === "length") throw new ModelError("cut off");
  if (choice?.finish_reason === "content_filter") {
    throw new ModelError("refusal");
  }
  if (!choice?.message?.content) throw new ModelError("no content");
  const plan = toPlan(JSON.parse(choice.message.content));
  if (!plan) throw new ModelError("not a plan");
  return plan;
}

function scrubbed({ reply, phrases, searches, ...plan }) {
  const safePhrases = Object.entries(phrases ?? {})
    .map(([name, phrase]) => [name, scrub(phrase)])
    .filter(([, phrase]) => phrase);
  return {
    ...plan,
    searches: searches.map((search) => ({
      ...search,
      origin: scrubName(search.origin),
      destination: scrubName(search.destination),
      keywords: scrubName(search.keywords),
    })),
    reply: scrub(reply),
    phrases: Object.fromEntries(safePhrases),
  };
}

// The original error is left behind: a parser's message quotes the text it choked on.
function toModelError(error, signal) {
  if (error instanceof ModelError) return error;
  if (signal.aborted)
    return new ModelError("no answer in time", { late: true });
  if (error instanceof SyntaxError) return new ModelError("invalid JSON");
  return new ModelError(error.code ?? "connection");
}

/** Reads a message with one chat-completions call. `read` rejects only with ModelError. */
export function createModelReader({ env, log }) {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });
  const headers = {
    "content-type": "application/json",
    ...(env.MODEL_KEY && { authorization: `Bearer ${env.MODEL_KEY}` }),
  };

  async function complete(messages, signal) {
    const { statusCode, body } = await request(
      `${env.MODEL_URL}/chat/completions`,
      {
        method: "POST",
        dispatcher,
        headers,
        signal,
        body: JSON.stringify({
          model: env.MODEL_NAME,
          messages,
          response_format: RESPONSE_FORMAT,
          [env.MODEL_TOKEN_FIELD]: env.MODEL_MAX_TOKENS,
          temperature: env.MODEL_TEMPERATURE,
          store: false,
        }),
      },
    );
    if (statusCode === 200) return body.json();
    await body.dump();
    throw new ModelError(`HTTP ${statusCode}`);
  }

  async function read({ signal, ...message }) {
    const call = new AbortController();
    const giveUp = () => call.abort();
    const timer = setTimeout(giveUp, env.MODEL_TIMEOUT_MS);
    signal?.addEventListener("abort", giveUp);
    try {
      if (signal?.aborted) giveUp();
      const completion = await complete(buildMessages(message), call.signal);
      return scrubbed(planIn(completion));
    } catch (error) {
      const failure = toModelError(error, call.signal);
      log.warn({ reason: failure.reason }, "The model call failed");
      throw failure;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", giveUp);
    }
  }

  return { read, close: () => dispatcher.destroy() };
}
