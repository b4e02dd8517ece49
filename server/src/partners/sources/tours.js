import { unescape } from "node:querystring";
import { countryOf, fold } from "../../places/index.js";
import { dayAfter, dayRange } from "../days.js";
import { isOnDomain, isText, moneyOf, nameOf, rowsOf } from "../offers.js";
import { PartnerError } from "../partner-error.js";
import {
  isLesserNamesake,
  namesAnotherPlace,
  tourTerm,
} from "../place-terms.js";

// Bare codes only: regional forms such as it-IT are not on the API's list.
const LANGUAGES = "en it es fr de pt nl da no sv ja".split(" ");
const CURRENCIES = `AED ARS AUD BRL CAD CHF CLP CNY COP DKK EUR FJD GBP HKD IDR
  ILS INR ISK JPY KRW MXN MYR NOK NZD PEN PHP PLN RUB SEK SGD THB TRY TWD USD
  VND ZAR`.split(/\s+/);
const MAX_DAYS_AHEAD = 364;
const PRODUCTS_ASKED = 30;
const DAY_TRIP_KM = 150;

function canPrice(search, { today }) {
  if (!search.destination) return false;
  const days = dayRange(search, today);
  return !days || days.from <= dayAfter(today, MAX_DAYS_AHEAD);
}

function dateFilter(search, today) {
  const days = dayRange(search, today);
  if (!days) return {};
  const last = dayAfter(today, MAX_DAYS_AHEAD);
  const dateRange = { from: days.from, to: days.to < last ? days.to : last };
  return { productFiltering: { dateRange } };
}

function request(search, { language, currency, today }, { url, key }) {
  return {
    url: `${url}/partner/search/freetext`,
    headers: {
      "exp-api-key": key,
      Accept: "application/json;version=2.0",
      "Accept-Language": LANGUAGES.includes(language) ? language : "en",
    },
    body: {
      searchTerm: tourTerm(search),
      searchTypes: [
        {
          searchType: "PRODUCTS",
          pagination: { start: 1, count: PRODUCTS_ASKED },
        },
      ],
      currency: CURRENCIES.includes(currency) ? currency : "EUR",
      ...dateFilter(search, today),
      ...(search.sort === "cheapest" && {
        productSorting: { sort: "PRICE", order: "ASCENDING" },
      }),
    },
  };
}

function unwrap(body) {
  if (!body?.products) throw new PartnerError("unusable reply");
  return { rows: rowsOf(body.products.results) };
}

const mentions = (text, name) => ` ${fold(text)} `.includes(` ${fold(name)} `);

// A product's address names its town: /tours/Rome/…. A trip from afar names its goal in the title.
function isElsewhere(name, url, place) {
  const town = /\/tours\/([^/?#]+)\//.exec(url)?.[1];
  if (!town || mentions(name, place.city)) return false;
  return namesAnotherPlace(unescape(town), place, DAY_TRIP_KM);
}

// A text search for Paris, Texas also finds Paris, France. Only the state or country tells them apart.
function mayBeNamesakes({ title, description }, place) {
  if (place.kind === "country" || !isLesserNamesake(place)) return false;
  const text = [title, description].filter(isText).join(" ");
  return ![place.state, countryOf(place)?.name].some(
    (area) => area && !mentions(place.city, area) && mentions(text, area),
  );
}

function tourOffer({ title, productUrl: url, pricing }, place) {
  const name = nameOf(title);
  const price = moneyOf(pricing?.summary?.fromPrice, pricing?.currency);
  if (!name || !price || !isOnDomain(url, "viator.com")) return null;
  if (isElsewhere(name, url, place)) return null;
  const extraTaxes = moneyOf(
    pricing.extraChargesSummary?.extraCharges,
    price.currency,
  );
  return {
    name,
    url,
    priceAmount: price.amount,
    currency: price.currency,
    // The price is the lowest of the year, so the card must not tie it to a day.
    startAt: null,
    endAt: null,
    basis: { kind: "fromPerPerson" },
    ...(extraTaxes && { extraTaxes }),
  };
}

async function search(query, traveller, account) {
  const { rows } = await account.ask(request(query, traveller, account));
  return {
    offers: rows
      .filter((row) => !mayBeNamesakes(row, query.destination))
      .flatMap((row) => tourOffer(row, query.destination) ?? []),
  };
}

/** Viator. Its addresses come tagged, and any change to one can forfeit the commission. */
export default {
  name: "Viator",
  category: "tour",
  priceKind: "live",
  home: "https://api.viator.com",
  earnsAsIs: true,
  account: (env) => ({ key: env.TOURS_KEY, url: env.TOURS_URL }),
  canPrice,
  unwrap,
  search,
};
