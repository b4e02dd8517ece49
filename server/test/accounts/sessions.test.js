import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "../../src/durations.js";
import { times } from "../support/api-client.js";
import { startBackend } from "../support/backend.js";
import { allRows, everythingStored } from "../support/storage.js";

async function refreshed(backend, phone) {
  const { outcome, body } = await phone.refresh();
  assert.equal(outcome, 200);
  return { ...body, ...backend.phone(body.accessToken) };
}

test("every route but sign-in refuses a missing or made-up token", async (t) => {
  const backend = await startBackend(t);
  for (const token of [undefined, "made-up"]) {
    for (const route of [
      "GET /quota",
      "POST /chat",
      "POST /auth/refresh",
      "POST /auth/sign-out",
      "DELETE /account",
    ]) {
      const { outcome } = await backend.call(route, { token });
      assert.equal(outcome, "unauthorized", route);
    }
  }
});

test("an expired token can be refreshed, and does nothing else", async (t) => {
  const backend = await startBackend(t);
  const old = await backend.signIn();
  backend.clock.advance(HOUR);
  assert.equal((await old.chat()).outcome, "unauthorized");
  assert.equal((await old.deleteAccount()).outcome, "unauthorized");

  const fresh = await refreshed(backend, old);
  assert.deepEqual([fresh.userId, fresh.email], [old.userId, old.email]);
  assert.equal(await fresh.remaining(), 30);
});

test("a refresh may name any type for its empty body", async (t) => {
  const backend = await startBackend(t);
  const { token } = await backend.signIn();
  for (const type of [
    "application/json",
    "application/x-www-form-urlencoded",
  ]) {
    const headers = { "content-type": type };
    const reply = await backend.call("POST /auth/refresh", { token, headers });
    assert.equal(reply.outcome, 200);
  }
});

test("a session ends after 60 idle days, counted from its last refresh", async (t) => {
  const backend = await startBackend(t);
  let phone = await backend.signIn();
  for (let round = 0; round < 2; round++) {
    backend.clock.advance(60 * DAY - 1);
    phone = await refreshed(backend, phone);
  }
  backend.clock.advance(60 * DAY);
  assert.equal((await phone.refresh()).outcome, "unauthorized");
});

test("lost refresh replies sign nobody out, and do not pile up", async (t) => {
  const backend = await startBackend(t);
  const old = await backend.signIn();
  for (let lost = 0; lost < 10; lost++) {
    backend.clock.advance(DAY);
    await refreshed(backend, old);
  }
  assert.equal((await allRows(backend.app.db)).tokens.length, 1 + 5);
  assert.equal(await (await refreshed(backend, old)).remaining(), 30);
});

test("the first use of a new token ends the session's others", async (t) => {
  const backend = await startBackend(t);
  const old = await backend.signIn();
  const [kept, lost] = await times(2, () => refreshed(backend, old));

  assert.deepEqual(await times(5, kept.remaining), [30, 30, 30, 30, 30]);
  assert.equal((await old.refresh()).outcome, "unauthorized");
  assert.equal((await lost.quota()).outcome, "unauthorized");
});

test("sign-out ends this phone's session only, even when expired", async (t) => {
  const backend = await startBackend(t);
  const leaving = await backend.signIn();
  const staying = await backend.signIn(leaving.email);
  const unused = await refreshed(backend, leaving);
  backend.clock.advance(HOUR);

  assert.equal((await leaving.signOut()).outcome, 204);
  assert.equal((await leaving.refresh()).outcome, "unauthorized");
  assert.equal((await unused.refresh()).outcome, "unauthorized");
  assert.equal((await staying.refresh()).outcome, 200);
});

test("refreshes racing a sign-out leave no token alive", async (t) => {
  const backend = await startBackend(t);
  const phone = await backend.signIn();
  const replies = await times(9, (n) =>
    n === 4 ? phone.signOut() : phone.refresh(),
  );
  assert.ok(replies.every(({ status }) => status < 500));
  assert.deepEqual((await allRows(backend.app.db)).tokens, []);
});

test("deletion ends every phone's session and leaves no trace", async (t) => {
  const backend = await startBackend(t);
  const bystander = await backend.signIn();
  const phone = await backend.signIn();
  const tablet = await backend.signIn(phone.email);
  await phone.chat();

  assert.equal((await phone.deleteAccount()).outcome, 204);
  assert.equal((await phone.deleteAccount()).outcome, "unauthorized");
  assert.equal((await tablet.refresh()).outcome, "unauthorized");
  assert.equal(await bystander.remaining(), 30);
  const stored = await everythingStored(backend);
  assert.ok(stored.includes(bystander.email));
  assert.ok(!stored.includes(phone.email) && !stored.includes(phone.userId));

  assert.notEqual((await backend.signIn(phone.email)).userId, phone.userId);
});

test("codes, sessions and the quota outlive a restart", async (t) => {
  const before = await startBackend(t);
  const phone = await before.signIn();
  await phone.chat();
  const code = await before.newCode("ada@example.com");
  await before.app.close();

  const after = await startBackend(t, { storage: before.storage });
  assert.equal(await after.phone(phone.token).remaining(), 29);
  assert.equal((await after.verify("ada@example.com", code)).outcome, 200);
});
