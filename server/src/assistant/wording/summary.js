import { COUNTRY_CATEGORIES, datesOf, subjectOf } from "./describe.js";
import { words } from "./words.js";

export const PLACE_PROBLEMS = ["unknownPlace", "samePlace", "noAirport"];

/** Map.groupBy, which Node 20 lacks, as a list of groups. */
export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
}

function leadOf({ search, found }) {
  if (!found) return "waiting";
  if (found.status !== "priced") return "search";
  return search.page ? "more" : "priced";
}

function clauseOf(result, style) {
  const { search } = result;
  const lead = leadOf(result);
  const hasParty =
    search.travellers > 1 && !COUNTRY_CATEGORIES.includes(search.category);
  return {
    lead,
    subject: subjectOf(search, style),
    dates: datesOf(search, style),
    party: hasParty ? style.say.party(search.travellers) : null,
    order: search.sort && lead === "priced" ? style.say.cheapestFirst : null,
  };
}

function sentenceOf(clauses, earlier, { say, and }) {
  const [{ lead, dates, party, order }] = clauses;
  const opening = lead === "search" && earlier ? "alsoSearch" : lead;
  const subjects = say.lead[opening](
    clauses.map((clause) => clause.subject),
    and,
  );
  const repeated = dates.isRange && dates.text === earlier?.dates.text;
  const parts =
    dates.isRange && !repeated
      ? [subjects, dates.text]
      : [words(subjects, repeated ? say.when.same : dates.text)];
  const news = [party !== earlier?.party && party, order];
  return `${[...parts, ...news].filter(Boolean).join(", ")}.`;
}

function isWorthRepeating({ search, found }) {
  if (found) return Boolean(found.link) && found.status !== "noMore";
  const hasProblem = search.problems.some(({ code }) =>
    PLACE_PROBLEMS.includes(code),
  );
  return Boolean(search.origin || search.destination) && !hasProblem;
}

/** Sentences that repeat what was understood. Searches with the same dates and party share one. */
export function summarise(results, style) {
  const groups = groupsOf(
    results.filter(isWorthRepeating).map((result) => clauseOf(result, style)),
    ({ lead, dates, party, order }) => [lead, dates.text, party, order].join(),
  );
  return groups.map((clauses, index) =>
    sentenceOf(clauses, groups[index - 1]?.[0], style),
  );
}
