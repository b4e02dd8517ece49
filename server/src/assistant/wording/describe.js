import { countryOf, placeName } from "../../places/index.js";
import { ROUTE_CATEGORIES } from "../plan.js";
import { dateParts, spokenMoney } from "./formats.js";
import { capitalise, words } from "./words.js";

const AREA_KINDS = ["country", "region", "island"];

/** Bought for a country, whatever the dates and party. */
export const COUNTRY_CATEGORIES = ["esim", "insurance"];

/** The state or country that tells a place from its namesakes; null when it has none. */
export function qualifierOf(place, { language }) {
  if (!place?.shared || place.kind === "country") return null;
  const country = countryOf(place);
  return place.state ?? (country && placeName(country, language));
}

function spokenPlace(place, style) {
  if (!place) return null;
  const qualifier = qualifierOf(place, style);
  return {
    name: words(
      placeName(place, style.language),
      qualifier && `(${qualifier})`,
    ),
    kind: place.kind,
    isArea: AREA_KINDS.includes(place.kind),
  };
}

function where(category, from, to, { place }) {
  if (from) return to ? place.route(from, to) : place.from(from);
  if (!to) return null;
  if (ROUTE_CATEGORIES.includes(category)) return place.to(to);
  return COUNTRY_CATEGORIES.includes(category) ? place.for(to) : place.in(to);
}

/** "Trains to Porto". In a language that code cannot write, just the places. */
export function titleOf({ category, origin, destination }, style) {
  const [from, to] = [origin, destination].map((place) =>
    spokenPlace(place, style),
  );
  const { say } = style;
  if (!say) return [from?.name, to?.name].filter(Boolean).join(" – ");
  return words(
    say.titles[category] ?? capitalise(say.nouns[category]),
    where(category, to ? null : from, to, say),
  );
}

export function nounOf({ category, directOnly }, { say }) {
  return say.nouns[
    category === "flight" && directOnly ? "directFlight" : category
  ];
}

/** "flights from Rome to Birmingham (United Kingdom)" */
export function subjectOf(search, style) {
  const [from, to] = [search.origin, search.destination].map((place) =>
    spokenPlace(place, style),
  );
  return words(
    nounOf(search, style),
    where(search.category, from, to, style.say),
    search.category === "tour" && search.keywords && `(${search.keywords})`,
  );
}

function dateRange(startDate, endDate, style) {
  const [first, last] = [startDate, endDate].map((day) =>
    dateParts(day, style),
  );
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) first.year = null;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    first.month = null;
  }
  return style.say.when.range(first, last);
}

/** The dates of a search in words, and whether they are a range. */
export function datesOf(
  { category, startDate, endDate, month, nights },
  style,
) {
  const { when } = style.say;
  if (COUNTRY_CATEGORIES.includes(category)) return { text: "" };
  if (startDate && endDate && endDate !== startDate) {
    return { text: dateRange(startDate, endDate, style), isRange: true };
  }
  if (startDate) return { text: when.on(dateParts(startDate, style)) };
  return {
    text: words(
      month && when.month(dateParts(month, style)),
      nights && when.nights(nights),
    ),
  };
}

/** "TAP Air Portugal, 142 euros, estimate" */
export function spokenOffer(offer, { language, say, phrases }) {
  const { category, name, priceAmount, currency, priceKind } = offer;
  const labels = say?.price ?? phrases;
  const money = spokenMoney(priceAmount, currency, language);
  const price = words(category === "tour" && labels.from, money);
  return [name, price, labels[priceKind]].filter(Boolean).join(", ");
}
