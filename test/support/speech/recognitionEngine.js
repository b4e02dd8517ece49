const ABORT_MS = 10;
const WORD_MS = 250;

/**
 * Stands in for expo-speech-recognition's native module. `traits` (see
 * simulatedPhone.js) may be changed during a test.
 */
export function createRecognitionEngine(traits, phone) {
  const listeners = new Set();
  let run = null;
  let freeAt = 0;

  function emit(name, event = null) {
    const deliver = () =>
      [...listeners]
        .filter((entry) => entry.name === name)
        .forEach((entry) => entry.listener(event));
    traits.carry(deliver, name, event);
  }

  const result = (words, isFinal) =>
    emit("result", {
      isFinal,
      results: [
        { transcript: words.join(" "), confidence: 0.9 },
        { transcript: "second guess", confidence: 0.1 },
      ],
    });

  function after(name, ms, action) {
    clearTimeout(run.timers[name]);
    if (ms !== null) run.timers[name] = setTimeout(action, ms);
  }

  function closeMicrophone() {
    Object.values(run.timers).forEach(clearTimeout);
    phone.microphoneOpen = false;
  }

  function end(error) {
    if (run) closeMicrophone();
    run = null;
    freeAt = Date.now() + traits.busyMs;
    if (error) emit("error", { error });
    emit("end");
  }

  function finalise() {
    const { words } = run;
    run.words = [];
    result(words, true);
    if (traits.doublesFinals) result(words, true);
  }

  function onPause() {
    if (traits.atPause === "reset") {
      run.words = [];
      return;
    }
    finalise();
    if (traits.atPause === "end") end();
  }

  function openMicrophone(options) {
    phone.microphoneOpen = true;
    phone.category = "playAndRecord";
    phone.noteOverlap();
    after("silence", traits.givesUpMs, () => end("no-speech"));
    after("cap", traits.capMs, () => end("audio-capture"));
    if (!options.continuous) after("silence", 3000, end);
    emit("start");
  }

  function hear(word) {
    if (!phone.microphoneOpen) return;
    run.words.push(word);
    after("silence", null);
    after("pause", traits.pauseMs, onPause);
    const shown = traits.partialsTrail ? run.words.slice(0, -1) : run.words;
    if (shown.length > 0) result(shown, false);
  }

  function deliverFinal() {
    if (run.words.length === 0) return end(traits.emptyStopError);
    if (traits.losesFinal) return end("client");
    finalise();
    return end();
  }

  const tooEarly = () => traits.ignoresEarlyStop && run?.opening;

  const module = {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    start(options) {
      phone.runs.push({ ...options, at: Date.now() });
      const refusal =
        run || Date.now() < freeAt ? "busy" : traits.startErrors.shift();
      if (run) closeMicrophone();
      run = { words: [], timers: {}, opening: true };
      after("open", refusal ? 35 : traits.openMs, () => {
        run.opening = false;
        return refusal ? end(refusal) : openMicrophone(options);
      });
    },
    stop() {
      if (!run || tooEarly()) return;
      closeMicrophone();
      after("final", traits.finalMs, deliverFinal);
    },
    abort() {
      emit("error", { error: "aborted" });
      if (run && !tooEarly()) {
        closeMicrophone();
        run = null;
      }
      setTimeout(() => emit("end"), ABORT_MS);
    },
    setCategoryIOS({ category }) {
      phone.category = category;
    },
    isRecognitionAvailable: () => traits.hasService,
    supportsOnDeviceRecognition: () => traits.onDevice,
    getSupportedLocales: async () => ({
      locales: ["en-GB", "en-US", "it-IT"],
      installedLocales: traits.packs,
    }),
    async androidTriggerOfflineModelDownload({ locale }) {
      traits.packs = [...traits.packs, locale];
      return { status: "download_success" };
    },
  };

  /** Returns how long the words take to say. */
  function say(text) {
    const words = text.split(" ");
    words.forEach((word, at) => setTimeout(() => hear(word), at * WORD_MS));
    return words.length * WORD_MS;
  }

  return { module, say, emit, breakRun: (error) => run && end(error) };
}
