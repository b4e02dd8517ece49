import { changePreferences } from "@redux/slices/preferences";
import { signOut } from "@redux/slices/session";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { launchStore, relaunchStore, signedInStore } from "../support/store";

const backend = withFakeBackend();
const preferencesOf = (app) => app.getState().preferences;

test.each([
  ["it-CH", "it"],
  ["de-DE", "en"],
])(
  "a phone in %s starts with the interface in %s",
  async (locale, uiLanguage) => {
    phone.setRegion(locale);
    const app = await launchStore();
    expect(preferencesOf(app)).toMatchObject({
      uiLanguage,
      voiceLanguage: locale,
    });
    await app.signIn();
    expect(backend.requestsTo("/auth/request-code")[0].body.language).toBe(
      uiLanguage,
    );
  },
);

test.each([
  [{}, { handsFree: true }, { handsFree: true, readAloud: true }],
  [
    { handsFree: true },
    { readAloud: false },
    { handsFree: false, readAloud: false },
  ],
  [
    { handsFree: true },
    { handsFree: false },
    { handsFree: false, readAloud: true },
  ],
  [{ voiceId: "daniel" }, { voiceLanguage: "it-IT" }, { voiceId: null }],
  [{ voiceId: "daniel" }, { voiceLanguage: "en-GB" }, { voiceId: "daniel" }],
])(
  "after %j, %j gives %j and survives a restart",
  async (before, patch, expected) => {
    const app = await signedInStore();
    await app.run(changePreferences(before));
    await app.run(changePreferences(patch));
    expect(preferencesOf(await relaunchStore())).toMatchObject(expected);
  },
);

test("the interface language stays for the screens before sign-in", async () => {
  const app = await signedInStore();
  await app.run(changePreferences({ uiLanguage: "it", rate: 2 }));
  await app.run(signOut());
  const expected = { uiLanguage: "it", rate: 1 };
  expect(preferencesOf(app)).toMatchObject(expected);
  expect(preferencesOf(await relaunchStore())).toMatchObject(expected);
});

test("a change that cannot be stored applies, and is reported", async () => {
  const app = await signedInStore();
  phone.broken.add("asyncStorage");
  await app.dispatch(changePreferences({ pitch: 0.5 }));
  expect(app.getState()).toMatchObject({
    preferences: { pitch: 0.5 },
    session: { storageFailures: 1 },
  });
});
