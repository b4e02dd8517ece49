import { placeText, resolvePlace } from "../../places/index.js";
import { emptySearch, ROUTE_CATEGORIES } from "../plan.js";
import { readDates } from "./slots/dates.js";
import { readParty } from "./slots/party.js";
import { airportEnd, readPlaces } from "./slots/places.js";
import { readWishes } from "./slots/wishes.js";
import { has } from "./spans.js";

const HAS_END_DATE = ["flight", "hotel", "tour", "car", "insurance", "esim"];
const isRoute = (category) => !category || ROUTE_CATEGORIES.includes(category);

/** What a search of another category takes over from the trip so far. */
export function carryOver(trip, category) {
  if (!trip) return emptySearch(category);
  if (trip.category === category) return trip;
  const sharesRoute =
    isRoute(category) &&
    category !== "transfer" &&
    trip.category !== "transfer";
  const keepsEnd = HAS_END_DATE.includes(category) || !trip.category;
  return {
    ...trip,
    category,
    origin: sharesRoute ? trip.origin : null,
    endDate: keepsEnd ? trip.endDate : null,
    nights: keepsEnd ? trip.nights : null,
    rooms: category === "hotel" ? trip.rooms : null,
    directOnly: null,
    sort: null,
    keywords: null,
    page: null,
  };
}

function endFor(known, asked) {
  const answered = asked.find((field) =>
    ["origin", "destination"].includes(field),
  );
  if (answered && !known[answered]) return answered;
  return known.destination && !known.origin ? "origin" : "destination";
}

function readRoute(spans, known, { asked, locale, isOnward }) {
  const { origin, destination, lone, also } = readPlaces(spans, known.category);
  const route = { origin: known.origin, destination: known.destination };
  if (lone && (lone.known || !route[endFor(known, asked)])) {
    route[endFor(known, asked)] = lone.text;
  }
  // An unknown word replaces a place only when the traveller points at it.
  const isSure = (place, old) => place && (!old || !place.isLoose);
  if (isSure(destination, known.destination)) {
    if (isOnward && isRoute(known.category)) route.origin = known.destination;
    route.destination = destination.text;
  }
  if (isSure(origin, known.origin)) route.origin = origin.text;
  const placeOf = (text) => resolvePlace(text, { locale });
  const { origin: from, destination: to } = route;
  if (
    from &&
    to &&
    !(origin && destination) &&
    placeOf(from).id === placeOf(to).id
  ) {
    route[origin ? "destination" : "origin"] = null;
  }
  const end = known.category === "transfer" && airportEnd(spans);
  const town = route.destination ?? route.origin;
  if (end && town && !(route.origin && route.destination)) {
    const { airport } = placeOf(town);
    const ends = { origin: town, destination: town };
    if (airport)
      Object.assign(route, ends, { [end]: placeText(placeOf(airport)) });
  }
  return { route, also };
}

/** A bare number answers the assistant's "how many". */
function answeredCount(spans, known, asked) {
  const count = spans.find((span) => has(span, "number"))?.tags.number;
  const field = ["nights", "rooms", "travellers"].find(
    (name) => asked.includes(name) && !known[name],
  );
  return field && count > 0 && count < 100 ? { [field]: count } : {};
}

/** The searches that a clause makes of a known one: several for "in Rome and Florence". */
export function applyClause(spans, known, settings) {
  const { asked, today, text } = settings;
  const answered = answeredCount(spans, known, asked);
  const { route, also } = readRoute(spans, known, settings);
  const asksEnd =
    asked.includes("endDate") || (asked.includes("nights") && known.startDate);
  const dates = readDates(spans, known, {
    today,
    answeredNights: answered.nights,
    isStay: !known.category || HAS_END_DATE.includes(known.category),
    isEndAsked:
      asksEnd &&
      !known.endDate &&
      (Boolean(known.startDate) || !asked.includes("startDate")),
  });
  const search = {
    ...known,
    ...route,
    ...dates,
    ...readParty(spans, known, answered),
    ...readWishes(spans, known, text),
  };
  return [
    search,
    ...also.map((place) => ({ ...search, destination: place.text })),
  ];
}

/** The same journey reversed, on the day the trip ends. */
export const wayBack = (trip) => ({
  ...trip,
  origin: trip.destination,
  destination: trip.origin,
  startDate: trip.endDate,
  endDate: null,
  nights: null,
  month: null,
  page: null,
});
