import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE, SECOND } from "../../src/durations.js";
import { tally, times } from "../support/api-client.js";
import { startBackend } from "../support/backend.js";

const EMAIL = "ada@example.com";
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a code opens a session with 30 messages, once", async (t) => {
  const backend = await startBackend(t);
  const code = await backend.newCode(EMAIL);
  const { body } = await backend.verify(EMAIL, code);

  assert.equal(body.email, EMAIL);
  assert.equal(body.expiresAt, "2027-03-01T13:00:00.000Z");
  assert.deepEqual((await backend.phone(body.accessToken).quota()).body, {
    remaining: 30,
    resetsAt: "2027-03-02T00:00:00.000Z",
  });
  assert.equal((await backend.verify(EMAIL, code)).outcome, "code_expired");
});

test("an address is one account however it is spaced or capitalised", async (t) => {
  const backend = await startBackend(t);
  const { userId } = await backend.signIn(EMAIL);
  await backend.requestCode("  ADA@Example.com ");
  const code = backend.printed.at(-1).slice(-6);
  const { body } = await backend.verify("Ada@example.COM\n", code);
  assert.equal(body.userId, userId);
});

test("anything but a single address is refused", async (t) => {
  const backend = await startBackend(t);
  for (const email of [
    "ada",
    "ada@example",
    `${EMAIL}, eve@example.com`,
    `${EMAIL}\r\nBcc: eve@example.com`,
    `${"a".repeat(250)}@example.com`,
    [EMAIL],
  ]) {
    assert.equal((await backend.requestCode(email)).outcome, "invalid_request");
  }
  assert.deepEqual(backend.printed, []);
});

test("a code lives ten minutes, and works only for its address", async (t) => {
  const backend = await startBackend(t);
  const early = await backend.newCode(EMAIL);
  const late = await backend.newCode("bob@example.com");
  assert.equal((await backend.verify("eve@example.com", early)).status, 400);

  backend.clock.advance(10 * MINUTE - 1);
  assert.equal((await backend.verify(EMAIL, early)).outcome, 200);
  backend.clock.advance(1);
  const { outcome } = await backend.verify("bob@example.com", late);
  assert.equal(outcome, "code_expired");
});

test("a resend waits 60 s, and replaces the code", async (t) => {
  const backend = await startBackend(t);
  const first = await backend.newCode(EMAIL);
  backend.clock.advance(45 * SECOND);
  const refused = await backend.requestCode(EMAIL);
  assert.equal(refused.outcome, "resend_too_soon");
  assert.equal(refused.headers["retry-after"], "15");

  backend.clock.advance(15 * SECOND);
  const second = await backend.newCode(EMAIL);
  assert.equal((await backend.verify(EMAIL, first)).outcome, "wrong_code");
  assert.equal((await backend.verify(EMAIL, second)).outcome, 200);
});

test("of requests at once, one sends a code", async (t) => {
  const backend = await startBackend(t);
  const replies = await times(20, () => backend.requestCode(EMAIL));
  assert.deepEqual(tally(replies), { 200: 1, resend_too_soon: 19 });
  assert.equal(backend.printed.length, 1);
});

test("the fifth try may still be right", async (t) => {
  const backend = await startBackend(t);
  const code = await backend.newCode(EMAIL);
  await times(4, () => backend.verify(EMAIL, otherThan(code)));
  assert.equal((await backend.verify(EMAIL, code)).outcome, 200);
});

test("five wrong tries kill a code, even when sent at once", async (t) => {
  const backend = await startBackend(t);
  const code = await backend.newCode(EMAIL);
  const replies = await times(30, () => backend.verify(EMAIL, otherThan(code)));
  assert.deepEqual(tally(replies), { wrong_code: 4, too_many_tries: 26 });
  assert.equal((await backend.verify(EMAIL, code)).outcome, "too_many_tries");

  backend.clock.advance(MINUTE);
  assert.equal((await backend.signIn(EMAIL)).email, EMAIL);
});

test("twenty failures across resends close an address for a day", async (t) => {
  const backend = await startBackend(t);
  let code;
  for (let send = 0; send < 5; send++) {
    code = await backend.newCode(EMAIL);
    await times(4, () => backend.verify(EMAIL, otherThan(code)));
    backend.clock.advance(MINUTE);
  }
  assert.equal((await backend.verify(EMAIL, code)).outcome, "too_many_tries");
  assert.equal((await backend.requestCode(EMAIL)).outcome, "too_many_requests");

  backend.clock.advance(DAY);
  assert.equal((await backend.signIn(EMAIL)).email, EMAIL);
});

test("of checks of one code at once, one wins", async (t) => {
  const backend = await startBackend(t);
  const code = await backend.newCode(EMAIL);
  const replies = await times(4, () => backend.verify(EMAIL, code));
  assert.deepEqual(tally(replies), { 200: 1, code_expired: 3 });
});

test("an address gets ten codes an hour", async (t) => {
  const backend = await startBackend(t);
  for (let send = 0; send < 10; send++) {
    await backend.newCode(EMAIL);
    backend.clock.advance(MINUTE);
  }
  const refused = await backend.requestCode(EMAIL);
  assert.equal(refused.outcome, "too_many_requests");
  assert.equal(refused.headers["retry-after"], String(50 * 60));
  backend.clock.advance(HOUR);
  assert.equal((await backend.requestCode(EMAIL)).outcome, 200);
});

test("known and unknown addresses get the same answers", async (t) => {
  const backend = await startBackend(t);
  await backend.signIn(EMAIL);
  async function probe(email) {
    const replies = [
      await backend.verify(email, "123456"),
      await backend.requestCode(email),
      await backend.requestCode(email),
      await backend.verify(email, otherThan(backend.printed.at(-1).slice(-6))),
    ];
    return replies.map(({ status, body }) => ({ status, body }));
  }
  assert.deepEqual(await probe(EMAIL), await probe("nobody@example.com"));
});
