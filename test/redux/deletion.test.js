import { checkIn } from "@redux/account";
import { changePreferences } from "@redux/slices/preferences";
import { deleteAccount, signOut } from "@redux/slices/session";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { EMAIL, relaunchStore, signedInStore } from "../support/store";

const backend = withFakeBackend();
let app;
beforeEach(async () => {
  app = await signedInStore();
  await app.say("hotel");
  await app.run(changePreferences({ uiLanguage: "it" }));
});

const expectWiped = () => {
  expect(backend.users.has(EMAIL)).toBe(false);
  expect(phone.databaseFiles()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect([...phone.asyncStorage.keys()]).toEqual(["installed"]);
  expect(app.getState()).toMatchObject({
    session: { status: "signedOut", expired: false, email: null },
    chat: { messages: [] },
    preferences: { uiLanguage: "en" },
  });
};
const expectKept = () => {
  expect(app.getState()).toMatchObject({
    session: { status: "signedIn", isDeleting: false },
    chat: { messages: [{ text: "hotel" }, { role: "assistant" }] },
    preferences: { uiLanguage: "it" },
  });
};
const failToDelete = (code) =>
  expect(app.run(deleteAccount())).rejects.toMatchObject({ code });
const signedOut = () =>
  app.until(({ session }) => session.status === "signedOut");

test("a confirmed deletion wipes everything", async () => {
  await app.run(deleteAccount());
  expectWiped();
});

test("another account on the phone is left alone", async () => {
  await app.run(signOut());
  await app.signIn("bob@example.com");
  await app.run(deleteAccount());
  await app.signIn();
  expectKept();
});

test.each([
  ["/quota", "unreachable"],
  ["/account", "unreachable"],
  ["/account", "portal"],
])("nothing is wiped when %s meets %s", async (path, fault) => {
  backend.failNext(path, fault);
  await failToDelete("unreachable");
  app = await relaunchStore();
  expectKept();
});

test("an expired token is refreshed, and the account really deleted", async () => {
  backend.failNext("/account", 401);
  await app.run(deleteAccount());
  expect(backend.requestsTo("/account")).toHaveLength(2);
  expectWiped();
});

test("a 401 whose refresh cannot be reached confirms nothing", async () => {
  backend.failNext("/account", 401);
  backend.failNext("/auth/refresh", "unreachable");
  await failToDelete("unreachable");
  expectKept();
});

test("a session that had already lapsed is no deletion", async () => {
  backend.revokeTokens();
  await failToDelete("unauthorized");
  await app.signIn();
  expectKept();
});

test("a deletion that never arrived does not turn a later expiry into a wipe", async () => {
  backend.failNext("/account", "unreachable");
  await failToDelete("unreachable");
  await app.run(checkIn());
  backend.revokeTokens();
  app.dispatch(checkIn());
  await signedOut();
  await app.signIn();
  expectKept();
});

test("a reply still on its way does not recreate the database", async () => {
  const { arrived, release } = backend.holdNext("/chat");
  const sending = Promise.allSettled([app.say("flights")]);
  await arrived;
  await app.run(deleteAccount());
  release();
  await sending;
  expectWiped();
  expect(app.getState().session.storageFailures).toBe(0);
});

test("a wipe that fails is reported, and finished by the next try", async () => {
  phone.broken.add("sqlite");
  await failToDelete("storage_failed");
  phone.broken.clear();
  await app.run(deleteAccount());
  expectWiped();
});

describe("after a lost reply", () => {
  beforeEach(async () => {
    backend.failNext("/account", "lostReply");
    await failToDelete("unreachable");
  });

  test("the next try wipes", async () => {
    expectKept();
    await app.run(deleteAccount());
    expectWiped();
  });

  test("the next launch wipes", async () => {
    app = await relaunchStore();
    await signedOut();
    expectWiped();
  });

  test("and a sign-out, the address's next sign-in wipes", async () => {
    const [oldFile] = phone.databaseFiles();
    await app.run(signOut());
    await app.signIn();
    expect(phone.databaseFiles()).not.toContain(oldFile);
    expect(app.getState().chat.messages).toEqual([]);
  });
});
