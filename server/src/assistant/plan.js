export const CATEGORIES = [
  "flight",
  "hotel",
  "tour",
  "transfer",
  "train",
  "bus",
  "car",
  "esim",
  "insurance",
  "luggage",
];

/** Categories that go from an origin to a destination. The rest have one place. */
export const ROUTE_CATEGORIES = ["flight", "transfer", "train", "bus"];

export const INTENTS = [
  "search",
  "greeting",
  "thanks",
  "offTopic",
  "travelTalk",
  "unknownLanguage",
  "whichCheapest",
];

export const MAX_SEARCHES = 6;

/** Every field of a search but its category. `null` means no preference. */
export const SEARCH_FIELDS = {
  origin: { type: ["string", "null"] },
  destination: { type: ["string", "null"] },
  startDate: { type: ["string", "null"] },
  endDate: { type: ["string", "null"] },
  month: { type: ["string", "null"] },
  nights: { type: ["integer", "null"] },
  travellers: { type: ["integer", "null"] },
  children: { type: ["integer", "null"] },
  childAges: { type: ["array", "null"], items: { type: "integer" } },
  rooms: { type: ["integer", "null"] },
  directOnly: { type: ["boolean", "null"] },
  sort: { type: ["string", "null"], enum: ["cheapest", null] },
  page: { type: ["integer", "null"] },
  currency: { type: ["string", "null"] },
  keywords: { type: ["string", "null"] },
};

/** An object schema in which every property is required and no other is allowed. */
export function strictObject(properties) {
  return {
    type: "object",
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

export const searchSchema = strictObject({
  category: { type: "string", enum: CATEGORIES },
  ...SEARCH_FIELDS,
});

const NO_PREFERENCES = Object.fromEntries(
  Object.keys(SEARCH_FIELDS).map((field) => [field, null]),
);

export function emptySearch(category) {
  return { category, ...NO_PREFERENCES };
}
