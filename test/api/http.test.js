import fc from "fast-check";
import { backendAddress } from "@api/address";
import { failureOf } from "@api/failures";
import { createBackend } from "@api/index";
import { createSessions } from "@storage/sessions";
import { CODE, withFakeBackend } from "../support/fake-backend";

const server = withFakeBackend();
let sessions, onRefused, api, userId;

const signIn = async (email) => {
  await api.requestCode(email, "en");
  await sessions.save(await api.verifyCode(email, CODE));
  return sessions.current().userId;
};

beforeEach(async () => {
  sessions = createSessions();
  onRefused = jest.fn();
  api = createBackend({ baseURL: server.url, sessions, onRefused });
  userId = await signIn("ada@example.com");
});

describe("the silent refresh", () => {
  beforeEach(() => server.expireTokens());

  test("is shared by parallel calls, and stored", async () => {
    const quotas = await Promise.all(
      [1, 2, 3].map(() => api.readQuota(userId)),
    );
    expect(quotas.map((quota) => quota.remaining)).toEqual([30, 30, 30]);
    expect(server.requestsTo("/auth/refresh")).toHaveLength(1);
    expect(server.requestsTo("/quota").at(-1).token).toBe(
      sessions.current().accessToken,
    );
  });

  test("is not repeated for a 401 that arrives after it", async () => {
    const hold = server.holdNext("/quota");
    const slow = api.readQuota(userId);
    await hold.arrived;
    await api.readQuota(userId);
    hold.release();
    await slow;
    expect(server.requestsTo("/auth/refresh")).toHaveLength(1);
  });

  test("is tried once for a call", async () => {
    server.failNext("/quota", 401);
    server.failNext("/quota", 401);
    await expect(api.readQuota(userId)).rejects.toMatchObject({
      code: "unauthorized",
    });
    expect(server.requestsTo("/quota")).toHaveLength(2);
  });

  test.each(["unreachable", "lostReply", "portal", 500])(
    "signs nobody out when it meets %s",
    async (fault) => {
      server.failNext("/auth/refresh", fault);
      await expect(api.readQuota(userId)).rejects.toMatchObject({
        code: fault === 500 ? "unexpected" : "unreachable",
      });
      expect(onRefused).not.toHaveBeenCalled();
      expect((await api.readQuota(userId)).remaining).toBe(30);
    },
  );

  test("reports a refusal once", async () => {
    server.revokeTokens();
    onRefused.mockImplementation(sessions.clear);
    await Promise.allSettled([api.readQuota(userId), api.readQuota(userId)]);
    expect(onRefused).toHaveBeenCalledTimes(1);
  });

  test("does not bring back a session that ended meanwhile", async () => {
    const hold = server.holdNext("/auth/refresh");
    const call = api.readQuota(userId);
    await hold.arrived;
    await sessions.clear();
    hold.release();
    await expect(call).rejects.toMatchObject({ code: "unauthorized" });
    expect(sessions.current()).toBeNull();
  });

  test("never repeats a call with the next account's token", async () => {
    const hold = server.holdNext("/account");
    const call = api.deleteAccount(userId);
    await hold.arrived;
    await signIn("bob@example.com");
    hold.release();
    await expect(call).rejects.toMatchObject({ code: "unauthorized" });
    expect(server.users.size).toBe(2);
  });
});

test("a silent backend ends in a timeout", async () => {
  server.failNext("/quota", "timeout");
  const hasty = createBackend({ baseURL: server.url, sessions, timeout: 20 });
  await expect(hasty.readQuota(userId)).rejects.toMatchObject({
    code: "timeout",
  });
});

test.each([
  ["timeout", "timeout"],
  ["Failed to connect", "unreachable"],
])("Android's network error %p reads as %s", (responseText, code) => {
  const error = { code: "ERR_NETWORK", request: { responseText } };
  expect(failureOf(error).code).toBe(code);
});

test("history is cut from the oldest end until the request fits", async () => {
  const turn = fc
    .tuple(fc.constantFrom("a", "é", "東", "🛫", "\n"), fc.nat(30_000))
    .map(([letter, count]) => ({ role: "user", text: letter.repeat(count) }));
  const fits = async (history) => {
    await api.ask(userId, { text: "hello", history });
    const { body, bytes } = server.requestsTo("/chat").at(-1);
    expect(bytes).toBeLessThanOrEqual(256 * 1024);
    expect(body.history).toEqual(history.slice(-body.history.length));
  };
  await fc.assert(
    fc.asyncProperty(fc.array(turn, { minLength: 1, maxLength: 20 }), fits),
    {
      seed: 1,
      numRuns: 20,
    },
  );
});

describe("a release build", () => {
  beforeEach(() => jest.replaceProperty(global, "__DEV__", false));
  afterEach(() => jest.restoreAllMocks());

  test.each(["", "http://api.example.com", "api.example.com", "https://"])(
    "refuses the backend address %p",
    (address) => {
      process.env.EXPO_PUBLIC_API_URL = address;
      expect(backendAddress).toThrow("EXPO_PUBLIC_API_URL");
    },
  );

  test("takes an https address", () => {
    process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";
    expect(backendAddress()).toBe("https://api.example.com");
  });
});
