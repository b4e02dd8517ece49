import { cheapestAmong } from "./cheapest.js";
import { qualifierOf } from "./describe.js";
import {
  hasNearbyDates,
  hasSamplePrices,
  notesOn,
  problemsIn,
  questionFor,
  shortfallOf,
} from "./remarks.js";
import { summarise } from "./summary.js";
import { words } from "./words.js";

const hasProblem = ({ search }) => search.problems.length > 0;

/** What the checks settled that the traveller could not assume: a namesake's country, another year. */
function factsToState({ search }, style) {
  const year = (search.startDate ?? search.month)?.slice(0, 4);
  return [
    qualifierOf(search.origin, style),
    qualifierOf(search.destination, style),
    year !== style.today.slice(0, 4) && year,
  ].filter(Boolean);
}

function aboutSearches(modelText, results, style) {
  // The model wrote before the checks and the partners. Where they disagree with it, code speaks alone.
  const overruled = results.some(
    (result) => hasProblem(result) || shortfallOf(result) === "noMore",
  );
  const opening = overruled ? null : modelText;
  const saysEnough =
    opening &&
    results
      .flatMap((result) => factsToState(result, style))
      .every((fact) => opening.includes(fact));
  return words(
    ...problemsIn(results, style),
    opening,
    ...(saysEnough ? [] : summarise(results, style)),
    ...notesOn(results, style),
    !opening?.includes("?") && questionFor(results, style),
  );
}

function aboutSearchesInPhrases(modelText, results, { phrases }) {
  const shortfalls = results.map(shortfallOf).filter(Boolean);
  const hasCards = results.some(({ cards }) => cards.length > 0);
  return words(
    results.some(hasProblem)
      ? phrases.unusable
      : (modelText ?? (hasCards ? phrases.results : phrases.prompt)),
    shortfalls.includes("noMore") && phrases.noMore,
    shortfalls.some((reason) => reason !== "noMore") && phrases.noPrices,
    results.some(hasNearbyDates) && phrases.nearbyDate,
    results.some(hasSamplePrices) && phrases.sample,
  );
}

function withoutSearches({ intent, reply }, { say, phrases }) {
  if (!say) return reply ?? phrases.prompt;
  // A model that calls a request off topic may still have been talked into answering it.
  if (intent === "offTopic") return say.intent.offTopic;
  return reply ?? say.intent[intent] ?? say.intent.travelTalk;
}

/** The text of an answer. `plan.reply` is the model's, already free of prices and links. */
export function writeReply({ plan, results, previous }, style) {
  if (results.length > 0) {
    const write = style.say ? aboutSearches : aboutSearchesInPhrases;
    return write(plan.reply, results, style);
  }
  return plan.intent === "whichCheapest"
    ? cheapestAmong(previous?.cards ?? [], style)
    : withoutSearches(plan, style);
}
