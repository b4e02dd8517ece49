import { isWithin } from "./distance.js";

const DWARFING_RATIO = 10;
// "Leeds to Durham" is one trip in England. Las Vegas says nothing about which Birmingham.
const SAME_TRIP_KM = 600;

/** The namesakes still in the running once size and capitals have had their say. */
export function contenders(namesakes) {
  const largest = Math.max(...namesakes.map((place) => place.size));
  const comparable = namesakes.filter(
    (place) => place.size * DWARFING_RATIO >= largest,
  );
  return preferring(comparable, (place) => place.capital);
}

/** Picks among namesakes (best known first): other places, then the locale, then size. */
export function chooseNamesake(namesakes, { locale, near = [] } = {}) {
  const running = contenders(namesakes);
  if (running.length === 1) return running[0];
  const onTheTrip = preferring(running, (place) =>
    near.some((other) => belongTogether(place, other)),
  );
  const home = regionOf(locale);
  return preferring(onTheTrip, (place) => place.country === home)[0];
}

function belongTogether(place, other) {
  return other?.kind === "country"
    ? place.country === other.country
    : isWithin(SAME_TRIP_KM, place, other);
}

function preferring(places, test) {
  const preferred = places.filter(test);
  return preferred.length > 0 ? preferred : places;
}

const regionOf = (locale) =>
  locale?.match(/[-_]([a-z]{2})(?:[-_]|$)/i)?.[1].toUpperCase();
