import { airlineName } from "../../places/index.js";
import { daysBetween, isDay } from "../days.js";
import { canLinkTo, partyDigits, SITE } from "../links/aviasales.js";
import { isOnDomain, isText, moneyOf } from "../offers.js";

const MAX_DAYS_OFF = 7;
const MAX_NIGHTS_OFF = 1;
const LOCAL_TIME = /^(\d{4}-\d\d-\d\d)T(?:[01]\d|2[0-3]):[0-5]\d/;
const PARTY_IN_LINK =
  /(?<=^\/search\/[A-Z]{3}\d{4}[A-Z]{3}(?:\d{4})?)1(?=\?|$)/;

const matching = (value, pattern) =>
  isText(value) && pattern.test(value) ? value : null;

const countOf = (value) =>
  Number.isInteger(value) && value >= 0 ? value : null;

const dayOf = (time) => time.slice(0, 10);

// The clock time is the airport's own. The offset is cut off, never applied.
function localTime(stamp) {
  const [time, day] = (isText(stamp) && LOCAL_TIME.exec(stamp)) || [];
  return time && isDay(day) ? time : null;
}

/** The code to show for one end of a fare, or null if it is not the place asked for. */
function codeAt(place, city, airportCode) {
  const airport = matching(airportCode, /^[A-Z]{3}$/);
  const code = airport ?? city;
  const servesCity =
    place.kind !== "airport" &&
    (city === place.iata || place.airports.includes(airport));
  return code === place.iata || servesCity ? code : null;
}

/** How far a fare's dates are from those asked for, on its worse leg. */
export function daysOff({ startAt, endAt }, { startDate, endDate }) {
  const off = (day, time) =>
    day ? Math.abs(daysBetween(day, dayOf(time))) : 0;
  return Math.max(off(startDate, startAt), off(endDate, endAt));
}

function fitsDates({ startAt, endAt }, search, today) {
  const { startDate, endDate, month, nights } = search;
  if (dayOf(startAt) < today || !canLinkTo(dayOf(endAt ?? startAt), today)) {
    return false;
  }
  if (!startDate && month && !startAt.startsWith(month)) return false;
  if (endAt) {
    const stay = daysBetween(dayOf(startAt), dayOf(endAt));
    if (stay < 0) return false;
    if (!endDate && Math.abs(stay - nights) > MAX_NIGHTS_OFF) return false;
  }
  return daysOff({ startAt, endAt }, search) <= MAX_DAYS_OFF;
}

function timesOf(row, search) {
  const isReturn = Boolean(search.endDate || search.nights);
  const startAt = localTime(row.departure_at);
  const endAt = localTime(row.return_at);
  const rightLegs = isReturn ? endAt : !row.return_at;
  return startAt && rightLegs ? { startAt, endAt } : null;
}

function stopsOf(row) {
  const legs = [
    row.transfers,
    ...(row.return_at ? [row.return_transfers] : []),
  ];
  return legs.map(countOf).includes(null) ? null : Math.max(...legs);
}

function flightName(row) {
  const airline = matching(row.airline, /^[A-Z0-9]{2,3}$/);
  if (!airline) return null;
  const number = matching(row.flight_number, /^\d{1,5}$/);
  const carrier = airlineName(airline);
  if (!number) return carrier ?? airline;
  return [carrier, airline + Number(number)].filter(Boolean).join(" ");
}

// Fares link to a search for one adult. The party goes in; the query stays as it came.
function fareUrl(link, search) {
  if (!matching(link, /^\/[^/]/)) return null;
  const url = SITE + link.replace(PARTY_IN_LINK, partyDigits(search) ?? "1");
  return isOnDomain(url, "aviasales.com") ? url : null;
}

/** One row of the API's reply as an offer, or null if it does not answer the search. */
export function fareOffer(row, currency, search, { today }) {
  const times = timesOf(row, search);
  if (!times || !fitsDates(times, search, today)) return null;
  const stops = stopsOf(row);
  if (search.directOnly && stops !== 0) return null;
  const price = moneyOf(row.price, currency);
  const required = {
    name: flightName(row),
    url: fareUrl(row.link, search),
    originCode: codeAt(search.origin, row.origin, row.origin_airport),
    destinationCode: codeAt(
      search.destination,
      row.destination,
      row.destination_airport,
    ),
  };
  if (!price || Object.values(required).includes(null)) return null;
  return {
    ...required,
    ...times,
    priceAmount: price.amount,
    currency: price.currency,
    stops,
    nearbyDate: daysOff(times, search) > 0,
    basis: { kind: times.endAt ? "return" : "oneWay" },
  };
}
