// The app's own client against both backends, so the fake cannot drift.
import { randomUUID } from "node:crypto";
import { asSession, createHttp } from "@api/http";
import { createBackend } from "@api/index";
import { paths } from "@api/paths";
import { createSessions } from "@storage/sessions";
import { cardOf } from "../support/canned-replies";
import { CODE, startFakeBackend, utcDay } from "../support/fake-backend";
import { startRealBackend } from "../support/real-backend";

const startFake = async () => ({
  ...(await startFakeBackend()),
  codeFor: () => CODE,
});

const questionOf = (text, fields) => ({
  conversationId: randomUUID(),
  messageId: randomUUID(),
  text,
  inputMode: "text",
  history: [],
  timeZone: "Europe/Rome",
  locale: "en-GB",
  ...fields,
});

const codeOf = (call) =>
  call.then(
    () => "accepted",
    (failure) => failure.code,
  );

describe.each([
  ["the fake backend", startFake],
  ["the real backend", startRealBackend],
])("%s", (_, start) => {
  let server, sessions, api, onRefused, email;

  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
    sessions = createSessions();
    onRefused = jest.fn();
    api = createBackend({ baseURL: server.url, sessions, onRefused });
  });

  const requestCode = async () => {
    await api.requestCode(email, "it");
    return server.codeFor(email);
  };
  const signIn = async () => {
    await sessions.save(await api.verifyCode(email, await requestCode()));
    return sessions.current().userId;
  };

  test("trades a code for a session, once", async () => {
    const code = await requestCode();
    expect(await api.verifyCode(email.toUpperCase(), code)).toEqual({
      userId: expect.any(String),
      email,
      accessToken: expect.any(String),
      expiresAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
    expect(await codeOf(api.verifyCode(email, code))).toBe("code_expired");
  });

  test("refuses a bad address, and a resend within a minute", async () => {
    expect(await codeOf(api.requestCode("ada", "en"))).toBe("invalid_request");
    expect(await api.requestCode(email, "en")).toEqual({ resendInSeconds: 60 });
    await expect(api.requestCode(email, "en")).rejects.toMatchObject({
      code: "resend_too_soon",
      details: { retryAfterSeconds: expect.any(Number) },
    });
  });

  test("gives a code five tries", async () => {
    const code = await requestCode();
    const wrong = code === "000000" ? "000001" : "000000";
    const outcomes = [];
    for (const given of [...Array(5).fill(wrong), code]) {
      outcomes.push(await codeOf(api.verifyCode(email, given)));
    }
    expect(outcomes).toEqual([
      ...Array(4).fill("wrong_code"),
      ...Array(2).fill("too_many_tries"),
    ]);
  });

  test("answers with cards, context and the quota", async () => {
    const userId = await signIn();
    const resetsAt = `${utcDay(1)}T00:00:00.000Z`;
    expect(await api.readQuota(userId)).toEqual({ remaining: 30, resetsAt });

    const answer = await api.ask(userId, questionOf("eSIM for Japan"));
    expect(answer).toEqual({
      reply: expect.any(String),
      language: "en",
      context: expect.any(Object),
      remaining: 29,
      resetsAt,
      cards: [
        cardOf({
          id: expect.any(String),
          category: "esim",
          name: expect.stringContaining("Japan"),
          destination: "Japan",
          partnerUrl: expect.stringMatching(/^https:/),
          partnerName: expect.any(String),
          spoken: expect.any(String),
        }),
      ],
    });
  });

  test("charges nothing for empty or overlong text", async () => {
    const userId = await signIn();
    for (const text of ["  ", "a".repeat(1001)]) {
      expect(await codeOf(api.ask(userId, questionOf(text)))).toBe(
        "invalid_request",
      );
    }
    expect((await api.readQuota(userId)).remaining).toBe(30);
  });

  test("accepts what the client leaves of an oversized history", async () => {
    const userId = await signIn();
    const history = Array(20).fill({
      role: "assistant",
      text: "東".repeat(9000),
    });
    const question = questionOf("\u0001".repeat(990) + "hello", { history });
    expect((await api.ask(userId, question)).remaining).toBe(29);
  });

  test("stops at 30 messages, but repeats the thirtieth for free", async () => {
    const userId = await signIn();
    const questions = Array.from({ length: 30 }, () => questionOf("hello"));
    for (const question of questions) await api.ask(userId, question);

    await expect(api.ask(userId, questionOf("hello"))).rejects.toMatchObject({
      code: "quota_exhausted",
      details: { resetsAt: `${utcDay(1)}T00:00:00.000Z` },
    });
    expect((await api.ask(userId, questions.at(-1))).remaining).toBe(0);
  });

  test("renews a session", async () => {
    const userId = await signIn();
    const stale = sessions.current();
    const http = createHttp({ baseURL: server.url, sessions, onRefused });
    const { data } = await http.post(
      paths.refresh,
      undefined,
      asSession(stale),
    );

    expect(data).toMatchObject({ userId, email });
    expect(data.accessToken).not.toBe(stale.accessToken);
    await sessions.save(data);
    expect((await api.readQuota(userId)).remaining).toBe(30);
  });

  test("will not renew a session that was signed out", async () => {
    const userId = await signIn();
    await api.revoke(sessions.current());
    expect(await codeOf(api.readQuota(userId))).toBe("unauthorized");
    expect(onRefused).toHaveBeenCalledTimes(1);
  });

  test("deletes an account, whose address then starts a new one", async () => {
    const userId = await signIn();
    await api.deleteAccount(userId);
    expect(await codeOf(api.deleteAccount(userId))).toBe("unauthorized");
    expect(onRefused).toHaveBeenCalledTimes(1);
    expect(await signIn()).not.toBe(userId);
  });
});
