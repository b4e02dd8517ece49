import { compilePhrases, wordsOf } from "../phrase-book.js";
import { typoFinder } from "../typos.js";
import { wordRanks } from "../word-lists.js";
import de from "./de.js";
import en from "./en.js";
import es from "./es.js";
import fr from "./fr.js";
import international from "./international.js";
import it from "./it.js";

const TAGS_WORTH_CORRECTING = [
  "category",
  "thing",
  "month",
  "weekday",
  "daysAhead",
];

function keywordsOf(book) {
  return [...book.next]
    .filter(([, { tags }]) => TAGS_WORTH_CORRECTING.some((tag) => tags?.[tag]))
    .map(([word, { tags }]) => [word, tags]);
}

function compile({ phrases, questions, wordList, ...settings }) {
  const book = compilePhrases(international, ...phrases);
  return {
    ...settings,
    book,
    questions: compilePhrases({ asks: questions }),
    ownWords: new Set(wordsOf(compilePhrases(...phrases))),
    ranks: wordRanks(wordList),
    listHasNames: wordList !== "english",
    correctTypo: typoFinder(keywordsOf(book)),
  };
}

export const LANGUAGES = [en, it, es, fr, de].map(compile);

export const internationalBook = compilePhrases(international);

/** Languages in Latin script that are recognised only to be declined. */
export const OTHER_LANGUAGES = Object.entries({
  portuguese:
    "voo voos passagem passagens comboio trem onibus autocarro amanha",
  dutch: "vlucht vluchten trein vliegtickets huurauto",
  polish: "lot loty pociag bilet nocleg",
  swedish: "flyg tag hotell hyrbil",
  danish: "flybillet tog billeje",
  finnish: "lento lennot juna hotelli",
  czech: "letenka letenky vlak ubytovani",
  hungarian: "repulojegy vonat szalloda szallas",
  romanian: "zbor zboruri cazare",
  turkish: "ucak ucus otel bileti otobus",
  indonesian: "penerbangan pesawat tiket kereta",
  vietnamese: "chuyen khach",
}).map(([wordList, travelWords]) => ({
  code: null,
  ownWords: new Set(travelWords.split(" ")),
  ranks: wordRanks(wordList, 2000),
}));
