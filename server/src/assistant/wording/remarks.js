import { ROUTE_CATEGORIES } from "../plan.js";
import { COUNTRY_CATEGORIES, nounOf } from "./describe.js";
import { dateParts } from "./formats.js";
import { groupsOf, PLACE_PROBLEMS } from "./summary.js";
import { capitalise } from "./words.js";

const PRICED_CATEGORIES = ["flight", "hotel", "tour"];
const DATE_PROBLEMS = ["pastDate", "tooFarAhead"];

const unique = (items) => [...new Set(items)];

function problemValue({ code, value }, style) {
  if (!DATE_PROBLEMS.includes(code)) return value;
  return /^\d{4}-\d\d-\d\d$/.test(value)
    ? style.say.when.date(dateParts(value, style))
    : null;
}

/** One sentence for each thing that the checks would not pass. */
export function problemsIn(results, style) {
  return unique(
    results
      .flatMap(({ search }) => search.problems)
      .map((problem) =>
        capitalise(
          style.say.problem[problem.code](problemValue(problem, style)),
        ),
      ),
  );
}

/** Why a search has no prices, when the traveller would expect some; else null. */
export function shortfallOf({ search, found }) {
  if (!found || found.status === "priced") return null;
  if (found.status !== "searchOnly") return found.status;
  if (search.page) return "noMore";
  // While something is missing, the question is explanation enough.
  const expected =
    PRICED_CATEGORIES.includes(search.category) && search.missing.length === 0;
  return expected ? "searchOnly" : null;
}

export const hasSamplePrices = ({ found }) => found?.sample;
export const hasNearbyDates = ({ cards }) =>
  cards.some((card) => card.nearbyDate);

function linkDropsDate({ search, cards: [card] }) {
  return (
    search.startDate &&
    search.missing.length === 0 &&
    !COUNTRY_CATEGORIES.includes(search.category) &&
    card?.priceKind === "none" &&
    !card.startAt
  );
}

/** What only code can know, because it comes from the partners' answers. */
export function notesOn(results, style) {
  const { say, and } = style;
  const shortfalls = groupsOf(results.filter(shortfallOf), shortfallOf).map(
    (group) =>
      say.outcome[shortfallOf(group[0])](
        unique(group.map(({ search }) => nounOf(search, style))),
        and,
      ),
  );
  const undated = unique(
    results.filter(linkDropsDate).map(({ found }) => found.link.partnerName),
  );
  return [
    ...shortfalls,
    results.some(hasNearbyDates) && say.note.nearbyDate,
    results.some(hasSamplePrices) && say.note.sample,
    undated.length > 0 && say.note.chooseDate(and(undated)),
    results.some(({ cards }) => cards[0]?.category === "insurance") &&
      say.note.insurance,
  ];
}

/** What is missing, and any place that stood in the way of a card. */
function fieldsToAsk({ missing, problems, showable, origin }) {
  const unusable = problems
    .filter(({ code }) => !showable && PLACE_PROBLEMS.includes(code))
    .map(({ code, value }) =>
      code !== "samePlace" && value === origin?.name ? "origin" : "destination",
    );
  return [...missing, ...unusable];
}

function topicOf(field, { category, missing }) {
  switch (field) {
    case "destination":
      return COUNTRY_CATEGORIES.includes(category) ? "country" : field;
    case "startDate":
      return missing.includes("endDate") ? "dates" : "date";
    case "endDate":
      if (missing.includes("startDate")) return "dates";
      if (ROUTE_CATEGORIES.includes(category)) return "returnDate";
      return category === "hotel" ? "nights" : field;
    default:
      return field;
  }
}

// In the order asked. A topic is left out when the wider one beside it is asked too.
const TOPICS = [
  ["origin"],
  ["destination"],
  ["country", "destination"],
  ["dates"],
  ["date", "dates"],
  ["nights", "dates"],
  ["returnDate", "dates"],
  ["endDate", "dates"],
];

/** The one question that covers all that is missing; null when nothing is. */
export function questionFor(results, { say, and }) {
  const wanted = new Set(
    results.flatMap(({ search }) =>
      fieldsToAsk(search).map((field) => topicOf(field, search)),
    ),
  );
  const parts = TOPICS.filter(
    ([topic, wider]) => wanted.has(topic) && !wanted.has(wider),
  ).map(([topic]) => say.ask[topic]);
  return parts.length > 0 ? say.question(capitalise(and(parts))) : null;
}
