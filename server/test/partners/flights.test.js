import assert from "node:assert/strict";
import { test } from "node:test";
import { flight, partnersOnStandIns } from "../support/partners.js";

const FARE = {
  origin: "ROM",
  destination: "LIS",
  origin_airport: "FCO",
  destination_airport: "LIS",
  price: 142,
  airline: "TP",
  flight_number: "0831",
  departure_at: "2027-05-12T00:30:00+02:00",
  transfers: 0,
  return_transfers: 0,
  link: "/search/ROM1205LIS1?t=TP%2B1_a&search_date=01032027",
};
const RETURN_AT = "2027-05-19T23:55:00+01:00";

/** Partners whose flight source answers every request with these variations of FARE. */
async function withFares(t, variations, { currency = "eur", settings } = {}) {
  const partners = await partnersOnStandIns(t, settings);
  const data = variations.map((changes) => changes && { ...FARE, ...changes });
  partners.setFault("flights", (reply) => {
    reply.body = { success: true, data, currency };
  });
  return partners;
}

const onDay = (day, price) => ({
  departure_at: `2027-05-${day}T09:00:00+02:00`,
  price,
  link: `/search/ROM${day}05LIS1?t=${price}`,
});
const pricesOf = ({ offers }) => offers.map((offer) => offer.priceAmount);

test("a fare becomes an estimate at the airport's own clock time", async (t) => {
  const { find } = await withFares(t, [{}]);
  const { status, offers } = await find(flight());
  const [{ name, ...offer }] = offers;
  assert.equal(status, "priced");
  assert.equal(offers.length, 1);
  assert.match(name, /^TAP .*TP831$/);
  assert.deepEqual(offer, {
    url: `https://www.aviasales.com${FARE.link}`,
    partnerName: "Sample data",
    priceAmount: 142,
    currency: "EUR",
    priceKind: "estimate",
    startAt: "2027-05-12T00:30",
    endAt: null,
    originCode: "FCO",
    destinationCode: "LIS",
    stops: 0,
    nearbyDate: false,
    basis: { kind: "oneWay" },
  });
});

test("requests name the currency and market, with the key in a header only", async (t) => {
  const { find, requests, env } = await partnersOnStandIns(t);
  await find(flight({ endDate: "2027-05-19", currency: "USD" }), {
    locale: "it-IT",
  });
  const periods = requests.map(({ query }) => [
    query.departure_at,
    query.return_at,
  ]);
  assert.deepEqual(periods.sort(), [
    ["2027-05", "2027-05"],
    ["2027-05-12", "2027-05-19"],
  ]);
  for (const { query, headers } of requests) {
    assert.deepEqual(
      [
        query.origin,
        query.destination,
        query.currency,
        query.market,
        query.one_way,
      ],
      ["ROM", "LIS", "usd", "it", "false"],
    );
    assert.equal(headers["x-access-token"], env.FLIGHTS_KEY);
    assert.ok(!Object.values(query).includes(env.FLIGHTS_KEY));
  }
});

test("the currency shown is the one the partner gave", async (t) => {
  const { find } = await withFares(t, [{}], { currency: "rub" });
  assert.equal((await find(flight())).offers[0].currency, "RUB");
});

test("figures with no currency are not shown", async (t) => {
  const { find } = await withFares(t, [{}], { currency: null });
  assert.equal((await find(flight())).status, "failed");
});

test("an empty exact date gives the nearest days, marked as such", async (t) => {
  const { find, setFault } = await partnersOnStandIns(t);
  setFault("flights", ({ body }) => {
    body.data = body.data.filter((row) => !row.departure_at.includes("05-12"));
  });
  const { offers } = await find(flight());
  const days = offers.map((offer) => offer.startAt.slice(8, 10));
  assert.deepEqual(days.slice(0, 2).sort(), ["11", "13"]);
  assert.deepEqual(
    offers.map((offer) => offer.nearbyDate),
    [true, true, true],
  );
});

test("the day asked for leads, unless the traveller wants the cheapest", async (t) => {
  const fares = [
    onDay("28", 10),
    onDay("15", 50),
    onDay("13", 90),
    onDay("12", 120),
  ];
  const { find } = await withFares(t, fares);
  assert.deepEqual(pricesOf(await find(flight())), [120, 90, 50]);
  assert.deepEqual(
    pricesOf(await find(flight({ sort: "cheapest" }))),
    [50, 90, 120],
  );
});

for (const failing of ["2027-05", "2027-05-12"]) {
  test(`the day's fare still shows when the request for ${failing} fails`, async (t) => {
    const { find, setFault } = await partnersOnStandIns(t);
    setFault("flights", (reply, { query }) => {
      if (query.departure_at === failing) reply.status = 500;
    });
    assert.match((await find(flight())).offers[0].startAt, /^2027-05-12/);
  });
}

