import { placeText } from "../../places/index.js";
import {
  CATEGORIES,
  MAX_SEARCHES,
  ROUTE_CATEGORIES,
  SEARCH_FIELDS,
} from "../plan.js";
import { checkDates } from "./dates.js";
import { checkParty, wholeBetween } from "./party.js";
import { anchorsOf, checkPlaces } from "./places.js";

const MAX_PAGE = 20;
const MAX_KEYWORDS_LENGTH = 80;
const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));
const NEEDS_START = ["flight", "train", "bus", "hotel", "car"];
const NEEDS_END = ["hotel", "car"];

/**
 * Turns a plan's searches, whoever wrote them, into ones that are safe to send to a partner.
 * It never throws on a search: what cannot be used is emptied and named in `problems`.
 */
export function checkSearches(searches, { today, locale }) {
  const wanted = searches
    .filter((search) => CATEGORIES.includes(search?.category))
    .slice(0, MAX_SEARCHES);
  const options = { locale, near: anchorsOf(wanted) };
  const checked = wanted.map((search) => checkSearch(search, today, options));
  const distinct = new Map(
    checked.map((one) => [JSON.stringify(toSearch(one)), one]),
  );
  return [...distinct.values()];
}

function checkSearch(search, today, placeOptions) {
  const parts = [
    checkPlaces(search, placeOptions),
    checkDates(search, today),
    checkParty(search),
  ];
  const checked = Object.assign(
    { category: search.category },
    ...parts,
    preferencesOf(search),
  );
  return {
    ...checked,
    missing: missingFrom(checked),
    problems: parts.flatMap((part) => part.problems),
  };
}

function preferencesOf({ directOnly, sort, page, currency, keywords }) {
  const code = typeof currency === "string" ? currency.toUpperCase() : null;
  const subject = typeof keywords === "string" ? keywords : "";
  return {
    directOnly: directOnly === true ? true : null,
    sort: sort === "cheapest" ? sort : null,
    page: wholeBetween(page, 1, Infinity) && Math.min(page, MAX_PAGE),
    currency: CURRENCIES.has(code) ? code : null,
    keywords:
      subject.trim().slice(0, MAX_KEYWORDS_LENGTH).toWellFormed().trim() ||
      null,
  };
}

function missingFrom(search) {
  const { category } = search;
  const isFlightInMonth = category === "flight" && search.month !== null;
  const needed = {
    origin: ROUTE_CATEGORIES.includes(category),
    destination: true,
    startDate: NEEDS_START.includes(category) && !isFlightInMonth,
    endDate: NEEDS_END.includes(category) && search.nights === null,
  };
  return Object.keys(needed).filter(
    (field) => needed[field] && search[field] === null,
  );
}

/** A checked search as a plain one, which checks back to the same places. */
export function toSearch(checked) {
  const fields = Object.keys(SEARCH_FIELDS).map((key) => [key, checked[key]]);
  return {
    category: checked.category,
    ...Object.fromEntries(fields),
    origin: checked.origin && placeText(checked.origin),
    destination: checked.destination && placeText(checked.destination),
  };
}
