// The backend's rules, in memory. test/contract holds them to the real ones.
import { randomUUID } from "node:crypto";
import { cannedReply } from "./canned-replies";

export const CODE = "123456";
const DAILY_LIMIT = 30;
const DAY_MS = 86_400_000;
const RESEND_SECONDS = 60;
const MAX_TRIES = 5;

export const utcDay = (daysFromNow = 0) =>
  new Date(Date.now() + daysFromNow * DAY_MS).toISOString().slice(0, 10);

export const refusal = (status, code, fields) => ({
  status,
  body: { error: { code, message: code }, ...fields },
});

const quotaOf = (user) => {
  if (user.dayUtc !== utcDay())
    Object.assign(user, { used: 0, dayUtc: utcDay() });
  return {
    remaining: DAILY_LIMIT - user.used,
    resetsAt: `${utcDay(1)}T00:00:00.000Z`,
  };
};

export const createEndpoints = () => {
  const users = new Map();
  const tokens = new Map();
  const codes = new Map();
  const charged = new Set();
  const model = { calls: 0 };

  const startSession = (user) => {
    const accessToken = randomUUID();
    tokens.set(accessToken, { user, expired: false });
    const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
    const { userId, email } = user;
    return { status: 200, body: { userId, email, accessToken, expiresAt } };
  };

  const withAddress = (handle) => (request) => {
    const email = String(request.body?.email).trim().toLowerCase();
    if (!/^\S+@\S+\.\S+$/.test(email)) return refusal(400, "invalid_request");
    return handle(email, request.body);
  };

  const withUser =
    (handle, { evenExpired = false } = {}) =>
    (request) => {
      const session = tokens.get(request.token);
      if (!session || (session.expired && !evenExpired)) {
        return refusal(401, "unauthorized");
      }
      return handle(session.user, request);
    };

  const routes = {
    "POST /auth/request-code": withAddress((email) => {
      const sentAt = codes.get(email)?.sentAt ?? 0;
      const wait = RESEND_SECONDS - Math.floor((Date.now() - sentAt) / 1000);
      if (wait > 0) {
        return {
          ...refusal(429, "resend_too_soon"),
          headers: { "Retry-After": wait },
        };
      }
      codes.set(email, { sentAt: Date.now(), tries: 0 });
      return { status: 200, body: { resendInSeconds: RESEND_SECONDS } };
    }),

    "POST /auth/verify": withAddress((email, { code }) => {
      const sent = codes.get(email);
      if (!sent) return refusal(400, "code_expired");
      sent.tries += 1;
      if (code !== CODE && sent.tries < MAX_TRIES)
        return refusal(400, "wrong_code");
      if (code !== CODE || sent.tries > MAX_TRIES)
        return refusal(429, "too_many_tries");
      codes.delete(email);
      if (!users.has(email)) {
        users.set(email, {
          userId: randomUUID(),
          email,
          used: 0,
          dayUtc: utcDay(),
        });
      }
      return startSession(users.get(email));
    }),

    "POST /auth/refresh": withUser(startSession, { evenExpired: true }),

    "POST /auth/sign-out": withUser(
      (_, { token }) => {
        tokens.delete(token);
        return { status: 204 };
      },
      { evenExpired: true },
    ),

    "DELETE /account": withUser((user) => {
      users.delete(user.email);
      tokens.forEach((session, token) => {
        if (session.user === user) tokens.delete(token);
      });
      return { status: 204 };
    }),

    "GET /quota": withUser((user) => ({ status: 200, body: quotaOf(user) })),

    "POST /chat": withUser((user, { body, bytes }) => {
      if (bytes > 256 * 1024) return refusal(413, "too_large");
      const text = body.text.trim();
      if (!text || text.length > 1000) return refusal(400, "invalid_request");

      const { messageId = randomUUID(), history } = body;
      const charge = JSON.stringify([user.userId, messageId, text, history]);
      if (!charged.has(charge)) {
        const quota = quotaOf(user);
        if (quota.remaining === 0)
          return refusal(429, "quota_exhausted", quota);
        user.used += 1;
        charged.add(charge);
      }
      model.calls += 1;
      return { status: 200, body: { ...cannedReply(text), ...quotaOf(user) } };
    }),
  };

  return { routes, users, tokens, model };
};
