// Letters that Unicode does not split into a base letter and an accent.
const PLAIN = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ħ: "h",
};

/** The form in which names are compared: "L'Aquila" is "l aquila". */
export function fold(text) {
  if (/^[a-z0-9]*$/.test(text)) return text;
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/[ßøłđðþæœıħ]/g, (letter) => PLAIN[letter])
    .replace(/[^\p{L}\p{N}]+|\p{Lm}+/gu, " ")
    .replace(/ {2,}/g, " ")
    .trim();
}
