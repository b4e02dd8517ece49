import { isWithin } from "../../src/places/distance.js";
import { fold } from "../../src/places/fold.js";
import { contenders } from "../../src/places/namesakes.js";
import { MAX_NAME_WORDS } from "../../src/places/row.js";
import { spellingsOf } from "./sources.js";

const WELL_KNOWN_SIZE = 150_000;
const GREAT_CITY_SIZE = 600_000;
const SAME_SPOT_KM = 60;
const UMLAUTS = { ä: "ae", ö: "oe", ü: "ue" };

// Keys that start with "@" are codes: no folded text can reach them as a name.
function keysOf(place) {
  const spellings = place.derivedNames ? place.aliases : spellingsOf(place);
  const keys = spellings.flatMap((name) => {
    if (name.startsWith("@")) return name;
    const key = fold(name);
    return [
      key,
      key.replace(/^st /, "saint "),
      key.replace(/^saint /, "st "),
      key.replace(/^fort /, "ft "),
      /^(DE|AT|CH)$/.test(place.country)
        ? fold(name.replace(/[äöü]/g, (letter) => UMLAUTS[letter]))
        : key,
    ];
  });
  if (place.kind === "city" && place.iata) keys.push(`@${place.iata}`);
  return [...new Set(keys)].filter(
    (key) =>
      key &&
      key.split(" ").length <= MAX_NAME_WORDS &&
      !(place.derivedNames && key === fold(place.name)),
  );
}

function byKey(places) {
  const namesakes = new Map();
  for (const place of places) {
    for (const key of place.keys) {
      namesakes.set(key, [...(namesakes.get(key) ?? []), place]);
    }
  }
  return namesakes;
}

const isState = (place) => place.id === `${place.country}.${place.stateCode}`;

// "New York", "Madrid" and "Singapore" mean the city, not the state or country around it.
function yieldToCities(area, namesakes) {
  const city = area.keys
    .flatMap((key) => namesakes.get(key))
    .filter((place) => place.kind === "city" && place.country === area.country)
    .find((place) =>
      isState(area)
        ? place.capital ||
          (place.stateCode === area.stateCode && place.size > 100_000)
        : place.name === area.name && place.capital,
    );
  if (city) area.size = Math.floor(city.size / 11);
}

// Mexico City is "Mexico" in French, but a traveller who says so mostly means the country.
function yieldToCountries(places) {
  for (const capital of places.filter((place) => place.capital)) {
    const country = places.find((place) => place.id === capital.country);
    if (country.name === capital.name) continue;
    capital.keys = capital.keys.filter(
      (key) => key === fold(capital.name) || !country.keys.includes(key),
    );
  }
}

// "Salvador" is El Salvador in French, but first of all a great city in Brazil.
function yieldToGreatCities(country, places) {
  const taken = places
    .filter((place) => place.kind === "city" && place.size > GREAT_CITY_SIZE)
    .filter((city) => city.country !== country.id)
    .map((city) => fold(city.name));
  country.keys = country.keys.filter(
    (key) => key === fold(country.name) || !taken.includes(key),
  );
}

// A town of the same name on an island or by a lake is no other destination.
const isRival = (place, other) =>
  other.country !== place.country || !isWithin(SAME_SPOT_KM, place, other);

/** Gives places their lookup keys and flags, and sorts them best known first. */
export function finishTable(places) {
  for (const place of places) place.keys = keysOf(place);
  yieldToCountries(places);
  for (const country of places.filter((place) => place.kind === "country")) {
    yieldToGreatCities(country, places);
  }
  const namesakes = byKey(places);

  for (const place of places) {
    if (isState(place) || place.kind === "country") {
      yieldToCities(place, namesakes);
    }
    place.wellKnown ||=
      place.kind === "city" &&
      (place.capital ||
        place.size >= WELL_KNOWN_SIZE ||
        (place.hasAirport && place.size >= WELL_KNOWN_SIZE / 5));
  }
  for (const place of places) {
    const all = namesakes.get(fold(place.name)) ?? [place];
    // A capital wins its name, yet San José's traveller should still hear "Costa Rica".
    const likely = contenders(all.map((one) => ({ ...one, capital: false })));
    place.shared = likely.some(
      (other) => other.id !== place.id && isRival(place, other),
    );
  }
  return places.sort((a, b) => b.size - a.size || (a.id < b.id ? -1 : 1));
}
