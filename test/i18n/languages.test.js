import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import i18n from "@i18n/index";
import { CATEGORIES, UI_LANGUAGES } from "@utils/rules";

const flatten = (node, path = []) =>
  typeof node === "string"
    ? [[path.join("."), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flatten(child, [...path, key]),
      );

const stringsOf = (language) => flatten(i18n.getDataByLanguage(language));

const placeholdersByKey = (language) =>
  Object.fromEntries(
    stringsOf(language).map(([key, words]) => [
      key,
      (words.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );

const sourceFolder = join(process.cwd(), "src");
const sources = readdirSync(sourceFolder, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(join(sourceFolder, file), "utf8"))
  .join("\n");

const namedInSource = (pattern) =>
  [...sources.matchAll(pattern)].map(([, name]) => name);

test("Italian has the same strings and placeholders as English", () => {
  expect(placeholdersByKey("it")).toEqual(placeholdersByKey("en"));
});

test.each(UI_LANGUAGES)(
  "no string in %s is blank or needs Intl.PluralRules",
  (language) => {
    const faulty = stringsOf(language).filter(
      ([key, words]) =>
        !words.trim() || /_(one|other)$/.test(key) || words.includes("{{count"),
    );
    expect(faulty).toEqual([]);
  },
);

test("no sentence is left in English", () => {
  const english = Object.fromEntries(stringsOf("en"));
  const copied = stringsOf("it").filter(
    ([key, words]) => words === english[key] && words.split(" ").length > 2,
  );
  expect(copied).toEqual([]);
});

test("every key, failure and category that the source names has words", () => {
  const keys = [
    ...namedInSource(/\bt\(\s*"([^"]+)"/g),
    ...namedInSource(/new Failure\(\s*"(\w+)"/g).map(
      (code) => `errors.${code}`,
    ),
    ...CATEGORIES.map((category) => `categories.${category}`),
  ];
  expect(keys.length).toBeGreaterThan(50);
  expect(
    keys.filter((key) => !i18n.exists(key, { ns: ["app", "voice"] })),
  ).toEqual([]);
});
