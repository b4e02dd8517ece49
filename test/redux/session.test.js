import { launch } from "@redux/launch";
import { draftChanged } from "@redux/slices/chat";
import { loadConversations } from "@redux/slices/conversations";
import { changePreferences } from "@redux/slices/preferences";
import { refreshQuota } from "@redux/slices/quota";
import { toggleSaved } from "@redux/slices/saved";
import { signOut } from "@redux/slices/session";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import {
  EMAIL,
  launchStore,
  relaunchStore,
  signedInStore,
} from "../support/store";

const backend = withFakeBackend();
let app;
beforeEach(async () => {
  app = await signedInStore();
});

const session = () => app.getState().session;
const ownData = async () => {
  await app.run(loadConversations());
  const { chat, conversations, preferences, saved } = app.getState();
  return { chat, conversations, preferences, saved };
};

test("a second account sees nothing of the first, and the first gets all back", async () => {
  const untouched = await ownData();
  const { cards } = await app.say("hotel in Lisbon");
  await app.run(toggleSaved(cards[0]));
  await app.run(changePreferences({ dictationConsent: true, rate: 1.5 }));
  const first = await ownData();
  app.dispatch(draftChanged("a surprise trip"));

  await app.run(signOut());
  expect(JSON.stringify(app.getState())).not.toMatch(/Lisbon|surprise|ada@/);
  await app.signIn("bob@example.com");
  expect(await ownData()).toEqual(untouched);
  await app.say("eSIM");

  await app.run(signOut());
  await app.signIn();
  expect(await ownData()).toEqual(first);
});

test("a reply lands in its own account after another has signed in", async () => {
  const { arrived, release } = backend.holdNext("/chat");
  const reply = app.say("flights");
  await arrived;
  await app.run(signOut());
  await app.signIn("bob@example.com");
  release();
  await reply;
  expect(app.getState()).toMatchObject({
    chat: { messages: [] },
    quota: { remaining: 30 },
  });

  await app.run(signOut());
  await app.signIn();
  expect(app.getState().chat.messages).toMatchObject([
    { status: "sent" },
    await reply,
  ]);
});

test("the token is in the keychain and nowhere else", () => {
  const { accessToken } = JSON.parse(phone.keychain.get("session").password);
  expect(accessToken).toBe(backend.requestsTo("/quota")[0].token);
  expect(
    JSON.stringify([app.getState(), [...phone.asyncStorage]]),
  ).not.toContain(accessToken);
});

test("sign-out revokes the token, and does not wait for the backend", async () => {
  const { arrived } = backend.holdNext("/auth/sign-out");
  await app.run(signOut());
  await arrived;
  expect(backend.requestsTo("/auth/sign-out")[0].token).toBe(
    backend.requestsTo("/quota")[0].token,
  );
  app = await relaunchStore();
  expect(session()).toMatchObject({ status: "signedOut", expired: false });
});

test("a sign-out that the keychain refuses is reported, and changes nothing", async () => {
  phone.broken.add("keychain");
  await expect(app.run(signOut())).rejects.toMatchObject({
    code: "storage_failed",
  });
  expect((await app.say("hotel")).cards).toHaveLength(1);
});

test("a refreshed session survives a restart", async () => {
  backend.expireTokens();
  await app.say("hotel");
  app = await relaunchStore();
  await app.say("eSIM");
  expect(backend.requestsTo("/auth/refresh")).toHaveLength(1);
});

test("a refused refresh returns to Sign-in and keeps the data and the draft", async () => {
  backend.revokeTokens();
  app.dispatch(draftChanged("and a hotel"));
  await expect(app.say("flights")).rejects.toMatchObject({
    code: "unauthorized",
  });
  expect(session()).toMatchObject({
    status: "signedOut",
    expired: true,
    email: EMAIL,
  });

  await app.signIn();
  expect(app.getState().chat).toMatchObject({
    draft: "and a hotel",
    messages: [{ text: "flights", status: "failed" }],
  });
});

test("an unreachable backend signs nobody out", async () => {
  backend.expireTokens();
  backend.failNext("/auth/refresh", "unreachable");
  await expect(app.run(refreshQuota())).rejects.toMatchObject({
    code: "unreachable",
  });
  expect(session().status).toBe("signedIn");
});

test("a session that outlived an uninstall is dropped", async () => {
  phone.uninstall();
  app = await launchStore();
  expect(session().status).toBe("signedOut");
  expect(phone.keychain.size).toBe(0);
});

test.each(["sqlite", "keychain", "asyncStorage"])(
  "a launch that %s fails can be tried again",
  async (part) => {
    await app.say("hotel");
    phone.broken.add(part);
    app = await relaunchStore();
    expect(session().status).toBe("failed");

    phone.broken.clear();
    await app.run(launch());
    expect(app.getState().chat.messages).toHaveLength(2);
    expect(phone.network.listeners.size).toBe(1);
  },
);

test("NetInfo makes no call of its own", () => {
  expect(phone.network.options.reachabilityShouldRun()).toBe(false);
});
