import { isWithin } from "./distance.js";
import { countryOf, placeById, placesWithKey, stateIdOf } from "./table.js";

// How far a place may lie from one that is given as its whereabouts ("Bellagio, Lake Como").
const REACH_KM = { city: 40, island: 150, region: 150 };

/** Whether folded text names the place's country or state, in words or by code. */
export function isQualifier(place, text) {
  const country = countryOf(place);
  if (!country) return false;
  const state = placeById(stateIdOf(place));
  return (
    text === country.id.toLowerCase() ||
    country.keys.includes(text) ||
    (state !== null &&
      (state.keys.includes(text) || state.keys.includes(`@${text}`)))
  );
}

/** Whether folded text names a city, island or informal region that the place is part of. */
export function isWhereabouts(place, text) {
  return placesWithKey(text).some(
    (area) =>
      area.id !== stateIdOf(area) &&
      area.country === place.country &&
      isWithin(REACH_KM[area.kind] ?? 0, place, area),
  );
}
