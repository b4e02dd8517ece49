import { createAccess } from "@speech/access";
import { createSpeech } from "@speech/adapter";
import { AT_REST, createVoiceLoop } from "@speech/loop/voiceLoop";
import { createSimulatedPhone } from "./simulatedPhone";

export const REPLY = {
  text: "Here are flights to Lisbon.",
  language: "en",
  cards: [{ spoken: "TAP Air Portugal, 142 euros, estimate" }],
};
export const REPLY_MS = 600;
export const HANDS_FREE = { readAloud: true, handsFree: true };

const PREFERENCES = {
  voiceId: null,
  voiceLanguage: "en-GB",
  rate: 1,
  pitch: 1,
  readAloud: false,
  handsFree: false,
  dictationConsent: true,
};

function createChat(rig) {
  let lastReply;
  function send(text) {
    rig.sent.push(text);
    rig.sentAt = Date.now();
    const { reply, replyMs, failure } = rig;
    return new Promise((resolve, reject) => {
      if (replyMs === null) return;
      setTimeout(() => {
        rig.repliedAt = Date.now();
        if (failure) reject({ code: failure });
        else resolve((lastReply = reply));
      }, replyMs);
    });
  }
  return {
    send,
    retry: send,
    keep: (text) => text && rig.kept.push(text),
    lastReply: () => lastReply,
    obstacle: () => rig.obstacle,
  };
}

function accessOn({ recognition, permissions, traits }) {
  const VERDICTS = { granted: "granted", denied: "ask", blocked: "denied" };
  return createAccess({
    recognition,
    permission: {
      check: async () => VERDICTS[await permissions.check()],
      request: async () => (await permissions.request()) === "granted",
    },
    platform: { ...traits, locale: () => "en-GB" },
  });
}

/** The real loop and adapter on a simulated phone, with a scripted backend. */
export function createRig(clock, model, options = {}) {
  const phone = createSimulatedPhone(model, options.traits);
  const rig = {
    phone,
    speech: options.speech ?? createSpeech({ ...phone, os: phone.traits.os }),
    access: accessOn(phone),
    preferences: { ...PREFERENCES, ...options.preferences },
    state: AT_REST,
    sent: [],
    kept: [],
    cues: [],
    reply: REPLY,
    replyMs: REPLY_MS,
    failure: null,
    obstacle: null,

    say: (text) => clock.pass(phone.say(text)),
    heardAloud: () => phone.spoken.map(({ text }) => text).join(" "),

    /** Lets time pass until `holds`, and returns how long that took. */
    async until(holds, limitMs = 120000) {
      const from = Date.now();
      await clock.pass(0);
      while (!holds()) {
        if (Date.now() - from > limitMs) throw new Error(`Never: ${holds}`);
        await clock.pass(5);
      }
      return Date.now() - from;
    },
    untilPhase: (phase) => rig.until(() => rig.state.phase === phase),
    untilOpen: () => rig.until(() => phone.microphoneOpen),

    hold() {
      rig.loop.press();
      return rig.untilOpen();
    },
    release() {
      rig.loop.release();
      return rig.until(() => rig.state.phase !== "listening");
    },
    async ask(text) {
      await rig.hold();
      await rig.say(text);
      await rig.release();
    },
  };
  rig.loop = createVoiceLoop({
    speech: rig.speech,
    access: rig.access,
    chat: createChat(rig),
    cue: (name) => rig.cues.push(name),
    preferences: () => rig.preferences,
    apology: (code) => ({ text: `Sorry: ${code}.`, language: "en" }),
    onChange(state) {
      const before = rig.state;
      rig.state = state;
      options.onChange?.(state, before);
    },
  });
  return rig;
}
