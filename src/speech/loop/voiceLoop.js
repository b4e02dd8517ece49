import { MAX_MESSAGE_LENGTH } from "@utils/rules";
import { createTimer, pause } from "../guards";
import { engineTag, sameLanguage } from "../languages";
import { cutAt } from "../words";
import { commandIn } from "./commands";
import { createGate } from "./gate";
import { createListeningTurn } from "./listeningTurn";
import { createOutbox, REPLY_LIMIT_MS } from "./outbox";
import { spokenText } from "./spokenText";

// Lets the reply's tail die away before the microphone reopens.
const ECHO_GAP_MS = 320;

export const AT_REST = {
  phase: "idle",
  // While listening: "held", "latched" (activated, not held) or "handsFree".
  mode: null,
  // While listening: "opening", "open" or "closing".
  microphone: null,
  transcript: "",
  notice: null,
  consent: null,
};

/** The state machine: idle, listening, thinking, speaking. See docs/voice.md. */
export function createVoiceLoop({ speech, access, chat, cue, ...app }) {
  const gate = createGate(access, app.preferences);
  const outbox = createOutbox(chat);
  const replyLimit = createTimer();
  let state = AT_REST;
  let listening = null;
  let pressWaits = false;
  // Every change of phase starts a step. Work begun in an older one is void.
  let step = 0;

  function update(change) {
    state = { ...state, ...change };
    app.onChange(state);
  }

  /** Returns a test of whether the new phase still stands. */
  function enter(phase, details) {
    const own = ++step;
    listening?.stopClock();
    listening = null;
    replyLimit.clear();
    speech.cancel();
    update({ ...AT_REST, phase, ...details });
    return () => step === own;
  }

  const rest = (notice = null) => enter("idle", { notice });

  async function refuse(answer) {
    rest();
    const explanation = await gate.explain(answer);
    if (state.phase === "idle") {
      update(explanation);
    }
  }

  function open(answer, justSpoken) {
    if (answer.verdict !== "allowed") {
      refuse(answer);
    } else if (state.microphone === "closing") {
      rest("notCaught");
    } else {
      listening = createListeningTurn({
        mode: state.mode,
        justSpoken,
        onPause: finish,
        onNothing() {
          cue("closed");
          rest();
        },
      });
      speech.start(answer);
    }
  }

  async function listen(mode) {
    const stands = enter("listening", { mode, microphone: "opening" });
    cue("pressed");
    const answer = await gate.check();
    if (stands()) {
      open(answer);
    }
  }

  function finish() {
    if (state.phase === "listening" && state.microphone !== "closing") {
      listening?.stopClock();
      update({ microphone: "closing" });
      speech.stop();
    }
  }

  async function say({ text, language }) {
    const stands = enter("speaking", { notice: state.notice });
    const { voiceLanguage, voiceId, rate, pitch } = app.preferences();
    const own = !language || sameLanguage(language, voiceLanguage);
    const outcome = await speech.speak(text, {
      language: engineTag(own ? voiceLanguage : language),
      voiceId,
      rate,
      pitch,
    });
    if (stands() && outcome !== "finished") {
      rest(outcome === "failed" ? "readingFailed" : null);
    }
    return stands;
  }

  async function giveUp(code, notice = null) {
    update({ notice });
    if (!app.preferences().readAloud || (await say(app.apology(code)))()) {
      rest(notice);
    }
  }

  async function read(reply) {
    const text = spokenText(reply);
    const stands = await say({ text, language: reply.language });
    const goesOn = () => stands() && app.preferences().handsFree;
    const [answer] = goesOn()
      ? await Promise.all([gate.check(), pause(ECHO_GAP_MS)])
      : [];
    if (goesOn() && chat.obstacle()) {
      giveUp(chat.obstacle());
    } else if (goesOn()) {
      enter("listening", { mode: "handsFree", microphone: "opening" });
      // Before the start, because iOS plays no haptics while it records.
      cue("yourTurn");
      open(answer, text);
    } else if (stands()) {
      rest(state.notice);
    }
  }

  function think(request, notice = null) {
    const stands = enter("thinking", { notice });
    replyLimit.set(REPLY_LIMIT_MS, () => giveUp("timeout"));
    request.then(
      (reply) =>
        stands() && (app.preferences().readAloud ? read(reply) : rest(notice)),
      (error) => stands() && giveUp(error?.code),
    );
    return request;
  }

  function act(text) {
    const command = commandIn(text);
    if (command === "stop") {
      cue("closed");
      rest();
    } else if (command === "repeat") {
      const reply = chat.lastReply();
      if (reply) {
        read(reply);
      } else {
        rest("nothingToRepeat");
      }
    } else {
      const [question, excess] = cutAt(text, MAX_MESSAGE_LENGTH);
      think(outbox.sendSpoken(question), excess ? "tooLong" : null);
      chat.keep(excess);
    }
  }

  function conclude({ text, failure }) {
    const heard = text && listening.hear(text);
    const handsFree = state.mode === "handsFree";
    if (failure === "interrupted") {
      rest(failure);
    } else if (failure) {
      chat.keep(heard);
      if (handsFree) {
        giveUp("deaf", failure);
      } else {
        rest(failure);
      }
    } else if (heard) {
      act(heard);
    } else {
      rest(handsFree ? null : "notCaught");
    }
  }

  function press() {
    if (state.microphone === "closing") {
      pressWaits = true;
    } else if (state.phase === "listening") {
      listening?.stopClock();
      update({ mode: "held" });
    } else {
      listen("held");
    }
  }

  function stop() {
    pressWaits = false;
    outbox.withdraw();
    if (state.phase !== "idle") {
      rest();
    }
  }

  speech.onReady(() => {
    if (state.microphone === "opening") {
      listening.opened();
      update({ microphone: "open" });
    }
  });
  speech.onPartial((text) => {
    if (listening) {
      update({ transcript: listening.hear(text) });
    }
  });
  speech.onFinal((result) => {
    if (listening) {
      conclude(result);
    }
    if (pressWaits) {
      pressWaits = false;
      press();
    }
  });

  const isHeld = () => state.mode === "held" && state.microphone !== "closing";

  return {
    press,
    release() {
      pressWaits = false;
      if (isHeld()) {
        finish();
      }
    },
    cancelHold() {
      pressWaits = false;
      if (isHeld()) {
        rest();
      }
    },
    /** For screen readers and keyboards: once to start, again to send. */
    activate: () =>
      state.phase === "listening" ? finish() : listen("latched"),
    stop,
    sendTyped: (text) => think(outbox.track(chat.send(text, "text"))),
    retry: (id) => think(outbox.track(chat.retry(id))),
    /** Sending has become impossible: offline, or the daily limit. */
    obstruct(code) {
      if (state.mode === "handsFree") {
        chat.keep(state.transcript);
        giveUp(code);
      }
    },
    /** Closes the consent sheet or a notice, and may show another notice. */
    notify(notice) {
      update({ consent: null, notice });
    },
  };
}
