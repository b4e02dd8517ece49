import { countryOf, distanceKm, fold, placesNamed } from "../places/index.js";

const SAME_TOWN_KM = 80;

/** A place's English name with its country, and its state if it has namesakes. */
export function fullName(place) {
  const state = place.shared ? place.state : null;
  const parts = [place.name, state, countryOf(place)?.name];
  return [...new Set(parts.filter(Boolean))].join(", ");
}

/** The shortest name that cannot be taken for another place. */
export const plainName = (place) =>
  place.shared || isLesserNamesake(place) ? fullName(place) : place.name;

/** What to type into a partner's box for tours: "food Rome". */
export const tourTerm = ({ keywords, destination }) =>
  [keywords, destination && plainName(destination)].filter(Boolean).join(" ");

/** "São Paulo" gives "sao-paulo". Null for a name in another script. */
export function slugOf(name) {
  const slug = fold(name).replaceAll(" ", "-");
  return /^[a-z0-9-]+$/.test(slug) ? slug : null;
}

const isArea = ({ kind }) => kind === "country" || kind === "region";

function isNear(one, other, km) {
  if (isArea(one) || isArea(other)) return one.country === other.country;
  return (distanceKm(one, other) ?? 0) <= km;
}

/** Whether a partner given the bare name would pick another town, as for Paris, Texas. */
export function isLesserNamesake(place) {
  const [bestKnown] = placesNamed(fold(place.city));
  return Boolean(bestKnown) && !isNear(bestKnown, place, SAME_TOWN_KM);
}

/** Whether a partner's text names only places further than `km` from the one asked for. */
export function namesAnotherPlace(text, place, km) {
  const named = typeof text === "string" ? placesNamed(fold(text)) : [];
  return named.length > 0 && !named.some((other) => isNear(other, place, km));
}
