import { address } from "../address.js";
import { daysBetween } from "../days.js";
import { statusError } from "../http.js";
import { canLinkTo } from "../links/aviasales.js";
import { cheapestFirst, isText, rowsOf } from "../offers.js";
import { PartnerError } from "../partner-error.js";
import { daysOff, fareOffer } from "./fare.js";

// The API answers 400 to a longer trip.
const MAX_TRIP_DAYS = 30;
const MAX_ROWS = 200;

function canPrice(search, { today }) {
  const { origin, destination, startDate, endDate, month, nights } = search;
  if (!origin?.iata || !destination?.iata) return false;
  if (origin.iata === destination.iata || (endDate && !startDate)) return false;
  const tripDays = endDate ? daysBetween(startDate, endDate) : (nights ?? 0);
  const lastDay = endDate ?? startDate ?? (month ? `${month}-01` : today);
  return tripDays <= MAX_TRIP_DAYS && canLinkTo(lastDay, today);
}

function request(search, traveller, { url, key }, [departure, back]) {
  return {
    url: address(`${url}/aviasales/v3/prices_for_dates`, {
      origin: search.origin.iata,
      destination: search.destination.iata,
      departure_at: departure,
      return_at: back,
      one_way: !search.endDate && !search.nights,
      direct: Boolean(search.directOnly),
      // Left out, these two mean roubles and the Russian site's searches.
      currency: traveller.currency.toLowerCase(),
      market: traveller.region.toLowerCase(),
      sorting: "price",
      limit: MAX_ROWS,
    }),
    headers: { "X-Access-Token": key },
  };
}

// An exact date gives one fare or none, so its month is asked for at the same time.
function periodsOf({ startDate, endDate, month }) {
  if (!startDate) return [[month]];
  const exact = [startDate, endDate];
  return [exact, exact.map((day) => day?.slice(0, 7))];
}

function unwrap(body) {
  if (body?.success === false && Number.isInteger(body.status)) {
    throw statusError(body.status);
  }
  const { success, data, currency } = body ?? {};
  // With no currency the figures could be roubles.
  const readable = Array.isArray(data) && (isText(currency) || !data.length);
  if (success === false || !readable) throw new PartnerError("unusable reply");
  return { rows: rowsOf(data).slice(0, MAX_ROWS), currency };
}

async function search(query, traveller, account) {
  const answers = await Promise.allSettled(
    periodsOf(query).map((period) =>
      account.ask(request(query, traveller, account, period)),
    ),
  );
  const offers = answers
    .flatMap(({ value }) => value ?? [])
    .flatMap(({ rows, currency }) =>
      rows.flatMap((row) => fareOffer(row, currency, query, traveller) ?? []),
    );
  const [exact] = answers;
  if (!offers.length && exact.status === "rejected") throw exact.reason;

  // The two replies can hold the same flight under different addresses.
  const flights = new Map();
  for (const offer of cheapestFirst(offers)) {
    const flight = [offer.name, offer.startAt, offer.endAt].join();
    if (!flights.has(flight)) flights.set(flight, offer);
  }
  return {
    offers: [...flights.values()].sort(
      (a, b) => daysOff(a, query) - daysOff(b, query),
    ),
  };
}

/** Aviasales Data API: fares that other people's searches found lately. */
export default {
  name: "Aviasales",
  category: "flight",
  priceKind: "estimate",
  home: "https://api.travelpayouts.com",
  cacheMs: 10 * 60_000,
  account: (env) => ({ key: env.FLIGHTS_KEY, url: env.FLIGHTS_URL }),
  canPrice,
  unwrap,
  search,
};
