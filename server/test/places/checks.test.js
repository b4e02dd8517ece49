import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkSearches, toSearch } from "../../src/assistant/checks/index.js";
import { CATEGORIES, SEARCH_FIELDS } from "../../src/assistant/plan.js";

const traveller = { today: "2027-03-10", locale: "en-US" };
const check = (search) => checkSearches([search], traveller)[0];
const hotel = (fields) =>
  check({ category: "hotel", destination: "Porto", ...fields });
const flight = (origin, destination) =>
  check({ category: "flight", origin, destination });
const codesOf = ({ problems }) => problems.map(({ code }) => code);

test("an unusable date is emptied, named and asked for again", () => {
  const faults = {
    "2027-03-09": "pastDate",
    "2027-02-30": "invalidDate",
    soon: "invalidDate",
    "2031-01-01": "tooFarAhead",
  };
  for (const [startDate, code] of Object.entries(faults)) {
    const checked = hotel({ startDate });
    assert.equal(checked.startDate, null);
    assert.deepEqual(checked.problems, [{ code, value: startDate }]);
    assert.deepEqual(checked.missing, ["startDate", "endDate"]);
  }
});

test("a stay lasts at least a night, and nights give its end", () => {
  const startDate = "2027-03-30";
  assert.deepEqual(codesOf(hotel({ startDate, endDate: startDate })), [
    "endBeforeStart",
  ]);
  assert.equal(hotel({ startDate, nights: 3 }).endDate, "2027-04-02");
  assert.deepEqual(hotel({ nights: 3 }).missing, ["startDate"]);
});

test("this month is usable and last month is not", () => {
  assert.equal(hotel({ month: "2027-03" }).month, "2027-03");
  assert.deepEqual(codesOf(hotel({ month: "2027-02" })), ["pastDate"]);
});

test("a party has an adult, and at most nine people", () => {
  const family = hotel({ travellers: 2, childAges: [4, 7, 40], rooms: 8 });
  assert.deepEqual(
    [family.travellers, family.children, family.rooms],
    [3, 2, null],
  );
  const crowd = hotel({ travellers: 12 });
  assert.equal(crowd.travellers, null);
  assert.deepEqual(codesOf(crowd), ["partyTooLarge"]);
});

test("a flight with no origin is shown and asked about, never guessed", () => {
  const { origin, showable, missing } = flight(null, "Lisbon");
  assert.deepEqual([origin, showable], [null, true]);
  assert.deepEqual(missing, ["origin", "startDate"]);
});

test("a flight that cannot be flown is not shown", () => {
  const faults = {
    Fiumicino: "samePlace",
    Xqzzyville: "unknownPlace",
    Europe: "noAirport",
  };
  for (const [destination, code] of Object.entries(faults)) {
    const checked = flight("Rome", destination);
    assert.deepEqual([codesOf(checked), checked.showable], [[code], false]);
  }
});

test("a transfer may end at an address", () => {
  const ride = { origin: "FCO", destination: "Via del Corso 12" };
  const checked = check({ category: "transfer", ...ride });
  assert.deepEqual([checked.problems, checked.showable], [[], true]);
});

test("eSIMs are by country, so two cities of one country merge", () => {
  const searches = ["Tokyo", "Osaka"].map((destination) => ({
    category: "esim",
    destination,
  }));
  const merged = checkSearches(searches, traveller).map(toSearch);
  assert.deepEqual(
    merged.map((search) => search.destination),
    ["Japan, JP"],
  );
});

test("one search's places settle another's namesakes", () => {
  const [, stay] = checkSearches(
    [
      { category: "train", origin: "Leeds", destination: "York" },
      { category: "hotel", destination: "Durham" },
    ],
    traveller,
  );
  assert.equal(stay.destination.country, "GB");
});

test("no search throws or keeps a past date, and checking is stable", () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -1, max: 12 }),
    fc.constantFrom("Rome", "Durham", "2027-03-09", "2027-05-01", "2027-04"),
  );
  const search = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    ...Object.fromEntries(Object.keys(SEARCH_FIELDS).map((k) => [k, value])),
  });
  fc.assert(
    fc.property(search, (untrusted) => {
      const plain = toSearch(check(untrusted));
      for (const date of [plain.startDate, plain.endDate]) {
        assert.ok(date === null || date >= traveller.today);
      }
      assert.deepEqual(toSearch(check(plain)), plain);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
