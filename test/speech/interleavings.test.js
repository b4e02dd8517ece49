import fc from "fast-check";
import { withVirtualClock } from "../support/speech/clock";
import { createRig } from "../support/speech/rig";
import { MODELS } from "../support/speech/simulatedPhone";

const clock = withVirtualClock();
// Later than the adapter waits for a run to drain.
const VERY_LATE = 2500;
const LETTERS = "bcdfghjklmnpqrtvwxz";
const ERRORS = [
  ...["no-speech", "client", "busy", "network", "audio-capture"],
  ...["interrupted", "not-allowed", "unheard-of", null],
];

const action = (weight, name, value = fc.constant()) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), value),
});

const scenario = fc.record({
  model: fc.constantFrom(...Object.keys(MODELS)),
  preferences: fc.constantFrom(
    {},
    { readAloud: true },
    { readAloud: true, handsFree: true },
  ),
  traits: fc.record({
    finalMs: fc.constantFrom(80, 250, 1500, 5000),
    busyMs: fc.constantFrom(0, 0, 300),
    losesFinal: fc.constantFrom(false, false, true),
    msPerCharacter: fc.constant(15),
    startErrors: fc.array(fc.constantFrom(...ERRORS), { maxLength: 2 }),
  }),
  // What becomes of the engines' events, over and over.
  fates: fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.constant(0) },
      fc.constantFrom(40, 400, VERY_LATE, "doubled", "missing", "missing"),
    ),
    { minLength: 1, maxLength: 12 },
  ),
  steps: fc.array(
    fc.tuple(
      fc.oneof(
        action(4, "press"),
        action(4, "release"),
        action(6, "say", fc.integer({ min: 1, max: 4 })),
        action(1, "slideAway"),
        action(1, "activate"),
        action(1, "tap"),
        action(1, "type"),
        action(1, "breakRun", fc.constantFrom(...ERRORS)),
        action(1, "replyIn", fc.constantFrom(0, 3000, null)),
        action(1, "failReplies"),
      ),
      fc.constantFrom(0, 30, 200, 700, 700, 1500, 2500, 9000),
    ),
    { minLength: 3, maxLength: 16, size: "max" },
  ),
});

/** Late events hold up those behind them, as they do on a busy thread. */
function carrierOf(fates, seen) {
  let count = 0;
  let clearAt = 0;
  return (deliver, name, event) => {
    const fate = fates[count++ % fates.length];
    seen.piecesBlur ||= fate === VERY_LATE || (fate !== 0 && event?.isFinal);
    if (fate === "missing") return;
    clearAt = Math.max(clearAt, Date.now() + (Number(fate) || 0));
    setTimeout(deliver, clearAt - Date.now());
    if (fate === "doubled") setTimeout(deliver, clearAt - Date.now() + 45);
  };
}

/** Follows each turn, and the words that the traveller saw being heard. */
function createWitness() {
  const seen = {
    turns: 0,
    said: 0,
    owed: [],
    shown: new Set(),
    cancelling: false,
  };
  const wordsOf = (text) => text.split(" ").filter(Boolean);
  seen.onChange = (state, before) => {
    const ended = before.phase === "listening" && state.phase !== "listening";
    if (before.phase !== "listening" && state.phase === "listening") {
      seen.turns += 1;
      seen.shown.clear();
    }
    wordsOf(state.transcript).forEach((word) => seen.shown.add(word));
    if (ended && !seen.cancelling && state.notice !== "interrupted") {
      // Without a timely final, a short piece looks like a word that the engine
      // corrected. Then only the words still on screen are owed.
      const lastShown = wordsOf(before.transcript);
      seen.owed.push(...(seen.piecesBlur ? lastShown : seen.shown));
    }
  };
  return seen;
}

function actionsOn(rig, seen) {
  // No two words are the same, so that each can be followed.
  const newWord = () =>
    LETTERS[seen.said % LETTERS.length] + "o".repeat(++seen.said);
  const cancelling = (cancel) => () => {
    seen.cancelling = true;
    cancel();
    seen.cancelling = false;
  };
  return {
    press: rig.loop.press,
    release: rig.loop.release,
    activate: rig.loop.activate,
    slideAway: cancelling(rig.loop.cancelHold),
    tap: cancelling(rig.loop.stop),
    type: cancelling(() => rig.loop.sendTyped("typed")),
    say: (length) => rig.phone.say(Array.from({ length }, newWord).join(" ")),
    breakRun: rig.phone.breakRun,
    replyIn: (ms) => (rig.replyMs = ms),
    failReplies: () => (rig.failure = "timeout"),
  };
}

// Jest's expect is too slow to call a hundred thousand times.
function demand(holds, promise) {
  if (!holds) throw new Error(`Broken: ${promise}`);
}

async function play({ model, preferences, traits, fates, steps }) {
  clock.reset();
  const seen = createWitness();
  const rig = createRig(clock, model, {
    preferences,
    traits: { ...traits, carry: carrierOf(fates, seen) },
    onChange: seen.onChange,
  });
  const { phone } = rig;
  const actions = actionsOn(rig, seen);
  const activity = () =>
    phone.runs.length + phone.speakCalls.length + rig.sent.length;
  const silent = () => !phone.microphoneOpen && !phone.speaking;
  seen.piecesBlur = phone.traits.atPause === "reset";
  let atStop = null;

  for (const [[name, value], waitMs] of [...steps, [["release"], 200000]]) {
    actions[name](value);
    if (name === "tap") atStop = activity();
    if (["press", "activate", "type"].includes(name)) atStop = null;
    await clock.pass(waitMs);
    demand(
      atStop === null || (activity() === atStop && silent()),
      "nothing after a stop",
    );
  }
  demand(rig.state.phase === "idle" && silent(), "every state times out");
  demand(!phone.overlapped, "never listening while speaking");

  actions.tap();
  const spoken = rig.sent.filter((text) => text !== "typed");
  const delivered = [...spoken, ...rig.kept].join(" ").split(" ");
  demand(spoken.length <= seen.turns, "at most one message a turn");
  demand(
    seen.owed.every((word) => delivered.includes(word)),
    "heard words are never lost",
  );
  demand(
    phone.runs.every(
      ({ at }, index) => !(phone.runs[index + 10]?.at < at + 2000),
    ) && phone.runs.length <= (seen.turns + seen.said) * 20,
    "restarts are bounded",
  );
  return spoken.length;
}

test("the loop keeps its promises through 10,000 interleavings", async () => {
  let asked = 0;
  await fc.assert(
    fc.asyncProperty(scenario, async (drawn) => {
      asked += await play(drawn);
    }),
    { seed: 20270106, numRuns: 10000 },
  );
  // Guards against scenarios that never get as far as a message.
  expect(asked).toBeGreaterThan(2000);
}, 300000);
