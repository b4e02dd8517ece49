import { findMentions } from "./clauses.js";
import { has, isUntagged } from "./spans.js";

/** Tags that change a search without naming a place. */
export const DETAILS =
  `date nights shift extension total adults children companions joining ages rooms
  direct anyStops cheapest showMore oneWay money`.split(/\s+/);

/** Things that a traveller only rents or stores: to buy a house is no search. */
const GOODS = ["hotel", "car", "luggage"];

/** In "I'm seeing a film there, so find me a hotel" the other matter is only the reason. */
function isAskedAfresh(spans, matter, mention) {
  const between = spans.slice(matter + 1, mention.at);
  const link = between.findIndex(
    (span) => span.afterPause || has(span, "and", "therefore"),
  );
  const rest = spans.slice(mention.at);
  return (
    link >= 0 &&
    between.slice(link).some((span) => has(span, "wants")) &&
    !rest.some((span) => has(span, "otherTask", "unsearchable"))
  );
}

/** Is the message about something else, though it has a word for a category? */
function isAboutOtherMatter(spans, first, { says, known }) {
  const indexOf = (...tags) => spans.findIndex((span) => has(span, ...tags));
  const task = indexOf("otherTask", "unsearchable");
  const isRide = first.category === "transfer" && says("to", "from");
  const leads = first.sure && first.at < task && (known.length > 0 || isRide);
  if (task >= 0 && !leads && !isAskedAfresh(spans, task, first)) return true;
  const isPurchase =
    says("buys") && !says("room") && GOODS.includes(spans[first.at].tags.thing);
  if (isPurchase && !first.sure) return true;
  const topic = indexOf("otherTopic");
  const isOutright =
    has(spans[first.at], "category") &&
    (!first.incidental || has(spans[first.at + 1], "to", "from"));
  return topic >= 0 && !isOutright && !isAskedAfresh(spans, topic, first);
}

/** "Thanks for the train" asks for no new one. */
const isOnlyThanks = (mentions, searches, { says, places }) =>
  says("thanks") &&
  !says("wants", ...DETAILS) &&
  places.length === 0 &&
  mentions.every(({ category }) =>
    searches.some((search) => search.category === category),
  );

/** "a room" or "my bags" is a search only in talk of travel. */
export function requestsIn(spans, { searches, trip }, summary) {
  const { says, places, known } = summary;
  const mentions = findMentions(spans);
  const [first] = mentions;
  if (!first || isAboutOtherMatter(spans, first, summary)) return [];
  const isOngoing = searches.length > 0;
  if (first.incidental && isOngoing && !says("also")) return [];
  if (isOnlyThanks(mentions, searches, summary)) return [];
  if (first.sure) return mentions;
  const isAnswer = isOngoing && !first.listed && !says("instead");
  // "One way" and "I'm staying in Rome" add to the search under way.
  const isDetail =
    first.category === "flight" || has(spans[first.at], "lodges");
  const isOpen = searches.some((search) => !search.destination);
  if (isAnswer && (isOpen || isDetail)) return [];
  const isTravel =
    isOngoing ||
    trip ||
    known.length > 0 ||
    says("travel", "nights", "total", "rooms") ||
    spans.some(({ tags }) => tags.spot === "airport") ||
    (first.category === "tour" && says("wants") && says("spot", "visits")) ||
    (says("date") && first.category !== "tour") ||
    places.some(
      (place) =>
        !place.isAddress && !place.isLoose && first.category !== "tour",
    ) ||
    (!spans.some(isUntagged) && !says("own"));
  return isTravel ? mentions : [];
}
