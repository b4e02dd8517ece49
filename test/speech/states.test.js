import { withVirtualClock } from "../support/speech/clock";
import { createFakeSpeech } from "../support/speech/fakeSpeech";
import { createRig, HANDS_FREE, REPLY_MS } from "../support/speech/rig";

const clock = withVirtualClock();

async function askOnce(preferences) {
  const speech = createFakeSpeech();
  const phases = [];
  const rig = createRig(clock, "iOS 18", {
    speech,
    preferences,
    onChange: ({ phase }, before) =>
      phase !== before.phase && phases.push(phase),
  });
  rig.loop.press();
  await clock.pass(0);
  speech.hear("flights to Lisbon");
  rig.loop.release();
  return { ...rig, phases };
}

test.each([
  ["neither mode", {}, ["idle"]],
  ["read-aloud", { readAloud: true }, ["speaking", "idle"]],
  ["hands-free", HANDS_FREE, ["speaking", "listening", "idle"]],
])("with %s, a question passes through its states", async (_, modes, rest) => {
  const { speech, phases, sent } = await askOnce(modes);
  await clock.pass(REPLY_MS);
  speech.finishReading();
  await clock.pass(10000);
  expect(phases).toEqual(["listening", "thinking", ...rest]);
  expect(sent).toEqual(["flights to Lisbon"]);
});

test("a question still waiting its turn goes to the text field at a stop", async () => {
  const { loop, speech, sent, kept } = await askOnce();
  loop.press();
  await clock.pass(0);
  speech.hear("and a hotel");
  loop.release();
  loop.stop();
  await clock.pass(5000);
  expect(sent).toEqual(["flights to Lisbon"]);
  expect(kept).toEqual(["and a hotel"]);
});

test("a press takes over from hands-free, so that silence no longer sends", async () => {
  const { loop, speech, sent } = await askOnce(HANDS_FREE);
  await clock.pass(REPLY_MS);
  speech.finishReading();
  await clock.pass(3000);
  speech.hear("and a hotel");
  loop.press();
  await clock.pass(20000);
  expect(sent).toHaveLength(1);
  loop.release();
  expect(sent[1]).toBe("and a hotel");
});
