import { randomUUID } from "node:crypto";
import { placeName } from "../places/index.js";
import { spokenOffer, titleOf } from "./wording/describe.js";
import { words } from "./wording/words.js";

function blankCard({ category, origin, destination }, { language }) {
  return {
    id: randomUUID(),
    category,
    origin: origin && placeName(origin, language),
    destination: destination && placeName(destination, language),
    startAt: null,
    endAt: null,
    priceAmount: null,
    currency: null,
    priceKind: "none",
    stops: null,
    nearbyDate: false,
    priceBasis: null,
    extraTaxes: null,
  };
}

function offerCard(offer, search, style) {
  const card = blankCard(search, style);
  const { kind, nights = null, guests = null } = offer.basis;
  return {
    ...card,
    name: offer.name,
    origin: card.origin && words(card.origin, offer.originCode),
    destination: words(card.destination, offer.destinationCode),
    startAt: offer.startAt ?? null,
    endAt: offer.endAt ?? null,
    priceAmount: offer.priceAmount,
    currency: offer.currency,
    priceKind: offer.priceKind,
    partnerUrl: offer.url,
    partnerName: offer.partnerName,
    spoken: spokenOffer({ ...offer, category: search.category }, style),
    stops: offer.stops ?? null,
    nearbyDate: Boolean(offer.nearbyDate),
    priceBasis: { kind, nights, guests },
    extraTaxes: offer.extraTaxes ?? null,
  };
}

function searchCard({ url, partnerName, carries }, search, style) {
  const name = titleOf(search, style) || partnerName;
  return {
    ...blankCard(search, style),
    name,
    startAt: carries.startDate ? search.startDate : null,
    endAt: carries.endDate ? search.endDate : null,
    partnerUrl: url,
    partnerName,
    spoken: name,
  };
}

/** A card for each offer or, when there are none, one that opens the partner's search. */
export function cardsFor({ search, found }, style) {
  if (!found?.link) return [];
  return found.offers.length > 0
    ? found.offers.map((offer) => offerCard(offer, search, style))
    : [searchCard(found.link, search, style)];
}
