import { bounded, pause } from "../guards";
import { baseLanguage } from "../languages";
import { cutAt } from "../words";
import { startUtterance } from "./utterance";
import { createVoiceList, pickVoice } from "./voices";

export const VOICE_RANGE = { min: 0.5, max: 2 };
// Far below Android's 4,000, so that a lost "done" is noticed soon.
const PIECE_LENGTH = 240;
const CALL_LIMIT_MS = 300;
const TAIL_AFTER_STOP_MS = 1000;
const TAIL_AFTER_DONE_MS = 2000;
const TAIL_CHECK_MS = 50;

const inRange = (value) =>
  Math.min(VOICE_RANGE.max, Math.max(VOICE_RANGE.min, value || 1));

function piecesOf(text) {
  const pieces = [];
  for (let rest = text.trim(); rest;) {
    const [fits, more] = cutAt(rest, PIECE_LENGTH);
    const sentences = more && fits.match(/^[\s\S]*([.!?](?=\s|$)|[。！？])/);
    const piece = sentences ? sentences[0] : fits;
    pieces.push(piece);
    rest = rest.slice(piece.length).trim();
  }
  return pieces;
}

/** Reads one text at a time. `prepare` resolves when the speaker is free. */
export function createReader({ engine, os, prepare }) {
  const voices = createVoiceList(engine);
  let reading = null;
  let hushed = null;

  const stopEngine = () => engine.stop().then(() => true);

  // Sound can outlast both a stop and the engine's "done".
  async function fallsSilent(limitMs) {
    const deadline = Date.now() + limitMs;
    while (await bounded(() => engine.isSpeakingAsync(), CALL_LIMIT_MS)) {
      if (Date.now() >= deadline) {
        return false;
      }
      await pause(TAIL_CHECK_MS);
    }
    return true;
  }

  function hush() {
    hushed = bounded(stopEngine, CALL_LIMIT_MS)
      .then((stopped) => stopped || bounded(stopEngine, CALL_LIMIT_MS))
      .then(() => fallsSilent(TAIL_AFTER_STOP_MS));
  }

  function cancel() {
    const cancelled = reading;
    reading = null;
    cancelled?.cancel();
  }

  async function say(own, text, options) {
    await hushed;
    if (reading !== own) {
      return "cancelled";
    }
    const voiceIsGone = async () =>
      options.voice &&
      !(await voices.refresh()).some(
        (voice) => voice.identifier === options.voice,
      );
    const utterance = startUtterance(engine, text, options, {
      voiceIsGone,
      hush,
    });
    own.cancel = utterance.cancel;
    return utterance.outcome;
  }

  async function read(own, text, { language, voiceId, rate, pitch }) {
    const [known] = await Promise.all([voices.current(), prepare()]);
    const options = {
      // Android takes "it-IT" for the name of a language, and finds none.
      language: os === "android" ? baseLanguage(language) : language,
      voice: pickVoice(known, language, voiceId)?.identifier,
      rate: inRange(rate),
      pitch: inRange(pitch),
    };
    for (const piece of piecesOf(text)) {
      let outcome = await say(own, piece, options);
      // A phone may list a voice that is not installed.
      if (outcome === "refused" && options.voice && os !== "web") {
        options.voice = undefined;
        outcome = await say(own, piece, options);
      }
      if (outcome !== "finished") {
        return outcome === "refused" ? "failed" : outcome;
      }
    }
    own.cancel = hush;
    if (!(await fallsSilent(TAIL_AFTER_DONE_MS)) && reading === own) {
      hush();
    }
    return "finished";
  }

  async function speak(text, settings) {
    cancel();
    const own = { cancel: () => {} };
    reading = own;
    const outcome = await read(own, text, settings);
    if (reading !== own) {
      return "cancelled";
    }
    reading = null;
    return outcome;
  }

  return { speak, cancel, silent: () => hushed, listVoices: voices.refresh };
}
