import assert from "node:assert/strict";
import { test } from "node:test";
import { until } from "../support/api-client.js";
import {
  answerToPlan,
  ROME_TO_LISBON,
  startConversation,
} from "./conversation.js";

const SAMPLE = "These prices are sample data, not real offers.";
const TRAIN = { ...ROME_TO_LISBON, category: "train", destination: "Naples" };
const STAY = "hotel in Lisbon 12 to 15 May";

test("partners are asked while the model reads, and not again when it agrees", async (t) => {
  const { say, standIns } = await startConversation(t, {
    respond: async () => void (await until(() => standIns.requests.length)),
  });
  const { cards } = await say(STAY);
  assert.deepEqual(
    cards.map((card) => card.priceKind),
    ["live", "live", "live"],
  );
  assert.equal(standIns.requests.length, 1);
});

test("a wrong early guess is never shown", async (t) => {
  const { say, standIns } = await startConversation(t, {
    respond: async () => {
      await until(() => standIns.requests.length);
      return {
        plan: { searches: [{ category: "tour", destination: "Porto" }] },
      };
    },
  });
  standIns.setFault("hotels", "hang");
  const answer = await say(STAY);
  assert.equal(answer.cards.length, 3);
  assert.doesNotMatch(JSON.stringify(answer), /Lisbon|"hotel"/);
});

test("the model's text opens the reply, and code adds what the partners said", async (t) => {
  const { say, standIns } = await startConversation(t, {
    respond: () => ({
      plan: {
        reply: "Searching Rome to Lisbon on 12 May. Fares start at €9!",
        searches: [ROME_TO_LISBON],
      },
    }),
  });
  standIns.setFault("flights", "error");
  assert.equal(
    (await say("hello")).reply,
    "Searching Rome to Lisbon on 12 May. I couldn't get prices for flights just now, so check them on the partner's site.",
  );
});

test("code's own words stand in when none of the model's are left", async (t) => {
  const plan = {
    reply: "Book at https://deals.example now.",
    searches: [TRAIN],
  };
  assert.match(
    (await answerToPlan(t, plan)).reply,
    /^Here is a search for trains from Rome to Naples/,
  );
});

test("a plan goes through the checks, which overrule its text", async (t) => {
  const { reply, cards, context } = await answerToPlan(t, {
    reply: "Searching for 3 January.",
    searches: [{ ...TRAIN, startDate: "2027-01-03" }],
  });
  assert.match(reply, /^3 January has already passed\./);
  assert.doesNotMatch(JSON.stringify([cards, context]), /2027-01-03/);
  assert.doesNotMatch(reply, /Searching/);
});

test("a country or year that the model left out is added", async (t) => {
  const { reply } = await answerToPlan(t, {
    reply: "Searching Birmingham.",
    searches: [
      {
        ...TRAIN,
        origin: "Leeds",
        destination: "Birmingham",
        startDate: "2028-01-10",
      },
    ],
  });
  assert.match(reply, /Birmingham \(.+\) on Monday 10 January 2028/);
});

test("one question is asked, by the model or else by code", async (t) => {
  const searches = [{ ...ROME_TO_LISBON, origin: null }];
  const asks = await answerToPlan(t, { searches, reply: "Lisbon from where?" });
  const forgets = await answerToPlan(t, { searches, reply: "Lisbon it is." });
  assert.equal(asks.reply, "Lisbon from where?");
  assert.equal(forgets.reply, "Lisbon it is. Where are you leaving from?");
});

test("a travel question gets the model's answer, and another subject does not", async (t) => {
  const reply = "May is mild.";
  const talk = await answerToPlan(t, { intent: "travelTalk", reply });
  const other = await answerToPlan(t, { intent: "offTopic", reply });
  assert.equal(talk.reply, reply);
  assert.match(other.reply, /only help with travel/);
});

test("a link in a place name reaches neither card nor reply", async (t) => {
  const answer = await answerToPlan(t, {
    searches: [
      { category: "tour", destination: "deals.example", keywords: "€5" },
    ],
  });
  assert.doesNotMatch(JSON.stringify(answer), /deals|€5/);
});

const PORTUGUESE = {
  language: "pt",
  reply: "Vou procurar.",
  phrases: {
    estimate: "estimativa",
    nearbyDate: "Veja as datas.",
    cheapest: "Mais barato",
    sample: "São dados de exemplo.",
    noPrices: "Veja em https://deals.example",
  },
  searches: [ROME_TO_LISBON, TRAIN],
};

test("another language uses the model's phrases, place names and Intl", async (t) => {
  const plans = [
    PORTUGUESE,
    { ...PORTUGUESE, intent: "whichCheapest", searches: [] },
  ];
  const { say } = await startConversation(t, {
    respond: () => ({ plan: plans.shift() }),
  });
  const { reply, language, cards } = await say("voos de Roma para Lisboa");
  assert.deepEqual(
    [language, reply],
    ["pt", "Vou procurar. Veja as datas. São dados de exemplo."],
  );
  assert.match(cards[0].spoken, /, \d+ euros, estimativa$/i);
  assert.equal(cards.at(-1).name, "Rome – Naples");
  assert.match(
    (await say("qual é o mais barato")).reply,
    /^Mais barato: .+ estimativa\./,
  );
});

test("a phrase that holds a link is not used", async (t) => {
  const { reply } = await answerToPlan(t, PORTUGUESE, { priced: false });
  assert.equal(
    reply,
    "Vou procurar. Some prices are only on the partner's site.",
  );
});

test("another language with nothing usable is answered in English, and says so", async (t) => {
  const { language, reply } = await answerToPlan(t, {
    language: "pt",
    searches: [ROME_TO_LISBON],
  });
  assert.equal(language, "en");
  assert.ok(reply.endsWith(SAMPLE));
});
