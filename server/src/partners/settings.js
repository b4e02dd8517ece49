import { CATEGORIES } from "../assistant/plan.js";
import { apiKey, wholeNumber } from "../setting-readers.js";
import { commissionSetting, readTag } from "./commission.js";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];
// What is left of a request once the model has had its longest turn.
const MAX_DEADLINE_MS = 6500;

function parseOrigin(raw) {
  const url = URL.parse(raw);
  if (!url || url.href !== `${url.origin}/`) {
    throw new Error("must be a scheme and host only, like https://example.com");
  }
  return url;
}

function readApiAddress(raw) {
  const { protocol, hostname, origin } = parseOrigin(raw);
  const local = protocol === "http:" && LOOPBACK_HOSTS.includes(hostname);
  if (protocol !== "https:" && !local) {
    throw new Error("must be https, since the key is sent there");
  }
  return origin;
}

function readSite(raw) {
  const { protocol, origin } = parseOrigin(
    raw.includes("://") ? raw : `https://${raw}`,
  );
  if (protocol !== "https:") {
    throw new Error("must be https, since the app opens nothing else");
  }
  return origin;
}

const commissionSettings = CATEGORIES.flatMap((category) => [
  commissionSetting(category),
  commissionSetting(category, { fallback: true }),
]).map((name) => [name, { read: readTag }]);

export const partnerSettings = {
  FLIGHTS_KEY: { read: apiKey },
  FLIGHTS_URL: { read: readApiAddress },
  HOTELS_KEY: { read: apiKey },
  HOTELS_URL: { read: readApiAddress },
  HOTELS_SITE: { read: readSite },
  TOURS_KEY: { read: apiKey },
  TOURS_URL: { read: readApiAddress },
  PARTNER_DEADLINE_MS: {
    default: MAX_DEADLINE_MS,
    read: wholeNumber(100, MAX_DEADLINE_MS),
  },
  ...Object.fromEntries(commissionSettings),
};
