// Bundles the app for both phones and compiles it as a release build would.
import { mkdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { root, run } from "./run.mjs";

const MAX_BYTECODE_MB = 3.2;
const compilerFolder = {
  darwin: "osx-bin",
  linux: "linux64-bin",
  win32: "win64-bin",
}[process.platform];
const hermesc = join(
  "node_modules/hermes-compiler/hermesc",
  compilerFolder,
  "hermesc",
);

mkdirSync(join(root, "out"), { recursive: true });
for (const platform of ["android", "ios"]) {
  const output = `out/${platform}`;
  run(
    `react-native bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${output}.js`,
  );
  run(`${hermesc} -O -w -emit-binary -out ${output}.hbc ${output}.js`);
  const megabytes = statSync(join(root, `${output}.hbc`)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (at most ${MAX_BYTECODE_MB})`,
  );
  if (megabytes > MAX_BYTECODE_MB) process.exitCode = 1;
}
