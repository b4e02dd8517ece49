/** The speech interface with no engine behind it: a test plays both parts. */
export function createFakeSpeech() {
  const listeners = {};
  let heard = "";
  let endReading = () => {};

  const fake = {
    listening: false,
    speaking: false,
    spoken: [],

    start() {
      heard = "";
      fake.listening = true;
      listeners.ready();
    },
    stop() {
      if (!fake.listening) return;
      fake.listening = false;
      listeners.final({ text: heard, failure: null });
    },
    speak(text, settings) {
      fake.speaking = true;
      fake.spoken.push({ text, ...settings });
      return new Promise((resolve) => (endReading = resolve));
    },
    cancel() {
      fake.listening = false;
      fake.finishReading("cancelled");
    },
    onReady: (listener) => (listeners.ready = listener),
    onPartial: (listener) => (listeners.partial = listener),
    onFinal: (listener) => (listeners.final = listener),

    hear(text) {
      heard = text;
      listeners.partial(text);
    },
    finishReading(outcome = "finished") {
      fake.speaking = false;
      endReading(outcome);
    },
  };
  return fake;
}
