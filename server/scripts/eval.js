// Scores the configured reader on a file of cases. docs/places.md gives the format.
import { writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { ModelError } from "../src/assistant/errors.js";
import { createModelReader } from "../src/assistant/model/index.js";
import { readSentence } from "../src/assistant/reader/index.js";
import { hasModel } from "../src/assistant/settings.js";
import { loadEnvironment, readSettings } from "../src/settings.js";
import { answerCase } from "./eval/answer.js";
import { readCases } from "./eval/cases.js";
import { rateOf, scoreCase } from "./eval/score.js";

const USAGE = "Usage: npm run eval -- [FILE] [--answers OUT] [--misses]";
const OWN_CASES = new URL("../test/cases/travellers.jsonl", import.meta.url);

// npm runs scripts in the package's root; paths are meant from where it was typed.
const typedPath = (path) => resolve(process.env.INIT_CWD ?? ".", path);

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { answers: { type: "string" }, misses: { type: "boolean" } },
  });
  if (positionals.length > 1) throw new Error("Give one file of cases");
  return { ...values, file: positionals[0] ?? fileURLToPath(OWN_CASES) };
}

async function answerAll(cases, env) {
  const model = hasModel(env) && createModelReader({ env, log: console });
  const read = model ? model.read : readSentence;
  const answers = [];
  for (const one of cases) {
    const answer = await answerCase(read, one).catch((error) => {
      if (!(error instanceof ModelError)) throw error;
      return { id: one.id, language: null, searches: [], error: error.message };
    });
    answers.push(answer);
  }
  if (model) await model.close();
  return answers;
}

function printRate(title, scores, mark) {
  const { right, total, share } = rateOf(scores, mark);
  if (total === 0) return;
  const percent = `${(share * 100).toFixed(1)}%`.padStart(6);
  console.log(`${title.padEnd(28)} ${percent}  (${right}/${total})`);
}

function printRates(cases, scores) {
  printRate("Wholly right", scores, "whollyRight");
  printRate("Category", scores, "category");
  printRate("Language", scores, "language");
  for (const source of new Set(cases.map((one) => one.source))) {
    const own = scores.filter((_, at) => cases[at].source === source);
    if (source) printRate(`  from ${source}`, own, "whollyRight");
  }
}

function printMiss({ id, history, text, language, expect }, answer) {
  const turns = [...history.map((turn) => turn.text), text];
  console.log(`${id}: ${turns.join(" | ")}`);
  console.log(`  expected ${language} ${JSON.stringify(expect)}`);
  const given = answer.error ?? JSON.stringify(answer.searches);
  console.log(`  answered ${answer.language} ${given}`);
}

async function main() {
  const options = readArguments();
  const env = readSettings(loadEnvironment());
  const cases = readCases(typedPath(options.file));
  const answers = await answerAll(cases, env);
  const scores = cases.map((one, at) => scoreCase(one, answers[at]));

  if (options.answers) {
    const lines = answers.map((answer) => `${JSON.stringify(answer)}\n`);
    writeFileSync(typedPath(options.answers), lines.join(""));
  }
  scores.forEach((score, at) => {
    const isMiss = Object.values(score).includes(false);
    if (options.misses && isMiss) printMiss(cases[at], answers[at]);
  });
  const reader = hasModel(env) ? `model ${env.MODEL_NAME}` : "built-in reader";
  const scored = rateOf(scores, "whollyRight").total;
  console.log(`${cases.length} cases, ${scored} scored, by the ${reader}`);
  printRates(cases, scores);

  const failed = answers.filter((answer) => answer.error);
  if (failed.length > 0) {
    console.error(`${failed.length} model calls failed: ${failed[0].error}`);
    process.exitCode = 1;
  }
}

await main().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
