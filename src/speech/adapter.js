import { attempt } from "./guards";
import { createDictation } from "./listening/dictation";
import { createRecogniser } from "./listening/recogniser";
import { createReader } from "./reading/reader";

// Recognition leaves iOS recording, which reads quietly or into the earpiece.
// Playback is also the category that the silent switch does not mute.
const PLAYBACK = {
  category: "playback",
  categoryOptions: [],
  mode: "spokenAudio",
};

/**
 * The app's speech interface, over expo-speech-recognition and expo-speech.
 * It never listens and speaks at once, never throws, and every wait in it ends.
 */
export function createSpeech({ recognition, synthesis, os }) {
  const recogniser = createRecogniser(recognition, os);
  const reader = createReader({
    engine: synthesis,
    os,
    async prepare() {
      await recogniser.closed();
      if (os === "ios" && !dictation) {
        attempt(() => recognition.setCategoryIOS(PLAYBACK));
      }
    },
  });
  const listeners = { onReady() {}, onPartial() {}, onFinal() {} };
  let dictation = null;

  function cancel() {
    dictation?.cancel();
    dictation = null;
    reader.cancel();
  }

  return {
    /** Opens the microphone, and keeps it open until `stop` or `cancel`. */
    async start({ language, onDevice }) {
      cancel();
      const options = {
        lang: language,
        interimResults: true,
        continuous: true,
        maxAlternatives: 1,
        requiresOnDeviceRecognition: onDevice,
      };
      const own = createDictation({ recogniser, os, options, listeners });
      dictation = own;
      await reader.silent();
      own.listen();
    },
    /** Closes the microphone. `onFinal` follows within 2 s. */
    stop: () => dictation?.stop(),
    /** Resolves with "finished", "cancelled" or "failed". */
    speak(text, settings) {
      cancel();
      return reader.speak(text, settings);
    },
    /** Closes both engines. No listener is called afterwards. */
    cancel,
    onReady: (listener) => (listeners.onReady = listener),
    onPartial: (listener) => (listeners.onPartial = listener),
    onFinal: (listener) => (listeners.onFinal = listener),
    listVoices: reader.listVoices,
    dispose() {
      cancel();
      recogniser.unsubscribe();
    },
  };
}
