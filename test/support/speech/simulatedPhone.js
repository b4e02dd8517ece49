import { createRecognitionEngine } from "./recognitionEngine";
import { createSynthesisEngine } from "./synthesisEngine";

export const voice = (identifier, language, details) => ({
  identifier,
  name: identifier,
  language,
  quality: "Default",
  ...details,
});

// Timings come from bug reports and library source, not from a device.
const COMMON = {
  permission: "granted",
  allowsWhenAsked: true,
  hasService: true,
  onDevice: true,
  packs: ["en-GB"],
  busyMs: 0,
  givesUpMs: null,
  capMs: null,
  startErrors: [],
  emptyStopError: "no-speech",
  startUpMs: 0,
  msPerCharacter: 60,
  endsWith: "onDone",
  // Takes each event to the app. Replace it to delay, repeat or drop them.
  carry: (deliver) => deliver(),
};

const ANDROID = {
  os: "android",
  version: 34,
  openMs: 120,
  finalMs: 150,
  pauseMs: 1200,
  atPause: "final",
  partialsTrail: true,
  voices: [
    voice("en-gb-x-gba-network", "en-GB"),
    voice("en-gb-x-gba-local", "en-GB"),
    voice("it-it-x-kda-local", "it-IT"),
  ],
};

const IOS = {
  os: "ios",
  openMs: 175,
  finalMs: 250,
  pauseMs: 2000,
  atPause: "final",
  voices: [
    voice("com.apple.speech.synthesis.voice.BadNews", "en-GB"),
    voice("daniel", "en-GB"),
    voice("samantha", "en-US"),
    voice("alice", "it-IT"),
  ],
};

export const MODELS = {
  "Android 14": ANDROID,
  "Android 12": {
    ...ANDROID,
    version: 31,
    atPause: "end",
    givesUpMs: 2500,
    doublesFinals: true,
  },
  "iOS 18": IOS,
  "iOS 17": { ...IOS, openMs: 500, atPause: "reset", capMs: 60000 },
};

function createPermissions(traits, phone) {
  return {
    check: async () => traits.permission,
    async request() {
      phone.dialogs += 1;
      traits.permission = traits.allowsWhenAsked ? "granted" : "blocked";
      return traits.permission;
    },
    async openSettings() {
      phone.settingsOpened += 1;
    },
  };
}

/** A phone's speech engines and permissions, as the libraries present them. */
export function createSimulatedPhone(model = "iOS 18", changes = {}) {
  const traits = { ...COMMON, ...MODELS[model], ...changes };
  traits.startErrors = [...traits.startErrors];
  const phone = {
    traits,
    microphoneOpen: false,
    speaking: false,
    overlapped: false,
    category: "soloAmbient",
    runs: [],
    speakCalls: [],
    spoken: [],
    dialogs: 0,
    settingsOpened: 0,
    noteOverlap() {
      phone.overlapped ||= phone.microphoneOpen && phone.speaking;
    },
  };
  const { module, ...controls } = createRecognitionEngine(traits, phone);
  return Object.assign(phone, controls, {
    recognition: module,
    synthesis: createSynthesisEngine(traits, phone),
    permissions: createPermissions(traits, phone),
  });
}
