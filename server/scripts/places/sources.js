import { existsSync, readFileSync } from "node:fs";
import { mo } from "gettext-parser";
import { fold } from "../../src/places/fold.js";
import { NAME_LANGUAGES } from "../../src/places/row.js";

const catalogPath = (language) =>
  `/usr/share/locale/${language}/LC_MESSAGES/geonames.mo`;
const catalogs = new Map();

if (!existsSync(catalogPath("en"))) {
  throw new Error("Place names need: apt-get install libgeonames-common");
}

/** GeoNames' name for a city id, a state ("IT.16") or a country, in one language. */
export function geoName(id, language) {
  if (!catalogs.has(language)) {
    const path = catalogPath(language);
    catalogs.set(
      language,
      existsSync(path) ? mo.parse(readFileSync(path)).translations[""] : {},
    );
  }
  return catalogs.get(language)[id]?.msgstr[0];
}

export const inEachLanguage = (nameIn) =>
  Object.fromEntries(
    NAME_LANGUAGES.map((language, at) => [language, nameIn(language, at)]),
  );

export const localLanguage = (country) =>
  new Intl.Locale(`und-${country}`).maximize().language;

/** The lines of a file in data/additions, as lists of columns. */
export function readAdditions(name) {
  const file = new URL(`../../data/additions/${name}.txt`, import.meta.url);
  return readFileSync(file, "utf8")
    .split("\n")
    .filter((line) => line.trim() && !line.startsWith("#"))
    .map((line) => line.split("|").map((column) => column.trim()));
}

export const items = (column) => (column ? column.split(/, */) : []);

/** A column of "it/es/fr/de" names; a gap keeps the name that the place has. */
export function translations(column = "", current = {}) {
  const names = column.split("/");
  return inEachLanguage((language, at) => names[at] || current[language]);
}

export const spellingsOf = (place) =>
  [place.name, ...Object.values(place.names), ...place.aliases].filter(Boolean);

/** Returns a finder of the largest city that "Rome IT" or "Aspen US.CO" names. */
export function cityFinder(cities) {
  const byReference = new Map();
  for (const city of cities.toSorted((a, b) => a.population - b.population)) {
    for (const name of spellingsOf(city)) {
      byReference.set(fold(`${name} ${city.country}`), city);
      byReference.set(fold(`${name} ${city.country} ${city.stateCode}`), city);
    }
  }
  return (reference) => {
    const city = byReference.get(fold(reference));
    if (!city)
      throw new Error(`An addition names an unknown city: ${reference}`);
    return city;
  };
}
