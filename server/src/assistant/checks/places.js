import {
  countryOf,
  fold,
  resolvePlace,
  settledPlace,
} from "../../places/index.js";
import { ROUTE_CATEGORIES } from "../plan.js";

// These partners take a code or a country. The others can search the traveller's own words.
const NEEDS_KNOWN_PLACE = ["flight", "esim"];
const BLOCKING = ["samePlace", "noAirport"];

const isPlaceText = (text) => typeof text === "string" && fold(text) !== "";

/** The places of a plan that have no namesake in the running, and so can settle others. */
export const anchorsOf = (searches) =>
  searches
    .flatMap((search) => [search.origin, search.destination])
    .filter(isPlaceText)
    .map(settledPlace)
    .filter(Boolean);

function resolveEnds({ category, origin, destination }, options) {
  const [from, to] = [origin, destination].map((text) =>
    isPlaceText(text) ? resolvePlace(text, options) : null,
  );
  if (ROUTE_CATEGORIES.includes(category)) return [from, to];
  const place = to ?? from;
  return [null, category === "esim" ? (countryOf(place) ?? place) : place];
}

function problemWith(place, category) {
  if (place.kind === "unknown") {
    // A transfer ends at a hotel or a street, which no table of places would list.
    return category === "transfer" ? null : "unknownPlace";
  }
  return category === "flight" && !place.iata ? "noAirport" : null;
}

function isSamePlace(category, origin, destination) {
  if (!origin || !destination) return false;
  if (origin.id === destination.id) return true;
  // Neighbours that share an airport, such as Naples and Sorrento, have no flight.
  return (
    category === "flight" &&
    origin.airports.some((code) => destination.airports.includes(code))
  );
}

/** A search's two ends as places, their problems, and whether a card can be made of them. */
export function checkPlaces(search, options) {
  const { category } = search;
  const [origin, destination] = resolveEnds(search, options);
  const ends = [origin, destination].filter(Boolean);
  const problems = ends
    .map((place) => ({ code: problemWith(place, category), value: place.name }))
    .filter(({ code }) => code);
  if (isSamePlace(category, origin, destination)) {
    problems.push({ code: "samePlace", value: destination.name });
  }
  const isBlocked = problems.some(
    ({ code }) =>
      BLOCKING.includes(code) || NEEDS_KNOWN_PLACE.includes(category),
  );
  const hasSubject = ends.length > 0 || category === "insurance";
  return { origin, destination, problems, showable: hasSubject && !isBlocked };
}
