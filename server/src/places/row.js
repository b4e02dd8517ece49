// One line of data/places.tsv. The build script writes it and the server reads it.
// The columns that the start-up index needs come first; the rest is read on demand.

export const NAME_LANGUAGES = ["it", "es", "fr", "de"];

/** No name in the table is longer. */
export const MAX_NAME_WORDS = 7;

const list = (text) => (text ? text.split("|") : []);
const numberOrNull = (text) => (text ? Number(text) : null);

export function writeRow(place) {
  const flags =
    (place.capital ? "c" : "") +
    (place.shared ? "s" : "") +
    (place.wellKnown ? "w" : "");
  return [
    place.id,
    flags,
    place.keys.join("|"),
    place.kind === "city" ? "" : place.kind,
    place.name,
    place.country,
    place.stateCode,
    place.lat?.toFixed(2),
    place.lon?.toFixed(2),
    place.population,
    place.size === place.population ? "" : place.size,
    place.airports.join("|"),
    place.iata === place.airports[0] ? "" : place.iata,
    place.cityId,
    ...NAME_LANGUAGES.map((language) =>
      place.names[language] === place.name ? "" : place.names[language],
    ),
  ]
    .join("\t")
    .trimEnd();
}

export function readRowHead(row) {
  const [id, flags, keys] = row.split("\t", 3);
  return { id, wellKnown: flags.includes("w"), keys: list(keys) };
}

export function readRow(row) {
  const [id, flags, keys, kind, name, country, stateCode, ...rest] =
    row.split("\t");
  const [lat, lon, population, size, codes, iata, cityId, ...names] = rest;
  const airports = list(codes);
  return {
    id,
    kind: kind || "city",
    name,
    names: Object.fromEntries(
      NAME_LANGUAGES.map((language, at) => [language, names[at] || name]),
    ),
    keys: list(keys),
    country: country || null,
    stateCode: stateCode || null,
    cityId: cityId || null,
    lat: numberOrNull(lat),
    lon: numberOrNull(lon),
    population: Number(population),
    size: Number(size || population),
    capital: flags.includes("c"),
    shared: flags.includes("s"),
    wellKnown: flags.includes("w"),
    iata: iata || airports[0] || null,
    airport: airports[0] ?? null,
    airports,
  };
}
