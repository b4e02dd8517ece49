import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { cleanHistory } from "../../src/assistant/context.js";
import { emptySearch } from "../../src/assistant/plan.js";
import { readSentence } from "../../src/assistant/reader/index.js";

const KEY = "stand-in-model-key";
const BANNED_KEYWORDS = ["allOf", "not", "if"];

/** The ways in which a schema breaks the vendors' strict-mode rules. */
export function strictSchemaFaults(schema, path = "root", depth = 1) {
  const faults = BANNED_KEYWORDS.filter((word) => word in schema).map(
    (word) => `${path} uses ${word}`,
  );
  if (depth === 1 && schema.type !== "object") faults.push("root is no object");
  if (depth > 10) faults.push(`${path} is nested too deeply`);
  if ([schema.type].flat().includes("object")) {
    if (schema.additionalProperties !== false) {
      faults.push(`${path} allows other properties`);
    }
    for (const [name, inner] of Object.entries(schema.properties ?? {})) {
      if (!schema.required?.includes(name)) {
        faults.push(`${path}.${name} is not required`);
      }
      faults.push(...strictSchemaFaults(inner, `${path}.${name}`, depth + 1));
    }
  }
  for (const inner of [schema.items ?? [], schema.anyOf ?? []].flat()) {
    faults.push(...strictSchemaFaults(inner, path, depth + 1));
  }
  return faults;
}

function requestFaults({ messages, response_format: format, ...body }) {
  const { name = "", strict, schema = {} } = format?.json_schema ?? {};
  const roleAt = (index) =>
    index === 0 ? "system" : ["assistant", "user"][index % 2];
  return [
    !(/^[\w-]{1,64}$/.test(name) && strict) && "no named, strict schema",
    "max_tokens" in body === "max_completion_tokens" in body &&
      "not exactly one token limit",
    messages.some(({ role }, index) => role !== roleAt(index)) &&
      "roles do not alternate after one system message",
    ...strictSchemaFaults(schema),
  ].filter(Boolean);
}

function toTurn({ role, content }) {
  if (role === "user") return { role, text: content };
  const { reply, language, searches } = JSON.parse(content);
  return { role, text: reply, context: { language, searches, cards: [] } };
}

function readLikeAModel({ messages: [system, ...turns] }) {
  const [, today, locale] = /Today is \w+ (\S+)\. .* locale is (\S+);/.exec(
    system.content,
  );
  const text = turns.at(-1).content;
  const history = cleanHistory(turns.slice(0, -1).map(toTurn));
  const { language, intent, searches } = readSentence({
    text,
    history,
    today,
    locale,
  });
  return {
    language,
    intent: intent === "unknownLanguage" ? null : intent,
    searches,
  };
}

function completionOf({ plan, message, finishReason = "stop" }) {
  const content = JSON.stringify({
    language: "en",
    intent: null,
    reply: null,
    phrases: null,
    ...plan,
    searches: (plan.searches ?? []).map((search) => ({
      ...emptySearch(search.category),
      ...search,
    })),
  });
  return {
    object: "chat.completion",
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: "assistant", content, refusal: null, ...message },
      },
    ],
  };
}

/**
 * A chat-completions server on a free local port. `calls` holds each request body.
 * It answers with the built-in reader's plan, unless `respond(body)` returns or resolves to one of:
 *   { plan }                      this plan; fields left out are null
 *   { message, finishReason }     overrides for the completion's message
 *   { status, headers, body }     a raw HTTP answer
 *   { hang: true }, { drop: true }  no answer, or a closed connection
 */
export async function startModelStandIn({ delayMs = 0, respond } = {}) {
  const calls = [];

  async function answerFor(request) {
    if (request.url !== "/v1/chat/completions") return { status: 404 };
    if (request.headers.authorization !== `Bearer ${KEY}`) {
      return { status: 401 };
    }
    const body = await json(request);
    calls.push(body);
    const faults = requestFaults(body);
    if (faults.length > 0) {
      return { status: 400, body: { error: { message: faults.join("; ") } } };
    }
    const [chosen = {}] = await Promise.all([respond?.(body), sleep(delayMs)]);
    if (chosen.status || chosen.hang || chosen.drop) return chosen;
    const plan = chosen.plan ?? readLikeAModel(body);
    return { status: 200, body: completionOf({ ...chosen, plan }) };
  }

  const server = createServer(async (request, response) => {
    const { hang, drop, status, headers, body = {} } = await answerFor(request);
    if (drop) response.destroy();
    if (hang || drop) return;
    response
      .writeHead(status, { "content-type": "application/json", ...headers })
      .end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    env: {
      MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_NAME: "stand-in",
      MODEL_KEY: KEY,
    },
    calls,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
