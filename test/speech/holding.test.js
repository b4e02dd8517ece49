import { withVirtualClock } from "../support/speech/clock";
import { createRig } from "../support/speech/rig";
import { MODELS } from "../support/speech/simulatedPhone";

const clock = withVirtualClock();
const QUESTION = "flights to Lisbon";

describe.each(Object.keys(MODELS))("hold-to-talk on %s", (model) => {
  const start = (traits) => createRig(clock, model, { traits });

  test("waits for the final result after release, and sends it once", async () => {
    const rig = start({ finalMs: 1500, doublesFinals: true });
    await rig.ask(QUESTION);
    await clock.pass(10000);
    expect(rig.sent).toEqual([QUESTION]);
    expect(rig.state).toMatchObject({ phase: "idle", notice: null });
  });

  test("sends the last partial after 2 s and drops a later final", async () => {
    const rig = start({ finalMs: 5000, partialsTrail: false });
    await rig.hold();
    await rig.say(QUESTION);
    expect(await rig.release()).toBe(2000);
    await clock.pass(3000);
    rig.phone.emit("result", { isFinal: true, results: [{ transcript: "x" }] });
    expect(rig.sent).toEqual([QUESTION]);
  });

  test("sends the last partial, with no error, when an error replaces the final", async () => {
    const rig = start({ losesFinal: true, partialsTrail: false });
    await rig.ask(QUESTION);
    expect(rig.sent).toEqual([QUESTION]);
    expect(rig.state.notice).toBeNull();
  });

  test("prefers the final when partials trail by a word", async () => {
    const rig = start({ partialsTrail: true });
    await rig.hold();
    await rig.say(QUESTION);
    expect(rig.state.transcript).toBe("flights to");
    await rig.release();
    expect(rig.sent).toEqual([QUESTION]);
  });

  test("joins the pieces across pauses, and only release sends", async () => {
    const rig = start();
    await rig.hold();
    await rig.say("flights to Rome");
    await clock.pass(3000);
    await rig.say("on Friday");
    await clock.pass(12000);
    expect(rig.sent).toEqual([]);
    await rig.release();
    expect(rig.sent).toEqual(["flights to Rome on Friday"]);
  });

  test.each(["no-speech", "client", "audio-capture", null])(
    "an empty hold that ends with %s was not caught, and costs nothing",
    async (emptyStopError) => {
      const rig = start({ emptyStopError });
      await rig.hold();
      await rig.release();
      expect(rig.state.notice).toBe("notCaught");
      expect(rig.sent).toEqual([]);
    },
  );

  test("sliding away sends nothing and hides the engine's late error", async () => {
    const rig = start();
    await rig.hold();
    await rig.say(QUESTION);
    rig.loop.cancelHold();
    expect(rig.phone.microphoneOpen).toBe(false);
    await clock.pass(400);
    rig.phone.emit("error", { error: "no-speech" });
    await clock.pass(5000);
    expect(rig.sent).toEqual([]);
    expect(rig.state).toMatchObject({ phase: "idle", notice: null });
  });

  test("a start that is refused as too soon is tried again", async () => {
    const rig = start({ busyMs: 300 });
    await rig.ask(QUESTION);
    await rig.ask("and a hotel");
    await clock.pass(2000);
    expect(rig.sent).toEqual([QUESTION, "and a hotel"]);
    expect(rig.phone.runs.length).toBeGreaterThan(2);
  });

  test("a press before the final arrives asks a second question", async () => {
    const rig = start({ finalMs: 800 });
    rig.replyMs = 5000;
    await rig.hold();
    await rig.say(QUESTION);
    rig.loop.release();
    await rig.ask("and a hotel");
    expect(rig.sent).toEqual([QUESTION]);
    await clock.pass(5000);
    expect(rig.sent).toEqual([QUESTION, "and a hotel"]);
  });

  test("a cancelled run's error and final do not reach the next", async () => {
    const rig = start({ partialsTrail: false });
    const old = { isFinal: true, results: [{ transcript: `${QUESTION} now` }] };
    await rig.hold();
    await rig.say(QUESTION);
    rig.loop.cancelHold();
    rig.loop.press();
    await clock.pass(51);
    rig.phone.emit("error", { error: "audio-capture" });
    await rig.untilOpen();
    rig.phone.emit("result", old);
    await rig.say("a hotel");
    await rig.release();
    expect(rig.sent).toEqual(["a hotel"]);
  });

  test("answers the press at once, and shows open only when the engine is", async () => {
    const rig = start({ openMs: 850 });
    rig.loop.press();
    expect(rig.cues).toEqual(["pressed"]);
    await clock.pass(800);
    expect(rig.state).toMatchObject({
      phase: "listening",
      microphone: "opening",
    });
    await clock.pass(100);
    expect(rig.state.microphone).toBe("open");
  });

  test.each(["release", "cancelHold"])(
    "an early %s still closes a microphone that opens late",
    async (letGo) => {
      const rig = start({ openMs: 850, ignoresEarlyStop: true });
      rig.loop.press();
      await clock.pass(50);
      rig.loop[letGo]();
      await clock.pass(850);
      expect(rig.phone.microphoneOpen).toBe(false);
      await rig.untilPhase("idle");
      expect(rig.sent).toEqual([]);
    },
  );

  test("a screen reader activates once to start and again to send", async () => {
    const rig = start();
    rig.loop.activate();
    await rig.untilOpen();
    await rig.say(QUESTION);
    await clock.pass(9000);
    expect(rig.sent).toEqual([]);
    rig.loop.activate();
    await rig.untilPhase("thinking");
    expect(rig.sent).toEqual([QUESTION]);
  });
});

