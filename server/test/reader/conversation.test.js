import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assistant, read, searchesOf } from "./read.js";

const OPENING = "flights Rome to Lisbon 12-15 May for two";
const [flight] = searchesOf(OPENING);
const { language, searches } = read(OPENING);

const HISTORIES = {
  "from the text": [OPENING, assistant("Here are some flights.")],
  "from the context": [
    "words that the context overrules",
    assistant("Here are some flights.", { language, searches, cards: [] }),
  ],
};

for (const [name, history] of Object.entries(HISTORIES)) {
  describe(`a follow-up understood ${name}`, () => {
    for (const [text, change] of [
      ["what about Porto", { destination: "Porto" }],
      ["from Milan instead", { origin: "Milan" }],
      ["a day later", { startDate: "2027-05-13", endDate: "2027-05-16" }],
      ["make it the 20th", { startDate: "2027-05-20", endDate: "2027-05-23" }],
      ["back on the 18th", { endDate: "2027-05-18" }],
      ["for three", { travellers: 3 }],
      ["one more child", { travellers: 3, children: 1 }],
      ["direct only", { directOnly: true }],
      ["what about by train", { category: "train", endDate: null }],
      ["cheaper", { sort: "cheapest" }],
      ["show more", { page: 1 }],
      ["in dollars", { currency: "USD" }],
    ]) {
      test(text, () => {
        assert.deepEqual(read([...history, text]).searches, [
          { ...searches[0], ...change },
        ]);
      });
    }

    test("the way back reverses the route, even after a hotel", () => {
      assert.deepEqual(
        searchesOf([...history, "and a hotel", "the way back"]),
        [
          {
            category: "flight",
            origin: "Lisbon",
            destination: "Rome",
            startDate: "2027-05-15",
            travellers: 2,
          },
        ],
      );
    });

    test("other talk makes no search and loses nothing", () => {
      const aside = "what's the weather in Paris";
      assert.equal(read([...history, aside]).intent, "offTopic");
      assert.deepEqual(searchesOf([...history, aside, "for three"]), [
        { ...flight, travellers: 3 },
      ]);
    });

    test("which is cheapest asks about the cards shown", () => {
      assert.equal(
        read([...history, "which is cheapest"]).intent,
        "whichCheapest",
      );
    });
  });
}

test("a bare place answers the question and keeps the language", () => {
  const plan = read(["cerco un volo", assistant("Da dove parti?"), "Tokyo"]);
  assert.equal(plan.language, "it");
  assert.equal(plan.searches[0].origin, "Tokyo");
  assert.equal(plan.searches[0].destination, null);
});

test("a bare number answers how many nights", () => {
  const history = [
    "hotel in Oslo on 3 May",
    assistant("How many nights are you staying?"),
  ];
  assert.equal(read([...history, "4"]).searches[0].endDate, "2027-05-07");
});

test("a place named before any category is kept", () => {
  assert.deepEqual(searchesOf(["Tokyo", "hotels"]), [
    { category: "hotel", destination: "Tokyo" },
  ]);
});

test("the way back on a weekday comes after the way out", () => {
  const [back] = searchesOf([
    "flight Rome to Oslo on Monday",
    "the way back on Friday",
  ]);
  assert.deepEqual([back.origin, back.startDate], ["Oslo", "2027-01-15"]);
});

describe("after a flight and an eSIM", () => {
  const esim = {
    ...searches[0],
    category: "esim",
    origin: null,
    destination: "Portugal, PT",
    endDate: null,
  };
  const reply = (found) =>
    assistant("Here you are.", { language, searches: found, cards: [] });

  test("a new category keeps the city and both dates", () => {
    const history = [OPENING, reply(searches), "an eSIM", reply([esim])];
    const [tour] = searchesOf([...history, "and things to do"]);
    assert.deepEqual(
      [tour.destination, tour.startDate, tour.endDate],
      ["Lisbon", "2027-05-12", "2027-05-15"],
    );
  });

  test("cheaper repeats only what has prices", () => {
    const history = [OPENING, reply([...searches, esim])];
    assert.deepEqual(searchesOf([...history, "cheaper"]), [
      { ...flight, sort: "cheapest" },
    ]);
  });
});

test("the way from the airport to the hotel is a transfer in mid-trip", () => {
  const [ride] = searchesOf([
    "a hotel in Lisbon",
    "how do I get from the airport to the hotel",
  ]);
  assert.equal(ride.category, "transfer");
  assert.match(ride.origin, /Lisbon Airport/);
});
