import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../../src/durations.js";
import { startBackend } from "../support/backend.js";
import { startMailbox } from "../support/mailbox.js";

const EMAIL = "ada@example.com";

async function startWithMail(t) {
  const mailbox = await startMailbox(t);
  return { mailbox, backend: await startBackend(t, { env: mailbox.env }) };
}

for (const [language, subject, line] of [
  [undefined, "Your Voice Travel sign-in code", "Your sign-in code is"],
  ["it", "Il tuo codice di accesso a Voice Travel", "codice di accesso è"],
]) {
  test(`the code is mailed in ${language ?? "English by default"}`, async (t) => {
    const { mailbox, backend } = await startWithMail(t);
    const { body } = await backend.requestCode(EMAIL, { language });
    assert.deepEqual(body, { resendInSeconds: 60 });

    const [{ to, source, code }] = mailbox.mails;
    assert.deepEqual(to, [EMAIL]);
    assert.ok(source.includes("From: Voice Travel <codes@example.com>"));
    assert.ok(source.includes(`Subject: ${subject}`));
    assert.ok(source.includes(`${line} ${code}`));
    assert.deepEqual(backend.printed, []);
    assert.equal((await backend.verify(EMAIL, code)).outcome, 200);
  });
}

test("refused mail spends neither the cooldown nor the hour's sends", async (t) => {
  const { mailbox, backend } = await startWithMail(t);
  mailbox.refusing = true;
  for (let send = 0; send < 11; send++) {
    assert.equal(
      (await backend.requestCode(EMAIL)).outcome,
      "mail_unavailable",
    );
  }
  mailbox.refusing = false;
  assert.equal((await backend.requestCode(EMAIL)).outcome, 200);
});

test("with the mail server down, a resend fails and the earlier code works", async (t) => {
  const { mailbox, backend } = await startWithMail(t);
  await backend.requestCode(EMAIL);
  await mailbox.close();
  backend.clock.advance(MINUTE);

  const { status, outcome } = await backend.requestCode(EMAIL);
  assert.deepEqual([status, outcome], [503, "mail_unavailable"]);
  const [{ code }] = mailbox.mails;
  assert.equal((await backend.verify(EMAIL, code)).outcome, 200);
});
