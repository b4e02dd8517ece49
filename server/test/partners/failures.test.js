import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { FAILURES_BEFORE_REST, REST_MS } from "../../src/partners/breaker.js";
import {
  flight,
  hotel,
  partnersOnStandIns,
  partnersWith,
  SEARCH_BY_SOURCE,
  tour,
} from "../support/partners.js";

const REASONS = {
  error: "status 500",
  badRequest: "status 400",
  unauthorized: "status 401",
  rateLimit: "status 429",
  redirect: "status 307",
  garbage: "reply is not JSON",
  huge: "reply too large",
  reset: "unreachable",
  hang: "deadline passed",
  stall: "deadline passed",
};

async function assertSearchCard(t, find, search, status) {
  const withNoKey = await partnersWith(t).find(search);
  assert.deepEqual(withNoKey.offers, []);
  assert.equal(withNoKey.status, "searchOnly");
  assert.deepEqual(await find(search), { ...withNoKey, status });
}

for (const [source, search] of Object.entries(SEARCH_BY_SOURCE)) {
  for (const [fault, reason] of Object.entries(REASONS)) {
    test(`${source}: ${fault} leaves a search link, and a log with no key or search`, async (t) => {
      const settings = reason === "deadline passed" && {
        PARTNER_DEADLINE_MS: "100",
      };
      const { find, setFault, logged, requests } = await partnersOnStandIns(
        t,
        settings,
      );
      setFault(source, fault);
      await assertSearchCard(t, find, search(), "failed");
      assert.equal(logged[0][0].reason, reason);
      assert.doesNotMatch(
        JSON.stringify(logged),
        /stand-in|Rome|ROM|Lisbon|2027/,
      );
      assert.ok(requests.every((request) => request.source === source));
    });
  }

  for (const [fault, status] of [
    ["empty", "noResults"],
    ["errorIn200", "failed"],
  ]) {
    test(`${source}: ${fault} is told as ${status}`, async (t) => {
      const { find, setFault } = await partnersOnStandIns(t);
      setFault(source, fault);
      await assertSearchCard(t, find, search(), status);
    });
  }

  test(`${source}: any value in any field of a reply gives only sound offers`, async (t) => {
    const { find, setFault, clock, logged } = await partnersOnStandIns(t);
    const slotsOf = (node) =>
      Object.entries(node && typeof node === "object" ? node : {})
        .slice(0, Array.isArray(node) ? 1 : undefined)
        .flatMap(([key, value]) => [[node, key], ...slotsOf(value)]);
    const spoil = async (position, value) => {
      clock.now += 3_600_001;
      setFault(source, ({ body }) => {
        const slots = slotsOf(body);
        const [parent, key] = slots[position % slots.length];
        parent[key] = value;
      });
      for (const offer of (await find(search())).offers) {
        assert.ok(offer.priceAmount > 0 && offer.name.length > 0);
        assert.match(offer.currency, /^[A-Z]{3}$/);
        assert.match(
          offer.url,
          /^https:\/\/(www\.(aviasales|viator)|example)\.com\//,
        );
      }
      assert.ok(
        logged.every(([, message]) => message === "A partner call failed"),
      );
    };
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.jsonValue({ maxDepth: 2 }), spoil),
      {
        seed: 4,
        numRuns: 80,
      },
    );
  });
}

test("a hanging partner does not hold up another", async (t) => {
  const { find, setFault } = await partnersOnStandIns(t);
  setFault("hotels", "hang");
  const first = await Promise.race([find(hotel()), find(tour())]);
  assert.equal(first.offers[0].basis.kind, "fromPerPerson");
});

const PAUSES = {
  "429 with seconds": [429, { "Retry-After": "60" }, 60],
  "503 with a date": [
    503,
    { "Retry-After": "Mon, 01 Mar 2027 00:02:00 GMT" },
    120,
  ],
  "429 with a reset header": [429, { "RateLimit-Reset": "7" }, 7],
  "429 alone": [429, {}, 10],
  "429 with a year's wait": [429, { "Retry-After": "31536000" }, 3600],
};

for (const [name, [status, headers, seconds]] of Object.entries(PAUSES)) {
  test(`${name} pauses the source for ${seconds} s`, async (t) => {
    const { find, setFault, requests, clock } = await partnersOnStandIns(t);
    setFault("tours", (reply) => Object.assign(reply, { status, headers }));
    await find(tour());
    setFault("tours", null);
    clock.now += seconds * 1000 - 1;
    assert.equal((await find(tour())).status, "failed");
    assert.equal(requests.length, 1);
    clock.now += 1;
    assert.equal((await find(tour())).status, "priced");
  });
}

test("a partner that keeps failing is rested, then tried by one search at a time", async (t) => {
  const { find, setFault, requests, clock } = await partnersOnStandIns(t);
  const findTwo = () =>
    Promise.all([find(tour()), find(tour({ keywords: "art" }))]);
  setFault("tours", "error");
  for (let turn = 0; turn < 10; turn++) await find(tour());
  assert.equal(requests.length, FAILURES_BEFORE_REST);

  clock.now += REST_MS;
  await findTwo();
  await find(tour());
  assert.equal(requests.length, FAILURES_BEFORE_REST + 1);

  setFault("tours", null);
  clock.now += REST_MS;
  await find(tour());
  assert.deepEqual(
    (await findTwo()).map(({ status }) => status),
    ["priced", "priced"],
  );
});

test("searches that the partner rejects do not turn it off for others", async (t) => {
  const { find, setFault } = await partnersOnStandIns(t);
  setFault("tours", "badRequest");
  for (let turn = 0; turn < 10; turn++) await find(tour());
  setFault("tours", null);
  assert.equal((await find(tour())).status, "priced");
});

test("identical live searches share a call in flight, and are never cached", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  for (const search of [hotel(), tour()]) {
    requests.length = 0;
    const [first, second] = await Promise.all([find(search), find(search)]);
    assert.deepEqual(first, second);
    assert.equal(requests.length, 1);
    await find(search);
    assert.equal(requests.length, 2);
  }
});

test("fares are kept for ten minutes, by currency, and failures not at all", async (t) => {
  const { find, setFault, requests, clock } = await partnersOnStandIns(t);
  const may = flight({ startDate: null, month: "2027-05" });
  setFault("flights", "errorIn200");
  await find(may);
  setFault("flights", null);
  assert.equal((await find(may)).status, "priced");
  clock.now += 599_000;
  await find({ ...may, page: 1, sort: "cheapest" });
  assert.equal(requests.length, 2);
  assert.equal(
    (await find(may, { currency: "GBP" })).offers[0].currency,
    "GBP",
  );
  clock.now += 2000;
  await find(may);
  assert.equal(requests.length, 4);
});
