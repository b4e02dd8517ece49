import { placeById, placesWithKey, wellKnownKeys } from "./table.js";

const AIRPORT =
  "(?:airport|aeroporto|aereoporto|aeropuerto|aeroport|flughafen)";
const AIRPORT_OF = new RegExp(
  `^(?:(.+?) (?:international |intl )?${AIRPORT}|${AIRPORT} (?:(?:of|di|de|del|d|von) )?(.+))$`,
);

/** Every place that goes by a folded name, best known first. */
export function placesNamed(name) {
  const places = placesWithKey(name);
  return places.length > 0 ? places : airportsNamed(name);
}

// "Faro airport", "aeroporto di Napoli", "JFK airport". Several airports stay the city:
// "London airport" does not say which.
function airportsNamed(name) {
  const [, before, after] = name.match(AIRPORT_OF) ?? [];
  const served = before ?? after;
  if (!served) return [];
  const coded = placeByCode(served);
  const airports = placesWithKey(served)
    .concat(coded ?? [])
    .filter((place) => place.kind !== "country")
    .map(soleAirportOf)
    .filter(Boolean);
  return [...new Set(airports)];
}

function soleAirportOf(place) {
  if (place.airports.length > 1) return place;
  const airport = placeById(place.airport);
  const isItsOwn = place.kind !== "city" || airport?.cityId === place.id;
  return isItsOwn || place.wellKnown ? airport : null;
}

/** An airport by its IATA code, or a city by its metropolitan code. */
export function placeByCode(code) {
  if (!/^[a-z]{3}$/i.test(code)) return null;
  const upper = code.toUpperCase();
  const metro = placesWithKey(`@${upper}`)[0];
  return placeById(upper) ?? metro ?? null;
}

const SHORTEST_TYPO = 4;
const keysByLength = [];
for (const key of wellKnownKeys) (keysByLength[key.length] ??= []).push(key);

/** Well-known places one slip away: a letter missing, added, wrong, or two swapped. */
export function placesNear(name) {
  if (name.length < SHORTEST_TYPO) return [];
  const places = [name.length - 1, name.length, name.length + 1]
    .filter((length) => length >= SHORTEST_TYPO)
    .flatMap((length) =>
      (keysByLength[length] ?? []).filter((key) => isOneSlipApart(name, key)),
    )
    .flatMap(placesWithKey)
    .filter((place) => place.wellKnown);
  return [...new Set(places)].sort((a, b) => b.size - a.size);
}

function isOneSlipApart(a, b) {
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let endA = a.length;
  let endB = b.length;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const [leftA, leftB] = [endA - start, endB - start];
  if (leftA === 2 && leftB === 2) {
    return a[start] === b[start + 1] && a[start + 1] === b[start];
  }
  return Math.max(leftA, leftB) === 1;
}
