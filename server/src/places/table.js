import { readFileSync } from "node:fs";
import { readRow, readRowHead } from "./row.js";

export const readDataLines = (name) =>
  readFileSync(new URL(`../../data/${name}`, import.meta.url), "utf8")
    .trimEnd()
    .split("\n");

// Rows stay as text until someone asks for them, which keeps the start quick and small.
// The file is sorted best known first, so every list below is too.
const rows = readDataLines("places.tsv");
const placeAtRow = new Map();
const rowById = new Map();
const rowsByKey = new Map();

/** Names of the places that are worth correcting a typo to. */
export const wellKnownKeys = new Set();

rows.forEach((row, at) => {
  const { id, keys, wellKnown } = readRowHead(row);
  rowById.set(id, at);
  for (const key of keys) {
    const earlier = rowsByKey.get(key);
    rowsByKey.set(key, earlier === undefined ? at : [].concat(earlier, at));
    if (wellKnown) wellKnownKeys.add(key);
  }
});

function placeAt(at) {
  if (!placeAtRow.has(at)) {
    const place = readRow(rows[at]);
    place.city = placeById(place.cityId)?.name ?? place.name;
    const stateId = stateIdOf(place);
    const state = stateId === place.id ? null : placeById(stateId);
    place.state = state?.name ?? null;
    placeAtRow.set(at, Object.freeze(place));
  }
  return placeAtRow.get(at);
}

/** A city's id is its GeoNames id, a country's its ISO code, an airport's its IATA code. */
export function placeById(id) {
  return rowById.has(id) ? placeAt(rowById.get(id)) : null;
}

export const stateIdOf = (place) => `${place.country}.${place.stateCode}`;

export const placeIds = () => [...rowById.keys()];

export function placesWithKey(key) {
  const found = rowsByKey.get(key);
  return found === undefined ? [] : [].concat(found).map(placeAt);
}

export const countryOf = (place) => placeById(place?.country);

/** The city that an airport or station serves; any other place is its own. */
export const cityOf = (place) => placeById(place.cityId) ?? place;
