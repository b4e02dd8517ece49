import { randomUUID } from "node:crypto";

export const cardOf = (fields) => ({
  id: randomUUID(),
  origin: null,
  destination: null,
  startAt: null,
  endAt: null,
  priceAmount: null,
  currency: null,
  priceKind: "none",
  stops: null,
  nearbyDate: false,
  priceBasis: null,
  extraTaxes: null,
  ...fields,
});

const flight = (name, priceAmount, time) =>
  cardOf({
    category: "flight",
    name,
    origin: "Rome FCO",
    destination: "Lisbon LIS",
    startAt: `2027-05-12T${time}`,
    priceAmount,
    currency: "EUR",
    priceKind: "estimate",
    priceBasis: { kind: "oneWay", nights: null, guests: null },
    stops: 0,
    partnerUrl: `https://flights.example/ROM1205LIS1?fare=${priceAmount}`,
    partnerName: "Example Flights",
    spoken: `${name}, ${priceAmount} euros, estimate`,
  });

const hotel = () =>
  cardOf({
    category: "hotel",
    name: "Hotel Miradouro",
    destination: "Lisbon",
    startAt: "2027-05-12",
    endAt: "2027-05-15",
    priceAmount: 384,
    currency: "EUR",
    priceKind: "live",
    priceBasis: { kind: "stay", nights: 3, guests: 2 },
    partnerUrl: "https://hotels.example/miradouro",
    partnerName: "Example Hotels",
    spoken: "Hotel Miradouro, 384 euros, live price",
  });

const esim = () =>
  cardOf({
    category: "esim",
    name: "eSIM for Japan",
    destination: "Japan",
    partnerUrl: "https://esims.example/japan",
    partnerName: "Example eSIMs",
    spoken: "eSIM for Japan",
  });

const SUBJECTS = [
  {
    words: /flight|vol[oi]/i,
    reply: "Here are flights from Rome to Lisbon.",
    cards: () => [
      flight("TAP Air Portugal", 142, "06:05"),
      flight("ITA Airways", 158, "14:20"),
    ],
  },
  {
    words: /hotel/i,
    reply: "Here is a hotel in Lisbon.",
    cards: () => [hotel()],
  },
  { words: /esim/i, reply: "Here is an eSIM search.", cards: () => [esim()] },
  { words: /./, reply: "Where would you like to go?", cards: () => [] },
];

export const cannedReply = (text) => {
  const subject = SUBJECTS.find(({ words }) => words.test(text));
  const cards = subject.cards();
  return {
    reply: subject.reply,
    language: "en",
    cards,
    context: {
      language: "en",
      searches: [],
      cards: cards.map(({ category, name }) => ({ category, name })),
    },
  };
};
