import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { chatBody, times } from "../support/api-client.js";
import { startWithModel } from "../support/backend.js";
import { allRows } from "../support/storage.js";

const notText = fc.jsonValue().filter((value) => typeof value !== "string");
const notAList = fc.jsonValue().filter((value) => !Array.isArray(value));
const junk = fc.string({ unit: "binary" }).map((text) => `?${text}?`);
const junkOrNotText = fc.oneof(junk, notText);
const orAbsent = (values) => fc.option(values, { nil: undefined });
const badId = fc.oneof(notText, fc.constantFrom("", "x".repeat(129)));
const badTurn = fc.oneof(
  fc.jsonValue(),
  fc.record({ role: junkOrNotText, text: fc.string() }),
  fc.record({ role: fc.constant("user"), text: notText }),
);

const routes = {
  "POST /chat": {
    valid: chatBody({ conversationId: "c", messageId: "m" }),
    faults: {
      text: orAbsent(
        fc.oneof(notText, fc.constantFrom("", " \t\n", "x".repeat(1001))),
      ),
      conversationId: orAbsent(badId),
      messageId: badId,
      inputMode: orAbsent(junkOrNotText),
      history: fc.oneof(notAList, fc.array(badTurn, { minLength: 1 })),
      timeZone: junkOrNotText,
      locale: junkOrNotText,
    },
  },
  "POST /auth/request-code": {
    valid: { email: "ada@example.com" },
    faults: { email: orAbsent(junkOrNotText), language: junkOrNotText },
  },
  "POST /auth/verify": {
    valid: { email: "ada@example.com", code: "123456" },
    faults: { email: orAbsent(junkOrNotText), code: orAbsent(junkOrNotText) },
  },
};

function faultyRequests(route, { valid, faults }) {
  const json = JSON.stringify(valid);
  const badFields = Object.entries(faults).map(([field, values]) =>
    values.map((value) => ({ body: { ...valid, [field]: value } })),
  );
  return fc
    .oneof(
      ...badFields,
      fc.jsonValue().map((body) => ({ body })),
      fc.nat(json.length - 1).map((end) => ({ raw: json.slice(0, end) })),
      fc.uint8Array().map((bytes) => ({ raw: Buffer.from(bytes) })),
      fc.constant({ raw: `{"__proto__":${json}}` }),
      fc
        .constantFrom("text/plain", "application/xml", ";", "")
        .map((type) => ({ raw: json, headers: { "content-type": type } })),
    )
    .map((request) => ({ route, ...request }));
}

const NESTING = 50_000;
const malformed = fc.oneof(
  ...Object.entries(routes).map(([route, shape]) => ({
    weight: 5,
    arbitrary: faultyRequests(route, shape),
  })),
  {
    weight: 1,
    arbitrary: fc.record({
      route: fc.constantFrom(
        "GET /quota",
        "POST /auth/refresh",
        "DELETE /account",
      ),
      headers: fc.record({
        authorization: fc.string().map((text) => `Bearer ${text}`),
      }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(
        fc.constantFrom("GET", "POST", "PUT", "DELETE", "OPTIONS"),
        fc.webSegment(),
        fc.constantFrom("-", "%", "%00", "%ff", "/..%2f"),
      )
      .map(([method, path, end]) => ({ route: `${method} /${path}${end}` })),
  },
);

test("10,000 malformed requests get 4xx, with no charge and no crash", async (t) => {
  const { model, backend, traveller } = await startWithModel(t, {
    env: { PREVIEW_DIR: import.meta.dirname },
  });
  const before = await allRows(backend.app.db);
  const logLines = backend.logged.length;
  const requests = fc.sample(malformed, { seed: 2027, numRuns: 10_000 });
  requests.push({
    route: "POST /chat",
    raw: JSON.stringify(
      chatBody({
        messageId: "m",
        history: [{ role: "assistant", text: "", context: "DEEP" }],
      }),
    ).replace('"DEEP"', "[".repeat(NESTING) + "]".repeat(NESTING)),
  });

  await times(16, async () => {
    while (requests.length > 0) {
      const { route, ...request } = requests.pop();
      const { status, body } = await backend.call(route, {
        token: traveller.token,
        ...request,
      });
      assert.ok(
        status >= 400 && status < 500 && body.error.code && body.error.message,
        `${status} for ${route} ${JSON.stringify(request)}`,
      );
    }
  });

  assert.deepEqual(await allRows(backend.app.db), before);
  assert.deepEqual([model.calls, backend.logged.slice(logLines)], [[], []]);
  assert.equal((await traveller.chat()).body.remaining, 29);
});
