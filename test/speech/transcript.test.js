import { createTranscript } from "@speech/listening/transcript";
import { withVirtualClock } from "../support/speech/clock";

const clock = withVirtualClock();
const PAUSE = Symbol("pause");
const final = (text) => ({ text });

test.each([
  [
    "partials replace each other",
    ["flights", "flights to", "flights to Rome"],
    "flights to Rome",
  ],
  [
    "a repeated final counts once",
    [final("to Rome"), final("To Rome.")],
    "to Rome",
  ],
  [
    "finals that grow are one sentence",
    [final("flights"), final("flights to"), final("flights to Rome")],
    "flights to Rome",
  ],
  [
    "finals that differ are joined",
    [final("to Rome"), " on", final(" on Friday"), final("")],
    "to Rome on Friday",
  ],
  [
    "a fresh start after a pause is added",
    ["flights to Rome", PAUSE, "on", "on Friday"],
    "flights to Rome on Friday",
  ],
  [
    "a fresh start is added when its pause went unseen",
    ["flights to Rome", "on Friday"],
    "flights to Rome on Friday",
  ],
  [
    "a word corrected after a pause replaces the old one",
    ["flights to roam", PAUSE, "flights to Rome"],
    "flights to Rome",
  ],
  ["a lone word can be corrected", ["roam", PAUSE, "Rome"], "Rome"],
  ["words may shrink to a number", ["one hundred two", "102"], "102"],
  [
    "a late partial takes nothing away",
    ["flights to Rome", "flights to"],
    "flights to Rome",
  ],
  [
    "a partial after its final adds nothing",
    [final("flights to Rome"), "flights to"],
    "flights to Rome",
  ],
])("%s", async (_, results, expected) => {
  const transcript = createTranscript();
  for (const result of results) {
    if (result === PAUSE) await clock.pass(2000);
    else transcript.add(result.text ?? result, typeof result === "object");
  }
  expect(transcript.text()).toBe(expected);
});
