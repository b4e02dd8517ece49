import { spokenText } from "@speech/loop/spokenText";
import { voicesFor } from "@speech/reading/voices";
import { withVirtualClock } from "../support/speech/clock";
import { createRig, HANDS_FREE, REPLY } from "../support/speech/rig";
import { voice } from "../support/speech/simulatedPhone";

const clock = withVirtualClock();
const SPOKEN =
  "Here are flights to Lisbon. TAP Air Portugal, 142 euros, estimate.";
const ITALIAN = { text: "Ecco i voli.", language: "it", cards: [] };

function typeQuestion(model, { reply = REPLY, traits, ...preferences } = {}) {
  const rig = createRig(clock, model, {
    traits,
    preferences: { readAloud: true, ...preferences },
  });
  rig.reply = reply;
  rig.loop.sendTyped("flights");
  return rig;
}

async function firstSpoken(...setUp) {
  const rig = typeQuestion(...setUp);
  await rig.untilPhase("idle");
  return rig.phone.spoken[0];
}

describe("what is read", () => {
  test("the reply, then each card's name and price", async () => {
    expect((await firstSpoken("iOS 18")).text).toBe(SPOKEN);
  });

  test("never an address", () => {
    const text = "See https://a.example/x?y=1, www.b.example or c.example/d.";
    expect(spokenText({ text, cards: [{ name: "eSIM" }] })).toBe(
      "See, or. eSIM.",
    );
  });

  test("a long answer whole, in pieces that end with a sentence", async () => {
    const text = "This flight leaves at 6.05 and lands at noon. ".repeat(120);
    const rig = typeQuestion("Android 14", { reply: { text }, ...HANDS_FREE });
    await rig.until(() => rig.phone.runs.length > 0, 400000);
    expect(rig.heardAloud()).toBe(text.trim());
    rig.phone.spoken.forEach((piece) => expect(piece.text).toMatch(/noon\.$/));
  });

  test("none of the remaining pieces after a stop", async () => {
    const reply = { text: "Another flight. ".repeat(100) };
    const rig = typeQuestion("iOS 18", { reply, ...HANDS_FREE });
    await rig.until(() => rig.phone.speaking);
    rig.loop.stop();
    await clock.pass(60000);
    expect(rig.phone.spoken).toHaveLength(1);
    expect(rig.phone.runs).toEqual([]);
  });
});

describe("the voice", () => {
  test.each([
    [0.5, 0.5],
    [1, 1],
    [2, 2],
    [7, 2],
  ])("takes a rate and pitch of %s as %s", async (value, expected) => {
    for (const model of ["iOS 18", "Android 14"]) {
      const spoken = await firstSpoken(model, { rate: value, pitch: value });
      expect(spoken).toMatchObject({ rate: expected, pitch: expected });
    }
  });

  test("is the chosen one when it speaks the reply's language", async () => {
    const spoken = await firstSpoken("iOS 18", { voiceId: "samantha" });
    expect(spoken.voice).toBe("samantha");
  });

  test.each([
    ["iOS 18", "it-IT", "alice"],
    ["Android 14", "it", "it-it-x-kda-local"],
  ])("is Italian for an Italian reply on %s", async (model, language, id) => {
    const setUp = { reply: ITALIAN, voiceId: "samantha" };
    expect(await firstSpoken(model, setUp)).toMatchObject({
      language,
      voice: id,
    });
  });

  test.each([
    ["iOS 18", "daniel"],
    ["Android 14", "en-gb-x-gba-local"],
  ])(
    "is a plain, local one on %s when the saved one has gone",
    async (model, id) => {
      expect((await firstSpoken(model, { voiceId: "gone" })).voice).toBe(id);
    },
  );

  test("is the engine's own when the listed one is not installed", async () => {
    const voices = [voice("absent", "en-GB", { notInstalled: true })];
    const spoken = await firstSpoken("Android 14", { traits: { voices } });
    expect(spoken).toMatchObject({ text: SPOKEN, voice: undefined });
  });

  test("is replaced when it was removed after it was listed", async () => {
    const rig = typeQuestion("iOS 18");
    await rig.speech.listVoices();
    rig.phone.traits.voices = [];
    await rig.untilPhase("idle");
    expect(rig.heardAloud()).toBe(SPOKEN);
  });

  test("is found under odd tags, and never among remote ones", () => {
    const voices = [
      voice("samsung", "eng-default"),
      voice("remote", "en-GB", { localService: false }),
      voice("underscore", "EN_gb"),
    ];
    expect(voicesFor(voices, "en-GB").map(({ name }) => name)).toEqual([
      "underscore",
      "samsung",
    ]);
  });

  test("is awaited while the engine starts up", async () => {
    const traits = { startUpMs: 1800 };
    const spoken = await firstSpoken("Android 14", { traits });
    expect(spoken.voice).toBe("en-gb-x-gba-local");
  });

  test("can be missing altogether, which is said on screen", async () => {
    const traits = { voices: [], refusesToSpeak: true };
    const rig = typeQuestion("Android 14", { traits, ...HANDS_FREE });
    await rig.untilPhase("idle");
    expect(rig.state.notice).toBe("readingFailed");
    expect(rig.phone.runs).toEqual([]);
  });
});

test("iOS reads as playback, past the silent switch and after listening", async () => {
  const rig = typeQuestion("iOS 18");
  await rig.untilPhase("idle");
  await rig.ask("a hotel");
  await rig.untilPhase("idle");
  expect(rig.phone.spoken.map(({ category }) => category)).toEqual([
    "playback",
    "playback",
  ]);
});

test.each([
  ["no event at all", null],
  ["an error", "onError"],
  ["a stop from outside", "onStopped"],
])(
  "a reading that ends with %s leaves the microphone shut",
  async (_, endsWith) => {
    const traits = { endsWith };
    const rig = typeQuestion("Android 14", { traits, ...HANDS_FREE });
    expect(await rig.untilPhase("idle")).toBeLessThan(15000);
    expect(rig.phone.runs).toEqual([]);
  },
);

test("a slow voice is not cut short by the watchdog", async () => {
  const rig = typeQuestion("iOS 18", { rate: 0.5, ...HANDS_FREE });
  await rig.untilOpen();
  expect(rig.state.notice).toBeNull();
});

test("an early done does not open the microphone over the voice", async () => {
  const rig = typeQuestion("Android 14", HANDS_FREE);
  const speak = jest.spyOn(rig.phone.synthesis, "speak");
  await rig.until(() => rig.phone.speaking);
  await clock.pass(3000);
  speak.mock.calls[0][1].onDone();
  await rig.untilOpen();
  expect(rig.phone.overlapped).toBe(false);
});

test("a reading stopped during start-up is stopped again when it begins", async () => {
  const rig = typeQuestion("Android 14", { traits: { startUpMs: 4000 } });
  await rig.until(() => rig.phone.speakCalls.length > 0);
  rig.loop.stop();
  await rig.until(() => rig.phone.spoken.length > 0);
  expect(rig.phone.speaking).toBe(false);
});

test("previews replace each other", async () => {
  const { speech } = createRig(clock, "Android 14");
  const first = speech.speak("The first preview.", { language: "en-GB" });
  await clock.pass(200);
  const second = speech.speak("The second.", { language: "en-GB" });
  await clock.pass(800);
  expect([await first, await second]).toEqual(["cancelled", "finished"]);
});
