import { spokenOffer } from "./describe.js";
import { groupsOf } from "./summary.js";
import { words } from "./words.js";

const cheaper = (one, other) =>
  other.priceAmount < one.priceAmount ? other : one;

/** Answers "which is cheapest" from the cards last shown. Prices compare only within a category and currency. */
export function cheapestAmong(cards, style) {
  const { say, phrases } = style;
  const priced = cards.filter((card) => card.priceAmount && card.currency);
  if (priced.length === 0) return say?.cheapest.none ?? phrases.noPrices;

  const winners = groupsOf(priced, (card) => card.category + card.currency).map(
    (rivals) => rivals.reduce(cheaper),
  );
  const sentences = winners.map((card) => {
    const offer = spokenOffer(card, style);
    return say
      ? say.cheapest.among(say.nouns[card.category], offer)
      : `${phrases.cheapest}: ${offer}.`;
  });
  const isSample = winners.some((card) => card.sample);
  return words(...sentences, isSample && (say?.note ?? phrases).sample);
}
