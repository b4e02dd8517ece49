import fc from "fast-check";
import i18n from "@i18n/index";
import { describeCard } from "@utils/cardText";
import { formatDay, formatPlaceTime, timeUntil } from "@utils/dates";
import { formatMoney } from "@utils/money";
import { cardOf } from "../support/canned-replies";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-06T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

describe("dates", () => {
  test.each([
    ["2027-05-12T00:30", "en", "Wed 12 May, 00:30"],
    ["2027-05-12", "it", "mer 12 mag"],
    ["2028-01-02T23:55", "en", "Sun 2 Jan 2028, 23:55"],
    // New York, then Rome, skips this hour when its clocks go forward.
    ["2027-03-14T02:30", "en", "Sun 14 Mar, 02:30"],
    ["2027-03-28T02:30", "en", "Sun 28 Mar, 02:30"],
  ])("%s at the place reads, in %s, %s", (local, language, words) => {
    expect(formatPlaceTime(local, language)).toBe(words);
  });

  test("a day names its year only when that is another year", () => {
    expect(formatDay("2027-01-04T12:00:00Z", "it")).toBe("4 gen");
    expect(formatDay("2026-12-20T12:00:00Z", "en")).toBe("20 Dec 2026");
  });

  test("a countdown rounds up to the minute", () => {
    const reset = "2027-01-07T00:00:00Z";
    expect(timeUntil(reset, Date.parse("2027-01-06T18:48:30Z"))).toEqual({
      hours: 5,
      minutes: 12,
    });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 86_400_000 }), (left) => {
        const { hours, minutes } = timeUntil(reset, Date.parse(reset) - left);
        const over = (hours * 60 + minutes) * 60_000 - left;
        return minutes < 60 && over >= 0 && over < 60_000;
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [142, "EUR", "en", "€142"],
  [142.5, "EUR", "en", "€142.50"],
  [12345.5, "EUR", "it", "12.345,50\u00a0€"],
  [99, "GBP", "en", "£99"],
])("%d %s in %s is %s", (amount, currency, language, words) => {
  expect(formatMoney(amount, currency, language)).toBe(words);
});

describe("a card's words", () => {
  const wordsOf = (fields, language = "en") =>
    describeCard(
      cardOf({ name: "Result", ...fields }),
      i18n.getFixedT(language),
      language,
    );

  test("a return flight on a nearby date", () => {
    expect(
      wordsOf({
        origin: "Rome FCO",
        destination: "Lisbon LIS",
        stops: 1,
        startAt: "2027-05-12T06:05",
        endAt: "2027-05-15",
        nearbyDate: true,
        priceAmount: 142,
        currency: "EUR",
        priceKind: "estimate",
        priceBasis: { kind: "return" },
      }),
    ).toEqual({
      trip: [
        "Rome FCO – Lisbon LIS · 1 stop",
        "Wed 12 May, 06:05",
        "Return Sat 15 May",
      ],
      terms: ["Per adult, return"],
      caution: "Fare for a nearby date",
      price: "€142",
      label: "estimate",
    });
  });

  test("a stay says what its price covers, and what comes on top", () => {
    const { terms } = wordsOf(
      {
        priceBasis: { kind: "stay", nights: 1, guests: 2 },
        extraTaxes: { amount: 8, currency: "EUR" },
      },
      "it",
    );
    expect(terms).toEqual([
      "Totale per 1 notte, 2 ospiti",
      "Più 8\u00a0€ di tasse e costi",
    ]);
  });

  test("a bare search has no lines, whatever its category", () => {
    expect(
      wordsOf({
        category: "hotel",
        name: "Hotels in Lisbon",
        destination: "Lisbon",
      }),
    ).toEqual({
      trip: [],
      terms: [],
      caution: null,
      price: null,
      label: "search on partner",
    });
  });
});
