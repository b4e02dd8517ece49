import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { read, searchesOf } from "./read.js";

function table(fields, rows) {
  for (const [text, ...expected] of rows) {
    test(text, () => {
      const { searches } = read(text);
      assert.equal(searches.length, 1);
      assert.deepEqual(
        fields.map((field) => searches[0][field]),
        expected,
      );
    });
  }
}

describe("categories and places", () => {
  table(
    ["category", "origin", "destination"],
    [
      ["Eurostar to Paris from London", "train", "London", "Paris"],
      ["Milan to Venice tomorrow", "train", "Milan", "Venice"],
      ["Nice to Split in June", "flight", "Nice", "Split"],
      ["fligths from madrid to lodnon", "flight", "madrid", "lodnon"],
      ["fly Air Canada to Paris Texas", "flight", null, "Paris, Texas"],
      ["coach from derby to hull no wait to leeds", "bus", "derby", "leeds"],
      ["a bus no wait a train from paris to lyon", "train", "paris", "lyon"],
      ["not by plane, a bus to Berlin", "bus", null, "Berlin"],
      ["a nice hostel in Xyzzyville", "hotel", null, "Xyzzyville"],
      [
        "taxi from Faro airport to hotel avenida",
        "transfer",
        "Faro airport",
        "hotel avenida",
      ],
      [
        "we land at Malpensa and need to get to Como",
        "transfer",
        "Malpensa",
        "Como",
      ],
      ["LHR to JFK", "flight", "LHR", "JFK"],
      ["taxi to my hotel in Oslo", "transfer", null, "Oslo"],
      ["biglietti per il Colosseo", "tour", null, "Rome, IT"],
      ["I need data on my phone in Turkey", "esim", null, "Turkey"],
      ["cover for a ski trip to Austria", "insurance", null, "Austria"],
      ["dove posso lasciare le valigie a Firenze", "luggage", null, "Firenze"],
      ["noleggiare una macchina a Olbia", "car", null, "Olbia"],
    ],
  );
});

describe("dates", () => {
  table(
    ["startDate", "endDate"],
    [
      ["hotel in Oslo 20 Dec to 10 Jan", "2027-12-20", "2028-01-10"],
      [
        "hotel in Oslo from the 28th to the 2nd of April",
        "2027-03-28",
        "2027-04-02",
      ],
      [
        "hotel in Oslo June twenty first for a week",
        "2027-06-21",
        "2027-06-28",
      ],
      [
        "hotel in Oslo first week of April for ten days",
        "2027-04-01",
        "2027-04-11",
      ],
      ["tours in Oslo next weekend", "2027-01-16", "2027-01-17"],
      ["hotel in Oslo next weekend", "2027-01-16", "2027-01-17"],
      ["car in Oslo until Friday next week", null, "2027-01-15"],
      ["train to Oslo at 5 pm in three days", "2027-01-09", null],
      [
        "voli per Oslo dall'8 all'11 maggio per due",
        "2027-05-08",
        "2027-05-11",
      ],
      ["volo per Oslo a Pasquetta", "2027-03-29", null],
      ["Mietwagen in Palma vom 3. bis 7. März", "2027-03-03", "2027-03-07"],
      ["flight to Oslo on 3 May 2020", "2020-05-03", null],
    ],
  );

  test("a month alone is not a day", () => {
    assert.deepEqual(searchesOf("hotel in Oslo in May"), [
      { category: "hotel", destination: "Oslo", month: "2027-05" },
    ]);
  });

  test("day and month follow the locale unless a date rules it out", () => {
    const start = (text, locale) =>
      read(text, { locale }).searches[0].startDate;
    assert.equal(start("hotel in Oslo 3/4", "en-GB"), "2027-04-03");
    assert.equal(start("hotel in Oslo 3/4", "en-US"), "2027-03-04");
    assert.equal(start("hotel in Oslo 3/4 to 15/4", "en-US"), "2027-04-03");
  });
});

describe("the party", () => {
  table(
    ["travellers", "children", "childAges"],
    [
      ["hotel in Oslo with my wife and 2 kids aged 5 and 8", 4, 2, [5, 8]],
      ["hotel a Oslo per 2 adulti e un bimbo di 3 anni", 3, 1, [3]],
      ["hotel in Oslo, one adult one child", 2, 1, null],
      ["hotel for two adults and a 6 year old", 3, 1, [6]],
      ["three one-way flights to Oslo", 3, null, null],
      ["taxi for three in the afternoon", null, null, null],
      ["train to Oslo to visit my sister", null, null, null],
    ],
  );
});

describe("messages with no search", () => {
  for (const [text, intent, language] of [
    ["ciao", "greeting", "it"],
    ["merci beaucoup", "thanks", "fr"],
    ["ferry from Naples to Capri", "travelTalk", "en"],
    ["do I need a visa to fly to Cuba", "travelTalk", "en"],
    ["I need a holiday", "travelTalk", "en"],
    ["play Last Train to London", "offTopic", "en"],
    ["transfer 100 dollars to my savings", "offTopic", "en"],
    ["che tempo fa a Roma domani", "offTopic", "it"],
    ["quero um voo de Lisboa para Paris amanhã", "unknownLanguage", "en"],
    ["東京のホテル", "unknownLanguage", "en"],
  ]) {
    test(text, () => {
      assert.deepEqual(read(text), {
        language,
        reply: null,
        intent,
        searches: [],
      });
    });
  }
});

test("several searches share what is said once", () => {
  const trip = {
    destination: "Lisbon",
    startDate: "2027-05-12",
    endDate: "2027-05-15",
    travellers: 2,
  };
  assert.deepEqual(
    searchesOf("flight and hotel in Lisbon from Rome 12-15 May for two"),
    [
      { category: "flight", origin: "Rome", ...trip },
      { category: "hotel", ...trip },
    ],
  );
});

test("a second leg starts where the first ends", () => {
  assert.deepEqual(
    searchesOf("flight to Rome on 3 May and then a train to Naples on the 6th"),
    [
      { category: "flight", destination: "Rome", startDate: "2027-05-03" },
      {
        category: "train",
        origin: "Rome",
        destination: "Naples",
        startDate: "2027-05-06",
      },
    ],
  );
});

test("a route with no means is searched beside what comes with it", () => {
  const { searches } = read(
    "Rome to Lisbon 12 to 15 May, with a hotel and an eSIM",
  );
  assert.deepEqual(
    searches.map(({ category }) => category),
    ["flight", "hotel", "esim"],
  );
});
