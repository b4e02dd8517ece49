// `npm pack` and an install from git ship the built preview. `npm ci` only
// installs, so that tests and a backend-only machine need no build.
if (process.env.npm_command !== "ci") await import("./build-preview.mjs");
