// Each is named in its own language: Hermes has no Intl.DisplayNames.
const NAMES = {
  "en-GB": "English (UK)",
  "en-US": "English (US)",
  "en-AU": "English (Australia)",
  "en-IN": "English (India)",
  "it-IT": "Italiano",
  "es-ES": "Español (España)",
  "es-MX": "Español (México)",
  "fr-FR": "Français (France)",
  "fr-CA": "Français (Canada)",
  "de-DE": "Deutsch",
  "pt-PT": "Português (Portugal)",
  "pt-BR": "Português (Brasil)",
  "nl-NL": "Nederlands",
};

const SAMPLES = {
  en: "This is how your answers will sound.",
  it: "Le tue risposte avranno questa voce.",
  es: "Así sonarán tus respuestas.",
  fr: "Voici la voix de vos réponses.",
  de: "So klingen deine Antworten.",
  pt: "É assim que as suas respostas vão soar.",
  nl: "Zo klinken je antwoorden.",
};

// Samsung tags its voices with three-letter codes, such as "eng-default".
const SHORT_CODES = {
  eng: "en",
  ita: "it",
  spa: "es",
  fra: "fr",
  deu: "de",
  por: "pt",
  nld: "nl",
};

const hyphenated = (tag) => tag.replace(/_/g, "-");

export const sameTag = (one, other) =>
  hyphenated(one).toLowerCase() === hyphenated(other).toLowerCase();

export function baseLanguage(tag) {
  const [code] = hyphenated(tag).toLowerCase().split("-");
  return SHORT_CODES[code] ?? code;
}

export const sameLanguage = (one, other) =>
  baseLanguage(one) === baseLanguage(other);

/** A phone set to "en-IT" has no recogniser of that name, so it gets en-GB. */
export function engineTag(tag) {
  const known = Object.keys(NAMES);
  return (
    known.find((candidate) => sameTag(candidate, tag)) ??
    known.find((candidate) => sameLanguage(candidate, tag)) ??
    hyphenated(tag)
  );
}

/** The picker's choices, which always include the phone's own language. */
export const languageChoices = (phoneTag) =>
  [...new Set([...Object.keys(NAMES), engineTag(phoneTag)])].map((value) => ({
    value,
    label: NAMES[value] ?? value,
  }));

/** A sentence to preview a voice with. Any voice can read numbers. */
export const sampleSentence = (tag) =>
  SAMPLES[baseLanguage(tag)] ?? "1, 2, 3, 4, 5.";
