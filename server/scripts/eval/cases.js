import { readFileSync } from "node:fs";
import Ajv from "ajv";

const text = { type: "string" };
const expectation = { type: "object", required: ["category"] };
const isCase = new Ajv({ allowUnionTypes: true }).compile({
  type: "object",
  required: ["text"],
  properties: {
    text,
    locale: text,
    today: { type: "string", pattern: "^\\d{4}-\\d\\d-\\d\\d$" },
    history: {
      type: "array",
      items: {
        type: "object",
        required: ["role", "text"],
        properties: { role: text, text },
      },
    },
    expect: { ...expectation, type: ["object", "array"], items: expectation },
  },
});

function readCase(line, number) {
  const one = JSON.parse(line);
  if (!isCase(one)) {
    const [{ instancePath, message }] = isCase.errors;
    throw new Error(`${instancePath.slice(1) || "the case"} ${message}`);
  }
  return {
    id: `line-${number}`,
    history: [],
    locale: "en-US",
    today: new Date().toISOString().slice(0, 10),
    ...one,
  };
}

/** Reads a file of one JSON case a line. An error names the file and the line. */
export function readCases(file) {
  const lines = readFileSync(file, "utf8").split("\n");
  const cases = lines.flatMap((line, at) => {
    try {
      return line.trim() ? [readCase(line.trim(), at + 1)] : [];
    } catch (cause) {
      throw new Error(`${file}, line ${at + 1}: ${cause.message}`, { cause });
    }
  });
  if (cases.length === 0) throw new Error(`${file} holds no cases`);
  return cases;
}
