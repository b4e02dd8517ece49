import assert from "node:assert/strict";
import { test } from "node:test";
import Ajv from "ajv";
import fc from "fast-check";
import { cardSchema } from "../../src/assistant/card-schema.js";
import { cleanHistory } from "../../src/assistant/context.js";
import { CATEGORIES, SEARCH_FIELDS } from "../../src/assistant/plan.js";
import { until } from "../support/api-client.js";
import {
  answerToPlan,
  ROME_TO_LISBON,
  startConversation,
} from "./conversation.js";

const FLIGHTS = "flights Rome to Lisbon 12 May";
const TRIP = "flights Rome to Lisbon 12 to 15 May with a hotel and an eSIM";
const isCard = new Ajv({ allowUnionTypes: true }).compile(cardSchema);
const kindsOf = (cards) => [
  ...new Set(cards.map((card) => `${card.category} ${card.priceKind}`)),
];

test("a flight card holds the partner's offer and a line to read aloud", async (t) => {
  const { say } = await startConversation(t);
  const { reply, cards } = await say(FLIGHTS);
  const [card] = cards;

  assert.match(
    reply,
    /^Here are flights from Rome to Lisbon on Wednesday 12 May\. .*sample data/,
  );
  assert.equal(cards.length, 3);
  assert.match(
    `${card.origin}, ${card.destination}`,
    /^Rome [A-Z]{3}, Lisbon LIS$/,
  );
  assert.match(card.startAt, /^2027-05-12T\d\d:\d\d$/);
  assert.equal(
    card.spoken,
    `${card.name}, ${card.priceAmount} euros, estimate`,
  );
  assert.deepEqual(card.priceBasis, {
    kind: "oneWay",
    nights: null,
    guests: null,
  });
});

test("every category gives cards of the documented shape", async (t) => {
  for (const category of CATEGORIES) {
    const { cards } = await answerToPlan(t, {
      searches: [{ ...ROME_TO_LISBON, category, endDate: "2027-05-15" }],
    });
    assert.ok(cards.length > 0, category);
    for (const card of cards)
      assert.ok(isCard(card), JSON.stringify(isCard.errors));
  }
});

