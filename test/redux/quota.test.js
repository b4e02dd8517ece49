import { refreshQuota, selectLimitReached } from "@redux/slices/quota";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { EMAIL, signedInStore } from "../support/store";

const HOUR_MS = 3_600_000;
const backend = withFakeBackend();
let app;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date("2027-01-06T22:00:00Z"),
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
  app = await signedInStore();
});
afterEach(() => jest.useRealTimers());

const remaining = (count) =>
  app.until(({ quota }) => quota.remaining === count);
const isAtLimit = () => selectLimitReached(app.getState());

test("a count read before a reply does not overwrite the reply's", async () => {
  const { arrived, release } = backend.holdNext("/quota");
  const reading = app.run(refreshQuota());
  await arrived;
  await app.say("hotel");
  release();
  await reading;
  expect(app.getState().quota.remaining).toBe(29);
});

test("the count is read again when the connection returns", async () => {
  phone.setOnline(false);
  backend.users.get(EMAIL).used = 7;
  phone.setOnline(true);
  await remaining(23);
  expect(backend.requestsTo("/quota")).toHaveLength(2);
});

test("a connection that came back in the background is noticed", () => {
  phone.setOnline(false);
  phone.setAppState("background");
  phone.network.isConnected = true;
  phone.setAppState("active");
  expect(app.getState().network.online).toBe(true);
});

describe("at the limit", () => {
  beforeEach(async () => {
    backend.users.get(EMAIL).used = 30;
    await expect(app.say("hotel")).rejects.toMatchObject({
      code: "quota_exhausted",
    });
  });

  test("nothing more is sent", async () => {
    await expect(app.say("eSIM")).rejects.toMatchObject({
      code: "quota_exhausted",
    });
    expect(backend.requestsTo("/chat")).toHaveLength(1);
  });

  test("input returns at midnight UTC", async () => {
    jest.advanceTimersByTime(2 * HOUR_MS - 1);
    expect(isAtLimit()).toBe(true);
    jest.advanceTimersByTime(1);
    expect(isAtLimit()).toBe(false);
    await remaining(30);
  });

  test("input returns on coming to the foreground, though no timer ran", async () => {
    phone.setAppState("background");
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    phone.setAppState("active");
    expect(isAtLimit()).toBe(false);
    await remaining(30);
  });
});
