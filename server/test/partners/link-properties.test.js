import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CATEGORIES } from "../../src/assistant/plan.js";
import { commissionSetting } from "../../src/partners/commission.js";
import { partnersWith, searchFor, TRAVELLER } from "../support/partners.js";

const DAY_MS = 86_400_000;
const dayAt = (offset) =>
  new Date(Date.parse(TRAVELLER.today) + offset * DAY_MS)
    .toISOString()
    .slice(0, 10);

const awkwardName = fc.oneof(
  fc.constantFrom(
    "L'Aquila",
    "São Tomé & Príncipe",
    "Pier #39",
    "東京",
    "Санкт-Петербург",
    "القاهرة",
    "a+b=c?d",
    "100%25",
    "../..",
    "{url}",
    "$&",
    "x&ref=stolen",
    "@evil.example",
  ),
  fc.string({ unit: "binary", minLength: 1, maxLength: 20 }),
);
const code = fc.option(fc.stringMatching(/^[A-Z]{3}$/));
const place = fc.tuple(awkwardName, code).map(([name, iata]) => ({
  kind: "city",
  name,
  city: name,
  country: null,
  lat: null,
  lon: null,
  iata,
  airport: iata,
}));
const dates = fc
  .tuple(fc.nat(500), fc.option(fc.nat(40)))
  .map(([start, nights]) => ({
    startDate: dayAt(start),
    endDate: nights === null ? null : dayAt(start + nights),
  }));
const trip = fc
  .tuple(place, place, fc.option(dates), fc.integer({ min: 1, max: 9 }))
  .map(([origin, destination, when, travellers]) => ({
    origin,
    destination,
    travellers,
    ...when,
  }));
const tag = fc.record({
  id: fc.string({ unit: "grapheme", minLength: 1, maxLength: 8 }),
  wrapped: fc.boolean(),
});

function nextDate(ddmm) {
  const days = Array.from({ length: 366 }, (_, offset) => dayAt(offset));
  return (
    ddmm &&
    days.find((day) => day.endsWith(`${ddmm.slice(2)}-${ddmm.slice(0, 2)}`))
  );
}

const fromQuery = (names) => (url) =>
  Object.fromEntries(
    Object.entries(names).map(([field, name]) => [
      field,
      url.searchParams.get(name),
    ]),
  );
const byName = ({ name }) => name;
const byCode = ({ iata }) => iata;
const lettersOf = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
const byLetters = ({ name }) => lettersOf(name);

// Each partner's host, how it writes a place, and how its site would read a link.
const PARTNERS = {
  Aviasales: [
    "www.aviasales.com",
    byCode,
    ({ pathname }) => {
      const [, origin, out, destination, back, travellers] =
        /^\/search\/([A-Z]{3})(\d{4})([A-Z]{3})(\d{4})?(\d)$/.exec(pathname);
      return {
        origin,
        destination,
        startDate: nextDate(out),
        endDate: nextDate(back),
        travellers,
      };
    },
  ],
  "Kiwi.com": [
    "www.kiwi.com",
    byCode,
    fromQuery({
      origin: "from",
      destination: "to",
      startDate: "departure",
      endDate: "return",
    }),
  ],
  "Booking.com": [
    "www.booking.com",
    byName,
    fromQuery({
      destination: "ss",
      startDate: "checkin",
      endDate: "checkout",
      travellers: "group_adults",
    }),
  ],
  GetYourGuide: [
    "www.getyourguide.com",
    byName,
    fromQuery({ destination: "q", startDate: "date_from", endDate: "date_to" }),
  ],
  Kiwitaxi: [
    "kiwitaxi.com",
    byName,
    fromQuery({ origin: "from", destination: "to" }),
  ],
  Omio: [
    "www.omio.com",
    byName,
    fromQuery({
      origin: "departurePosTerm",
      destination: "arrivalPosTerm",
      startDate: "departureDate",
      endDate: "returnDate",
    }),
  ],
  Skyscanner: [
    "www.skyscanner.net",
    byCode,
    ({ searchParams: query }) => ({
      destination: query.get("pickupPlace"),
      startDate: query.get("pickupTime")?.slice(0, 10),
      endDate: query.get("dropoffTime")?.slice(0, 10),
    }),
  ],
  Kayak: [
    "www.kayak.com",
    byLetters,
    ({ pathname }) => {
      const [, , name = "", startDate, endDate] = pathname.split("/");
      return {
        destination: lettersOf(decodeURIComponent(name)),
        startDate,
        endDate,
      };
    },
  ],
  Airalo: ["www.airalo.com", byLetters, () => ({})],
  SafetyWing: ["safetywing.com", byName, () => ({})],
  "Radical Storage": [
    "radicalstorage.com",
    byLetters,
    ({ pathname }) => ({
      destination: lettersOf(pathname.split("/")[2] ?? ""),
    }),
  ],
};

function settingsFor(category, { id, wrapped }) {
  const parameter = `ref=${encodeURIComponent(id)}`;
  const value = wrapped
    ? `https://go.example/r?${parameter}&u={url}`
    : parameter;
  return {
    [commissionSetting(category)]: value,
    [commissionSetting(category, { fallback: true })]: value,
  };
}

/** Checks the tag, and gives the address that the traveller ends up at. */
function destinationOf(link, { id, wrapped }) {
  const outer = new URL(link.url);
  assert.equal(outer.protocol, "https:");
  assert.deepEqual(outer.searchParams.getAll("ref"), [id]);
  if (!wrapped) return outer;
  assert.equal(outer.host, "go.example");
  assert.deepEqual([...outer.searchParams.keys()], ["ref", "u"]);
  const inner = new URL(outer.searchParams.get("u"));
  assert.ok(!inner.searchParams.has("ref"));
  return inner;
}

for (const category of CATEGORIES) {
  test(`every ${category} link is https, on its host, tagged once and says what was asked`, async (t) => {
    async function check(fields, commission) {
      const { find } = partnersWith(t, settingsFor(category, commission));
      const search = searchFor(category, fields);
      const { link } = await find(search);
      const [host, write, read] = PARTNERS[link.partnerName];
      const url = destinationOf(link, commission);
      assert.deepEqual([url.origin, url.hash], [`https://${host}`, ""]);

      const decoded = read(url);
      for (const [field, isCarried] of Object.entries(link.carries)) {
        const asked = search[field];
        if (isCarried)
          assert.equal(
            decoded[field],
            asked.name ? write(asked) : String(asked),
          );
      }
      assert.deepEqual((await find(search)).link, link);
    }
    await fc.assert(fc.asyncProperty(trip, tag, check), {
      seed: 4,
      numRuns: 200,
    });
  });
}
