import { ROUTE_CATEGORIES } from "../../plan.js";
import { has, indexBefore } from "../spans.js";

const SKIPPED = ["article", "hesitation", "copula", "own", "hedge"];
const ROLES = ["here", "via", "from", "between", "near", "to", "in", "instead"];

function cueIndex(spans, at) {
  const index = indexBefore(spans, at, SKIPPED);
  // "from the station in Milan" points at Milan.
  const spot = has(spans[index], "of", "in")
    ? indexBefore(spans, index, [])
    : index;
  return has(spans[spot], "spot") ? cueIndex(spans, spot) : index;
}

function roleOf(spans, at, previous) {
  if (has(spans[at + 1], "bound")) return "to";
  const index = cueIndex(spans, at);
  const cue = spans[index];
  const lead = spans[indexBefore(spans, Math.max(index, 0), SKIPPED)];
  const isRefused = has(lead, "not") && !has(cue, "place") && !cue.afterPause;
  if (has(cue, "not") || isRefused) return "not";
  if (has(cue, "correction", "no") && previous) return previous.role;
  if (has(cue, "and") && previous?.role === "between") return "to";
  if (has(cue, "and", "or") && has(lead, "place")) return "also";
  if (has(cue, "in") && !has(cue, "to") && has(lead, "leave")) return "from";
  if (has(cue, "leave")) return "from";
  const role = ROLES.find((tag) => has(cue, tag));
  if (role === "in" && has(lead, "arrive")) return "to";
  return (
    role ?? (has(cue, "go", "arrive") ? "to" : has(cue, "for") ? "for" : "bare")
  );
}

function mentionsIn(spans, category) {
  const mentions = [];
  let lastAt = 0;
  for (const [at, { tags }] of spans.entries()) {
    if (!tags.place || (tags.place.isAddress && category !== "transfer"))
      continue;
    const previous = mentions.at(-1);
    const role = roleOf(spans, at, previous);
    const corrects = spans
      .slice(lastAt, at)
      .some((span) => has(span, "correction", "no"));
    const { known } = tags.place;
    const isSameCity =
      role === "bare" &&
      at === lastAt + 1 &&
      known &&
      previous?.known?.city === known.city;
    lastAt = at;
    // "London Heathrow" is one place.
    if (isSameCity) Object.assign(previous, tags.place);
    else mentions.push({ ...tags.place, role, corrects });
  }
  return mentions;
}

const isArea = ({ known }) => ["country", "region"].includes(known?.kind);

/** The first role that has a place wins, known places before unknown ones. */
function pick(mentions, roles) {
  const ranked = roles.flatMap((role) => {
    const having = mentions.filter((mention) => mention.role === role);
    const correction = having.findLast((mention) => mention.corrects);
    return correction ? [correction] : having;
  });
  return (
    ranked.find(({ known, isSight }) => known && !isSight) ??
    ranked.find(({ known }) => known) ??
    ranked[0]
  );
}

function routeOf(mentions, category) {
  const firm = mentions.filter(
    ({ isLoose }) => !isLoose || mentions.length < 3,
  );
  let origin = pick(firm, ["from", "between"]) ?? pick(firm, ["here"]);
  let destination = pick(firm, ["to"]) ?? pick(firm, ["instead"]);
  const rest = firm.filter(
    ({ role, known }) =>
      ["bare", "in", "for", "near"].includes(role) &&
      (known ||
        (role === "bare" && firm.length < 3) ||
        category === "transfer"),
  );
  if (!origin && !destination && rest.length === 1) {
    const [only] = rest;
    return only.role === "bare" ? { lone: only } : { destination: only };
  }
  const known = rest.filter((mention) => mention.known);
  const opensRoute = (mention) =>
    mention.role !== "for" &&
    (!destination || firm.indexOf(mention) < firm.indexOf(destination));
  origin ??= [...known, ...rest].find(
    (mention) => opensRoute(mention) && (mention.known || firm.length === 2),
  );
  destination ??= known.find(
    (mention) => mention !== origin && !isArea(mention),
  );
  destination ??= known.find((mention) => mention !== origin);
  return { origin, destination };
}

/** `lone` is a place with nothing to say which end of a route it is. */
export function readPlaces(spans, category) {
  const mentions = mentionsIn(spans, category);
  const also = mentions.filter(({ role, known }) => role === "also" && known);
  const route = routeOf(mentions, category);
  // "Denver and Houston", with no other word on where, are a route's two ends.
  const isPair =
    route.lone && also.length === 1 && !spans.some((span) => has(span, "or"));
  if (isPair && ROUTE_CATEGORIES.includes(category))
    return { origin: route.lone, destination: also[0], also: [] };
  if (!category || ROUTE_CATEGORIES.includes(category))
    return { ...route, also };
  const roles = ["instead", "in", "to", "for", "bare", "near", "here", "from"];
  const isPickUp =
    category === "car" && route.origin && !pick(mentions, ["in"]);
  const destination = isPickUp ? route.origin : pick(mentions, roles);
  return { destination, also };
}

/** Which end of a transfer is "the airport", if either. */
export function airportEnd(spans) {
  const at = spans.findIndex((span) => span.tags.spot === "airport");
  const cue = spans[indexBefore(spans, Math.max(at, 0), SKIPPED)];
  if (has(cue, "to")) return "destination";
  return has(cue, "from") ? "origin" : null;
}
