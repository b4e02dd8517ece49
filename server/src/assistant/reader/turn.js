import { distanceKm, resolvePlace } from "../../places/index.js";
import { emptySearch, MAX_SEARCHES, ROUTE_CATEGORIES } from "../plan.js";
import { splitClauses } from "./clauses.js";
import { DETAILS, requestsIn } from "./requests.js";
import { applyClause, carryOver, wayBack } from "./search.js";
import { has, indexBefore, isUntagged } from "./spans.js";

const PRICED = ["flight", "hotel", "tour"];
const TRAIN_RANGE_KM = 400;
const SMALL_TALK_OF_A_SEARCH =
  "preference quality time daypart airline carrier travel books spot ticket thing subject category".split(
    " ",
  );

const noSearch = (intent, trip) => ({ intent, searches: [], trip });
const found = (searches) => ({
  intent: "search",
  searches: searches.slice(0, MAX_SEARCHES),
});

function meansFor({ origin, destination }, locale) {
  if (!origin || !destination) return "flight";
  const [from, to] = [origin, destination].map((text) =>
    resolvePlace(text, { locale }),
  );
  return (distanceKm(from, to) ?? Infinity) < TRAIN_RANGE_KM
    ? "train"
    : "flight";
}

function summarise(spans) {
  const says = (...tags) => spans.some((span) => has(span, ...tags));
  const places = spans.flatMap((span) => span.tags.place ?? []);
  return { says, places, known: places.filter((place) => place.known) };
}

function filledFrom(shared, search) {
  const filled = Object.entries(search).filter(([, value]) => value !== null);
  const { origin, destination, startDate, endDate } = search;
  return {
    ...shared,
    ...Object.fromEntries(filled),
    ...(startDate && { endDate }),
    ...(destination && destination !== shared.destination && { origin }),
    ...(destination && destination === shared.origin && { origin }),
  };
}

function searchesForClauses(clauses, spans, state, settings) {
  const last = state.stay ?? state.trip;
  const results = [];
  for (const { category, spans: own } of clauses.slice(0, MAX_SEARCHES)) {
    const same = state.searches.find((search) => search.category === category);
    const base = results.at(-1) ?? same ?? last;
    const isAdded =
      has(own[0], "also", "then") && !own.some((span) => has(span, "instead"));
    const isOnward =
      Boolean(base?.destination) &&
      category !== "transfer" &&
      (own.some((span) => has(span, "then")) ||
        (isAdded && base.category !== category));
    const known = carryOver(base, category);
    results.push(...applyClause(own, known, { ...settings, isOnward }));
  }
  if (clauses.length === 1) return results;
  // "a flight and a hotel in Lisbon on 12 May": what comes last is shared too.
  return results.slice(0, MAX_SEARCHES).map((search) => {
    const [whole] = applyClause(spans, emptySearch(search.category), settings);
    const shared = carryOver({ ...whole, category: "flight" }, search.category);
    const category = search.category ?? meansFor(search, settings.locale);
    return { ...filledFrom(shared, search), category };
  });
}

/** A date said with the way back is the trip's last day, so it follows the outbound one. */
function reversed(spans, route, category, settings) {
  const isDated = spans.some((span) => has(span, "date"));
  const outbound = {
    ...route,
    category: category ?? route.category,
    endDate: isDated ? null : route.endDate,
  };
  const [trip] = applyClause(spans, outbound, {
    ...settings,
    asked: ["endDate"],
  });
  return found([wayBack(trip)]);
}

function goesToKnownPlace(spans, at) {
  const cue = has(spans[at + 1], "to", "from") ? 1 : 0;
  return (
    has(spans[at], "go", "leave") &&
    spans[at + cue + 1]?.tags.place?.known?.wellKnown
  );
}

const pointsAtPlace = (spans) =>
  spans.some(
    (span, at) =>
      span.tags.place?.known &&
      has(spans[indexBefore(spans, at, ["article", "hesitation"])], "to"),
  );

