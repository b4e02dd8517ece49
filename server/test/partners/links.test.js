import assert from "node:assert/strict";
import { test } from "node:test";
import { partnersWith, searchFor } from "../support/partners.js";

const ROUTE = { origin: "Rome", destination: "Lisbon" };
const DATES = { startDate: "2027-05-12", endDate: "2027-05-19" };
const FAMILY = { travellers: 5, children: 3, childAges: [1, 8, 14] };
const OMIO = "https://www.omio.com/links/626fa8a9-f982-43d0-ace9-9a13f6b14612";
const SKYSCANNER = "https://www.skyscanner.net/g/referrals/v1/cars";

// What is shown, the search, the link, what the link carries, and who asks.
const CASES = [
  [
    "a one-way flight",
    "flight",
    { ...ROUTE, startDate: "2027-05-12" },
    "https://www.aviasales.com/search/ROM1205LIS1",
    "origin destination startDate",
  ],
  [
    "a family's seats by age",
    "flight",
    { ...ROUTE, ...DATES, ...FAMILY },
    "https://www.aviasales.com/search/ROM1205LIS1905311",
    "origin destination startDate endDate travellers",
  ],
  [
    "a party too large for the link",
    "flight",
    { ...ROUTE, ...DATES, travellers: 12 },
    "https://www.aviasales.com/search/ROM1205LIS19051",
    "origin destination startDate endDate",
  ],
  [
    "a date that needs its year",
    "flight",
    { ...ROUTE, startDate: "2028-03-05", travellers: 2 },
    "https://www.kiwi.com/deep?from=ROM&to=LIS&departure=2028-03-05",
    "origin destination startDate",
  ],
  [
    "a return that needs its year",
    "flight",
    { ...ROUTE, ...DATES, endDate: "2028-05-19" },
    "https://www.kiwi.com/deep?from=ROM&to=LIS&departure=2027-05-12&return=2028-05-19",
    "origin destination startDate endDate",
  ],
  [
    "a flight to anywhere",
    "flight",
    { origin: "Rome" },
    "https://www.kiwi.com/deep?from=ROM&to=anywhere",
    "origin",
  ],
  [
    "a flight from a place with no airport",
    "flight",
    { ...ROUTE, origin: "Xqzzyville" },
    "https://www.kiwi.com/deep?to=LIS",
    "destination",
  ],
  [
    "a family's stay",
    "hotel",
    { destination: "Lisbon", ...DATES, ...FAMILY },
    "https://www.booking.com/searchresults.html?ss=Lisbon%2C%20Portugal&checkin=2027-05-12&checkout=2027-05-19&group_adults=2&no_rooms=2&group_children=3&age=1&age=8&age=14&selected_currency=EUR&lang=it",
    "destination startDate endDate travellers",
    { language: "it" },
  ],
  [
    "a stay with no end",
    "hotel",
    { destination: "Lisbon", startDate: "2027-05-12", currency: "USD" },
    "https://www.booking.com/searchresults.html?ss=Lisbon%2C%20Portugal&group_adults=2&no_rooms=1&group_children=0&selected_currency=USD&lang=en-gb",
    "destination",
  ],
  [
    "tours in a month",
    "tour",
    { destination: "Rome", keywords: "food & wine", month: "2027-06" },
    "https://www.getyourguide.com/s/?q=food%20%26%20wine%20Rome&date_from=2027-06-01&date_to=2027-06-30",
    "destination",
  ],
  [
    "a transfer, asked in a language the site lacks",
    "transfer",
    { origin: "FCO", destination: "Rome", ...DATES },
    "https://kiwitaxi.com/en/search?from=FCO&to=Rome",
    "origin destination",
    { language: "it" },
  ],
  [
    "a transfer with one end",
    "transfer",
    { destination: "Rome" },
    "https://kiwitaxi.com/de/search?to=Rome",
    "destination",
    { language: "de" },
  ],
  [
    "a return by train",
    "train",
    { origin: "Rome", destination: "Milan", ...DATES, travellers: 2 },
    `${OMIO}?departurePosTerm=Rome&arrivalPosTerm=Milan&departureDate=2027-05-12&returnDate=2027-05-19&travelMode=TRAIN&locale=en&currency=EUR`,
    "origin destination startDate endDate",
  ],
  [
    "a bus with one end",
    "bus",
    { destination: "Milan" },
    `${OMIO}?arrivalPosTerm=Milan&travelMode=BUS&locale=en&currency=EUR`,
    "",
  ],
  [
    "a car at a city's main airport",
    "car",
    { destination: "Rome", ...DATES },
    `${SKYSCANNER}/day-view?pickupPlace=FCO&pickupTime=2027-05-12T10%3A00&dropoffTime=2027-05-19T10%3A00&driverAge=30`,
    "destination startDate endDate",
  ],
  [
    "a car with no end date",
    "car",
    { destination: "Rome", startDate: "2027-05-12" },
    `${SKYSCANNER}/home?pickupPlace=FCO`,
    "",
  ],
  [
    "a car where no airport is known",
    "car",
    { destination: "Xqzzy Bay", ...DATES },
    "https://www.kayak.com/cars/Xqzzy-Bay/2027-05-12/2027-05-19",
    "destination startDate endDate",
  ],
  [
    "insurance",
    "insurance",
    { destination: "Japan", ...DATES },
    "https://safetywing.com/nomad-insurance",
    "",
  ],
];

const carried = ({ carries }) =>
  Object.keys(carries)
    .filter((field) => carries[field])
    .join(" ");

for (const [name, category, fields, url, carries, traveller] of CASES) {
  test(`link for ${name}`, async (t) => {
    const { link } = await partnersWith(t).find(
      searchFor(category, fields),
      traveller,
    );
    assert.deepEqual([link.url, carried(link)], [url, carries]);
  });
}

const PAGES = {
  esim: {
    Japan: "/japan-esim",
    Tokyo: "/japan-esim",
    Czechia: "/czech-republic-esim",
    Türkiye: "/turkey-esim",
    USA: "/united-states-esim",
    "South Korea": "/south-korea-esim",
    Sarajevo: "/bosnia-and-herzegovina-esim",
    Europe: "/europe-esim",
    Kinshasa: "/",
    Xqzzyville: "/",
  },
  luggage: {
    Málaga: "/luggage-storage/malaga",
    Sevilla: "/luggage-storage/seville",
    "Da Nang": "/luggage-storage/da-nang",
    NYC: "/luggage-storage/new-york",
    Termini: "/luggage-storage/rome",
    Paris: "/luggage-storage/paris",
    "Paris, Texas": "/",
    Italy: "/",
    Xqzzyville: "/",
  },
};

for (const [category, pages] of Object.entries(PAGES)) {
  for (const [destination, path] of Object.entries(pages)) {
    test(`${category} in ${destination} opens ${path}`, async (t) => {
      const search = searchFor(category, { destination, ...DATES });
      const { link } = await partnersWith(t).find(search);
      assert.equal(new URL(link.url).pathname, path);
      assert.equal(carried(link), path === "/" ? "" : "destination");
    });
  }
}
