import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  airlineName,
  distanceKm,
  fold,
  placeLabel,
  placeName,
  placesNear,
  placeText,
  resolvePlace,
} from "../../src/places/index.js";
import { placeById, placeIds } from "../../src/places/table.js";

const labelOf = (text, options) => placeLabel(resolvePlace(text, options));

function readsAs(title, labels, options = { locale: "en-US" }) {
  test(title, () => {
    const read = Object.keys(labels).map((text) => [
      text,
      labelOf(text, options),
    ]);
    assert.deepEqual(Object.fromEntries(read), labels);
  });
}

readsAs("foreign names, native spellings and nicknames", {
  Parigi: "Paris, FR",
  MÜNCHEN: "Munich, DE",
  muenchen: "Munich, DE",
  Sevilla: "Seville, ES",
  Lisboa: "Lisbon, PT",
  "Nueva York": "New York, US",
  philly: "Philadelphia, US",
});

readsAs("an airport or a station is labelled as its city", {
  FCO: "Rome, IT",
  LON: "London, GB",
  jfk: "New York, US",
  "Faro airport": "Faro, PT",
  "aeroporto di Napoli": "Naples, IT",
  "Gare du Nord": "Paris, FR",
  "Florence train station": "Florence, IT",
});

readsAs("countries, islands and regions", {
  Giappone: "Japan, JP",
  USA: "United States, US",
  Holland: "Netherlands, NL",
  Mexico: "Mexico, MX",
  Salvador: "Salvador, BR",
  Kreta: "Crete, GR",
  Toscana: "Tuscany, IT",
  Europe: "Europe",
});

readsAs("what the traveller says comes first", {
  "Paris, Texas": "Paris, US",
  "paris tx": "Paris, US",
  "London, Ontario": "London, CA",
  "Birmingham, England": "Birmingham, GB",
  "Bellagio, Lake Como": "Bellagio, IT",
  "Cancún, Quintana Roo, MX": "Cancún, MX",
});

readsAs("a capital or a far larger place beats the locale", {
  Athens: "Athens, GR",
  Naples: "Naples, IT",
  Venice: "Venice, IT",
});

readsAs("typos of well-known places", {
  lodnon: "London, GB",
  amsterdm: "Amsterdam, NL",
  barcellonna: "Barcelona, ES",
});

readsAs("an unknown place keeps its words and is never swapped", {
  "Paris, Germany": "Paris, Germany",
  Trastevere: "Trastevere",
  SD: "SD",
  constructor: "constructor",
});

test("among comparable namesakes: other places, then locale, then size", () => {
  const near = (text) => [resolvePlace(text)];
  const countryFor = (options) => resolvePlace("Birmingham", options).country;
  assert.equal(countryFor({ locale: "en-US", near: near("Leeds") }), "GB");
  assert.equal(countryFor({ locale: "en-GB", near: near("Atlanta") }), "US");
  assert.equal(countryFor({ locale: "en-GB", near: near("Las Vegas") }), "GB");
  assert.equal(countryFor({ locale: "en-US" }), "US");
  assert.equal(countryFor({ locale: "it-IT" }), "GB");
});

test("only a name that could mean another place is marked as shared", () => {
  const names = ["Birmingham", "Paris, Texas", "Paris", "Europe"];
  const marks = names.map((name) => resolvePlace(name).shared);
  assert.deepEqual(marks, [true, true, false, false]);
});

test("a flight code is the metropolitan, own or nearest airport's", () => {
  const names = ["Rome", "Ciampino", "Porto", "Positano", "Milos", "Europe"];
  const codes = names.map((name) => resolvePlace(name).iata);
  assert.deepEqual(codes, ["ROM", "CIA", "OPO", "NAP", "MLO", null]);
});

test("names follow the language, and fall back to English", () => {
  const munich = resolvePlace("Munich");
  assert.equal(placeName(munich, "it-IT"), "Monaco di Baviera");
  assert.equal(placeName(munich, "ja"), "Munich");
});

test("folding, distances, near misses and airlines", () => {
  assert.equal(fold(" L'Aquila – Łódź "), "l aquila lodz");
  const km = distanceKm(resolvePlace("Rome"), resolvePlace("Milan"));
  assert.equal(Math.round(km / 10), 48);
  assert.equal(distanceKm(resolvePlace("Rome"), resolvePlace("Europe")), null);
  assert.deepEqual(placesNear("lxndxn"), []);
  assert.equal(airlineName("AZ"), "ITA Airways");
  assert.equal(airlineName("??"), null);
});

const anyPlace = fc.constantFrom(...placeIds()).map(placeById);
const anyOptions = fc.record({
  locale: fc.constantFrom("en-US", "en-GB", "it-IT", "es", undefined),
  near: fc.array(anyPlace, { maxLength: 2 }),
});

test("placeText reads back to the same place for any traveller", () => {
  fc.assert(
    fc.property(anyPlace, anyOptions, (place, options) => {
      assert.equal(resolvePlace(placeText(place), options), place);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test("any text resolves, and what it resolves to reads back", () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(anyText, anyOptions, (text, options) => {
      const place = resolvePlace(text, options);
      assert.deepEqual(resolvePlace(placeText(place)), place);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
