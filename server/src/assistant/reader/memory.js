import { resolvePlace } from "../../places/index.js";
import { ROUTE_CATEGORIES } from "../plan.js";

const EXTRAS = ["esim", "insurance", "luggage", "tour", "transfer"];

function isExtraOf(stay, search) {
  if (!EXTRAS.includes(search.category)) return false;
  if (!stay?.destination || !search.destination) return false;
  const [town, place] = [stay, search].map(({ destination }) =>
    resolvePlace(destination, {}),
  );
  return place.kind === "country"
    ? place.country === town.country
    : place.city === town.city;
}

/** An eSIM holds only the country, and a locker one day: neither narrows the trip. */
function nextStay(stay, search) {
  if (!isExtraOf(stay, search)) return search;
  const { startDate, endDate, month, nights } = stay.startDate ? stay : search;
  const { travellers, children, childAges } = search.travellers ? search : stay;
  return {
    ...stay,
    startDate,
    endDate,
    month,
    nights,
    travellers,
    children,
    childAges,
  };
}

/**
 * What the conversation holds after a turn: its last `searches`, the `stay` that
 * a new category starts from, its last `route`, and a `trip` with no category yet.
 */
export function remember(state, { searches, trip, language }) {
  if (searches.length === 0)
    return { ...state, language, trip: trip ?? state.trip };
  const route = searches.find(({ category }) =>
    ROUTE_CATEGORIES.includes(category),
  );
  return {
    language,
    searches,
    stay: searches.reduce(nextStay, state.stay),
    route: route ?? state.route,
  };
}
