import { words } from "../words.js";

const ARTICLES = [
  [/^(Reino|Algarve|Caribe|Tirol)\b/, "el"],
  [/^(República|India|Toscana|Provenza|Costa (?!Rica|de Marfil))/, "la"],
  [/^(Países|Emiratos|Alpes|Dolomitas)\b/, "los"],
  [/^(Islas|Azores|Bahamas|Maldivas|Seychelles)\b/, "las"],
];
const CONTRACTIONS = { "a el": "al", "de el": "del" };

const after = (preposition) => (place) => {
  const article =
    place.isArea && ARTICLES.find(([names]) => names.test(place.name))?.[1];
  const lead = words(preposition, article);
  return `${CONTRACTIONS[lead] ?? lead} ${place.name}`;
};

const date = ({ day, month, year }) =>
  [day, month, year].filter(Boolean).join(" de ");

export default {
  nouns: {
    flight: "vuelos",
    directFlight: "vuelos directos",
    hotel: "hoteles",
    tour: "tours",
    transfer: "traslados",
    train: "trenes",
    bus: "autobuses",
    car: "coches de alquiler",
    esim: "eSIM",
    insurance: "seguros de viaje",
    luggage: "consignas de equipaje",
  },
  titles: {
    esim: "eSIM",
    car: "Alquiler de coches",
    insurance: "Seguro de viaje",
    luggage: "Consigna de equipaje",
  },
  place: {
    in: after("en"),
    for: after("para"),
    to: after("a"),
    from: after("desde"),
    route: (from, to) => `${after("de")(from)} ${after("a")(to)}`,
  },
  when: {
    date: (day) => `el ${date(day)}`,
    on: (day) => `para el ${day.weekday} ${date(day)}`,
    range: (first, last) => `del ${date(first)} al ${date(last)}`,
    month: ({ month, year }) => `para ${date({ month, year })}`,
    nights: (count) => (count === 1 ? "por una noche" : `por ${count} noches`),
    same: "para las mismas fechas",
  },
  party: (count) => `para ${count} personas`,
  cheapestFirst: "empezando por lo más barato",
  lead: {
    priced: (items, and) => `He encontrado ${and(items)}`,
    more: (items, and) => `Aquí tienes más ${and(items)}`,
    search: (items, and) => `Aquí tienes una búsqueda de ${and(items)}`,
    alsoSearch: (items, and) => `También tienes una búsqueda de ${and(items)}`,
    waiting: (items, and) => `Puedo buscar ${and(items)}`,
  },
  outcome: {
    searchOnly: (nouns, and) =>
      `Aquí no tengo precios de ${and(nouns)}; míralos en la web del socio.`,
    failed: (nouns, and) =>
      `Ahora mismo no consigo precios de ${and(nouns)}; míralos en la web del socio.`,
    noResults: (nouns, and) =>
      `No he encontrado precios para esos ${and(nouns)}, pero puede haberlos en la web del socio.`,
    noMore: (nouns, and) =>
      `No tengo más ${and(nouns)}; la lista completa está en la web del socio.`,
    broken: (nouns, and) => `Ahora mismo no puedo buscar ${and(nouns)}.`,
  },
  note: {
    sample: "Estos precios son datos de ejemplo, no ofertas reales.",
    nearbyDate: "Revisa las fechas: he incluido tarifas de días cercanos.",
    chooseDate: (partners) => `Tendrás que indicar la fecha en ${partners}.`,
    insurance:
      "No puedo aconsejarte sobre coberturas; lee las condiciones antes de comprar.",
  },
  problem: {
    pastDate: (day) => `${day ?? "Esa fecha"} ya ha pasado.`,
    invalidDate: () => "Esa fecha no existe en el calendario.",
    tooFarAhead: (day) => `Aún es pronto para buscar ${day ?? "esa fecha"}.`,
    endBeforeStart: () => "La fecha final debe ser posterior a la inicial.",
    samePlace: () => "El origen y el destino son el mismo lugar.",
    unknownPlace: (name) => `No conozco ningún lugar llamado «${name}».`,
    noAirport: (name) => `No sé qué aeropuerto usar para «${name}».`,
    partyTooLarge: () => "Son más personas de las que admite una búsqueda.",
  },
  ask: {
    origin: "desde dónde sales",
    destination: "adónde vas",
    country: "para qué país es",
    date: "qué día quieres ir",
    dates: "para qué fechas",
    nights: "cuántas noches te quedas",
    returnDate: "cuándo vuelves",
    endDate: "hasta cuándo lo necesitas",
  },
  question: (text) => `¿${text}?`,
  price: {
    estimate: "estimación",
    live: "precio en tiempo real",
    from: "desde",
  },
  cheapest: {
    among: (noun, offer) => `De estos ${noun}, el más barato es ${offer}.`,
    none: "Aún no tengo precios que comparar. Pídeme vuelos, hoteles o tours, o abre una tarjeta para ver los precios del socio.",
  },
  intent: {
    greeting:
      "¡Hola! Dime adónde vas. Por ejemplo: «vuelos de Madrid a Lisboa el 12 de mayo».",
    thanks: "De nada. ¡Buen viaje!",
    offTopic:
      "Lo siento, solo puedo ayudarte con viajes. Prueba con «un hotel en París este fin de semana».",
    travelTalk:
      "Puedo buscar vuelos, hoteles, tours, traslados, trenes, autobuses, coches de alquiler, eSIM, seguros y consignas. ¿Qué necesitas y dónde?",
    unknownLanguage:
      "Perdona, no te he entendido. Sé español, inglés, italiano, francés y alemán.",
  },
};
