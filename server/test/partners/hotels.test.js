import assert from "node:assert/strict";
import { test } from "node:test";
import { hotel, partnersOnStandIns } from "../support/partners.js";

const euros = (amount) => ({ amount, currency: "EUR" });
const rate = (amount, taxesAndFees = null) => ({
  retailRate: { total: [euros(amount)], taxesAndFees },
});
const priced = (amount) => [{ offerRetailRate: euros(amount) }];

/** Partners whose hotel source answers with these hotels. */
async function withHotels(t, listed, settings) {
  const partners = await partnersOnStandIns(t, settings);
  const hotels = listed.map((changes, index) => ({
    id: `lp${index}`,
    name: `Hotel ${index}`,
    roomTypes: priced(300),
    ...changes,
  }));
  partners.setFault("hotels", (reply) => {
    reply.body = {
      data: hotels.map(({ id, roomTypes }) => ({ hotelId: id, roomTypes })),
      hotels: hotels.toReversed(),
    };
  });
  return partners;
}

const namesOf = ({ offers }) => offers.map((offer) => offer.name);

test("a rate is the whole stay's total, linked untagged to the operator's site", async (t) => {
  const { find } = await withHotels(t, [{}], {
    HOTELS_SITE: "stays.example.com",
    COMMISSION_HOTEL: "aid=1",
  });
  const { offers, link } = await find(hotel(), { language: "it" });
  assert.deepEqual(offers, [
    {
      name: "Hotel 0",
      url: "https://stays.example.com/hotels/lp0?checkin=2027-05-12&checkout=2027-05-15&occupancies=W3siYWR1bHRzIjoyfV0%3D&currency=EUR&language=it",
      partnerName: "Sample data",
      priceAmount: 300,
      currency: "EUR",
      priceKind: "live",
      startAt: "2027-05-12",
      endAt: "2027-05-15",
      basis: { kind: "stay", nights: 3, guests: 2 },
    },
  ]);
  assert.match(link.url, /&aid=1$/);
});

test("the party is spread over its rooms, alike in request and link", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  const party = { travellers: 5, children: 2, childAges: [3], rooms: 2 };
  const { offers } = await find(hotel(party));
  const { occupancies, guestNationality, margin } = requests[0].body;
  assert.deepEqual(occupancies, [
    { adults: 2, children: [8] },
    { adults: 1, children: [3] },
  ]);
  assert.deepEqual([guestNationality, margin], ["IE", undefined]);
  const inLink = new URL(offers[0].url).searchParams.get("occupancies");
  assert.deepEqual(JSON.parse(atob(inLink)), occupancies);
  assert.equal(offers[0].basis.guests, 5);
});

test("a locale with no country still gives a nationality", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  await find(hotel(), { locale: "it" });
  await find(hotel(), { locale: "es-419" });
  assert.deepEqual(
    requests.map(({ body }) => body.guestNationality),
    ["IT", "GB"],
  );
});

test("a total is read as an object, a list or the sum of the rooms", async (t) => {
  const { find } = await withHotels(t, [
    { roomTypes: [...priced(0), ...priced(250), ...priced(210.5)] },
    { roomTypes: [{ offerRetailRate: [{ amount: 220, currency: "USD" }] }] },
    { roomTypes: [{ rates: [rate(100.1), rate(130.2)] }] },
  ]);
  const { offers } = await find(hotel({ rooms: 2 }));
  assert.deepEqual(
    offers.map((offer) => `${offer.priceAmount} ${offer.currency}`),
    ["210.5 EUR", "220 USD", "230.3 EUR"],
  );
});

test("taxes on top are stated apart, and count when ranking by price", async (t) => {
  const taxes = [
    { included: true, ...euros(20) },
    { included: false, ...euros(12) },
  ];
  const rates = [rate(145, taxes), rate(145, taxes)];
  const { find, requests } = await withHotels(t, [
    { roomTypes: [{ offerRetailRate: euros(290), rates }] },
    {},
  ]);
  const { offers } = await find(hotel({ rooms: 2, sort: "cheapest" }));
  assert.deepEqual(
    offers.map((offer) => [offer.priceAmount, offer.extraTaxes]),
    [
      [300, undefined],
      [290, euros(24)],
    ],
  );
  assert.equal(requests[0].body.sort[0].field, "price");
});

const BAD_HOTELS = {
  "another country": { country_code: "es" },
  "coordinates in another town": { latitude: 41.15, longitude: -8.61 },
  "the name of another town": { city_name: "Porto" },
  "no name": { name: " " },
  "a zero price": { roomTypes: priced(0) },
  "no offers": { roomTypes: null },
  "an unknown currency": {
    roomTypes: [{ offerRetailRate: { amount: 9, currency: "EURO" } }],
  },
  "a tax on top with no amount": {
    roomTypes: [{ rates: [rate(90, [{ included: false }])] }],
  },
  "a room for fewer guests": {
    roomTypes: [{ rates: [{ ...rate(90), adultCount: 1 }] }],
  },
  "an id that leaves its path": { id: "../../out" },
};

for (const [fault, changes] of Object.entries(BAD_HOTELS)) {
  test(`a hotel with ${fault} is dropped and its neighbour kept`, async (t) => {
    const good = { city_name: "Lisboa", country_code: "pt" };
    const { find } = await withHotels(t, [changes, good]);
    assert.deepEqual(namesOf(await find(hotel())), ["Hotel 1"]);
  });
}

test("HTTP 204 means no availability", async (t) => {
  const { find, setFault } = await partnersOnStandIns(t);
  setFault("hotels", (reply) =>
    Object.assign(reply, { status: 204, body: "" }),
  );
  assert.equal((await find(hotel())).status, "noResults");
});

test("a 429 inside a 200 pauses the source", async (t) => {
  const { find, setFault, requests } = await partnersOnStandIns(t);
  setFault("hotels", (reply) => (reply.body = { error: { code: 429 } }));
  assert.equal((await find(hotel())).status, "failed");
  await find(hotel());
  assert.equal(requests.length, 1);
});

test("without a stay and a spot on the map, nothing is asked", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  for (const fields of [
    { endDate: null },
    { endDate: "2027-05-12" },
    { destination: "Portugal" },
    { destination: "Xqzzyville" },
  ]) {
    assert.equal((await find(hotel(fields))).status, "searchOnly");
  }
  assert.equal(requests.length, 0);
});

test("show more gives the next three, then says there are no more", async (t) => {
  const { find } = await withHotels(t, [{}, {}, { id: "lp0" }, {}, {}]);
  const pages = await Promise.all(
    [0, 1, 2].map((page) => find(hotel({ page }))),
  );
  assert.deepEqual(pages.map(namesOf), [
    ["Hotel 0", "Hotel 1", "Hotel 3"],
    ["Hotel 4"],
    [],
  ]);
  assert.equal(pages[2].status, "noMore");
});
