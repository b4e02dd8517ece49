const ADDRESS =
  /(https?:\/\/|www\.)\S*[^\s.,;:!?)]|\b[\w.-]+\.[a-z]{2,}\/\S*[^\s.,;:!?)]/gi;
const MARKUP = /[*_`#]|\(\s*\)/g;

function asSentence(line) {
  const words = line
    .replace(ADDRESS, "")
    .replace(MARKUP, "")
    .replace(/\s+/g, " ")
    .replace(/ ([.,])/g, "$1")
    .trim();
  return !words || /[.!?…。！？]$/.test(words) ? words : `${words}.`;
}

/** The reply, then each card's name and price. Never an address. */
export const spokenText = ({ text, cards = [] }) =>
  [text, ...cards.map((card) => card.spoken ?? card.name)]
    .map(asSentence)
    .filter(Boolean)
    .join(" ");
