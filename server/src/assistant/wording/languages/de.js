import { words } from "../words.js";

const PLURAL_ISLANDS =
  /^(Azoren|Bahamas|Balearen|Kanaren|Komoren|Kykladen|Malediven|Philippinen|Seychellen)\b|inseln\b/i;

// Names with an article, and its accusative and dative.
const ARTICLES = [
  [/^Vereinigtes /, "das", "dem"],
  [/^(Vereinigte|Niederlande|Alpen|Dolomiten|USA)\b/, "die", "den"],
  [PLURAL_ISLANDS, "die", "den"],
  [
    /^(Algarve|Bretagne|Karibik|Lombardei|Mongolei|Normandie|Provence|Schweiz|Slowakei|Toskana|Türkei|Ukraine)\b|Republik\b|küste\b/,
    "die",
    "der",
  ],
  [
    /^(Irak|Iran|Jemen|Kosovo|Libanon|Oman|Schwarzwald|Senegal|Sudan|Tschad)\b/,
    "den",
    "dem",
  ],
];
const CONTRACTIONS = { "in das": "ins", "in dem": "im", "von dem": "vom" };

function declined(name, article) {
  const adjectives = name.replace(
    /\b(Vereinigte|\p{L}+ische)s?(?= )/gu,
    ["das", "die"].includes(article) && /Königreich|Republik/.test(name)
      ? "$1"
      : "$1n",
  );
  return article === "den"
    ? adjectives.replace(/Niederlande|Emirate/, "$&n")
    : adjectives;
}

/** `prepositions(place)` gives the one for a bare name, then the one that goes before an article. */
const after = (grammaticalCase, prepositions) => (place) => {
  const [bare, beforeArticle = bare] = prepositions(place);
  const forms =
    place.isArea && ARTICLES.find(([names]) => names.test(place.name));
  if (!forms) return `${bare} ${place.name}`;
  const article = forms[grammaticalCase === "accusative" ? 1 : 2];
  const lead = `${beforeArticle} ${article}`;
  return `${CONTRACTIONS[lead] ?? lead} ${declined(place.name, article)}`;
};

function inOrOn({ name, kind }) {
  if (kind === "island" || PLURAL_ISLANDS.test(name)) return "auf";
  return kind === "region" && /küste|Algarve/.test(name) ? "an" : "in";
}

const to = after("accusative", (place) => ["nach", inOrOn(place)]);
const from = after("dative", () => ["von"]);

const date = ({ day, month, year }) => words(`${day}.`, month, year);

export default {
  nouns: {
    flight: "Flüge",
    directFlight: "Direktflüge",
    hotel: "Hotels",
    tour: "Touren",
    transfer: "Transfers",
    train: "Züge",
    bus: "Busse",
    car: "Mietwagen",
    esim: "eSIMs",
    insurance: "Reiseversicherungen",
    luggage: "Gepäckaufbewahrung",
  },
  titles: { esim: "eSIM", insurance: "Reiseversicherung" },
  place: {
    in: after("dative", (place) => [inOrOn(place)]),
    for: after("accusative", () => ["für"]),
    to,
    from,
    route: (start, end) => `${from(start)} ${to(end)}`,
  },
  when: {
    date: (day) => `der ${date(day)}`,
    on: (day) => `am ${day.weekday}, dem ${date(day)}`,
    range: (first, last) => `vom ${date(first)} bis ${date(last)}`,
    month: ({ month, year }) => words("im", month, year),
    nights: (count) => (count === 1 ? "für eine Nacht" : `für ${count} Nächte`),
    same: "im selben Zeitraum",
  },
  party: (count) => `für ${count} Personen`,
  cheapestFirst: "die günstigsten zuerst",
  lead: {
    priced: (items, and) => `Hier sind ${and(items)}`,
    more: (items, and) => `Hier sind weitere ${and(items)}`,
    search: (items, and) => `Hier ist eine Suche für ${and(items)}`,
    alsoSearch: (items, and) => `Dazu gibt es eine Suche für ${and(items)}`,
    waiting: (items, and) => `Gern suche ich ${and(items)}`,
  },
  outcome: {
    searchOnly: (nouns, and) =>
      `Preise für ${and(nouns)} habe ich hier nicht, du findest sie beim Partner.`,
    failed: (nouns, and) =>
      `Preise für ${and(nouns)} bekomme ich gerade nicht, du findest sie beim Partner.`,
    noResults: (nouns, and) =>
      `Für diese ${and(nouns)} habe ich keine Preise gefunden, vielleicht hat der Partner welche.`,
    noMore: (nouns, and) =>
      `Mehr ${and(nouns)} habe ich nicht, die ganze Liste findest du beim Partner.`,
    broken: (nouns, and) => `${and(nouns)} kann ich gerade nicht suchen.`,
  },
  note: {
    sample: "Diese Preise sind Beispieldaten, keine echten Angebote.",
    nearbyDate:
      "Achte auf das Datum: Ich zeige auch Preise für benachbarte Tage.",
    chooseDate: (partners) => `Das Datum gibst du bei ${partners} ein.`,
    insurance:
      "Zum Versicherungsschutz kann ich nicht beraten, lies also vor dem Kauf die Bedingungen.",
  },
  problem: {
    pastDate: (day) => `${day ?? "Dieses Datum"} ist schon vorbei.`,
    invalidDate: () => "Dieses Datum gibt es nicht.",
    tooFarAhead: (day) =>
      `${day ?? "Dieses Datum"} liegt zu weit in der Zukunft.`,
    endBeforeStart: () => "Das Ende muss nach dem Beginn liegen.",
    samePlace: () => "Start und Ziel sind derselbe Ort.",
    unknownPlace: (name) => `Einen Ort namens „${name}“ kenne ich nicht.`,
    noAirport: (name) =>
      `Ich weiß nicht, welcher Flughafen zu „${name}“ passt.`,
    partyTooLarge: () => "Das sind zu viele Personen für eine Suche.",
  },
  ask: {
    origin: "wo startest du",
    destination: "wohin geht die Reise",
    country: "um welches Land geht es",
    date: "an welchem Tag",
    dates: "um welchen Zeitraum geht es",
    nights: "wie viele Nächte bleibst du",
    returnDate: "wann geht es zurück",
    endDate: "bis wann soll es gehen",
  },
  question: (text) => `${text}?`,
  price: { estimate: "Schätzung", live: "aktueller Preis", from: "ab" },
  cheapest: {
    among: (noun, offer) => `Das günstigste Angebot für ${noun} ist ${offer}.`,
    none: "Ich habe noch keine Preise zum Vergleichen. Frag nach Flügen, Hotels oder Touren, oder öffne eine Karte, um die Preise des Partners zu sehen.",
  },
  intent: {
    greeting:
      "Hallo! Sag mir, wohin es geht. Zum Beispiel: „Flüge von Berlin nach Lissabon am 12. Mai“.",
    thanks: "Gern geschehen. Gute Reise!",
    offTopic:
      "Tut mir leid, ich helfe nur bei Reisen. Versuch es mit „ein Hotel in Paris dieses Wochenende“.",
    travelTalk:
      "Ich suche Flüge, Hotels, Touren, Transfers, Züge, Busse, Mietwagen, eSIMs, Versicherungen und Gepäckaufbewahrung. Was brauchst du, und wo?",
    unknownLanguage:
      "Das habe ich leider nicht verstanden. Ich kann Deutsch, Englisch, Italienisch, Spanisch und Französisch.",
  },
};
