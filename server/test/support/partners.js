import { startStandIns } from "../../demo/stand-ins.js";
import { emptySearch } from "../../src/assistant/plan.js";
import { createPartners } from "../../src/partners/index.js";
import { resolvePlace } from "../../src/places/index.js";
import { readSettings } from "../../src/settings.js";

export const TRAVELLER = {
  language: "en",
  locale: "en-IE",
  currency: "EUR",
  today: "2027-03-01",
};

const placeOf = (place) =>
  typeof place === "string"
    ? resolvePlace(place, { locale: TRAVELLER.locale, near: [] })
    : (place ?? null);

/** A checked search. Places are names or Place objects. */
export const searchFor = (category, fields = {}) => ({
  ...emptySearch(category),
  ...fields,
  origin: placeOf(fields.origin),
  destination: placeOf(fields.destination),
});

export const flight = (fields) =>
  searchFor("flight", {
    origin: "Rome",
    destination: "Lisbon",
    startDate: "2027-05-12",
    ...fields,
  });

export const hotel = (fields) =>
  searchFor("hotel", {
    destination: "Lisbon",
    startDate: "2027-05-12",
    endDate: "2027-05-15",
    ...fields,
  });

export const tour = (fields) =>
  searchFor("tour", { destination: "Rome", ...fields });

export const SEARCH_BY_SOURCE = { flights: flight, hotels: hotel, tours: tour };

/** Partners with the given raw settings, a log that is kept and a clock that the test moves. */
export function partnersWith(
  t,
  settings = {},
  { production, dispatcher } = {},
) {
  const logged = [];
  const record = (...entry) => logged.push(entry);
  const clock = { now: Date.parse(TRAVELLER.today) };
  const partners = createPartners({
    env: { ...readSettings(settings), production },
    log: { warn: record, error: record },
    now: () => clock.now,
    dispatcher,
  });
  if (!dispatcher) t.after(() => partners.close());
  return {
    find: (search, traveller) =>
      partners.find(search, { ...TRAVELLER, ...traveller }),
    unearning: partners.unearning,
    logged,
    clock,
  };
}

/** The same, with all three priced sources pointed at stand-ins. */
export async function partnersOnStandIns(t, settings, options) {
  const standIns = await startStandIns({
    now: () => Date.parse(TRAVELLER.today),
  });
  t.after(() => standIns.close());
  return {
    ...standIns,
    ...partnersWith(t, { ...standIns.env, ...settings }, options),
  };
}
