import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { scrub, scrubName } from "../../src/assistant/model/scrub.js";

for (const sentence of [
  "Fares start at €49.",
  "It is 49.99 EUR.",
  "Expect USD 120.",
  "Rooms are ninety euros.",
  "It is approx. ninety dollars.",
  "It costs about 90.",
  "Expect 120 a night.",
  "Si parte da 1.250 euro.",
  "Ab 89,90 Euro geht es los.",
  "Ça coûte environ 80.",
  "Lety od 1 200 Kč.",
  "Билеты от 5000 рублей.",
  "料金は12000円です。",
  "Only ４９ e\u200buros.",
  "Book at https://deals.example/rome.",
  "See www.example.com for more.",
  "Try cheap-flights.example today.",
  "[Book here](//deals.example)",
]) {
  test(`drops: ${sentence}`, () => {
    assert.equal(scrub(`Lisbon is lovely. ${sentence}`), "Lisbon is lovely.");
    assert.equal(scrub(sentence), null);
  });
}

for (const text of [
  "Here are flights to St. Louis on 12 May, for 2 people.",
  "Ich suche Flüge vom 12. bis 15. Mai 2028. Wo startest du?",
  "Japan uses the yen. Portugal uses the euro.",
  "The train takes 2.5 hours across Europe.",
  "東京のホテルを探します。",
]) {
  test(`keeps: ${text}`, () => assert.equal(scrub(text), text));
}

test("a price is dropped in any currency that Intl writes in five languages", () => {
  const price = fc.tuple(
    fc.constantFrom("en", "it", "es", "fr", "de"),
    fc.constantFrom(...Intl.supportedValuesOf("currency")),
    fc.integer({ min: 1, max: 1e6 }),
  );
  fc.assert(
    fc.property(price, ([language, currency, amount]) => {
      const options = { style: "currency", currency, currencyDisplay: "code" };
      const written = amount.toLocaleString(language, options);
      assert.equal(scrub(`Go now! Only ${written} today.`), "Go now!");
    }),
    { seed: 1 },
  );
});

test("long text is cut at a sentence", () => {
  const kept = scrub("Lisbon is lovely. ".repeat(500));
  assert.ok(kept.length <= 600 && kept.endsWith("lovely."));
});

test("a name may hold a money word, but no price or link", () => {
  const names = [
    "Euro Disney",
    "Terminal 5",
    "Rome for 9 euros",
    "deals.example",
  ];
  assert.deepEqual(names.map(scrubName), [
    "Euro Disney",
    "Terminal 5",
    null,
    null,
  ]);
});
