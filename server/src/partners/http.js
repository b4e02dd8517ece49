import { fetch } from "undici";
import { PartnerError } from "./partner-error.js";

const MAX_REPLY_BYTES = 2 * 1024 * 1024;
const USUAL_RATE_PAUSE_MS = 10_000;
const MAX_PAUSE_MS = 3_600_000;
const REQUEST_FAULTS = [400, 422];

function pauseAskedFor({ status, headers }, now) {
  if (status !== 429 && status !== 503) return 0;
  const wait =
    headers.get("retry-after") ??
    (status === 429 &&
      (headers.get("ratelimit-reset") ?? headers.get("x-rate-limit-reset")));
  const milliseconds = /^\d+$/.test(wait)
    ? wait * 1000
    : Date.parse(wait) - now();
  if (milliseconds >= 0) return Math.min(milliseconds, MAX_PAUSE_MS);
  return status === 429 ? USUAL_RATE_PAUSE_MS : 0;
}

/** The error for an HTTP status, whether it came as one or inside a 200. */
export function statusError(status, pauseMs) {
  return new PartnerError(`status ${status}`, {
    pauseMs: pauseMs ?? (status === 429 ? USUAL_RATE_PAUSE_MS : 0),
    requestAtFault: REQUEST_FAULTS.includes(status),
  });
}

// Counts bytes after decompression, so a small gzip cannot swell without bound.
async function readText(response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new PartnerError("reply too large");
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function reasonFor(error) {
  if (error.name === "TimeoutError") return "deadline passed";
  return error instanceof SyntaxError ? "reply is not JSON" : "unreachable";
}

/** Sends one request and gives its parsed reply, or null for an empty one. */
export async function fetchJson(
  { url, headers, body },
  { dispatcher, deadlineMs, now },
) {
  try {
    const response = await fetch(url, {
      dispatcher,
      method: body ? "POST" : "GET",
      headers: {
        ...headers,
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
      // A redirect would take the key to another host.
      redirect: "manual",
      signal: AbortSignal.timeout(deadlineMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw statusError(response.status, pauseAskedFor(response, now));
    }
    const text = await readText(response);
    return text.trim() ? JSON.parse(text) : null;
  } catch (error) {
    throw error instanceof PartnerError
      ? error
      : new PartnerError(reasonFor(error));
  }
}
