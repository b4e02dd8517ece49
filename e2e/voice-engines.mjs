/**
 * Runs in the page, before the app: scripted Web Speech engines in place of
 * the browser's. A test drives and reads them through `window.engines`.
 */
export function installScriptedEngines() {
  const engines = {
    runs: 0,
    listening: null,
    reading: null,
    overlapped: false,
    spoken: [],
    // While true, a reading goes on until it is cancelled.
    readsForever: false,
  };
  const later = (action) => setTimeout(action, 20);
  const noteOverlap = () =>
    (engines.overlapped ||= Boolean(engines.listening && engines.reading));

  class Recognition extends EventTarget {
    heard = "";

    fire(name, details) {
      this.dispatchEvent(Object.assign(new Event(name), details));
    }

    report(isFinal, confidence = 0.9) {
      const result = [{ transcript: this.heard, confidence }];
      const results = [Object.assign(result, { isFinal })];
      this.fire("result", { resultIndex: 0, results });
    }

    close(lastEvent) {
      if (engines.listening !== this) return;
      engines.listening = null;
      later(() => {
        lastEvent();
        this.fire("end");
      });
    }

    start() {
      engines.runs += 1;
      engines.listening = this;
      noteOverlap();
      later(() => this.fire("start"));
    }

    stop() {
      this.close(() => this.heard && this.report(true));
    }

    abort() {
      this.close(() => this.fire("error", { error: "aborted" }));
    }
  }

  /** Chrome on Android calls each partial final, with no confidence. */
  engines.say = (text, { likeAndroid = false } = {}) => {
    for (const word of text.split(" ")) {
      const run = engines.listening;
      run.heard = `${run.heard} ${word}`.trim();
      run.report(likeAndroid, 0);
    }
  };

  function endReading(handler) {
    const { reading } = engines;
    engines.reading = null;
    reading?.[handler]({});
  }

  const synthesis = {
    get speaking() {
      return engines.reading !== null;
    },
    getVoices: () => [
      { voiceURI: "cloud", name: "Cloud", lang: "en-GB", localService: false },
      { voiceURI: "kate", name: "Kate", lang: "en-GB", localService: true },
      { voiceURI: "alice", name: "Alice", lang: "it-IT", localService: true },
    ],
    speak(utterance) {
      engines.reading = utterance;
      engines.spoken.push({
        text: utterance.text,
        voice: utterance.voice?.voiceURI,
      });
      noteOverlap();
      later(() => utterance.onstart({}));
      if (engines.readsForever) return;
      setTimeout(
        () => engines.reading === utterance && endReading("onend"),
        300,
      );
    },
    // As on iOS, a cancelled reading reports an ordinary end.
    cancel: () => endReading("onend"),
  };

  Object.defineProperty(window, "speechSynthesis", { value: synthesis });
  Object.assign(window, {
    engines,
    SpeechRecognition: Recognition,
    webkitSpeechRecognition: Recognition,
    SpeechSynthesisUtterance: class {},
  });
}
