const PUNCTUATION = /[.,;:!?¡¿…"“”«»()'’·–—-]/g;

/** The words of a text as written, without any stray punctuation marks. */
export const wordsOf = (text) =>
  text.split(/\s+/).filter((word) => word.replace(PUNCTUATION, ""));

/** The same words in a form that two recognisers would agree on. */
export const plainWordsOf = (text) =>
  wordsOf(text).map((word) => word.replace(PUNCTUATION, "").toLowerCase());

export const beginsWith = (words, opening) =>
  opening.length > 0 && opening.every((word, index) => word === words[index]);

export const dropWords = (text, count) =>
  count > 0 ? wordsOf(text).slice(count).join(" ") : text;

/** Cuts at the last space that fits, and returns both parts. */
export function cutAt(text, limit) {
  if (text.length <= limit) {
    return [text, ""];
  }
  const space = text.lastIndexOf(" ", limit);
  const end = space > 0 ? space : limit;
  return [text.slice(0, end), text.slice(end).trim()];
}
