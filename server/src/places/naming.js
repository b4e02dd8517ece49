import { settledPlace } from "./resolve.js";
import { cityOf } from "./table.js";

const joined = (...parts) => parts.filter(Boolean).join(", ");

/** The shortest text that `resolvePlace` reads back to this very place, for any traveller. */
export function placeText(place) {
  if (place.kind === "unknown") return place.name;
  const plain = joined(place.name, place.country);
  const withState = joined(place.name, place.state, place.country);
  return (
    [plain, withState].find((text) => settledPlace(text) === place) ??
    `${withState} #${place.id}`
  );
}

/** English name and country code, with an airport or station given as its city. */
export const placeLabel = (place) => joined(place.city, cityOf(place).country);

/** The name to show a traveller who writes in `language` ("it" or "it-IT"). */
export function placeName(place, language) {
  const base = language?.slice(0, 2);
  return Object.hasOwn(place.names, base) ? place.names[base] : place.name;
}