test("a search card names its place, and has a date only if its link does", async (t) => {
  const route = { ...ROME_TO_LISBON, origin: "Lisbon", destination: "Porto" };
  const { cards, reply } = await answerToPlan(t, {
    searches: ["train", "transfer", "insurance"].map((category) => ({
      ...route,
      category,
    })),
  });
  assert.deepEqual(
    cards.slice(0, 2).map(({ name, startAt }) => [name, startAt]),
    [
      ["Trains to Porto", "2027-05-12"],
      ["Transfers to Porto", null],
    ],
  );
  assert.match(reply, /enter the date on Kiwitaxi\. I can't advise on cover/);
});

test("currency, date order and today follow the traveller", async (t) => {
  const { say } = await startConversation(t, { locale: "en-US" });
  const { reply, cards } = await say("flights Rome to Lisbon tomorrow", {
    timeZone: "Pacific/Auckland",
  });
  assert.match(reply, /on Wednesday March 3\./);
  assert.equal(cards[0].currency, "USD");
});

for (const [fault, says] of [
  ["error", /couldn't get prices for hotels just now/],
  ["empty", /found no prices for those hotels/],
]) {
  test(`a partner's "${fault}" is told truthfully and spares the other searches`, async (t) => {
    const { say, standIns } = await startConversation(t);
    standIns.setFault("hotels", fault);
    const { reply, cards } = await say(TRIP);
    assert.deepEqual(kindsOf(cards), [
      "flight estimate",
      "hotel none",
      "esim none",
    ]);
    assert.match(reply, says);
  });
}

test("a search that throws spares the others", async (t) => {
  const { say } = await startConversation(t, {
    wrapPartners: ({ find }) => ({
      find: async (search, traveller) =>
        search.category === "hotel" ? assert.fail() : find(search, traveller),
    }),
  });
  const { reply, cards } = await say(TRIP);
  assert.deepEqual(kindsOf(cards), ["flight estimate", "esim none"]);
  assert.match(reply, /I couldn't search for hotels just now\./);
});

test("with no partner set, the card is a search and the reply says so", async (t) => {
  const { say } = await startConversation(t, { priced: false });
  const { reply, cards } = await say(FLIGHTS);
  assert.deepEqual(
    cards.map((card) => [card.spoken, card.priceAmount]),
    [["Flights to Lisbon", null]],
  );
  assert.match(reply, /I have no prices for flights here/);
  assert.match((await say("which is cheapest")).reply, /no prices to compare/);
});

test("fares for nearby days are owned up to", async (t) => {
  const { say, standIns } = await startConversation(t);
  standIns.setFault("flights", ({ body }) => {
    body.data = body.data.filter(
      (row) => !row.departure_at.startsWith("2027-05-12"),
    );
  });
  const { reply, cards } = await say(FLIGHTS);
  assert.ok(cards[0].nearbyDate);
  assert.match(reply, /fares for nearby days/);
});

test("show more runs out, and the cheapest is taken from every page", async (t) => {
  const { say } = await startConversation(t);
  const shown = [];
  let answer = await say("hotel in Lisbon 12 to 15 May");
  while (answer.cards[0].priceAmount) {
    shown.push(...answer.cards);
    assert.ok(shown.length < 100);
    answer = await say("show more");
  }
  assert.match(answer.reply, /^I have nothing more for hotels/);
  assert.equal(
    new Set(shown.map((card) => card.partnerUrl)).size,
    shown.length,
  );

  await say("thanks");
  const [cheapest] = shown.toSorted((a, b) => a.priceAmount - b.priceAmount);
  assert.equal(
    (await say("which is cheapest")).reply,
    `Of these hotels, the cheapest is ${cheapest.spoken}. These prices are sample data, not real offers.`,
  );
});

test("the caller's signal ends the wait for a partner", async (t) => {
  const { say, standIns } = await startConversation(t);
  standIns.setFault("flights", "hang");
  const caller = new AbortController();
  const answer = say(FLIGHTS, { signal: caller.signal });
  await until(() => standIns.requests.length);
  caller.abort();
  await assert.rejects(answer, { late: true });
});

test("only the last 20 turns count, and a misshapen context is dropped", () => {
  const context = { language: "en", searches: [ROME_TO_LISBON], cards: [] };
  const turn = { role: "assistant", text: "Hello" };
  assert.equal(cleanHistory(Array(25).fill(turn)).length, 20);
  assert.equal(
    cleanHistory([{ ...turn, context }])[0].context.searches[0].page,
    null,
  );
  for (const damage of [
    { language: "__proto__" },
    { searches: Array(7).fill(ROME_TO_LISBON) },
    { searches: [{ ...ROME_TO_LISBON, origin: "x".repeat(500) }] },
    { cards: [{ category: "flight" }] },
  ]) {
    assert.deepEqual(
      cleanHistory([{ ...turn, context: { ...context, ...damage } }]),
      [turn],
    );
  }
});

test("no context breaks an answer or yields a past date", async (t) => {
  const { say } = await startConversation(t, { priced: false });
  const odd = {
    string: fc.oneof(
      fc.string({ unit: "grapheme" }),
      fc.constantFrom(
        "Rome",
        "Japan",
        "2020-01-01",
        "2027-02-30",
        "2027-05-12",
        "2027-05",
        "9999-12-31",
      ),
    ),
    integer: fc.integer({ min: 0, max: 1000 }),
    boolean: fc.boolean(),
    array: fc.array(fc.nat(99)),
  };
  const fields = Object.entries(SEARCH_FIELDS).map(([name, field]) => [
    name,
    field.enum ? fc.constantFrom(...field.enum) : odd[field.type[0]],
  ]);
  const search = fc.record(
    { category: fc.constantFrom(...CATEGORIES), ...Object.fromEntries(fields) },
    { requiredKeys: ["category"] },
  );
  const contexts = fc.oneof(
    fc.jsonValue(),
    fc.record({
      language: fc.constantFrom("en", "it", "es", "fr", "de", "zz"),
      searches: fc.array(search, { maxLength: 3 }),
      cards: fc.constant([]),
    }),
  );
  const texts = fc.constantFrom(
    "Tokyo",
    "a day later",
    "and a hotel",
    "show more",
    "the way back",
  );
  await fc.assert(
    fc.asyncProperty(contexts, texts, async (context, text) => {
      const history = [{ role: "assistant", text: "Hello", context }];
      const answer = await say(text, { history });
      assert.ok(answer.reply.length > 0);
      assert.doesNotMatch(answer.reply, /undefined|NaN/);
      for (const card of answer.cards) {
        assert.ok(isCard(card) && (card.startAt ?? "3000") >= "2027-03-01");
      }
      const [kept] = cleanHistory([{ ...history[0], context: answer.context }]);
      assert.ok(kept.context, "the reply's own context is accepted back");
    }),
    { seed: 3, numRuns: 500 },
  );
});
