import assert from "node:assert/strict";
import { test } from "node:test";
import { partnersOnStandIns, tour } from "../support/partners.js";

const PRODUCT_URL =
  "https://shop.live.rc.viator.com/tours/Rome/Forum's-Walk/d511-1P1?mcid=42383&pid=P1&medium=api&x=a+b";
const from = (fromPrice) => ({ summary: { fromPrice }, currency: "EUR" });
const at = (town) => `https://www.viator.com/tours/${town}/walk/d1-2P1`;

/** Partners whose tour source answers with these products. */
async function withTours(t, listed, settings) {
  const partners = await partnersOnStandIns(t, settings);
  const results = listed.map((changes) => ({
    title: "Forum walk",
    productUrl: PRODUCT_URL,
    pricing: from(35.5),
    ...changes,
  }));
  partners.setFault(
    "tours",
    (reply) => (reply.body = { products: { results } }),
  );
  return partners;
}

test("a product is priced from, per person, with no day and its link untouched", async (t) => {
  const pricing = { ...from(35.5), extraChargesSummary: { extraCharges: 18 } };
  const { find } = await withTours(t, [{ pricing }], {
    COMMISSION_TOUR: "partner_id=AB1",
  });
  const { offers, link } = await find(tour({ startDate: "2027-05-12" }));
  assert.deepEqual(offers, [
    {
      name: "Forum walk",
      url: PRODUCT_URL,
      partnerName: "Sample data",
      priceAmount: 35.5,
      currency: "EUR",
      priceKind: "live",
      startAt: null,
      endAt: null,
      basis: { kind: "fromPerPerson" },
      extraTaxes: { amount: 18, currency: "EUR" },
    },
  ]);
  assert.match(link.url, /&partner_id=AB1$/);
});

test("only languages and currencies on the API's lists are sent", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  await find(tour(), { language: "it-IT", currency: "GBP" });
  const { offers } = await find(tour(), { language: "ko", currency: "CZK" });
  assert.deepEqual(
    requests.map(({ headers, body }) => [
      headers["accept-language"],
      body.currency,
    ]),
    [
      ["it", "GBP"],
      ["en", "EUR"],
    ],
  );
  assert.equal(offers[0].currency, "EUR");
});

test("the subject and the wish for cheaper reach the partner", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  const { offers } = await find(tour({ keywords: "food", sort: "cheapest" }));
  const prices = offers.map((offer) => offer.priceAmount);
  assert.equal(requests[0].body.searchTerm, "food Rome");
  assert.equal(requests[0].body.productSorting.sort, "PRICE");
  assert.deepEqual(
    prices,
    prices.toSorted((a, b) => a - b),
  );
});

test("dates sent are never past and at most a year ahead", async (t) => {
  const { find, requests } = await partnersOnStandIns(t);
  await find(tour({ month: "2027-03" }), { today: "2027-03-20" });
  await find(tour({ startDate: "2028-02-20", endDate: "2028-03-10" }));
  assert.equal(
    (await find(tour({ startDate: "2028-04-01" }))).status,
    "searchOnly",
  );
  assert.deepEqual(
    requests.map(({ body }) => body.productFiltering.dateRange),
    [
      { from: "2027-03-20", to: "2027-03-31" },
      { from: "2028-02-20", to: "2028-02-28" },
    ],
  );
});

const BAD_PRODUCTS = {
  "another place": { productUrl: at("Las-Vegas") },
  "a link on another domain": { productUrl: "https://notviator.com/tours/x" },
  "a look-alike domain": { productUrl: "https://viator.com.evil.example/x" },
  "the domain as a user name": {
    productUrl: "https://viator.com@evil.example/x",
  },
  "a backslash in the host": {
    productUrl: "https://evil.example\\.viator.com/x",
  },
  "a plain http link": { productUrl: "http://www.viator.com/x" },
  "no link": { productUrl: undefined },
  "no title": { title: undefined },
  "no pricing": { pricing: undefined },
  "a zero price": { pricing: from(0) },
};

for (const [fault, changes] of Object.entries(BAD_PRODUCTS)) {
  test(`a product with ${fault} is dropped and its neighbour kept`, async (t) => {
    const { find } = await withTours(t, [
      { productUrl: at("Rome"), ...changes },
      {},
    ]);
    const { offers } = await find(tour());
    assert.deepEqual(
      offers.map((offer) => offer.url),
      [PRODUCT_URL],
    );
  });
}

test("a day trip from afar that names the place is kept", async (t) => {
  const trip = { title: "Rome in a day", productUrl: at("Florence") };
  const { find } = await withTours(t, [trip]);
  assert.equal((await find(tour())).status, "priced");
});

test("a lesser namesake gets only tours that name its state or country", async (t) => {
  const { find, requests } = await withTours(t, [
    { title: "Paris by night", productUrl: at("Paris") },
    { title: "Paris ranch day", description: "A day in Texas." },
  ]);
  const { offers } = await find(tour({ destination: "Paris, Texas" }));
  assert.match(requests[0].body.searchTerm, /^Paris, Texas/);
  assert.deepEqual(
    offers.map((offer) => offer.name),
    ["Paris ranch day"],
  );
});

test("titles lose markup, addresses and control characters, and are cut short", async (t) => {
  const { find } = await withTours(t, [
    { title: "<b>Forum</b>\n\u202e walk https://evil.example/pay" },
    { title: "🍕".repeat(5000), productUrl: at("Rome") },
  ]);
  const { offers } = await find(tour());
  assert.deepEqual(
    offers.map((offer) => offer.name),
    ["Forum walk", `${"🍕".repeat(139)}…`],
  );
});
