const travel = {
  category: {
    flight:
      "flug, flüge, fluege, fliegen, flugzeug, flugticket, flugtickets, hinflug, rückflug, direktflug, direktflüge",
    hotel:
      "hotelzimmer, unterkunft, unterkünfte, übernachtung, übernachten, ferienwohnung, pension, jugendherberge, doppelzimmer, einzelzimmer",
    tour: "touren, ausflug, ausflüge, führung, führungen, stadtführung, stadtrundfahrt, sehenswürdigkeiten",
    transfer: "transfer, flughafentransfer, shuttle",
    train:
      "zug, züge, bahn, ice, zugticket, zugtickets, bahnticket, zugverbindung, nachtzug",
    bus: "busse, fernbus, reisebus, busticket, bustickets",
    car: "mietwagen, mietauto, leihwagen, autovermietung",
    esim: "sim karte, datentarif, datenpaket, datenvolumen, mobile daten",
    insurance:
      "reiseversicherung, reiserücktrittsversicherung, auslandskrankenversicherung, reisekrankenversicherung",
    luggage: "gepäckaufbewahrung, schließfach, schließfächer",
  },
  thing: {
    hotel: "zimmer, wohnung, schlafen",
    tour: "aktivitäten, unternehmen, besichtigen",
    car: "auto, wagen",
    insurance: "versicherung",
    luggage: "gepäck, koffer, rucksack, taschen",
  },
  rents: "mieten, leihen, ausleihen",
  stores: "aufbewahren, lassen, abgeben, lagern, abstellen",
  books: "buchen, buche, reservieren, reserviere",
  subject: "museum, museen, wein, bootsfahrt",
  travel: "reise, reisen, urlaub, ferien, ausland, hin und zurück",
  unsearchable: "fähre, visum, reisepass",
  otherTask:
    "erinnere, erinnerung, wecker, spiele, spiel, lied, film, übersetze, gedicht, witz, rezept",
  otherTopic:
    "wetter, regnet, restaurant, tisch, bank, konto, nachrichten, musik, licht, verkehr, wie spät, hauptstadt",
  preference: "ja, preis, kostet, frühstück",
};

const grammar = {
  from: "von, vom, ab, aus",
  to: "nach, zum, zur, bis",
  in: "in, im, auf, am, an",
  near: "bei, nahe, in der nähe (von|vom|des)",
  via: "über",
  here: "(bin|sind|wohne) in",
  leave: "abfahrt, abflug",
  go: "fahren, fahre, fährt, komme, besuchen",
  for: "für, fuer",
  on: "am",
  at: "gegen",
  between: "zwischen",
  return: "zurück, rückfahrt, rückreise, abreise",
  until: "bis, bis zum",
  article: "der, die, das, den, dem, ein, eine, einen, einem, einer",
  dayArticle: "am, vom, zum, den, dem, bis zum",
  one: "ein, eine, einen, einem, einer",
  own: "mein, meine, meinen, meinem, meiner, unser, unsere",
  and: "und, auch, sowie",
  or: "oder",
  with: "mit",
  then: "dann, danach",
  also: "und, auch",
  not: "nicht, kein, keinen, keine, ohne, statt, anstatt",
  no: "nein",
  correction: "nein warte, ich meine, sorry, doch",
  instead: "lieber, stattdessen, (wie wäre es|was ist) mit",
  spot: {
    airport: "flughafen",
    other: "bahnhof, hauptbahnhof, hbf, zentrum, innenstadt, stadt, hier",
  },
  filler: `ich, wir, mir, mich, uns, möchte, möchten, will, brauche, brauchen, suche, suchen, such, finde, zeig, zeige, bitte, gibt, es,
    wann, wo, wie, was, kann, man, ist, zu`,
  greeting: "hallo, guten (tag|morgen|abend), servus, moin",
  thanks: "danke, vielen dank, tschüss",
  number:
    "eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn".split(
      " ",
    ),
  ordinal:
    `ers zwei drit vier fünf sechs sieb ach neun zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn
    zwanzigs einundzwanzigs zweiundzwanzigs dreiundzwanzigs vierundzwanzigs fünfundzwanzigs sechsundzwanzigs siebenundzwanzigs
    achtundzwanzigs neunundzwanzigs dreißigs einunddreißigs`
      .split(/\s+/)
      .map((stem) => `${stem}(te|ten)`),
  month:
    "januar februar märz april mai juni juli august september oktober november dezember".split(
      " ",
    ),
  weekday: "montag dienstag mittwoch donnerstag freitag samstag sonntag".split(
    " ",
  ),
  daysAhead: {
    "-1": "gestern",
    0: "heute, heute morgen",
    1: "morgen",
    2: "übermorgen",
  },
  holiday: {
    "12-24": "heiligabend",
    "12-25": "weihnachten",
    "12-31": "silvester",
    "easter+0": "ostern",
  },
  this: "diese, diesen, dieses, diesem",
  next: "nächste, nächsten, nächstes, nächster, kommenden",
  weekend: "wochenende",
  unit: {
    night: "nacht, nächte",
    day: "tag, tage, tagen",
    week: "woche, wochen",
    month: "monat, monate",
  },
  within: "in",
  later: "später",
  earlier: "früher",
  more: "mehr, länger",
  oclock: "uhr",
  daypart: "morgens, abends, früh, abend",
  measure: "sterne, stunden, minuten",
  currency: { USD: "dollar", GBP: "pfund", CHF: "franken" },
  people: "person, personen, leute, reisende",
  adult: "erwachsene, erwachsener, erwachsenen",
  child: ["kind, baby, sohn, tochter", "kinder, kindern"],
  companion: [
    "frau, mann, freund, freundin, partner",
    "eltern, freunde, freunden",
  ],
  group: "wir sind, gruppe, familie",
  total: ["allein, alleine", "zu zweit", "zu dritt", "zu viert"],
  ticket: "ticket, tickets, fahrkarte, fahrkarten, plätze",
  room: "zimmer",
  years: "jahre, jahren",
  direct:
    "direkt, direkte, direktflug, direktflüge, ohne (umsteigen|zwischenstopp)",
  cheapest: "(günstig|billig)(|e|er|en|es|ere|ste|sten)",
  whichCheapest: "(welcher|welches|welche|was) ist am (günstigsten|billigsten)",
  showMore: "(zeig|zeige) (mir|) mehr, mehr (anzeigen|ergebnisse), weitere",
  wayBack: "rückweg, (der|den) rückflug, die (rückfahrt|rückreise)",
  oneWay: "nur hin, nur hinflug, einfache fahrt",
};

export default {
  code: "de",
  wordList: "german",
  cardinalDays: true,
  phrases: [travel, grammar],
  questions: {
    origin: "von wo, woher, ab wo, von welcher",
    destination: "wohin, wo, reiseziel",
    startDate: "wann, welchem tag, welches datum",
    endDate: "bis wann, zurück",
    nights: "wie viele nächte",
    travellers: "wie viele",
  },
};
