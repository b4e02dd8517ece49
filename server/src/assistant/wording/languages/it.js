import { startsWithVowel, words } from "../words.js";

const NO_ARTICLE =
  /^(Andorra|Aruba|Barbados|Capo Verde|Cipro|Cuba|Gibilterra|Haiti|Hong Kong|Macao|Malta|Mauritius|Monaco|Panam[aá]|Portorico|San|Sant\w*|Saint|Singapore|Taiwan|Trinidad)(?!\p{L})/u;
const FEMININE_PLURAL =
  /^(Isole|Alpi|Azzorre|Bahamas|Baleari|Canarie|Cicladi|Cinque|Comore|Dolomiti|Eolie|Figi|Filippine|Hawaii|Highlands|Maldive|Marche|Seychelles)\b/;
const MASCULINE_IN_A =
  /^(Angola|Botswana|Canada|Costa Rica|Ghana|Guatemala|Kenya|Nicaragua|Ruanda|Sudafrica|Uganda|Venezuela)\b/;
const ISLANDS_WITH_ARTICLE = /^(Sicilia|Sardegna|Corsica|Isola)\b/;

const WITH_ARTICLE = {
  da: {
    il: "dal",
    lo: "dallo",
    la: "dalla",
    "l'": "dall'",
    i: "dai",
    gli: "dagli",
    le: "dalle",
  },
  // The singular drops its article: "in Giappone", but "negli Stati Uniti".
  in: { i: "nei", gli: "negli", le: "alle" },
};

function articleOf({ name, kind, isArea }) {
  if (!isArea) return null;
  if (FEMININE_PLURAL.test(name)) return "le";
  if (/^(Stati|Emirati)\b/.test(name)) return "gli";
  if (/^(Paesi|Caraibi)\b/.test(name)) return "i";
  if (kind === "island" && !ISLANDS_WITH_ARTICLE.test(name)) return null;
  if (NO_ARTICLE.test(name) || name === "Israele") return null;
  if (startsWithVowel(name)) return "l'";
  if (/^\S+a( |$)/.test(name) && !MASCULINE_IN_A.test(name)) return "la";
  return /^(S[^aeiou]|[ZY])/.test(name) ? "lo" : "il";
}

const before = (word, name) =>
  word.endsWith("'") ? word + name : `${word} ${name}`;

function at(place) {
  const { name } = place;
  if (/^(Regno|Lazio)\b/.test(name)) return `nel ${name}`;
  if (name.startsWith("Il ")) return `al ${name.slice(3)}`;
  const article = articleOf(place);
  if (article || name === "Israele") {
    return `${WITH_ARTICLE.in[article] ?? "in"} ${name}`;
  }
  return `${name.startsWith("A") ? "ad" : "a"} ${name}`;
}

function towards(place) {
  const article = articleOf(place);
  return `per ${article ? before(article, place.name) : place.name}`;
}

const from = (place) =>
  before(WITH_ARTICLE.da[articleOf(place)] ?? "da", place.name).replace(
    /^da Il /,
    "dal ",
  );

const date = ({ day, month, year }) =>
  words(day === 1 ? "1º" : day, month, year);

// "Otto" and "undici" begin with a vowel: "dall'8 all'11".
const dated = (word, elided, day) =>
  before([8, 11].includes(day.day) ? elided : word, date(day));

