const TOKEN_FIELDS = ["max_completion_tokens", "max_tokens"];

function numberBetween(min, max, { whole }) {
  return (raw) => {
    const value = Number(raw);
    if (value >= min && value <= max && (!whole || Number.isInteger(value))) {
      return value;
    }
    throw new Error(
      `must be a ${whole ? "whole " : ""}number from ${min} to ${max}`,
    );
  };
}

function readModelUrl(raw) {
  if (raw === "none") return raw;
  const url = URL.canParse(raw) ? new URL(raw) : null;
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

function readKey(raw) {
  if (/^[!-~]+$/.test(raw)) return raw;
  throw new Error("must be printable ASCII with no spaces");
}

function readTokenField(raw) {
  if (TOKEN_FIELDS.includes(raw)) return raw;
  throw new Error(`must be ${TOKEN_FIELDS.join(" or ")}`);
}

export const modelSettings = {
  MODEL_URL: { read: readModelUrl },
  MODEL_NAME: { read: String },
  MODEL_KEY: { read: readKey },
  MODEL_TOKEN_FIELD: { default: TOKEN_FIELDS[0], read: readTokenField },
  MODEL_MAX_TOKENS: {
    default: 1500,
    read: numberBetween(100, 32000, { whole: true }),
  },
  MODEL_TEMPERATURE: { read: numberBetween(0, 2, { whole: false }) },
  MODEL_TIMEOUT_MS: {
    default: 21000,
    read: numberBetween(50, 28000, { whole: true }),
  },
};

export function hasModel(env) {
  return Boolean(env.MODEL_URL) && env.MODEL_URL !== "none";
}
