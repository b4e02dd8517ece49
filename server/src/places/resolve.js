import { fold } from "./fold.js";
import { placeByCode, placesNamed, placesNear } from "./lookup.js";
import { chooseNamesake, contenders } from "./namesakes.js";
import { isQualifier, isWhereabouts } from "./qualifiers.js";
import { MAX_NAME_WORDS } from "./row.js";
import { placeById } from "./table.js";

const MAX_TEXT_LENGTH = 120;
const MAX_QUALIFIER_WORDS = 4;
// In a shorter word, one changed letter is as likely another place as a typo.
const SHORTEST_CORRECTED = 5;
// "USA" and "GOA" are airport codes too, but far better known as names.
const OUTSHINES_A_CODE = 1_000_000;

const CENTRE_BEFORE =
  /^(?:the|downtown|central|city of|island of|isola di?|isla de|ile de?|insel|(?:centro|centre|center|stazione|estacion|gare)(?: centrale?)? (?:of|di|de|d)|(?:haupt)?bahnhof) /;
const CENTRE_AFTER =
  / (?:(?:city |town )?cent(?:re|er|ro)|downtown|old town|zentrum|city|island|area|centrale|centraal|hbf|(?:haupt)?bahnhof|(?:central |main |train |railway |bus |coach )?station)$/;

/** Reads a place as a traveller or a model writes it. An unknown one keeps its own words. */
export function resolvePlace(text, options) {
  const words = tidy(text);
  const meanings = meaningsOf(words);
  return meanings.length > 0
    ? chooseNamesake(meanings, options)
    : unknownPlace(words);
}

/** The place that the text means whatever the locale and the conversation, or null. */
export function settledPlace(text) {
  const running = contenders(meaningsOf(tidy(text)));
  return running.length === 1 ? running[0] : null;
}

const tidy = (text) =>
  text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .toWellFormed()
    .trim();

function meaningsOf(text) {
  const pinned = placeById(text.match(/ #(\S+)$/)?.[1]);
  if (pinned) return [pinned];

  // Some names hold a comma or brackets of their own: "Frankfurt (Oder)".
  const whole = /[,(]/.test(text) ? placesNamed(fold(text)) : [];
  if (whole.length > 0) return whole;

  const [head = "", ...rest] = text.split(/[,()]/).filter(fold);
  const name = fold(head);
  const qualifiers = rest.map(fold);
  // From the surest reading to the boldest. A name that is known is never "corrected":
  // "Paris, Germany" is unknown, not Paris and not some look-alike in Germany.
  const readings = [
    () => namedOrCoded(head.trim(), name),
    () => withTrailingQualifier(name),
    () => placesNamed(name.replace(CENTRE_BEFORE, "")),
    () => placesNamed(name.replace(CENTRE_AFTER, "")),
    () => corrected(name),
  ];
  for (const read of readings) {
    const places = read();
    if (places.length > 0) return narrowed(places, qualifiers);
  }
  return [];
}

function namedOrCoded(written, name) {
  const named = placesNamed(name);
  const coded = placeByCode(name);
  if (!coded) return named;
  if (named.length === 0) return [coded];
  const looksLikeCode =
    written === written.toUpperCase() && named[0].size < OUTSHINES_A_CODE;
  return looksLikeCode ? [coded] : named;
}

// Speech has no commas: "paris texas", "washington state".
function withTrailingQualifier(name) {
  const words = name.split(" ");
  const earliest = Math.max(1, words.length - MAX_QUALIFIER_WORDS);
  const latest = Math.min(words.length - 1, MAX_NAME_WORDS);
  for (let cut = latest; cut >= earliest; cut--) {
    const qualifier = words.slice(cut).join(" ");
    const places = placesNamed(words.slice(0, cut).join(" ")).filter((place) =>
      describes(place, qualifier),
    );
    if (places.length > 0) return places;
  }
  return [];
}

function corrected(name) {
  if (name.length < SHORTEST_CORRECTED) return [];
  return placesNear(name).filter((place) =>
    place.keys.some((key) => key[0] === name[0]),
  );
}

const describes = (place, text) =>
  isQualifier(place, text) ||
  (text === "state" ? "region" : text) === place.kind;

function narrowed(places, qualifiers) {
  return qualifiers.reduce((left, text, at) => {
    const described = left.filter((place) => describes(place, text));
    if (described.length > 0) return described;
    const coded = placeByCode(text);
    if (coded && left.some((place) => place.airports.includes(coded.airport))) {
      return [coded];
    }
    const inside = left.filter((place) => isWhereabouts(place, text));
    // The table lacks most provinces: in "Cancún, Quintana Roo, MX" the country decides.
    const isUnlisted =
      at < qualifiers.length - 1 && placesNamed(text).length === 0;
    return isUnlisted ? left : inside;
  }, places);
}

function unknownPlace(name) {
  return {
    id: `?${fold(name)}`,
    kind: "unknown",
    name,
    names: {},
    keys: [],
    city: name,
    cityId: null,
    country: null,
    state: null,
    stateCode: null,
    lat: null,
    lon: null,
    population: 0,
    size: 0,
    capital: false,
    shared: false,
    wellKnown: false,
    iata: null,
    airport: null,
    airports: [],
  };
}
