import { bounded } from "../guards";
import { sameLanguage, sameTag } from "../languages";

// A browser with no voices never answers at all.
const LIST_LIMIT_MS = 1500;

// Browsers say which voices are remote. Android shows it only in the name.
const isLocal = (voice) =>
  voice.localService !== false && !/network$/i.test(voice.identifier);

// Apple lists its joke and robot voices among the ordinary ones.
const isNovelty = (voice) =>
  /speech\.synthesis\.voice|eloquence/.test(voice.identifier);

const merit = (voice, language) =>
  (isNovelty(voice) ? 0 : 8) +
  (sameTag(voice.language, language) ? 4 : 0) +
  (voice.isDefault ? 2 : 0) +
  (voice.quality === "Enhanced" ? 1 : 0);

/** The local voices that speak a language, the most fitting first. */
export const voicesFor = (voices, language) =>
  voices
    .filter((voice) => isLocal(voice) && sameLanguage(voice.language, language))
    .sort((one, other) => merit(other, language) - merit(one, language));

/** The chosen voice if it is still there and speaks the language. */
export function pickVoice(voices, language, voiceId) {
  const fitting = voicesFor(voices, language);
  return fitting.find((voice) => voice.identifier === voiceId) ?? fitting[0];
}

/** Remembers the engine's voices, so that a reply never waits for the list. */
export function createVoiceList(engine) {
  let known = [];
  let firstLook = null;

  async function look() {
    const listed = await engine.getAvailableVoicesAsync();
    known = listed.filter((voice) => voice?.identifier && voice.language);
  }

  async function refresh() {
    const looking = bounded(look, LIST_LIMIT_MS);
    firstLook ??= looking;
    await looking;
    return known;
  }

  async function current() {
    if (known.length === 0) {
      refresh();
    }
    await firstLook;
    return known;
  }

  return { refresh, current };
}