const BAD_ROWS = {
  "another destination": { destination: "OPO", destination_airport: "OPO" },
  "another origin": { origin: "MIL", origin_airport: "MXP" },
  "a return fare in a one-way search": { return_at: RETURN_AT },
  "a zero price": { price: 0 },
  "a negative price": { price: -5 },
  "a price in words": { price: "cheap" },
  "a link to another site": { link: "https://evil.example/search/x" },
  "a link that changes the host": { link: ".evil.example/search/x" },
  "a link with a user name": { link: "@evil.example/" },
  "a link with no scheme": { link: "//evil.example/" },
  "no link": { link: undefined },
  "an impossible date": { departure_at: "2027-05-32T10:00:00+02:00" },
  "another year": { departure_at: "2028-05-12T10:00:00+02:00" },
  "markup for an airline": { airline: "<b>" },
};

for (const [fault, changes] of Object.entries(BAD_ROWS)) {
  test(`a row with ${fault} is dropped and its neighbour kept`, async (t) => {
    const bad = { price: 9, flight_number: "1", link: "/search/x", ...changes };
    const { find } = await withFares(t, [bad, null, {}]);
    assert.deepEqual(pricesOf(await find(flight())), [142]);
  });
}

test("a return search drops one-way fares and counts the worse leg's stops", async (t) => {
  const round = { return_at: RETURN_AT, return_transfers: 1 };
  const { find } = await withFares(t, [onDay("12", 60), round]);
  const { offers } = await find(flight({ endDate: "2027-05-19" }));
  assert.deepEqual(
    offers.map(({ endAt, stops, basis }) => [endAt, stops, basis.kind]),
    [["2027-05-19T23:55", 1, "return"]],
  );
});

test("asking for one airport drops the city's others", async (t) => {
  const ciampino = { ...onDay("12", 30), origin_airport: "CIA" };
  const { find } = await withFares(t, [ciampino, {}]);
  assert.deepEqual(pricesOf(await find(flight({ origin: "FCO" }))), [142]);
  assert.deepEqual(pricesOf(await find(flight())), [30, 142]);
});

test("direct only is asked for and checked", async (t) => {
  const { find, requests } = await withFares(t, [
    { ...onDay("12", 30), transfers: 1 },
    {},
  ]);
  assert.deepEqual(pricesOf(await find(flight({ directOnly: true }))), [142]);
  assert.equal(requests[0].query.direct, "true");
});

test("a month alone gives that month's cheapest, none marked as nearby", async (t) => {
  const june = { departure_at: "2027-06-01T09:00:00+02:00", price: 5 };
  const { find } = await withFares(t, [onDay("02", 80), onDay("28", 40), june]);
  const found = await find(flight({ startDate: null, month: "2027-05" }));
  assert.deepEqual(pricesOf(found), [40, 80]);
  assert.ok(found.offers.every((offer) => !offer.nearbyDate));
});

test("a week in May gives return fares of a week", async (t) => {
  const { find } = await partnersOnStandIns(t);
  const { offers } = await find(
    flight({ startDate: null, month: "2027-05", nights: 7 }),
  );
  const day = (time) => Date.parse(time.slice(0, 10)) / 86_400_000;
  assert.deepEqual(
    offers.map((offer) => day(offer.endAt) - day(offer.startAt)),
    [7, 7, 7],
  );
});

test("no date gives coming fares, never past ones", async (t) => {
  const past = { departure_at: "2027-02-28T09:00:00+01:00", price: 5 };
  const { find } = await withFares(t, [past, onDay("20", 70)]);
  assert.deepEqual(pricesOf(await find(flight({ startDate: null }))), [70]);
});

test("a return over 30 days is not asked for, and its link keeps both dates", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  const { status, link } = await find(flight({ endDate: "2027-06-12" }));
  assert.equal(status, "searchOnly");
  assert.equal(link.url, "https://www.aviasales.com/search/ROM1205LIS12061");
  assert.equal(requests.length, 0);
  assert.equal(
    (await find(flight({ endDate: "2027-06-11" }))).status,
    "priced",
  );
});

test("a fare's link gains the party and the tag, and keeps its own query", async (t) => {
  const settings = { COMMISSION_FLIGHT: "marker=77" };
  const { find } = await withFares(t, [{}], { settings });
  const { offers } = await find(flight({ travellers: 3, children: 1 }));
  assert.equal(
    offers[0].url,
    "https://www.aviasales.com/search/ROM1205LIS21?t=TP%2B1_a&search_date=01032027&marker=77",
  );
});
