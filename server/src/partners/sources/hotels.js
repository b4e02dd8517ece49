import { distanceKm } from "../../places/index.js";
import { address } from "../address.js";
import { daysBetween } from "../days.js";
import { statusError } from "../http.js";
import { isText, nameOf, rowsOf } from "../offers.js";
import { PartnerError } from "../partner-error.js";
import { guestsOf } from "../party.js";
import { namesAnotherPlace } from "../place-terms.js";
import { cheapestStay } from "./stay-price.js";

const RADIUS_KM = { station: 2, airport: 6, city: 10, island: 50, region: 60 };
// A hotel's town can have its centre well outside the circle searched.
const TOWN_SLACK_KM = 40;
const HOTELS_EXAMINED = 60;
// Under our own deadline, so that the hotels found by then still arrive.
const PARTNER_TIMEOUT_SECONDS = 5;
const NO_AVAILABILITY = 2001;
// The API prices no child without an age.
const ASSUMED_CHILD_AGE = 8;

function canPrice({ destination, startDate, endDate }) {
  const located = destination?.lat != null && destination.kind in RADIUS_KM;
  return located && Boolean(startDate && endDate) && startDate < endDate;
}

/** One entry a room, with adults and children spread evenly. */
function occupanciesOf({ adults, ages, rooms }) {
  return Array.from({ length: rooms }, (_, room) => {
    const children = ages
      .filter((_age, child) => rooms - 1 - (child % rooms) === room)
      .map((age) => age ?? ASSUMED_CHILD_AGE);
    return {
      adults: Math.ceil((adults - room) / rooms),
      ...(children.length > 0 && { children }),
    };
  });
}

function request(search, occupancies, traveller, { url, key }) {
  const { destination, startDate, endDate, sort } = search;
  return {
    url: `${url}/v3.0/hotels/rates`,
    headers: { "X-API-Key": key, Accept: "application/json" },
    body: {
      checkin: startDate,
      checkout: endDate,
      currency: traveller.currency,
      guestNationality: traveller.region,
      occupancies,
      // Names are matched literally and have namesakes. Coordinates have neither fault.
      latitude: destination.lat,
      longitude: destination.lon,
      radius: RADIUS_KM[destination.kind] * 1000,
      maxRatesPerHotel: 1,
      includeHotelData: true,
      limit: HOTELS_EXAMINED,
      timeout: PARTNER_TIMEOUT_SECONDS,
      ...(sort === "cheapest" && {
        sort: [{ field: "price", direction: "ascending" }],
      }),
    },
  };
}

function unwrap(body) {
  const code = body?.error?.code;
  if (body === null || code === NO_AVAILABILITY)
    return { rows: [], hotels: [] };
  // Codes are HTTP statuses, some with one more digit: 429, 4000.
  if (Number.isInteger(code)) throw statusError(Number(`${code}`.slice(0, 3)));
  if (body.error || !Array.isArray(body.data)) {
    throw new PartnerError("unusable reply");
  }
  return {
    rows: rowsOf(body.data),
    hotels: rowsOf(body.hotels),
    sample: Boolean(body.sandbox),
  };
}

function isElsewhere(hotel, place) {
  const { country_code: country, latitude: lat, longitude: lon } = hotel;
  const radius = RADIUS_KM[place.kind];
  if (country && isText(country) && country.toUpperCase() !== place.country) {
    return true;
  }
  return Number.isFinite(lat) && Number.isFinite(lon)
    ? distanceKm({ lat, lon }, place) > radius * 2
    : namesAnotherPlace(hotel.city_name, place, radius + TOWN_SLACK_KM);
}

async function search(query, traveller, account) {
  const { destination, startDate, endDate } = query;
  const party = guestsOf(query);
  const occupancies = occupanciesOf(party);
  const { rows, hotels, sample } = await account.ask(
    request(query, occupancies, traveller, account),
  );
  const hotelsById = new Map(hotels.map((hotel) => [hotel.id, hotel]));
  const stay = {
    checkin: startDate,
    checkout: endDate,
    occupancies: btoa(JSON.stringify(occupancies)),
    currency: traveller.currency,
    language: traveller.language,
  };

  const offers = rows.flatMap(({ hotelId, roomTypes }) => {
    if (!isText(hotelId) || !/^[\w-]{1,64}$/.test(hotelId)) return [];
    const hotel = hotelsById.get(hotelId);
    const name = nameOf(hotel?.name);
    const price = cheapestStay(roomTypes, party);
    if (!name || !price || isElsewhere(hotel, destination)) return [];
    return {
      name,
      url: address(`${account.site}/hotels/${hotelId}`, stay),
      ...price,
      startAt: startDate,
      endAt: endDate,
      basis: {
        kind: "stay",
        nights: daysBetween(startDate, endDate),
        guests: party.guests,
      },
    };
  });
  return { offers, sample };
}

function account({ HOTELS_KEY: key, HOTELS_URL: url, HOTELS_SITE: site }) {
  if (key && !site) {
    throw new Error(
      "HOTELS_SITE: needed with HOTELS_KEY, as rooms are booked there",
    );
  }
  return { key, url, site, sandbox: key?.startsWith("sand_") };
}

/** LiteAPI. Rooms are booked on the operator's own site, which is what earns. */
export default {
  name: "Nuitee",
  category: "hotel",
  priceKind: "live",
  home: "https://api.liteapi.travel",
  earnsAsIs: true,
  account,
  canPrice,
  unwrap,
  search,
};
