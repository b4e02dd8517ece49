import { unescape } from "node:querystring";
import { fold } from "../../places/index.js";
import { dayAfter, dayRange } from "../days.js";
import { isOnDomain, moneyOf, nameOf, rowsOf } from "../offers.js";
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
  const { destination } = search;
  // A text search for Paris, Texas finds tours of Paris, France, and nothing tells them apart.
  if (!destination || isLesserNamesake(destination)) return false;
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

// A product's address names its town: /tours/Rome/…. A trip from afar names its goal in the title.
function isElsewhere(name, url, place) {
  const town = /\/tours\/([^/?#]+)\//.exec(url)?.[1];
  const inTitle = ` ${fold(name)} `.includes(` ${fold(place.city)} `);
  return (
    Boolean(town) &&
    !inTitle &&
    namesAnotherPlace(unescape(town), place, DAY_TRIP_KM)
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
    offers: rows.flatMap((row) => tourOffer(row, query.destination) ?? []),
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
