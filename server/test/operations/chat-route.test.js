import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createClock,
  startBackend,
  startWithModel,
} from "../support/backend.js";

test("a request with only the required fields gets cards and the new count", async (t) => {
  const traveller = await (await startBackend(t)).signIn();
  const { body } = await traveller.chat({
    text: "flights Rome to Lisbon 12 May",
  });

  const [card] = body.cards;
  assert.deepEqual([card.category, card.startAt], ["flight", "2027-05-12"]);
  assert.match(card.partnerUrl, /^https:/);
  assert.match(body.reply, /Lisbon/);
  assert.deepEqual([body.language, body.remaining], ["en", 29]);
});

test("a reply's context carries the search into the next turn", async (t) => {
  const traveller = await (await startBackend(t)).signIn();
  const { body } = await traveller.chat({
    text: "flights Rome to Lisbon 12 May",
  });
  const history = [{ role: "assistant", text: "", context: body.context }];
  const next = await traveller.chat({ text: "a hotel there", history });
  assert.match(next.body.cards[0].name, /Lisbon/);
});

test("today and the day-month order are the traveller's", async (t) => {
  const clock = createClock("2027-03-01T22:00:00Z");
  const traveller = await (await startBackend(t, { clock })).signIn();
  const dateOf = async (when, fields) => {
    const text = `flights Rome to Lisbon ${when}`;
    return (await traveller.chat({ text, ...fields })).body.cards[0].startAt;
  };
  assert.equal(await dateOf("tomorrow"), "2027-03-02");
  assert.equal(
    await dateOf("tomorrow", { timeZone: "Asia/Tokyo" }),
    "2027-03-03",
  );
  assert.equal(await dateOf("6/5"), "2027-05-06");
  assert.equal(
    await dateOf("6/5", { locale: "en-us-u-ca-gregory" }),
    "2027-06-05",
  );
});

test("text is 1 to 1,000 characters after trimming, and a body 256 KB", async (t) => {
  const traveller = await (await startBackend(t)).signIn();
  const outcomeOf = async (fields) => (await traveller.chat(fields)).outcome;
  const history = [{ role: "user", text: "a".repeat(256 * 1024) }];

  assert.equal(await outcomeOf({ text: " \n " }), "invalid_request");
  assert.equal(await outcomeOf({ text: "a".repeat(1001) }), "invalid_request");
  assert.equal(await outcomeOf({ history }), "too_large");
  assert.equal(await traveller.remaining(), 30);
  assert.equal(await outcomeOf({ text: ` ${"a".repeat(1000)} ` }), 200);
  assert.equal(await outcomeOf({ text: "🌍".repeat(1000) }), 200);
});

test("only the last 20 turns of history reach the model", async (t) => {
  const { model, traveller } = await startWithModel(t);
  const history = Array.from({ length: 30 }, (_, n) => ({
    role: n % 2 ? "assistant" : "user",
    text: `turn<${n}>`,
  }));
  assert.equal((await traveller.chat({ history })).outcome, 200);
  const sent = JSON.stringify(model.calls);
  assert.ok(sent.includes("turn<10>") && !sent.includes("turn<8>"));
});

test("a broken context is ignored, not refused", async (t) => {
  const traveller = await (await startBackend(t)).signIn();
  for (const context of [null, 7, "x", [], { searches: [{ category: 1 }] }]) {
    const history = [{ role: "assistant", text: "Hello", context }];
    assert.equal((await traveller.chat({ history })).outcome, 200);
  }
});