export default {
  nouns: {
    flight: "voli",
    directFlight: "voli diretti",
    hotel: "hotel",
    tour: "tour",
    transfer: "transfer",
    train: "treni",
    bus: "autobus",
    car: "auto a noleggio",
    esim: "eSIM",
    insurance: "assicurazioni di viaggio",
    luggage: "depositi bagagli",
  },
  titles: {
    esim: "eSIM",
    car: "Noleggio auto",
    insurance: "Assicurazione di viaggio",
    luggage: "Deposito bagagli",
  },
  place: {
    in: at,
    for: towards,
    to: towards,
    from,
    route: (start, end) =>
      `${from(start)} ${articleOf(end) ? towards(end) : at(end)}`,
  },
  when: {
    date: (day) => dated("il", "l'", day),
    on: (day) => `per ${day.weekday} ${date(day)}`,
    range: (first, last) =>
      `${dated("dal", "dall'", first)} ${dated("al", "all'", last)}`,
    month: ({ month, year }) => words("per", month, year),
    nights: (count) => (count === 1 ? "per una notte" : `per ${count} notti`),
    same: "per le stesse date",
  },
  party: (count) => `per ${count} persone`,
  cheapestFirst: "dal prezzo più basso",
  lead: {
    priced: (items, and) => `Ho trovato ${and(items)}`,
    more: (items, and) => `Ecco altre proposte di ${and(items)}`,
    search: (items, and) => `Ecco una ricerca di ${and(items)}`,
    alsoSearch: (items, and) => `C'è anche una ricerca di ${and(items)}`,
    waiting: (items, and) => `Posso cercare ${and(items)}`,
  },
  outcome: {
    searchOnly: (nouns, and) =>
      `Qui non ho prezzi di ${and(nouns)}: li trovi sul sito del partner.`,
    failed: (nouns, and) =>
      `Al momento non riesco ad avere prezzi di ${and(nouns)}: li trovi sul sito del partner.`,
    noResults: (nouns, and) =>
      `Non ho trovato prezzi per questi ${and(nouns)}, ma il sito del partner potrebbe averne.`,
    noMore: (nouns, and) =>
      `Non ho altre proposte di ${and(nouns)}: l'elenco completo è sul sito del partner.`,
    broken: (nouns, and) => `Al momento non riesco a cercare ${and(nouns)}.`,
  },
  note: {
    sample: "Questi prezzi sono dati di esempio, non offerte reali.",
    nearbyDate: "Controlla le date: ho incluso tariffe di giorni vicini.",
    chooseDate: (partners) => `La data va inserita su ${partners}.`,
    insurance:
      "Non posso dare consigli sulle coperture: leggi le condizioni prima di acquistare.",
  },
  problem: {
    pastDate: (day) =>
      day ? `${day} è già passato.` : "Quella data è già passata.",
    invalidDate: () => "Quella data non esiste nel calendario.",
    tooFarAhead: (day) =>
      `È ancora presto per cercare ${day ?? "quella data"}.`,
    endBeforeStart: () => "La data finale deve venire dopo quella iniziale.",
    samePlace: () => "Partenza e arrivo sono lo stesso luogo.",
    unknownPlace: (name) => `Non conosco un luogo chiamato “${name}”.`,
    noAirport: (name) => `Non so quale aeroporto usare per “${name}”.`,
    partyTooLarge: () => "Siete più persone di quante ne consenta una ricerca.",
  },
  ask: {
    origin: "da dove parti",
    destination: "dove vuoi andare",
    country: "per quale paese ti serve",
    date: "in che giorno",
    dates: "per quali date",
    nights: "quante notti ti fermi",
    returnDate: "quando torni",
    endDate: "fino a quando ti serve",
  },
  question: (text) => `${text}?`,
  price: { estimate: "stima", live: "prezzo in tempo reale", from: "da" },
  cheapest: {
    among: (noun, offer) => `Tra questi ${noun}, il più economico è ${offer}.`,
    none: "Non ho ancora prezzi da confrontare. Chiedimi voli, hotel o tour, oppure apri una scheda per vedere i prezzi del partner.",
  },
  intent: {
    greeting:
      "Ciao! Dimmi dove vuoi andare. Per esempio: “voli da Roma a Lisbona il 12 maggio”.",
    thanks: "Figurati. Buon viaggio!",
    offTopic:
      "Mi dispiace, posso aiutarti solo con i viaggi. Prova con “un hotel a Parigi questo weekend”.",
    travelTalk:
      "Posso cercare voli, hotel, tour, transfer, treni, autobus, auto a noleggio, eSIM, assicurazioni e depositi bagagli. Cosa ti serve, e dove?",
    unknownLanguage:
      "Scusa, non ho capito. Conosco italiano, inglese, spagnolo, francese e tedesco.",
  },
};
