import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { createKeyedHash } from "../../src/keyed-hash.js";
import { readSettings, settings } from "../../src/settings.js";
import { MAIN, spawnServer } from "../support/server-process.js";
import { cleanUp, freshStorage } from "../support/storage.js";

const MAIL = { SMTP_URL: "smtp://127.0.0.1", MAIL_FROM: "codes@example.com" };
const PRODUCTION = { NODE_ENV: "production", MODEL_URL: "none", ...MAIL };

test("nothing needs setting, and an empty value counts as unset", () => {
  const { PORT, HOST, DATA_DIR, SMTP_URL } = readSettings({
    PORT: "",
    SMTP_URL: " ",
  });
  assert.deepEqual(
    [PORT, HOST, DATA_DIR, SMTP_URL],
    [3000, "127.0.0.1", "./data", undefined],
  );
  assert.equal(readSettings(PRODUCTION).production, true);
});

test("a bad value is reported by name, without being repeated", () => {
  for (const [name, value] of [
    ["PORT", "65536"],
    ["PORT", "3e3"],
    ["HOST", "http://localhost"],
    ["DATABASE_URL", "mysql://user:hunter2@db/app"],
    ["SECRET", "hunter2"],
    ["SMTP_URL", "user:hunter2@mail"],
    ["MAIL_FROM", "nobody"],
    ["TRUST_PROXY", "true"],
    ["TRUST_PROXY", "10.0.0.0/33"],
    ["TRUST_PROXY", "0.0.0.0/0"],
    ["MODEL_CALLS_PER_DAY", "-1"],
    ["MODEL_URL", "ftp://model"],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) =>
        message.includes(`${name}: must`) && !message.includes(value),
      `${name}=${value}`,
    );
  }
});

test("settings that others depend on are asked for", () => {
  for (const [name, env] of [
    ["MAIL_FROM", { SMTP_URL: MAIL.SMTP_URL }],
    ["MODEL_NAME", { MODEL_URL: "http://127.0.0.1/v1" }],
    ["SMTP_URL", { ...PRODUCTION, SMTP_URL: "" }],
    ["MODEL_URL", { ...PRODUCTION, MODEL_URL: "" }],
    ["SECRET", { ...PRODUCTION, DATABASE_URL: "postgres://127.0.0.1/app" }],
  ]) {
    assert.throws(() => readSettings(env), new RegExp(`${name}: must be set`));
  }
});

test(".env.example names every setting", () => {
  const example = readFileSync(
    new URL("../../../.env.example", import.meta.url),
    "utf8",
  );
  const missing = Object.keys(settings).filter(
    (name) => !example.includes(`# ${name}=`),
  );
  assert.deepEqual(missing, []);
});

test("the generated secret is private and lasts, and SECRET replaces it", async (t) => {
  const { DATA_DIR } = await freshStorage(t);
  const hashWith = (env) => createKeyedHash({ DATA_DIR, ...env })("text");
  assert.equal(hashWith({}), hashWith({}));
  assert.notEqual(hashWith({}), hashWith({ SECRET: "another" }));
  assert.equal(statSync(join(DATA_DIR, "secret")).mode & 0o077, 0);
});

test("a bad setting stops the start", async (t) => {
  const { DATA_DIR } = await freshStorage(t);
  const { status, stderr } = spawnSync(process.execPath, [MAIN], {
    cwd: DATA_DIR,
    env: { PORT: "eighty" },
    encoding: "utf8",
  });
  assert.equal(status, 1);
  assert.match(stderr, /PORT: must be a whole number/);
});

test("the server reads .env under its variables, and says what earns nothing", async (t) => {
  const storage = await freshStorage(t);
  writeFileSync(
    join(storage.DATA_DIR, ".env"),
    "PORT=overridden\nCOMMISSION_ESIM=ref=ours&via=app\n",
  );
  const server = await spawnServer(storage);
  cleanUp(t, () => server.stop());

  const notice = server.printed.find((line) => line.includes("earn no"));
  assert.match(notice, /luggage/);
  assert.doesNotMatch(notice, /esim/);
  const { body } = await (await server.signIn()).chat();
  assert.match(body.cards[0].partnerUrl, /ref=ours&via=app/);
});
