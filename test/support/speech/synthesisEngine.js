const MAX_LENGTH = 4000;
const START_MS = 20;

/** Stands in for expo-speech. What it really says is in `phone.spoken`. */
export function createSynthesisEngine(traits, phone) {
  const readyAt = Date.now() + traits.startUpMs;
  const untilReady = () => Math.max(0, readyAt - Date.now());
  let queue = [];
  let current = null;

  const call = (utterance, name) =>
    traits.carry(() => utterance.options[name]?.(), name);

  function end(callback) {
    const ended = current;
    clearTimeout(ended.timer);
    current = null;
    phone.speaking = false;
    if (callback) call(ended, callback);
    next();
  }

  function begin() {
    const { text, options } = current;
    const { language, voice, rate, pitch } = options;
    const listed = traits.voices.find((entry) => entry.identifier === voice);
    if (text.length >= MAX_LENGTH) return end(null);
    if (voice && !listed && traits.os === "ios") return end(null);
    if (traits.refusesToSpeak || listed?.notInstalled) return end("onError");

    phone.speaking = true;
    phone.noteOverlap();
    const { category } = phone;
    phone.spoken.push({ text, language, voice, rate, pitch, category });
    const lengthMs = (text.length * traits.msPerCharacter) / rate;
    current.timer = setTimeout(() => {
      phone.fellSilentAt = Date.now();
      end(traits.endsWith);
    }, lengthMs);
    return call(current, "onStart");
  }

  function next() {
    if (current || queue.length === 0) return;
    current = queue.shift();
    current.timer = setTimeout(begin, START_MS);
  }

  function enqueue(utterance) {
    queue.push(utterance);
    next();
  }

  return {
    speak(text, options) {
      phone.speakCalls.push(Date.now());
      // Text held back during start-up is out of a stop's reach.
      if (untilReady() > 0) {
        setTimeout(() => enqueue({ text, options }), untilReady());
      } else {
        enqueue({ text, options });
      }
    },
    async stop() {
      queue = [];
      if (current) end(traits.os === "ios" ? "onDone" : "onStopped");
    },
    isSpeakingAsync: async () => phone.speaking,
    async getAvailableVoicesAsync() {
      if (untilReady() > 0) {
        await new Promise((resolve) => setTimeout(resolve, untilReady()));
      }
      return traits.voices;
    },
  };
}