test("a continuous engine is never restarted, and gets no silence options", async () => {
  const rig = createRig(clock, "Android 14");
  await rig.hold();
  await rig.say(QUESTION);
  await clock.pass(5000);
  await rig.say("on Friday");
  await rig.release();
  expect(rig.phone.runs).toHaveLength(1);
  expect(rig.phone.runs[0].continuous).toBe(true);
  expect(rig.phone.runs[0]).not.toHaveProperty("androidIntentOptions");
});

test("blank and null results keep what was heard", async () => {
  const rig = createRig(clock, "iOS 18", { traits: { losesFinal: true } });
  await rig.hold();
  await rig.say(QUESTION);
  rig.phone.emit("result", { isFinal: false, results: [{ transcript: "" }] });
  rig.phone.emit("result", { isFinal: true, results: null });
  rig.phone.emit("result", null);
  await rig.release();
  expect(rig.sent).toEqual([QUESTION]);
});

test("a final that comes after the end event is still used", async () => {
  const carry = (deliver, name, event) =>
    event?.isFinal ? setTimeout(deliver, 900) : deliver();
  const rig = createRig(clock, "Android 14", { traits: { carry } });
  await rig.ask(QUESTION);
  expect(rig.sent).toEqual([QUESTION]);
});

test("the one-minute cap keeps the text and listens on", async () => {
  const rig = createRig(clock, "iOS 17");
  await rig.hold();
  await rig.say(QUESTION);
  await clock.pass(62000);
  await rig.say("on Friday");
  await rig.release();
  expect(rig.sent).toEqual([`${QUESTION} on Friday`]);
});

test("words past 1,000 characters go to the text field", async () => {
  const rig = createRig(clock, "Android 14");
  const speech = Array.from({ length: 150 }, (_, at) => `word${at}`).join(" ");
  await rig.ask(speech);
  expect(rig.sent[0].length).toBeLessThanOrEqual(1000);
  expect([...rig.sent, ...rig.kept].join(" ")).toBe(speech);
  expect(rig.state.notice).toBe("tooLong");
});
