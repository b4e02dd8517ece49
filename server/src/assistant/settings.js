import { apiKey, decimalNumber, wholeNumber } from "../setting-readers.js";

const TOKEN_FIELDS = ["max_completion_tokens", "max_tokens"];

function readModelUrl(raw) {
  if (raw === "none") return raw;
  const url = URL.parse(raw);
  if (!url || !["http:", "https:"].includes(url.protocol)) {
    throw new Error('must be an http or https address, or "none"');
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error("must hold no credentials, query or fragment");
  }
  const base = url.origin + url.pathname.replace(/\/+$/, "");
  if (base.endsWith("/chat/completions")) {
    throw new Error("must end before /chat/completions");
  }
  return base;
}

function readTokenField(raw) {
  if (TOKEN_FIELDS.includes(raw)) return raw;
  throw new Error(`must be ${TOKEN_FIELDS.join(" or ")}`);
}

export const modelSettings = {
  MODEL_URL: { read: readModelUrl },
  MODEL_NAME: { read: String },
  MODEL_KEY: { read: apiKey },
  MODEL_TOKEN_FIELD: { default: TOKEN_FIELDS[0], read: readTokenField },
  MODEL_MAX_TOKENS: {
    default: 1500,
    read: wholeNumber(100, 32000),
  },
  MODEL_TEMPERATURE: { read: decimalNumber(0, 2) },
  MODEL_TIMEOUT_MS: {
    default: 21000,
    read: wholeNumber(50, 28000),
  },
};

export function hasModel(env) {
  return Boolean(env.MODEL_URL) && env.MODEL_URL !== "none";
}
