import { startsWithVowel, words } from "../words.js";

const NO_ARTICLE =
  /^(Aruba|Bahreïn|Chypre|Cuba|Djibouti|Gibraltar|Haïti|Hawaï|Hong Kong|Israël|Macao|Madagascar|Malte|Maurice|Monaco|Oman|Porto Rico|Sainte?|Singapour|Taïwan|Trinité)(?!\p{L})/u;
const SINGULAR_IN_S =
  /^(Laos|Honduras|Texas|Kansas|Arkansas|Illinois|Pays (basque|de Galles))\b/;
const MASCULINE_IN_E =
  /^(Belize|Cambodge|Mexique|Mozambique|Royaume|Suriname|Zimbabwe)\b/;
const ISLANDS_WITH_ARTICLE = /^(Corse|Crète|Sardaigne|Sicile)\b/;

const AT = { le: "au ", la: "en ", "l'": "en ", les: "aux " };
const FROM = { le: "du ", la: "de ", "l'": "d'", les: "des " };

/** The article and the name that follows it. "Le Caire" carries its own: "au Caire". */
function split({ name, kind, isArea }) {
  const [, own, rest] = /^(Les?) (.+)/.exec(name) ?? [];
  if (own) return [own.toLowerCase(), rest];
  if (!isArea || NO_ARTICLE.test(name) || /^La /.test(name))
    return [null, name];
  const [head] = name.split(/[ -]/);
  if (/s$|^Fidji$/.test(head) && !SINGULAR_IN_S.test(name))
    return ["les", name];
  if (kind === "island" && !ISLANDS_WITH_ARTICLE.test(name))
    return [null, name];
  if (startsWithVowel(name)) return ["l'", name];
  return [head.endsWith("e") && !MASCULINE_IN_E.test(name) ? "la" : "le", name];
}

const of = (text) =>
  startsWithVowel(text) || text.startsWith("hôtel")
    ? `d'${text}`
    : `de ${text}`;

const after = (preposition) => (place) => {
  const [article, name] = split(place);
  return words(preposition, article, name).replace("l' ", "l'");
};

function at(place) {
  if (place.name === "Israël") return "en Israël";
  const [article, name] = split(place);
  return (AT[article] ?? "à ") + name;
}

function from(place) {
  const [article, name] = split(place);
  return article ? FROM[article] + name : of(name);
}

const date = ({ day, month, year }) =>
  words(day === 1 ? "1er" : day, month, year);
const some = (items) => items.map((item) => `des ${item}`);

export default {
  nouns: {
    flight: "vols",
    directFlight: "vols directs",
    hotel: "hôtels",
    tour: "visites",
    transfer: "transferts",
    train: "trains",
    bus: "bus",
    car: "voitures de location",
    esim: "eSIM",
    insurance: "assurances voyage",
    luggage: "consignes à bagages",
  },
  titles: {
    esim: "eSIM",
    car: "Location de voiture",
    insurance: "Assurance voyage",
    luggage: "Consigne à bagages",
  },
  place: {
    in: at,
    for: after("pour"),
    to: after("vers"),
    from: after("depuis"),
    route: (start, end) =>
      `${from(start)} ${end.isArea ? after("vers")(end) : at(end)}`,
  },
  when: {
    date: (day) => `le ${date(day)}`,
    on: (day) => `le ${day.weekday} ${date(day)}`,
    range: (first, last) => `du ${date(first)} au ${date(last)}`,
    month: ({ month, year }) => words("en", month, year),
    nights: (count) => (count === 1 ? "pour une nuit" : `pour ${count} nuits`),
    same: "aux mêmes dates",
  },
  party: (count) => `pour ${count} personnes`,
  cheapestFirst: "par prix croissant",
  lead: {
    priced: (items, and) => `Voici ${and(some(items))}`,
    more: (items, and) =>
      `Voici ${and(items.map((item) => `d'autres ${item}`))}`,
    search: (items, and) => `Voici une recherche ${and(items.map(of))}`,
    alsoSearch: (items, and) => `J'ajoute une recherche ${and(items.map(of))}`,
    waiting: (items, and) => `Je peux chercher ${and(some(items))}`,
  },
  outcome: {
    searchOnly: (nouns, and) =>
      `Je n'ai pas les prix ${and(some(nouns))} ici : ils sont sur le site du partenaire.`,
    failed: (nouns, and) =>
      `Je n'arrive pas à obtenir les prix ${and(some(nouns))} pour le moment : ils sont sur le site du partenaire.`,
    noResults: (nouns, and) =>
      `Je n'ai pas trouvé de prix pour ces ${and(nouns)}, mais le site du partenaire en a peut-être.`,
    noMore: (nouns, and) =>
      `Je n'ai pas d'autres ${and(nouns)} : la liste complète est sur le site du partenaire.`,
    broken: (nouns, and) =>
      `Je ne peux pas chercher ${and(nouns.map(of))} pour le moment.`,
  },
  note: {
    sample: "Ces prix sont des données d'exemple, pas de vraies offres.",
    nearbyDate: "Vérifiez les dates : j'ai inclus des tarifs de jours voisins.",
    chooseDate: (partners) => `La date est à saisir sur ${partners}.`,
    insurance:
      "Je ne peux pas vous conseiller sur les garanties : lisez les conditions avant d'acheter.",
  },
  problem: {
    pastDate: (day) =>
      day ? `${day} est déjà passé.` : "Cette date est déjà passée.",
    invalidDate: () => "Cette date n'existe pas dans le calendrier.",
    tooFarAhead: (day) =>
      `Il est trop tôt pour chercher ${day ?? "cette date"}.`,
    endBeforeStart: () => "La date de fin doit suivre la date de début.",
    samePlace: () => "Le départ et l'arrivée sont au même endroit.",
    unknownPlace: (name) => `Je ne connais pas de lieu nommé « ${name} ».`,
    noAirport: (name) =>
      `Je ne sais pas quel aéroport choisir pour « ${name} ».`,
    partyTooLarge: () => "C'est trop de personnes pour une seule recherche.",
  },
  ask: {
    origin: "d'où partez-vous",
    destination: "où allez-vous",
    country: "pour quel pays",
    date: "à quelle date",
    dates: "pour quelles dates",
    nights: "combien de nuits restez-vous",
    returnDate: "quand revenez-vous",
    endDate: "jusqu'à quelle date",
  },
  question: (text) => `${text} ?`,
  price: {
    estimate: "estimation",
    live: "prix en direct",
    from: "à partir de",
  },
  cheapest: {
    among: (noun, offer) =>
      `Parmi ces ${noun}, l'offre la moins chère est ${offer}.`,
    none: "Je n'ai pas encore de prix à comparer. Demandez des vols, des hôtels ou des visites, ou ouvrez une fiche pour voir les prix du partenaire.",
  },
  intent: {
    greeting:
      "Bonjour ! Dites-moi où vous allez. Par exemple : « vols de Paris à Lisbonne le 12 mai ».",
    thanks: "Avec plaisir. Bon voyage !",
    offTopic:
      "Désolé, je ne peux vous aider que pour les voyages. Essayez « un hôtel à Rome ce week-end ».",
    travelTalk:
      "Je peux chercher vols, hôtels, visites, transferts, trains, bus, voitures de location, eSIM, assurances et consignes. Que vous faut-il, et où ?",
    unknownLanguage:
      "Désolé, je n'ai pas compris. Je connais le français, l'anglais, l'italien, l'espagnol et l'allemand.",
  },
};