/** "from the airport to the centre" and "Narita into town" are rides, unless a second city is named. */
function isAirportRide(spans, known) {
  const isEnd = (at) =>
    has(spans[indexBefore(spans, at, ["article"])], "to", "from", "go");
  const spots = spans.filter((span, at) => has(span, "spot") && isEnd(at));
  const isAirport =
    spots.some(({ tags }) => tags.spot === "airport") ||
    known.some((place) => place.known.kind === "airport");
  return spots.length > 0 && isAirport && known.length < 2;
}

function withoutCategory(spans, state, settings, { says, places, known }) {
  if (says("unsearchable")) return noSearch("travelTalk");
  const isAside = settings.asked.includes("aside");
  if (says("otherTask") || (says("otherTopic") && !isAside))
    return noSearch("offTopic");
  const isAsked = settings.asked.some((field) => field !== "aside");
  const namesPlace =
    known.length > 0 ||
    places.some((place) =>
      place.isLoose ? isAsked : !place.isAddress || isAsked,
    );
  const hasDetail =
    namesPlace || says(...DETAILS) || (isAsked && says("number"));
  const isPolite = says("thanks", "greeting") && !hasDetail;
  if (isPolite && !says("travel"))
    return noSearch(says("thanks") ? "thanks" : "greeting");
  if (state.searches.length > 0 && says("getThere")) {
    const stay = carryOver(state.stay, null);
    const [route] = applyClause(spans, stay, settings);
    return found([carryOver(route, meansFor(route, settings.locale))]);
  }
  if (state.searches.length > 0) {
    const staysOn =
      isAside ||
      says(...SMALL_TALK_OF_A_SEARCH) ||
      (says("no") && spans.length < 5);
    if (!hasDetail && !staysOn) return noSearch("offTopic");
    const priced = state.searches.filter(({ category }) =>
      PRICED.includes(category),
    );
    const isAboutPrices = says("cheapest", "showMore") && priced.length > 0;
    const changed = isAboutPrices ? priced : state.searches;
    return found(
      changed.flatMap((search) => applyClause(spans, search, settings)),
    );
  }
  if (isAirportRide(spans, known)) {
    return found(applyClause(spans, emptySearch("transfer"), settings));
  }
  const [trip] = applyClause(spans, state.trip ?? emptySearch(null), settings);
  // Two places among unknown words ("did Denver beat Miami") are no route.
  const isDirected = !spans.some(isUntagged) || pointsAtPlace(spans);
  const isJourney =
    says("travel") ||
    (says("ticket") && isDirected) ||
    spans.some((_, at) => goesToKnownPlace(spans, at));
  const countsNights = spans.some(({ tags }) => tags.nights && !tags.inDays);
  if (countsNights && known.length > 0 && !trip.origin && !isJourney) {
    return found([carryOver(trip, "hotel")]);
  }
  const isRoute =
    trip.origin &&
    trip.destination &&
    ((known.length > 1 && isDirected) || isJourney || state.trip);
  if (
    isRoute ||
    (isJourney && namesPlace && (trip.destination || trip.origin))
  ) {
    const isByAir = says("airline", "carrier");
    const category = isByAir ? "flight" : meansFor(trip, settings.locale);
    return found([{ ...trip, category }]);
  }
  const isTravel =
    says("travel") || (known.length > 0 && !spans.some(isUntagged));
  return isTravel ? noSearch("travelTalk", trip) : noSearch("offTopic");
}

/** Reads one message against what the conversation holds (see `remember`). */
export function readTurn(spans, state, settings) {
  const summary = summarise(spans);
  const mentions = requestsIn(spans, state, summary);
  const isShort = summary.known.length === 0;
  if (summary.says("whichCheapest") && state.searches.length > 0 && isShort) {
    return noSearch("whichCheapest");
  }
  const means = mentions.find(({ category }) =>
    ROUTE_CATEGORIES.includes(category),
  );
  const isBack =
    means && has(spans[means.at + 1], "return") && !summary.says("date");
  if (
    state.route?.destination &&
    isShort &&
    (summary.says("wayBack") || isBack)
  ) {
    return reversed(spans, state.route, means?.category, settings);
  }
  if (mentions.length === 0)
    return withoutCategory(spans, state, settings, summary);
  return found(
    searchesForClauses(splitClauses(spans, mentions), spans, state, settings),
  );
}
