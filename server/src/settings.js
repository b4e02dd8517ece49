import { existsSync, readFileSync } from "node:fs";
import { isIP } from "node:net";
import { fileURLToPath } from "node:url";
import { parseEnv } from "node:util";
import { modelSettings } from "./assistant/settings.js";
import { partnerSettings } from "./partners/settings.js";
import { matching, wholeNumber } from "./setting-readers.js";

const MIN_SECRET_LENGTH = 32;
const MAX_LIMIT = 1e9;

const urlWithScheme =
  (...schemes) =>
  (text) => {
    if (!schemes.includes(URL.parse(text)?.protocol.slice(0, -1))) {
      throw new Error(`must be a URL starting ${schemes.join(":// or ")}://`);
    }
    return text;
  };

function hostName(text) {
  if (isIP(text) || /^[\w.-]+$/.test(text)) return text;
  throw new Error("must be an IP address or a host name");
}

function isSubnet(text) {
  const [, address = "", bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const addressBits = { 4: 32, 6: 128 }[isIP(address)];
  return bits >= 1 && bits <= addressBits;
}

function subnets(text) {
  const list = text.split(",").map((entry) => entry.trim());
  if (list.every(isSubnet)) return list;
  throw new Error("must list IP addresses or subnets, as 127.0.0.1,10.0.0.0/8");
}

export const settings = {
  PORT: { default: 3000, read: wholeNumber(0, 65535) },
  HOST: { default: "127.0.0.1", read: hostName },
  DATA_DIR: { default: "./data", read: String },
  DATABASE_URL: { read: urlWithScheme("postgres", "postgresql") },
  SECRET: {
    read: matching(
      new RegExp(`.{${MIN_SECRET_LENGTH}}`),
      `must be at least ${MIN_SECRET_LENGTH} characters`,
    ),
  },
  SMTP_URL: { read: urlWithScheme("smtp", "smtps") },
  MAIL_FROM: {
    read: matching(
      /^(?:[^\s@<>]+@[^\s@<>]+|[^<>\n]*<[^\s@<>]+@[^\s@<>]+>)$/,
      "must be an address, as Voice Travel <codes@example.com>",
    ),
  },
  TRUST_PROXY: { read: subnets },
  CODE_REQUESTS_PER_HOUR: { default: 300, read: wholeNumber(1, MAX_LIMIT) },
  MODEL_CALLS_PER_DAY: { default: 20_000, read: wholeNumber(0, MAX_LIMIT) },
  MAX_OPEN_CHATS: { default: 1000, read: wholeNumber(1, MAX_LIMIT) },
  PREVIEW_DIR: {
    default: fileURLToPath(new URL("../../dist", import.meta.url)),
    read: String,
  },
  ...modelSettings,
  ...partnerSettings,
};

/** Lists `[name, cause]` for each setting that the others make necessary. */
function requirements(given, production) {
  const needs = [];
  const need = (name, when, cause) => when && needs.push([name, cause]);
  need("MAIL_FROM", given.SMTP_URL, "with SMTP_URL");
  need(
    "MODEL_NAME",
    given.MODEL_URL && given.MODEL_URL !== "none",
    "with MODEL_URL",
  );
  need("SMTP_URL", production, "in production");
  need("MODEL_URL", production, 'in production ("none" for no model)');
  need(
    "SECRET",
    production && given.DATABASE_URL,
    "in production with DATABASE_URL",
  );
  return needs;
}

/** The process's variables, over those in the working folder's `.env`. */
export function loadEnvironment() {
  const file = existsSync(".env") ? readFileSync(".env", "utf8") : "";
  return { ...parseEnv(file), ...process.env };
}

/**
 * Turns raw variables into checked values, by name. Throws one error that names
 * every bad setting and its cause, never its value, which may be a secret.
 */
export function readSettings(rawEnv) {
  const { NODE_ENV } = rawEnv;
  const env = { NODE_ENV, production: NODE_ENV === "production" };
  const given = {};
  const problems = [];
  for (const [name, setting] of Object.entries(settings)) {
    given[name] = rawEnv[name]?.trim();
    try {
      env[name] = given[name] ? setting.read(given[name]) : setting.default;
    } catch (error) {
      problems.push(`${name}: ${error.message}`);
    }
  }
  for (const [name, when] of requirements(given, env.production)) {
    if (!given[name]) problems.push(`${name}: must be set ${when}`);
  }
  if (problems.length > 0) {
    throw new Error(["Check these settings:", ...problems].join("\n  "));
  }
  return env;
}
