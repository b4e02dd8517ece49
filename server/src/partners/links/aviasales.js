import { daysBetween } from "../days.js";
import { partyOf } from "../party.js";

export const SITE = "https://www.aviasales.com";

const MAX_SEATS = 9;
const CHILD_FROM_AGE = 2;
const ADULT_FROM_AGE = 12;

// Addresses hold no year: the site takes the next such date, in a zone we do not know.
const MAX_DAYS_AHEAD = 363;

export const canLinkTo = (day, today) =>
  daysBetween(today, day) <= MAX_DAYS_AHEAD;

/** One digit each for adults, children and infants. Null if the party is too large. */
export function partyDigits(search) {
  const { adults, ages } = partyOf(search);
  if (adults + ages.length > MAX_SEATS) return null;
  const known = ages.filter((age) => age !== null);
  const infants = known.filter((age) => age < CHILD_FROM_AGE).length;
  const teenagers = known.filter((age) => age >= ADULT_FROM_AGE).length;
  const children = ages.length - infants - teenagers;
  return `${adults + teenagers}${children}${infants}`.replace(/0+$/, "");
}

const dayAndMonth = (day) => (day ? day.slice(8) + day.slice(5, 7) : "");

export default {
  name: "Aviasales",
  categories: ["flight"],
  link(search, { today }) {
    const { origin, destination, startDate, endDate } = search;
    if (!origin?.iata || !destination?.iata || !startDate) return null;
    if (!canLinkTo(endDate ?? startDate, today)) return null;
    const party = partyDigits(search);
    const out = origin.iata + dayAndMonth(startDate);
    const back = destination.iata + dayAndMonth(endDate);
    return {
      url: `${SITE}/search/${out}${back}${party ?? 1}`,
      carries: ["origin", "destination", "startDate", "endDate"].concat(
        party ? "travellers" : [],
      ),
    };
  },
};
