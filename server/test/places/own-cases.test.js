import assert from "node:assert/strict";
import { test } from "node:test";
import { answerCase } from "../../scripts/eval/answer.js";
import { readCases } from "../../scripts/eval/cases.js";
import { rateOf, scoreCase } from "../../scripts/eval/score.js";
import { CATEGORIES } from "../../src/assistant/plan.js";
import { readSentence } from "../../src/assistant/reader/index.js";

const FLOORS = { whollyRight: 0.9, category: 0.95, language: 0.97 };
const cases = readCases(new URL("../cases/travellers.jsonl", import.meta.url));

test("the cases cover every category in every language", () => {
  const pairs = cases.flatMap(({ language, expect }) =>
    [expect].flat().map(({ category }) => `${language} ${category}`),
  );
  for (const language of ["en", "it", "es", "fr", "de"]) {
    for (const category of CATEGORIES) {
      assert.ok(pairs.includes(`${language} ${category}`), category);
    }
  }
});

test("the built-in reader stays above its floors", async () => {
  const scores = await Promise.all(
    cases.map(async (one) =>
      scoreCase(one, await answerCase(readSentence, one)),
    ),
  );
  for (const [mark, floor] of Object.entries(FLOORS)) {
    const { share } = rateOf(scores, mark);
    assert.ok(share >= floor, `${mark} is ${share}; see eval --misses`);
  }
});
