import { withVirtualClock } from "../support/speech/clock";
import { createRig } from "../support/speech/rig";

const clock = withVirtualClock();

async function press(model, traits, preferences) {
  const rig = createRig(clock, model, {
    traits,
    preferences: { dictationConsent: false, ...preferences },
  });
  rig.loop.press();
  await clock.pass(2000);
  return rig;
}

test.each([
  [true, "holdAgain"],
  [false, "denied"],
])(
  "a press that asks for permission never records (allowed: %s)",
  async (allowsWhenAsked, notice) => {
    const rig = await press("iOS 18", {
      permission: "denied",
      allowsWhenAsked,
    });
    expect(rig.state).toMatchObject({ phase: "idle", notice });
    expect(rig.phone).toMatchObject({ dialogs: 1, runs: [] });
  },
);

test("a phone with no recognition service says so", async () => {
  const rig = await press("Android 12", { hasService: false });
  expect(rig.state.notice).toBe("unavailable");
});

test.each(["iOS 18", "Android 14"])(
  "%s recognises on the device where it can promise to, without asking",
  async (model) => {
    const rig = await press(model);
    expect(rig.phone.runs[0].requiresOnDeviceRecognition).toBe(true);
  },
);

describe.each([
  ["an iPhone in another language", "iOS 18", {}, "it-IT", false],
  ["an iPhone that cannot", "iOS 17", { onDevice: false }, "en-GB", false],
  ["Android with no pack", "Android 14", {}, "it-IT", true],
  ["older Android", "Android 12", {}, "en-GB", false],
])("%s", (_, model, traits, voiceLanguage, packOffered) => {
  test("asks before it listens", async () => {
    const rig = await press(model, traits, { voiceLanguage });
    expect(rig.state).toMatchObject({
      phase: "idle",
      consent: { packOffered },
    });
    expect(rig.phone.runs).toEqual([]);
  });

  test("listens once the traveller has agreed", async () => {
    const rig = await press(model, traits, {
      voiceLanguage,
      dictationConsent: true,
    });
    expect(rig.phone.runs[0]).toMatchObject({
      lang: voiceLanguage,
      requiresOnDeviceRecognition: false,
    });
  });
});

test("a downloaded pack needs no consent", async () => {
  const rig = await press("Android 14", { packs: [] });
  expect(await rig.access.downloadPack("en-GB")).toBe(true);
  await rig.hold();
  expect(rig.phone.runs[0].requiresOnDeviceRecognition).toBe(true);
});

test("a phone that will not list its packs makes no promise", async () => {
  const rig = createRig(clock, "Android 14", {
    preferences: { dictationConsent: false },
  });
  rig.phone.recognition.getSupportedLocales = () => new Promise(() => {});
  rig.loop.press();
  await rig.untilPhase("idle");
  expect(rig.state.consent).toEqual({ packOffered: false });
});

test.each([
  ["en_in", "en-IN"],
  ["en-IT", "en-GB"],
  ["ja_JP", "ja-JP"],
])("the engine is given %s as %s", async (voiceLanguage, lang) => {
  const preferences = { voiceLanguage, dictationConsent: true };
  const rig = await press("Android 14", {}, preferences);
  expect(rig.phone.runs[0].lang).toBe(lang);
});
