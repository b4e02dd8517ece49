import { readDataLines } from "./table.js";

const names = new Map(
  readDataLines("airlines.tsv").map((line) => line.split("\t")),
);

export const airlineName = (code) => names.get(code) ?? null;
