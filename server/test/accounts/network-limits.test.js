import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { HOUR } from "../../src/durations.js";
import { tally, times } from "../support/api-client.js";
import { startBackend } from "../support/backend.js";

const TWO_AN_HOUR = { CODE_REQUESTS_PER_HOUR: "2" };
const REFUSED = "too_many_requests";

async function outcomesFrom(backend, forwardedFor) {
  const outcomes = [];
  for (const addresses of forwardedFor) {
    const { outcome } = await backend.requestCode(
      `${randomUUID()}@example.com`,
      {
        headers: { "x-forwarded-for": addresses },
      },
    );
    outcomes.push(outcome);
  }
  return outcomes;
}

test("a hotel's hundred guests can all ask for a code", async (t) => {
  const backend = await startBackend(t);
  const replies = await times(100, (n) =>
    backend.requestCode(`guest${n}@example.com`),
  );
  assert.deepEqual(tally(replies), { 200: 100 });
});

test("instances share a network's count, which lasts an hour", async (t) => {
  const first = await startBackend(t, { env: TWO_AN_HOUR });
  const { storage, clock } = first;
  const second = await startBackend(t, { env: TWO_AN_HOUR, storage, clock });
  await first.newCode("a@example.com");
  await second.newCode("b@example.com");

  const { outcome, headers } = await first.requestCode("c@example.com");
  assert.deepEqual([outcome, headers["retry-after"]], [REFUSED, "3600"]);
  clock.advance(HOUR);
  assert.equal((await second.requestCode("c@example.com")).outcome, 200);
});

test("code checks have a count of their own, five times as large", async (t) => {
  const backend = await startBackend(t, { env: TWO_AN_HOUR });
  const replies = await times(12, (n) =>
    backend.verify(`guest${n}@example.com`, "123456"),
  );
  assert.deepEqual(tally(replies), { code_expired: 10, [REFUSED]: 2 });
  assert.equal((await backend.requestCode("a@example.com")).outcome, 200);
});

test("X-Forwarded-For is ignored unless a trusted proxy sent it", async (t) => {
  for (const TRUST_PROXY of ["", "10.0.0.0/8"]) {
    const env = { ...TWO_AN_HOUR, TRUST_PROXY };
    const outcomes = await outcomesFrom(await startBackend(t, { env }), [
      "192.0.2.1",
      "192.0.2.2",
      "192.0.2.3",
    ]);
    assert.deepEqual(outcomes, [200, 200, REFUSED]);
  }
});

test("behind a proxy, the address that the proxy saw is the one counted", async (t) => {
  const backend = await startBackend(t, {
    env: { ...TWO_AN_HOUR, TRUST_PROXY: "127.0.0.1" },
  });
  const forged = [1, 2, 3].map((n) => `198.51.100.${n}, 192.0.2.1`);
  const oneSubnet = [1, 2, 3].map((n) => `2001:db8::${n}`);
  assert.deepEqual(await outcomesFrom(backend, forged), [200, 200, REFUSED]);
  assert.deepEqual(await outcomesFrom(backend, oneSubnet), [200, 200, REFUSED]);
  assert.deepEqual(await outcomesFrom(backend, ["192.0.2.2"]), [200]);
});
