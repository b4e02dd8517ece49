import { has, indexBefore } from "./spans.js";

const ACTIONS = {
  car: ["rents"],
  luggage: ["stores"],
  hotel: ["books", "lodges", "rents"],
  tour: ["visits"],
  transfer: ["books"],
};
const MEANS = ["flight", "train", "bus", "car", "transfer"];
const LINKS = ["and", "or", "with", "then"];
const LEAD_IN = ["article", "quality", "hesitation", "cheapest", "direct"];

const anyHas = (spans, ...tags) => spans.some((span) => has(span, ...tags));

function isNegated(spans, at) {
  if (has(spans[at - 1], "no") && !spans[at].afterPause) return true;
  const skipped = [...LEAD_IN, "filler", "go", "in", "at", "own"];
  const index = indexBefore(spans, at, skipped);
  const between = spans.slice(index + 1, at + 1);
  // "I can't find a hotel" is a request.
  const isInability = /^can/.test(spans[index]?.words);
  return (
    has(spans[index], "not") &&
    !isInability &&
    !between.some((span) => span.afterPause)
  );
}

/** "I arrive by train" says how, and asks for no ticket. */
const isArrivedBy = (spans, at) =>
  MEANS.includes(spans[at].tags.category) &&
  has(
    spans[indexBefore(spans, at, ["near", "in", "with", "article"])],
    "arrive",
  );

/** "to my hotel" and "after the flight" mention a thing without asking for it. */
function isIncidental(spans, at) {
  const index = indexBefore(spans, at, ["article", "place"]);
  const cue = spans[index];
  if (has(cue, "own") || isArrivedBy(spans, at)) return true;
  // German puts the verb last: "in Bremen schlafen".
  if (
    has(cue, "in") &&
    !has(cue, "to") &&
    index === at - 2 &&
    has(spans[at - 1], "place")
  )
    return false;
  const isDefinite = index < at - 1 && !has(spans[index + 1], "one");
  return isDefinite && has(cue, "near", "to", "from", "in", "of");
}

function mentionAt(spans, at, actions) {
  const { category, thing, subject, everyday, sight } = spans[at].tags;
  const isSight =
    (subject && !everyday) || sight || spans[at].tags.place?.isSight;
  const named = category ?? thing ?? (isSight ? "tour" : null);
  if (!named) return null;
  const lead = spans[indexBefore(spans, at, [...LEAD_IN, "place"])];
  const acted = ACTIONS[named]?.some((action) => actions.has(action));
  // "How do I get from the airport to my hotel" asks for the ride.
  const isRideEnd =
    named === "hotel" &&
    isIncidental(spans, at) &&
    ["go", "from", "to"].every((action) => actions.has(action)) &&
    has(spans[indexBefore(spans, at, ["article", "own"])], "to", "from");
  return {
    at,
    category: isRideEnd ? "transfer" : named,
    sure: Boolean(category || acted),
    listed: has(lead, "and", "then") && !isSight,
    negated: isNegated(spans, at),
    incidental:
      isIncidental(spans, at) &&
      !isRideEnd &&
      !(acted && named === "luggage") &&
      !(isSight && actions.has("ticket")),
  };
}

/** Every word for a category, with how firmly it asks for one. */
export function findMentions(spans) {
  const actions = new Set(spans.flatMap((span) => Object.keys(span.tags)));
  const mentions = spans
    .map((_, at) => mentionAt(spans, at, actions))
    .filter((mention) => mention && !mention.negated);
  const wanted = mentions.filter(({ incidental }) => !incidental);
  if (!wanted.some(({ sure }) => sure)) {
    const sure = mentions.filter((mention) => mention.sure);
    const plain = wanted.filter(({ category }) => category !== "tour");
    const best = [plain, sure, wanted].find((list) => list.length > 0);
    return best?.filter(({ listed }, index) => listed || index === 0) ?? [];
  }
  return wanted.filter(({ sure, listed }) => sure || listed);
}

/** Where a new request begins between two mentions, or -1 when the second only describes the first. */
function boundary(spans, previous, mention) {
  for (let at = mention.at; at > previous.at; at -= 1) {
    if (has(spans[at], ...LINKS) || spans[at].afterPause) return at;
  }
  return -1;
}

const reachOf = (spans) =>
  spans.findLast((span) => span.tags.place?.known)?.tags.place.known;

/** Cuts the message into one clause for each thing asked for. */
export function splitClauses(spans, mentions) {
  const heads = [];
  // In "Rome to Lisbon, with a hotel" the route is a request too, of no category yet.
  const link = indexBefore(spans, mentions[0].at, LEAD_IN);
  const ends = spans
    .slice(0, link + 1)
    .filter((span) => span.tags.place?.known);
  const opensWithRoute =
    has(spans[link], "and", "with") &&
    ends.length > 1 &&
    anyHas(spans.slice(0, link), "to") &&
    !mentions.some(({ category }) => MEANS.includes(category));
  if (opensWithRoute) heads.push({ from: 0, category: null });
  const firstFrom = opensWithRoute ? link : 0;
  let previous;
  for (const [index, mention] of mentions.entries()) {
    const head = heads.at(-1);
    const from = previous ? boundary(spans, previous, mention) : firstFrom;
    const between = previous ? spans.slice(previous.at, mention.at) : [];
    const isDropped = anyHas(between, "therefore") && !anyHas(between, "place");
    if (isDropped || anyHas(between, "correction")) {
      head.category = mention.category;
    } else if (from >= 0 && head?.category !== mention.category) {
      heads.push({ from, category: mention.category });
    } else if (from >= 0 && anyHas(between, "and", "then")) {
      const first = reachOf(spans.slice(head.from, from));
      const second = reachOf(spans.slice(mention.at, mentions[index + 1]?.at));
      const sameSentence = spans[previous.at].sentence === spans[from].sentence;
      const isRoute = anyHas(spans.slice(head.from, from), "to", "in");
      if (first && second && first !== second && sameSentence && isRoute) {
        heads.push({ from, category: mention.category });
      }
    }
    previous = mention;
  }
  return heads.map(({ from, category }, index) => ({
    category,
    spans: spans.slice(from, heads[index + 1]?.from),
  }));
}
