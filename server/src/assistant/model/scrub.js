const MAX_TEXT_LENGTH = 600;

const CURRENCY_CODES = Intl.supportedValuesOf("currency").join("|");
const CURRENCY_WORDS = [
  "eur(?:os?|i|oa)?|usd|gbp|d[oó]ll?ar(?:s|i|o|es)?|bucks?|pounds?|quid|pence",
  "sterlin[aeg]|libras?|livres|pfund|francs?|franchi|francos|franken|cents?|centesimi",
  "yens?|yenes|ienes|yuan|baht|rupees?|rupie|rupias?|rupiah|ringgit|pesos|reais",
  "dirhams?|dinars?|riyals?|shekels?|lir[ae]|kron(?:a|e|er|or|en)|korun[ay]?",
  "z[lł]ot(?:y|ych|e)|zł|forints?|rou?bles?|ευρώ|евро|євро|руб\\p{L}*|доллар\\p{L}*",
  "يورو|دولار|درهم|ريال|יורו|דולר|שקל\\p{L}*|यूरो|डॉलर|रुपये",
].join("|");

// Numbers can be spelled out in any language, so a money word is a price unless it plainly names the currency.
const NAMES_A_CURRENCY =
  "(?:the|in|en|lo|il|la|el|le|der|den|das|mit|\\p{L}+(?:ese|ish|ian)) |l['’]";

const PRICES = [
  /\p{Sc}/u,
  new RegExp(
    `(?<!\\p{L})(?<!(?<!\\p{L})(?:${NAMES_A_CURRENCY}))(?:${CURRENCY_WORDS})(?!\\p{L})|(?<!\\p{L})(?:${CURRENCY_WORDS}) ?\\d`,
    "iu",
  ),
  new RegExp(`\\d ?(?:${CURRENCY_CODES})\\b|\\b(?:${CURRENCY_CODES}) ?\\d`),
  /\d ?(?:kr|kč|ft|lei|tl|won|rand|dong)(?!\p{L})/iu,
  /[\p{Nd}十百千万萬] ?(?:円|元|块|塊|원|บาท)|ユーロ|ドル|[欧歐美日]元|유로|달러/u,
  // An amount with no currency: "costs about 90", "120 a night".
  /(?<!\p{L})(?:costs?|prices?d?|fares?|costa(?:no)?|prezz[oi]|cuestan?|precios?|coûte(?:nt)?|prix|koste[nt]|preise?)(?: (?:is|are|of|at|from|starts?|about|around|only|just|è|di|da|circa|solo|es|de|desde|unos|est|environ|ist|ab|etwa|nur))*:? \d/iu,
  /\d (?:per|a|an|each|por|par|pro|la) (?:night|person|adult|day|notte|persona|noche|nuit|personne|nacht)(?!\p{L})/iu,
];

const LINK =
  /:\/\/|\b(?:www\.|mailto:|tel:)|[\p{L}\p{N}]\.\p{Ll}{2,}|\w\.(?:COM|NET|ORG)\b|\d\.\d+\.\d+\.\d/u;

// A full stop after a digit or before a lower-case word ("12. Mai", "approx. ninety") ends no sentence.
const SENTENCE_END =
  /(?<=[!?؟।])\s+|(?<=[。！？])|(?<=(?:\D|\d{3})\.)\s+(?![\p{Ll}\d])|\n+/u;

const plainly = (text) => text.normalize("NFKC").replace(/\p{Cf}/gu, "");

function isSafe(sentence) {
  const plain = plainly(sentence);
  return !LINK.test(plain) && !PRICES.some((price) => price.test(plain));
}

/** A place or subject that the reply may repeat, else null. "Euro Disney" has no digit, so is no price. */
export function scrubName(name) {
  if (!name) return null;
  const plain = plainly(name);
  const safe = /[\p{Nd}\p{Sc}]/u.test(plain)
    ? isSafe(plain)
    : !LINK.test(plain);
  return safe ? name : null;
}

/** The model's text without the sentences that hold a price or a link; null if none is left. */
export function scrub(text) {
  let room = MAX_TEXT_LENGTH;
  const kept = (text ?? "")
    .split(SENTENCE_END)
    .map((sentence) => sentence.replace(/[*`#]/g, "").trim())
    .filter((sentence) => sentence && isSafe(sentence))
    .filter((sentence) => (room -= sentence.length + 1) >= 0);
  return kept.join(" ") || null;
}
