import { commandIn } from "@speech/loop/commands";
import { withVirtualClock } from "../support/speech/clock";
import { createRig, HANDS_FREE } from "../support/speech/rig";
import { MODELS } from "../support/speech/simulatedPhone";

const clock = withVirtualClock();

/** Asks once by hand, and stops where the microphone has just reopened. */
async function reopened(model, reply) {
  const rig = createRig(clock, model, { preferences: HANDS_FREE });
  rig.reply = reply ? { text: reply, language: "en" } : rig.reply;
  await rig.ask("flights to Lisbon");
  await rig.untilOpen();
  return rig;
}

describe.each(Object.keys(MODELS))("hands-free on %s", (model) => {
  test("runs turn after turn with a cue, never listening while speaking", async () => {
    const rig = await reopened(model);
    for (const question of ["and a hotel", "and an eSIM"]) {
      await clock.pass(1000);
      await rig.say(question);
      await rig.untilPhase("speaking");
      await rig.untilOpen();
    }
    expect(rig.sent.slice(1)).toEqual(["and a hotel", "and an eSIM"]);
    expect(rig.cues).toEqual(["pressed", "yourTurn", "yourTurn", "yourTurn"]);
    expect(rig.phone.overlapped).toBe(false);
  });

  test("sends 2 s after the text last changed, and not at a shorter pause", async () => {
    const rig = await reopened(model);
    await rig.say("a hotel");
    await clock.pass(1400);
    rig.phone.say("for two");
    await rig.until(() => rig.state.transcript === "a hotel for two");
    const waited = await rig.until(() => rig.state.microphone !== "open");
    expect(Math.abs(waited - 2000)).toBeLessThanOrEqual(5);
    await rig.untilPhase("thinking");
    expect(rig.sent.at(-1)).toBe("a hotel for two");
  });

  test("goes idle 8 s after opening, however often the engine gives up", async () => {
    const rig = await reopened(model);
    expect(Math.abs((await rig.untilPhase("idle")) - 8000)).toBeLessThan(10);
    expect(rig.phone.microphoneOpen).toBe(false);
    expect(rig.state.notice).toBeNull();
    expect(rig.sent).toHaveLength(1);
  });

  test.each(["thinking", "speaking", "listening"])(
    "a stop while %s closes both engines, and nothing restarts",
    async (phase) => {
      const rig = await reopened(model);
      await rig.say("a hotel");
      await rig.untilPhase(phase);
      await clock.pass(100);
      rig.loop.stop();
      const { runs, spoken } = rig.phone;
      const activity = () => [runs.length, spoken.length, rig.sent.length];
      const before = activity();
      expect(rig.phone).toMatchObject({
        microphoneOpen: false,
        speaking: false,
      });
      await clock.pass(60000);
      expect(activity()).toEqual(before);
      expect(rig.state).toMatchObject({ phase: "idle", notice: null });
    },
  );

  test("a press interrupts the reading", async () => {
    const rig = await reopened(model);
    await rig.say("a hotel");
    await rig.until(() => rig.phone.speaking);
    await rig.ask("no a train");
    expect(rig.sent.at(-1)).toBe("no a train");
    expect(rig.phone.overlapped).toBe(false);
  });

  test("the reply's own tail is never sent", async () => {
    const rig = await reopened(model);
    await rig.say("142 euros estimate");
    await rig.untilPhase("idle");
    expect(rig.sent).toHaveLength(1);
  });
});

test.each([
  ["one echoed word", "Have a good trip.", 0, "trip", undefined],
  ["an echoed question", "Where are you going?", 0, "going", undefined],
  [
    "a clipped echo",
    "Here are flights to Rome.",
    0,
    "are flights to",
    undefined,
  ],
  ["a choice", "From Rome or Milan?", 0, "Milan", "Milan"],
  ["a confirmation", "Is that for tomorrow?", 900, "tomorrow", "tomorrow"],
  ["a short answer", "Shall I look for hotels?", 0, "yes", "yes"],
  [
    "a later repetition",
    "Try trains to Porto.",
    2000,
    "trains to Porto",
    "trains to Porto",
  ],
  [
    "a question that begins with the ending",
    "Flights to Rome.",
    0,
    "Rome hotels",
    "Rome hotels",
  ],
  [
    "an echo that runs into a question",
    "Flights to Rome.",
    0,
    "flights to Rome and a car",
    "and a car",
  ],
])("tells echo from answer: %s", async (_, reply, waitMs, words, sent) => {
  const rig = await reopened("iOS 18", reply);
  await clock.pass(waitMs);
  await rig.say(words);
  await rig.until(() => rig.state.phase !== "listening");
  expect(rig.sent[1]).toBe(sent);
});

test("an echo is taken off a question that follows it", async () => {
  const rig = await reopened("iOS 18");
  await rig.say("estimate");
  await clock.pass(3000);
  await rig.say("and a hotel");
  await rig.untilPhase("thinking");
  expect(rig.sent[1]).toBe("and a hotel");
});

test("talk that never pauses is ended after 90 s", async () => {
  const rig = await reopened("Android 14");
  rig.phone.say(Array.from({ length: 600 }, (_, at) => at).join(" "));
  expect(await rig.untilPhase("thinking")).toBeLessThan(91000);
});

describe("commands cost no message", () => {
  test.each(["stop", "Basta, grazie."])("%s ends the loop", async (words) => {
    const rig = await reopened("iOS 18");
    await rig.say(words);
    await rig.untilPhase("idle");
    expect(rig.sent).toHaveLength(1);
    expect(rig.phone.spoken).toHaveLength(1);
  });

  test.each(["Repeat that, please", "ripeti"])(
    "%s reads again",
    async (words) => {
      const rig = await reopened("Android 14");
      await rig.say(words);
      await rig.untilPhase("speaking");
      await rig.untilOpen();
      expect(rig.phone.spoken[1].text).toBe(rig.phone.spoken[0].text);
      expect(rig.sent).toHaveLength(1);
    },
  );

  test("repeat with no reply yet says so", async () => {
    const rig = createRig(clock, "iOS 18");
    await rig.ask("repeat");
    expect(rig.state.notice).toBe("nothingToRepeat");
    expect(rig.sent).toEqual([]);
  });

  test.each(["one stop", "stop in Rome", "repeat the search for May"])(
    "but %s is a question",
    (words) => expect(commandIn(words)).toBeUndefined(),
  );
});

describe("a failure is spoken, and then the loop ends", () => {
  const ask = (rig) => rig.say("a hotel");

  test.each([
    ["timeout", "a time-out", { failure: "timeout" }, ask],
    ["timeout", "a request that never settles", { replyMs: null }, ask],
    [
      "quota_exhausted",
      "the day's last reply",
      { obstacle: "quota_exhausted" },
      ask,
    ],
    ["offline", "going offline", {}, (rig) => rig.loop.obstruct("offline")],
    [
      "deaf",
      "a broken recogniser",
      {},
      (rig) => rig.phone.breakRun("not-allowed"),
    ],
  ])("%s, after %s", async (code, _, backend, act) => {
    const rig = Object.assign(await reopened("iOS 18"), backend);
    await act(rig);
    await rig.untilPhase("idle");
    await clock.pass(20000);
    expect(rig.phone.spoken.at(-1).text).toBe(`Sorry: ${code}.`);
    expect(rig.phone.runs).toHaveLength(2);
  });
});
