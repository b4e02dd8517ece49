// Prints a sample link for each partner, with the operator's tags. Calls nobody.
import { CATEGORIES, emptySearch } from "../src/assistant/plan.js";
import {
  applyCommission,
  commissionSetting,
} from "../src/partners/commission.js";
import { dayAfter } from "../src/partners/days.js";
import { searchLink } from "../src/partners/search-links.js";
import { resolvePlace } from "../src/places/index.js";
import { loadEnvironment, readSettings } from "../src/settings.js";

const today = new Date().toISOString().slice(0, 10);
const traveller = { language: "en", region: "GB", currency: "EUR", today };
const place = (name) => resolvePlace(name, { locale: "en-GB", near: [] });

const USUAL_TRIP = {
  origin: place("Rome"),
  destination: place("Milan"),
  startDate: dayAfter(today, 30),
  endDate: dayAfter(today, 34),
  travellers: 2,
};

// A second trip is one that the category's fallback partner takes.
const TRIPS = {
  flight: [{}, { startDate: null, endDate: null }],
  transfer: [{ origin: place("FCO"), destination: place("Rome") }],
  car: [{}, { destination: { ...USUAL_TRIP.destination, airport: null } }],
  esim: [{ destination: place("Japan") }],
};

function describe(env, link) {
  const setting = commissionSetting(link.category, link);
  const state = env[setting]
    ? `tagged by ${setting}`
    : `earns nothing until ${setting} is set`;
  const url = applyCommission(env, link);
  return `${link.category} (${link.partnerName}): ${state}\n  ${url}\n`;
}

try {
  const env = readSettings(loadEnvironment());
  for (const category of CATEGORIES) {
    for (const trip of TRIPS[category] ?? [{}]) {
      const search = { ...emptySearch(category), ...USUAL_TRIP, ...trip };
      console.log(describe(env, searchLink(search, traveller)));
    }
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
