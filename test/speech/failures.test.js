import { withVirtualClock } from "../support/speech/clock";
import { createRig, HANDS_FREE } from "../support/speech/rig";

const clock = withVirtualClock();
const start = (traits, preferences) =>
  createRig(clock, "iOS 18", { traits, preferences });
const always = (error) => ({ startErrors: Array(50).fill(error) });

async function holdInVain(rig) {
  rig.loop.press();
  await rig.untilPhase("idle");
  await clock.pass(10000);
}

describe("a recogniser that fails", () => {
  test.each([
    ["a missing language pack", "language-not-supported", "language"],
    ["dictation being off", "service-not-allowed", "setUp"],
    ["a withdrawn permission", "not-allowed", "denied"],
  ])("names %s and does not retry", async (_, error, notice) => {
    const rig = start(always(error));
    await holdInVain(rig);
    expect(rig.state.notice).toBe(notice);
    expect(rig.phone.runs).toHaveLength(1);
  });

  test("is retried quietly when it fails before any word", async () => {
    const rig = start({ startErrors: ["network"] });
    await rig.ask("a hotel");
    expect(rig.sent).toEqual(["a hotel"]);
    expect(rig.state.notice).toBeNull();
  });

  test.each([
    ["network", "network"],
    ["too-many-requests", "throttled"],
    ["audio-capture", "audio"],
    ["something-new", "stalled"],
  ])("explains %s the second time", async (error, notice) => {
    const rig = start(always(error));
    await holdInVain(rig);
    expect(rig.state.notice).toBe(notice);
    expect(rig.phone.runs).toHaveLength(2);
  });

  test.each(["busy", "no-speech"])(
    "is given up after five runs that end at once with %s",
    async (error) => {
      const rig = start(always(error));
      await holdInVain(rig);
      expect(rig.state.notice).toBe("stalled");
      expect(rig.phone.runs).toHaveLength(5);
    },
  );

  test("is given up when it never opens the microphone", async () => {
    const rig = start({ openMs: null });
    await holdInVain(rig);
    expect(rig.state.notice).toBe("stalled");
    expect(rig.phone.runs).toHaveLength(2);
  });

  test("sends nothing and stays idle when a call takes the microphone", async () => {
    const rig = start({}, HANDS_FREE);
    await rig.hold();
    await rig.say("flights to");
    rig.phone.emit("error", { error: "interrupted" });
    await rig.release();
    await clock.pass(20000);
    expect(rig.state).toMatchObject({ phase: "idle", notice: "interrupted" });
    expect(rig.sent).toEqual([]);
    expect(rig.phone.runs).toHaveLength(1);
  });

  test("keeps the words when a headset switch fails, then starts afresh", async () => {
    const rig = start();
    await rig.hold();
    await rig.say("flights to");
    rig.phone.breakRun("audio-capture");
    expect(rig.state).toMatchObject({ phase: "idle", notice: "audio" });
    expect(rig.kept).toEqual(["flights to"]);
    await rig.ask("a hotel");
    expect(rig.sent).toEqual(["a hotel"]);
  });
});

const BREAKAGES = {
  throws: () => {
    throw new Error("native");
  },
  rejects: () => Promise.reject(new Error("native")),
  hangs: () => new Promise(() => {}),
};

describe.each(Object.keys(BREAKAGES))("a native call that %s", (breakage) => {
  test.each([
    ["recognition", "start"],
    ["recognition", "stop"],
    ["recognition", "abort"],
    ["recognition", "setCategoryIOS"],
    ["permissions", "check"],
    ["synthesis", "speak"],
    ["synthesis", "stop"],
    ["synthesis", "isSpeakingAsync"],
    ["synthesis", "getAvailableVoicesAsync"],
  ])("in %s.%s leaves the loop idle and usable", async (part, name) => {
    const rig = start({}, HANDS_FREE);
    const working = rig.phone[part][name];
    rig.phone[part][name] = BREAKAGES[breakage];
    rig.loop.press();
    await clock.pass(300);
    await rig.say("a hotel");
    rig.loop.release();
    await rig.untilPhase("idle");
    await clock.pass(5000);

    rig.phone[part][name] = working;
    await rig.ask("a train");
    expect(rig.sent.at(-1)).toBe("a train");
  });
});

test("a stop that the voice refuses is made again", async () => {
  const rig = start({}, HANDS_FREE);
  await rig.ask("a hotel");
  await rig.until(() => rig.phone.speaking);
  jest.spyOn(rig.phone.synthesis, "stop").mockRejectedValueOnce(new Error());
  await rig.hold();
  expect(rig.phone.overlapped).toBe(false);
});

test("a press waits for a voice that talks on after its stop", async () => {
  const rig = start({}, HANDS_FREE);
  await rig.ask("a hotel");
  await rig.until(() => rig.phone.speaking);
  const { stop } = rig.phone.synthesis;
  rig.phone.synthesis.stop = async () => setTimeout(stop, 900);
  await rig.hold();
  expect(rig.phone.overlapped).toBe(false);
});

test("the late end of an abort does not kill the next run", async () => {
  const rig = start({
    carry: (deliver) => setTimeout(deliver, 700),
    startErrors: ["busy"],
  });
  rig.loop.press();
  await clock.pass(10000);
  expect(rig.phone.microphoneOpen).toBe(true);
  expect(rig.phone.runs).toHaveLength(2);
});

test("results count even when the start event is lost", async () => {
  const rig = start({
    carry: (deliver, name) => name === "start" || deliver(),
  });
  await rig.hold();
  await rig.say("flights to Lisbon");
  await clock.pass(5000);
  await rig.release();
  expect(rig.sent).toEqual(["flights to Lisbon"]);
  expect(rig.phone.runs).toHaveLength(1);
});
