import Ajv from "ajv";
import {
  emptySearch,
  INTENTS,
  MAX_SEARCHES,
  searchSchema,
  strictObject,
} from "../plan.js";
import { FIXED_PHRASES } from "../wording/style.js";

// The model reads any language, so it has no use for "unknownLanguage".
const MODEL_INTENTS = INTENTS.filter((intent) => intent !== "unknownLanguage");

const phrasesSchema = strictObject(
  Object.fromEntries(
    Object.keys(FIXED_PHRASES).map((name) => [name, { type: "string" }]),
  ),
);

// Searches come before the reply, so that the model words what it has already decided.
export const planSchema = strictObject({
  language: { type: "string" },
  intent: { type: ["string", "null"], enum: [...MODEL_INTENTS, null] },
  searches: { type: "array", items: searchSchema },
  reply: { type: ["string", "null"] },
  phrases: { ...phrasesSchema, type: ["object", "null"] },
});

// Self-run servers ignore `strict`, so a nullable field may be left out.
const isPlan = new Ajv({
  allowUnionTypes: true,
  removeAdditional: true,
}).compile({
  ...planSchema,
  required: ["language", "searches"],
  properties: {
    ...planSchema.properties,
    searches: {
      type: "array",
      items: { ...searchSchema, required: ["category"] },
    },
    phrases: { ...planSchema.properties.phrases, required: [] },
  },
});

/** The plan in the model's JSON, or null when it is not one. */
export function toPlan(json) {
  if (!isPlan(json)) return null;
  return {
    // Cut to the primary subtag. A name such as "Italian" gives null.
    language:
      /^[a-z]{2,3}(?=$|[-_])/.exec(json.language.toLowerCase())?.[0] ?? null,
    intent: json.intent ?? null,
    searches: json.searches
      .slice(0, MAX_SEARCHES)
      .map((search) => ({ ...emptySearch(search.category), ...search })),
    reply: json.reply ?? null,
    phrases: json.phrases ?? null,
  };
}
