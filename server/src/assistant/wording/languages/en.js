import { words } from "../words.js";

const TAKES_THE =
  /^(United|Netherlands|Philippines|Bahamas|Maldives|Seychelles|Gambia|Comoros|Azores|Algarve|Alps|Dolomites|Caribbean|Isle)\b|\b(Islands|Republic|Riviera|District|Highlands|Valley|(?<!Ivory )Coast)\b/;

const named = ({ name, isArea }) =>
  isArea && TAKES_THE.test(name) ? `the ${name}` : name;

function inOrAt({ name, kind, isArea }) {
  if (kind === "airport" || kind === "station") return "at";
  return isArea && /(?<!Ivory) Coast|Riviera|^Isle/.test(name) ? "on" : "in";
}

const date = ({ day, month, year, monthFirst }) =>
  monthFirst
    ? [words(month, day), year].filter(Boolean).join(", ")
    : words(day, month, year);

// A month that both days share comes with the last: "12 to 15 May", but "May 12 to 15".
const range = (first, last) =>
  first.monthFirst && !first.month
    ? `${date({ ...first, month: last.month })} to ${date({ ...last, month: null })}`
    : `${date(first)} to ${date(last)}`;

export default {
  // Plural, as they stand inside a sentence.
  nouns: {
    flight: "flights",
    directFlight: "direct flights",
    hotel: "hotels",
    tour: "tours",
    transfer: "transfers",
    train: "trains",
    bus: "buses",
    car: "rental cars",
    esim: "eSIMs",
    insurance: "travel insurance",
    luggage: "luggage storage",
  },
  // Where a card's title is not just the noun with a capital.
  titles: { esim: "eSIM", car: "Car rental" },

  // Each takes places of the form {name, kind, isArea}.
  place: {
    in: (place) => `${inOrAt(place)} ${named(place)}`,
    for: (place) => `for ${named(place)}`,
    to: (place) => `to ${named(place)}`,
    from: (place) => `from ${named(place)}`,
    route: (from, to) => `from ${named(from)} to ${named(to)}`,
  },

  // Each takes dates of the form {weekday, day, month, year, monthFirst}. What goes without saying is null.
  when: {
    date,
    on: (day) => `on ${day.weekday} ${date(day)}`,
    range,
    month: ({ month, year }) => words("in", month, year),
    nights: (count) => (count === 1 ? "for one night" : `for ${count} nights`),
    same: "on the same dates",
  },
  party: (count) => `for ${count} people`,
  cheapestFirst: "cheapest first",

  // Each takes the searches in words, and the function that joins them with "and".
  lead: {
    priced: (items, and) => `Here are ${and(items)}`,
    more: (items, and) => `Here are more ${and(items)}`,
    search: (items, and) => `Here is a search for ${and(items)}`,
    alsoSearch: (items, and) => `There is also a search for ${and(items)}`,
    waiting: (items, and) => `I can look for ${and(items)}`,
  },
  outcome: {
    searchOnly: (nouns, and) =>
      `I have no prices for ${and(nouns)} here, so check them on the partner's site.`,
    failed: (nouns, and) =>
      `I couldn't get prices for ${and(nouns)} just now, so check them on the partner's site.`,
    noResults: (nouns, and) =>
      `I found no prices for those ${and(nouns)}, but the partner's site may have some.`,
    noMore: (nouns, and) =>
      `I have nothing more for ${and(nouns)}, but the partner's site has the full list.`,
    broken: (nouns, and) => `I couldn't search for ${and(nouns)} just now.`,
  },
  note: {
    sample: "These prices are sample data, not real offers.",
    nearbyDate: "Check each date: I've included fares for nearby days.",
    chooseDate: (partners) => `You'll need to enter the date on ${partners}.`,
    insurance: "I can't advise on cover, so read the terms before you buy.",
  },
  problem: {
    pastDate: (day) => `${day ?? "That date"} has already passed.`,
    invalidDate: () => "That date isn't in the calendar.",
    tooFarAhead: (day) => `${day ?? "That date"} is too far ahead to search.`,
    endBeforeStart: () => "The end date has to come after the start.",
    samePlace: () => "The trip starts and ends in the same place.",
    unknownPlace: (name) => `I don't know a place called “${name}”.`,
    noAirport: (name) => `I don't know which airport to use for ${name}.`,
    partyTooLarge: () => "That's more people than one search allows.",
  },

  // Parts of the one combined question.
  ask: {
    origin: "where are you leaving from",
    destination: "where are you going",
    country: "which country is it for",
    date: "on which day",
    dates: "what are your dates",
    nights: "how many nights are you staying",
    returnDate: "when are you coming back",
    endDate: "until when do you need it",
  },
  question: (text) => `${text}?`,

  price: { estimate: "estimate", live: "live price", from: "from" },
  cheapest: {
    among: (noun, offer) => `Of these ${noun}, the cheapest is ${offer}.`,
    none: "I have no prices to compare yet. Ask for flights, hotels or tours, or open a card to see the partner's prices.",
  },

  // The whole reply to a message with no search.
  intent: {
    greeting:
      "Hello! Tell me where you're going. For example: “flights from Rome to Lisbon on 12 May”.",
    thanks: "You're welcome. Have a good trip!",
    offTopic:
      "Sorry, I can only help with travel. Try “a hotel in Paris this weekend”.",
    travelTalk:
      "I can search flights, hotels, tours, transfers, trains, buses, rental cars, eSIMs, insurance and luggage storage. What do you need, and where?",
    unknownLanguage:
      "Sorry, I didn't understand that. I know English, Italian, Spanish, French and German.",
  },
};
