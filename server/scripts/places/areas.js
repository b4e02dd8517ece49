import { fold } from "../../src/places/fold.js";
import { nearestAirport } from "./airports.js";
import { FAME } from "./cities.js";
import {
  geoName,
  inEachLanguage,
  items,
  localLanguage,
  readAdditions,
  translations,
} from "./sources.js";

const COUNTRIES_WITH_STATES = "US CA AU GB IT ES FR DE AT".split(" ");
const STATE_TITLE =
  /^(?:(?:(?:Free )?State|Principality|Free and Hanseatic City) of|(?:Estado|Región|Comunidad(?: Autónoma| Foral)?|Principado) del?|Stato d\w+|État d[eu]|Région(?: d[eu])?|Regione|Land|Freistaat) | Region$/;

/** Islands and informal regions, which GeoNames' city list lacks. */
export function buildAreas(airports) {
  return [
    ["island", "islands"],
    ["region", "regions"],
  ].flatMap(([kind, file]) =>
    readAdditions(file).map((columns) => toArea(kind, columns, airports)),
  );
}

function toArea(kind, columns, airports) {
  const [name, country, position, thousands, codes, names, aliases] = columns;
  const [lat, lon] = items(position).map(Number);
  const area = {
    id: `${fold(name).replaceAll(" ", "-")}-${kind}`,
    kind,
    name,
    names: translations(names),
    aliases: items(aliases),
    country,
    lat,
    lon,
    population: thousands * 1000,
    // Areas are listed because travellers go there, so they count as famous.
    size: thousands * 1000 * FAME,
    wellKnown: true,
    airports: items(codes),
  };
  for (const code of area.airports) {
    if (!airports.some((airport) => airport.id === code)) {
      throw new Error(`Unknown airport for ${name}: ${code}`);
    }
  }
  const nearest = !codes && position && nearestAirport(area, airports);
  if (nearest) area.airports.push(nearest.id);
  return area;
}

function groupBy(cities, keyOf) {
  const groups = new Map();
  for (const city of cities) {
    if (!groups.has(keyOf(city))) groups.set(keyOf(city), []);
    groups.get(keyOf(city)).push(city);
  }
  return [...groups];
}

// A state or country is placed at, and flown to through, its largest city with an airport.
function summarise(cities, fame = 1) {
  const [gateway] = cities.toSorted(
    (a, b) => b.hasAirport - a.hasAirport || b.population - a.population,
  );
  const { country, lat, lon, iata, airports } = gateway;
  const population = cities
    .filter((city) => !city.isDistrict)
    .reduce((sum, city) => sum + city.population, 0);
  const size = population * fame;
  return {
    country,
    lat,
    lon,
    iata,
    airports,
    population,
    size,
    wellKnown: true,
  };
}

function withAdditions(areas, file) {
  for (const [id, aliases, name, names] of readAdditions(file)) {
    const area = areas.find((one) => one.id === id);
    area.aliases.push(area.name, ...items(aliases));
    area.name = name || area.name;
    area.names = translations(names, area.names);
  }
  return areas;
}

export function buildStates(cities) {
  const nameOf = (id, language) =>
    geoName(id, language)?.replace(STATE_TITLE, "");
  const states = groupBy(
    cities.filter((city) => COUNTRIES_WITH_STATES.includes(city.country)),
    (city) => `${city.country}.${city.stateCode}`,
  )
    .filter(([id]) => geoName(id, "en"))
    .map(([id, members]) => ({
      ...summarise(members),
      id,
      kind: "region",
      stateCode: members[0].stateCode,
      name: nameOf(id, "en"),
      names: inEachLanguage((language) => nameOf(id, language)),
      aliases: id.startsWith("US.") ? [`@${id.slice(3).toLowerCase()}`] : [],
    }));
  return withAdditions(states, "states");
}

export function buildCountries(cities) {
  const nameOf = (id, language) =>
    new Intl.DisplayNames(language, { type: "region" })
      .of(id)
      .replace(" & ", " and ");
  const countries = groupBy(cities, (city) => city.country).map(
    ([id, members]) => ({
      ...summarise(members, FAME),
      id,
      kind: "country",
      name: nameOf(id, "en"),
      names: inEachLanguage((language) => nameOf(id, language)),
      aliases: [
        nameOf(id, localLanguage(id)),
        ...["en", "it", "es", "fr", "de"].map((code) => geoName(id, code)),
      ],
    }),
  );
  return withAdditions(countries, "countries");
}
