/** Joins the parts that are there with spaces. */
export const words = (...parts) => parts.filter(Boolean).join(" ");

export const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

export const startsWithVowel = (text) =>
  /^[aeiou]/i.test(text.normalize("NFD"));
