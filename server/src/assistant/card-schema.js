import { CATEGORIES, strictObject } from "./plan.js";

export const PRICE_KINDS = ["live", "estimate", "none"];

const text = { type: "string" };
const orNull = (schema) => ({ ...schema, type: [schema.type, "null"] });
const localTime = orNull({
  ...text,
  description: "Local date, or date and clock time, at the place itself",
});

export const cardSchema = strictObject({
  id: text,
  category: { ...text, enum: CATEGORIES },
  name: text,
  origin: orNull(text),
  destination: orNull(text),
  startAt: localTime,
  endAt: localTime,
  priceAmount: orNull({ type: "number" }),
  currency: orNull(text),
  priceKind: { ...text, enum: PRICE_KINDS },
  partnerUrl: text,
  partnerName: text,
  spoken: { ...text, description: "What read-aloud says for this card" },
  stops: orNull({ type: "integer" }),
  nearbyDate: { type: "boolean" },
  priceBasis: orNull(
    strictObject({
      kind: { ...text, enum: ["oneWay", "return", "stay", "fromPerPerson"] },
      nights: orNull({ type: "integer" }),
      guests: orNull({ type: "integer" }),
    }),
  ),
  extraTaxes: orNull(
    strictObject({ amount: { type: "number" }, currency: text }),
  ),
});
