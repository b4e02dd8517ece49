import assert from "node:assert/strict";
import { test } from "node:test";
import { startStandIns } from "../../demo/stand-ins.js";
import { DAY, HOUR, MINUTE } from "../../src/durations.js";
import { tally, until } from "../support/api-client.js";
import {
  startBackend,
  startModel,
  startWithModel,
} from "../support/backend.js";
import { startMailbox } from "../support/mailbox.js";
import { allRows, cleanUp, everythingStored } from "../support/storage.js";

const MARKER = "zanzibarquux";

const markedMessage = (n) => ({
  conversationId: MARKER,
  messageId: `${MARKER}${n}`,
  text: `flights Rome to Lisbon ${n} May, a hotel there for 2 nights and a ${MARKER} tour in ${MARKER}`,
  history: [
    { role: "user", text: MARKER },
    { role: "assistant", text: MARKER, context: { [MARKER]: MARKER } },
  ],
});

const modelAnswers = [
  undefined,
  {
    plan: {
      reply: MARKER,
      searches: [{ category: "tour", destination: MARKER }],
    },
  },
  { status: 500, body: { error: { message: MARKER, code: MARKER } } },
  { status: 200, body: `{${MARKER}` },
  { message: { content: MARKER } },
  { message: { content: null, refusal: MARKER } },
  { drop: true },
];

async function sendMarkedJunk(backend, token) {
  const body = { email: MARKER, code: MARKER, text: [MARKER], [MARKER]: 1 };
  const replies = [];
  for (const route of [
    "POST /chat",
    "POST /auth/verify",
    "POST /auth/request-code",
    `GET /${MARKER}?${MARKER}`,
    `GET /%${MARKER}`,
  ]) {
    for (const request of [
      { token, body },
      { token, raw: `{"text": ${MARKER}}` },
      { token, raw: MARKER, headers: { "content-type": `${MARKER}/x` } },
      { token: MARKER, headers: { "user-agent": MARKER } },
    ]) {
      replies.push(await backend.call(route, request));
    }
  }
  const raw = JSON.stringify(MARKER.repeat(25_000));
  return [...replies, await backend.call("POST /chat", { token, raw })];
}

test("no text, token, key or code reaches the log, an error or the disk", async (t) => {
  const model = await startModel(t);
  const mailbox = await startMailbox(t);
  const partners = await startStandIns();
  cleanUp(t, () => partners.close());
  const backend = await startBackend(t, {
    env: { ...model.env, ...mailbox.env, ...partners.env },
  });

  mailbox.refusing = true;
  const replies = [await backend.requestCode(`${MARKER}@example.com`)];
  mailbox.refusing = false;
  await backend.requestCode("ada@example.com");
  const session = await backend.verify(
    "ada@example.com",
    mailbox.mails[1].code,
  );
  const renewed = await backend.phone(session.body.accessToken).refresh();
  const traveller = backend.phone(renewed.body.accessToken);

  replies.push(...(await sendMarkedJunk(backend, traveller.token)));
  let day = 0;
  const chat = async () =>
    replies.push(await traveller.chat(markedMessage(++day)));
  for (const answer of modelAnswers) {
    model.respond = () => answer;
    await chat();
  }

  const release = model.hold();
  const calls = model.calls.length;
  const connection = new AbortController();
  const dropped = traveller.chat(markedMessage(1), connection.signal);
  await until(() => model.calls.length > calls);
  connection.abort();
  await assert.rejects(dropped);
  release();

  for (const fault of ["error", "garbage", "reset"]) {
    for (const source of ["flights", "hotels", "tours"]) {
      partners.setFault(source, fault);
    }
    await chat();
  }
  // A bug, whose error quotes the traveller.
  t.mock.method(backend.app.db, "transaction", () => {
    throw new TypeError(`Cannot read ${MARKER}\n    at ${MARKER}`);
  });
  await chat();

  const outcomes = tally(replies);
  assert.equal(outcomes[200], 5);
  assert.equal(outcomes.internal_error, 1);
  assert.ok(JSON.stringify(model.calls).includes(MARKER));
  assert.match(backend.logged.at(-1), /TypeError.*quota\.js/);

  const errors = replies.filter(({ status }) => status >= 400);
  const kept = {
    log: [...backend.logged, ...backend.printed].join("\n"),
    errors: JSON.stringify(errors),
    storage: await everythingStored(backend),
  };
  const keys = Object.entries({ ...model.env, ...partners.env })
    .filter(([name]) => name.endsWith("_KEY"))
    .map(([, key]) => key);
  for (const [place, text] of Object.entries(kept)) {
    for (const secret of [
      MARKER,
      session.body.accessToken,
      traveller.token,
      mailbox.password,
      ...keys,
    ]) {
      assert.ok(
        !text.toLowerCase().includes(secret.toLowerCase()),
        `${secret} in ${place}`,
      );
    }
    for (const { code } of mailbox.mails) {
      assert.doesNotMatch(text, new RegExp(`\\b${code}\\b`), place);
    }
  }
  assert.ok(!kept.storage.includes("127.0.0.1"));
});

test("an error logged with no text does not lend its message", async (t) => {
  const { app, logged } = await startBackend(t);
  app.log.error(new Error(MARKER));
  app.log.error({ err: new Error(MARKER) });
  assert.equal(logged.filter((line) => line.includes('"Error"')).length, 2);
  assert.ok(!logged.join().includes(MARKER));
});

test("rows are swept when they expire, and no sooner", async (t) => {
  const { backend, traveller } = await startWithModel(t);
  await traveller.chat({ messageId: "m" });
  await backend.newCode("never-verified@example.com");
  async function tablesWithRowsAfter(ms) {
    backend.clock.advance(ms);
    await backend.app.sweep();
    return Object.entries(await allRows(backend.app.db))
      .filter(([, rows]) => rows.length > 0)
      .map(([table]) => table)
      .join(" ");
  }
  for (const [ms, tables] of [
    [9 * MINUTE, "accounts charges codes counters sessions tokens"],
    [MINUTE, "accounts charges counters sessions tokens"],
    [12 * HOUR, "accounts counters sessions tokens"],
    [DAY, "accounts sessions tokens"],
    [60 * DAY, "accounts"],
  ]) {
    assert.equal(await tablesWithRowsAfter(ms), tables);
  }
});
