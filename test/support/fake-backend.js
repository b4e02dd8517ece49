import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { createEndpoints, refusal, utcDay } from "./fake-endpoints";

export { CODE, utcDay } from "./fake-endpoints";

const CODES = { 401: "unauthorized", 502: "model_failed", 504: "model_late" };

const refusalFor = (status) =>
  status === 429
    ? refusal(429, "quota_exhausted", {
        remaining: 0,
        resetsAt: `${utcDay(1)}T00:00:00.000Z`,
      })
    : refusal(status, CODES[status] ?? "internal_error");

/** The in-memory backend, on a real port. */
export const startFakeBackend = async () => {
  const { routes, users, tokens, model } = createEndpoints();
  const requests = [];
  const faults = [];

  const takeFault = (path) => {
    const at = faults.findIndex((fault) => fault.path === path);
    return at >= 0 ? faults.splice(at, 1)[0].fault : undefined;
  };

  const server = createServer(async (incoming, response) => {
    const raw = await readText(incoming);
    const request = {
      method: incoming.method,
      path: incoming.url,
      token: incoming.headers.authorization?.replace("Bearer ", ""),
      body: raw ? JSON.parse(raw) : undefined,
      bytes: Buffer.byteLength(raw),
    };
    requests.push(request);

    const fault = takeFault(request.path);
    if (fault === "timeout") return;
    if (fault === "unreachable") return response.destroy();
    if (fault === "portal") return response.end("<h1>Hotel Wi-Fi</h1>");
    const { status, body, headers } =
      typeof fault === "number"
        ? refusalFor(fault)
        : routes[`${request.method} ${request.path}`](request);
    if (fault === "lostReply") return response.destroy();
    if (typeof fault === "function") await fault();
    response
      .writeHead(status, {
        "Content-Type": "application/json",
        Connection: "close",
        ...headers,
      })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** By email: `{userId, email, used, dayUtc}`. */
    users,
    model,
    requestsTo: (path) => requests.filter((request) => request.path === path),
    expireTokens: () =>
      tokens.forEach((session) => {
        session.expired = true;
      }),
    revokeTokens: () => tokens.clear(),

    /** `fault`: a status, "timeout", "unreachable", "lostReply" or "portal". */
    failNext: (path, fault) => faults.push({ path, fault }),

    /** Keeps the next reply back until `release()`. */
    holdNext: (path) => {
      const hold = {};
      const released = new Promise((resolve) => (hold.release = resolve));
      hold.arrived = new Promise((resolve) => {
        const fault = () => {
          resolve();
          return released;
        };
        faults.push({ path, fault });
      });
      return hold;
    },

    stop: () => {
      server.closeAllConnections();
      return once(server.close(), "close");
    },
  };
};

/** Gives each test of a file a new fake backend, at the address the app uses. */
export const withFakeBackend = () => {
  const backend = {};
  beforeEach(async () => {
    Object.assign(backend, await startFakeBackend());
    process.env.EXPO_PUBLIC_API_URL = backend.url;
  });
  afterEach(() => backend.stop());
  return backend;
};
