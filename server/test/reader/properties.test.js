import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkSearches } from "../../src/assistant/checks/index.js";
import { cleanHistory } from "../../src/assistant/context.js";
import { CATEGORIES, INTENTS, MAX_SEARCHES } from "../../src/assistant/plan.js";
import { readSentence } from "../../src/assistant/reader/index.js";
import { LANGUAGES } from "../../src/assistant/reader/languages/index.js";

const ODD_WORDS =
  `Rome Nice FCO Paris, Texas Xyzzy 0 1 12 31 31st 99 2020 99999999999999999999 31/2 0/0 1/1/1 2027-13-45
  9999-12-31 10:45 - , . ? constructor __proto__ hotel taxi yesterday weekend`.split(
    /\s+/,
  );

const odd = fc.constantFrom(...ODD_WORDS);
const sentenceIn = ({ ownWords }) =>
  fc
    .array(fc.oneof(odd, fc.constantFrom(...ownWords)), {
      maxLength: 25,
      size: "max",
    })
    .map((words) => words.join(" "));
const timeTalk = fc
  .array(
    fc.oneof(
      odd,
      fc.constantFrom(
        ..."flight from to until the of May next last day days month later earlier Friday Easter in for nights back".split(
          " ",
        ),
      ),
    ),
    { maxLength: 12 },
  )
  .map((words) => words.join(" "));
const texts = fc.oneof(
  fc.string({ unit: "binary" }),
  { arbitrary: timeTalk, weight: 3 },
  ...LANGUAGES.map(sentenceIn),
);

const strings = fc.option(
  fc.oneof(
    odd,
    fc.string(),
    fc.constantFrom("2020-01-01", "2027-05-12", "2027-99"),
  ),
);
const counts = fc.option(fc.nat(1000));
const contexts = fc.record({
  language: fc.constantFrom("en", "it", "zz"),
  cards: fc.constant([]),
  searches: fc.array(
    fc.record({
      category: fc.constantFrom(...CATEGORIES),
      origin: strings,
      destination: strings,
      startDate: strings,
      endDate: strings,
      month: strings,
      nights: counts,
      travellers: counts,
      children: counts,
    }),
    { maxLength: 3 },
  ),
});
const turns = fc.record({
  role: fc.constantFrom("user", "assistant"),
  text: texts,
  context: fc.oneof(contexts, fc.jsonValue({ maxDepth: 2 })),
});

const messages = fc.record({
  text: texts,
  history: fc.array(turns, { maxLength: 4 }).map(cleanHistory),
  today: fc.constantFrom("2027-01-06", "2027-12-31", "2028-02-29"),
  locale: fc.constantFrom("en-US", "en-GB", "it-IT", "ja-JP"),
});

test("no text or context crashes the reader or yields a past date", () => {
  fc.assert(
    fc.property(messages, (message) => {
      const { intent, searches } = readSentence(message);
      assert.ok(INTENTS.includes(intent));
      assert.equal(searches.length > 0, intent === "search");
      assert.ok(searches.length <= MAX_SEARCHES);
      for (const { startDate, endDate } of checkSearches(searches, message)) {
        for (const date of [startDate, endDate].filter(Boolean)) {
          assert.match(date, /^\d{4}-\d{2}-\d{2}$/);
          assert.ok(date >= message.today, `${date} is past`);
        }
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});
