// Builds the browser preview into dist/ unless it matches the app's source.
import { createHash } from "node:crypto";
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { root, run } from "./run.mjs";

const SOURCES = [
  "App.js",
  "app.json",
  "babel.config.js",
  "index.js",
  "metro.config.js",
  "package-lock.json",
  "src",
];
const stampFile = join(root, "dist/.source-hash");

const filesUnder = (path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path)).flatMap((name) =>
        filesUnder(join(path, name)),
      )
    : [path];

const hash = createHash("sha256");
for (const file of SOURCES.flatMap(filesUnder)) {
  hash.update(file).update(readFileSync(join(root, file)));
}
const stamp = hash.digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  // .env holds the backend's keys, which the app's build has no use for.
  run("expo export --platform web --output-dir dist", { EXPO_NO_DOTENV: "1" });
  writeFileSync(stampFile, stamp);
}
