import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { request } from "undici";

/** Polls until `read` gives a truthy value, and returns it. */
export async function until(read) {
  for (let tries = 0; tries < 6000; tries++) {
    const value = await read();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Gave up waiting for ${read}`);
}

export const times = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

/** Counts replies by outcome: `{ 200: 30, quota_exhausted: 70 }`. */
export function tally(replies) {
  const counts = {};
  for (const { outcome } of replies)
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const chatBody = (fields) => ({
  conversationId: randomUUID(),
  text: "eSIM for Japan",
  inputMode: "text",
  history: [],
  ...fields,
});

/** Calls a backend over HTTP. `printed` is the lines of its terminal. */
export function createApiClient(url, printed) {
  /** A reply's `outcome` is its error code, or else its status. */
  async function call(route, { token, body, raw, headers, signal } = {}) {
    const [method, path] = route.split(" ");
    const payload = raw ?? JSON.stringify(body);
    const reply = await request(url + path, {
      method,
      signal,
      body: payload,
      headers: {
        ...(payload !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await reply.body.text();
    const isJson = text && /json/.test(reply.headers["content-type"]);
    const parsed = isJson ? JSON.parse(text) : text;
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: parsed,
      outcome: parsed.error?.code ?? reply.statusCode,
    };
  }

  const requestCode = (email, { language, headers } = {}) =>
    call("POST /auth/request-code", { body: { email, language }, headers });

  const verify = (email, code) =>
    call("POST /auth/verify", { body: { email, code } });

  async function newCode(email) {
    const from = printed.length;
    assert.equal((await requestCode(email)).outcome, 200);
    const prefix = `Sign-in code for ${email}: `;
    const line = await until(() =>
      printed.slice(from).find((text) => text.startsWith(prefix)),
    );
    return line.slice(prefix.length);
  }

  /** The calls that a phone holding `token` makes. */
  const phone = (token) => ({
    token,
    chat: (fields, signal) =>
      call("POST /chat", { token, signal, body: chatBody(fields) }),
    quota: () => call("GET /quota", { token }),
    remaining: async () => (await call("GET /quota", { token })).body.remaining,
    refresh: () => call("POST /auth/refresh", { token }),
    signOut: () => call("POST /auth/sign-out", { token }),
    deleteAccount: () => call("DELETE /account", { token }),
  });

  async function signIn(email = `${randomUUID()}@example.com`) {
    const { outcome, body } = await verify(email, await newCode(email));
    assert.equal(outcome, 200);
    return { ...body, ...phone(body.accessToken) };
  }

  return { url, printed, call, requestCode, verify, newCode, phone, signIn };
}
