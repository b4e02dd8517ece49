import Ajv from "ajv";
import { PRICE_KINDS } from "./card-schema.js";
import {
  CATEGORIES,
  emptySearch,
  MAX_SEARCHES,
  searchSchema,
  strictObject,
} from "./plan.js";

const MAX_TURNS = 20;
const MAX_TURN_LENGTH = 1000;
const MAX_CARDS = 24;
const MAX_NAME_LENGTH = 120;
const MAX_FIELD_LENGTH = 200;

const BOUNDS = {
  string: { maxLength: MAX_FIELD_LENGTH },
  integer: { minimum: 0, maximum: 1000 },
  array: { maxItems: 20 },
};

const boundedSearch = {
  ...searchSchema,
  required: ["category"],
  properties: Object.fromEntries(
    Object.entries(searchSchema.properties).map(([name, field]) => [
      name,
      { ...field, ...BOUNDS[[field.type].flat()[0]] },
    ]),
  ),
};

const cardSummary = {
  ...strictObject({
    category: { enum: CATEGORIES },
    name: { type: "string", maxLength: MAX_NAME_LENGTH },
    priceAmount: {
      type: ["number", "null"],
      exclusiveMinimum: 0,
      maximum: 1e12,
    },
    currency: { type: ["string", "null"], pattern: "^[A-Z]{3}$" },
    priceKind: { enum: PRICE_KINDS },
    sample: { type: "boolean" },
  }),
  required: ["category", "name", "priceAmount", "currency", "priceKind"],
};

const isContext = new Ajv({ allowUnionTypes: true }).compile(
  strictObject({
    language: { type: "string", pattern: "^[a-z]{2,3}$" },
    searches: { type: "array", maxItems: MAX_SEARCHES, items: boundedSearch },
    cards: { type: "array", maxItems: MAX_CARDS, items: cardSummary },
  }),
);

function cleanTurn({ role, text, context }) {
  const turn = { role, text: text.slice(0, MAX_TURN_LENGTH) };
  if (role !== "assistant" || !isContext(context)) return turn;
  const searches = context.searches.map((search) => ({
    ...emptySearch(search.category),
    ...search,
  }));
  return { ...turn, context: { ...context, searches } };
}

/** The turns that count, bounded. A context of the wrong shape is dropped and its text kept. */
export function cleanHistory(history) {
  return history.slice(-MAX_TURNS).map(cleanTurn);
}

export function latestContext(history) {
  return history.findLast((turn) => turn.context)?.context ?? null;
}

function summarise({ search, found, cards }, previous) {
  // "Which is cheapest" after "show more" still means every page.
  const earlierPages = search.page
    ? (previous?.cards ?? []).filter(
        (card) => card.category === search.category && card.priceAmount,
      )
    : [];
  return [
    ...earlierPages,
    ...cards.map(({ category, name, priceAmount, currency, priceKind }) => ({
      category,
      name: name.slice(0, MAX_NAME_LENGTH),
      priceAmount,
      currency,
      priceKind,
      sample: found.sample,
    })),
  ];
}

/** What the app sends back with the next message. A turn with no search carries the last one on. */
export function nextContext({ language, results, previous }) {
  if (results.length === 0) {
    return { searches: [], cards: [], ...previous, language };
  }
  return {
    language,
    searches: results.map((result) => result.plain),
    cards: results
      .flatMap((result) => summarise(result, previous))
      .slice(0, MAX_CARDS),
  };
}
