import { cheapestFirst, moneyOf, rowsOf } from "../offers.js";

// The API's schema gives a list where its examples give one object.
const figuresOf = (value) => rowsOf([value].flat());

/** The sum of some figures, or null unless each is a price in one currency. */
function sumOf(figures) {
  const parts = figures.map((part) => moneyOf(part?.amount, part?.currency));
  const currency = parts[0]?.currency;
  if (parts.some((part) => !part || part.currency !== currency)) return null;
  return moneyOf(
    parts.reduce((sum, { amount }) => sum + amount, 0),
    currency,
  );
}

function totalOf({ offerRetailRate }, rates, rooms) {
  if (offerRetailRate) return sumOf(figuresOf(offerRetailRate).slice(0, 1));
  if (rates.length !== rooms) return null;
  return sumOf(rates.map((rate) => figuresOf(rate.retailRate?.total)[0]));
}

function sleepsTooFew(rates, { adults, rooms }) {
  const counts = rates.map((rate) => rate.adultCount);
  if (rates.length !== rooms || !counts.every(Number.isInteger)) return false;
  return counts.reduce((sum, count) => sum + count) < adults;
}

function priceOf(roomType, party) {
  const rates = rowsOf(roomType.rates);
  const total = totalOf(roomType, rates, party.rooms);
  if (!total || sleepsTooFew(rates, party)) return null;
  const price = { priceAmount: total.amount, currency: total.currency };
  const onTop = rates
    .flatMap((rate) => rowsOf(rate.retailRate?.taxesAndFees))
    .filter((tax) => tax.included === false && tax.amount !== 0);
  if (onTop.length === 0) return price;
  // A total whose extra charges cannot be stated would mislead.
  const extraTaxes = sumOf(onTop);
  return extraTaxes && { ...price, extraTaxes };
}

/** The price of a hotel's cheapest offer, for all rooms and the whole stay. */
export function cheapestStay(roomTypes, party) {
  const prices = rowsOf(roomTypes).flatMap(
    (type) => priceOf(type, party) ?? [],
  );
  return cheapestFirst(prices)[0] ?? null;
}
