import needs from "./it-needs.js";
import travel from "./it-travel.js";

const grammar = {
  from: "da, dal, dall, dalla, dallo, dalle, dai, dagli, (partenza|parto|partiamo|partendo) da",
  to: `a, ad, al, all, alla, allo, alle, ai, agli, per, verso, destinazione, direzione, fino a, (diretto|diretti|diretta) a,
    (andare|vado|andiamo|arrivare|viaggio|volare) in`,
  in: "a, ad, in, nel, nell, nella, nelle, nei, negli, sul, sull, sulla, presso, di, durante",
  near: "vicino, vicino (a|al|alla|all|allo|ai), nei pressi (di|del|della), dalle parti di, intorno a, zona",
  via: "via, scalo a, passando (per|da), cambio a",
  here: "(sono|siamo|mi trovo|ci troviamo|abito|vivo) (a|ad|in)",
  leave:
    "partenza, partire, parto, parte, parta, partiamo, partono, partano, partendo",
  arrive: "arrivo, arrivare, arriva, arrivi, arriviamo, raggiungere",
  go: `andare, vado, va, vada, andiamo, andrò, portami, portarmi, visitare, raggiungere,
    (andare|vado|andiamo|arrivare|viaggio) in`,
  for: "per",
  of: "di, d, del, dell, della, dello, dei, degli, delle",
  at: "alle, le, delle, dalle, ore",
  between: "tra, fra",
  start: "andata, check in, ritiro, a partire, inizio",
  return:
    "ritorno, rientro, torno, torniamo, tornare, tornando, ritornare, rientrare, rientrando, check out, riconsegna",
  until: "fino, fino (a|al|all|alla), sino (a|al)",
  article: "il, lo, la, l, i, gli, le, un, uno, una, qualche",
  dayArticle:
    "il, l, dal, dall, al, all, del, dell, fino (al|all), sino al, giorno",
  one: "un, uno, una",
  own: "(il|la|i|le|) (mio|mia|miei|mie|nostro|nostra|nostri|nostre)",
  and: "e, ed, più, anche, oltre a",
  or: "o, oppure",
  with: "con, col, insieme a",
  then: "poi, da lì, dopodiché",
  also: "e, anche, pure, inoltre, aggiungi",
  not: "non, senza, invece (di|del|dell|della|che), anziché, niente, evitare, lascia (stare|perdere)",
  no: "no",
  correction:
    "anzi, no aspetta, aspetta, cioè, scusa, volevo dire, intendevo, facciamo, o meglio, ho cambiato idea",
  therefore: "quindi, ma, meglio",
  instead:
    "invece, e se, che ne dici di, piuttosto, meglio, facciamo, prova, anzi, cambia (in|con)",
  copula: "sarà, sarebbe, data",
  hedge: "solo, soltanto, circa",
  spot: {
    airport: "aeroporto, aereoporto, terminal",
    other: `stazione, stazione (centrale|ferroviaria|dei treni|degli autobus), fermata (del bus|dell'autobus|), centro, centro (città|storico),
      città, (il|al|dal|del) porto, qui, qua, lì, casa, ufficio, lavoro, mare, spiaggia, isola`,
  },
  airline: "air, airlines, airways",
  introduces: "mi chiamo, il mio nome è, sono",
  wants: "vorrei, voglio, cerco, serve, bisogno, trovami, prenota, prenotare",
  filler: `vorrei, voglio, vorremmo, vogliamo, devo, dobbiamo, posso, puoi, potresti, mi, ci, me, ti, si, noi, serve, servono, servirebbe,
    ho, hai, ha, abbiamo, bisogno, cerca, cerco, cercami, cercando, cerchiamo, trova, trovami, trovare, mostra, mostrami, dimmi, dammi, fammi,
    vedere, compra, comprare, comprami, acquista, acquistare, chiama, chiamami, chiamare, prendere, prendi, fare, controlla, sapere,
    per (favore|piacere|cortesia), che, cosa, come, quando, dove, quale, quali, quanto, c'è, ci sono, sono, sto, ma, se, ora, adesso,
    subito, orario, orari, disponibile, disponibili, tutti, tutto, allora, dunque, su, ultimo`,
  quality:
    "andata e ritorno, (prima|seconda) classe, doppie, singole, matrimoniali, piccolo, piccoli, piccola, altri, singolo",
  greeting:
    "ciao, salve, buongiorno, buonasera, ehi, cosa (sai|puoi) fare, chi sei, come stai, aiuto",
  thanks: "grazie, grazie mille, ti ringrazio, arrivederci, basta così",
};

const time = {
  number:
    `uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici quindici sedici
    diciassette diciotto diciannove venti ventuno ventidue ventitré ventiquattro venticinque ventisei ventisette
    ventotto ventinove trenta trentuno`.split(/\s+/),
  ordinal: ["primo"],
  magnitude: "mila",
  month: [
    "gennaio, gen",
    "febbraio, feb",
    "marzo, mar",
    "aprile, apr",
    "maggio, mag",
    "giugno",
    "luglio, lug",
    "agosto, ago",
    "settembre, set, sett",
    "ottobre, ott",
    "novembre, nov",
    "dicembre, dic",
  ],
  weekOfMonth: ["prima", "seconda", "terza", "ultima"].map(
    (nth) => `${nth} settimana di`,
  ),
  partOfMonth: "inizio, metà, fine, primi di",
  weekday: "lunedì martedì mercoledì giovedì venerdì sabato domenica".split(
    " ",
  ),
  daysAhead: {
    "-1": "ieri",
    0: "oggi, stasera, stanotte, stamattina, stamani, questa (sera|notte|mattina), questo pomeriggio",
    1: "domani, domattina",
    2: "dopodomani, dopo domani",
  },
  holiday: {
    "01-06": "epifania, befana",
    "02-14": "san valentino",
    "08-15": "ferragosto",
    "10-31": "halloween",
    "11-01": "ognissanti",
    "12-08": "immacolata",
    "12-24": "vigilia di natale",
    "12-25": "natale",
    "12-26": "santo stefano",
    "12-31": "capodanno, san silvestro",
    "easter+0": "pasqua",
    "easter+1": "pasquetta, lunedì (di pasqua|dell'angelo)",
  },
  this: "questo, questa, quest",
  next: "prossimo, prossima, che viene",
  weekend: "fine settimana, finesettimana",
  unit: {
    night: "notte, notti",
    day: "giorno, giorni",
    week: "settimana, settimane",
    month: "mese, mesi",
  },
  within: "tra, fra",
  fromNow: "da (oggi|adesso|ora)",
  later: "dopo, più tardi, posticipa, rimanda, sposta",
  earlier: "prima, anticipa",
  shift: {
    1: "il giorno (dopo|seguente|successivo)",
    "-1": "il giorno (prima|precedente)",
  },
  more: "in più, altra, altro, altre",
  fewer: "in meno",
  oclock: "e (mezza|mezzo|un quarto), in punto",
  daypart: "mattina, mattino, pomeriggio, sera",
  time: "mezzogiorno, mezzanotte",
  measure: "stella, stelle, minuti, ore, chilometri, scali, porte",
  currency: {
    USD: "dollari, dollaro",
    GBP: "sterline",
    CHF: "franchi (svizzeri|)",
  },
};

const party = {
  people:
    "persona, persone, passeggero, passeggeri, ospiti, viaggiatori, di noi",
  adult: "adulto, adulti, adulta, adulte",
  child: [
    "bambino, bambina, bimbo, bimba, figlio, figlia, neonato, neonata",
    "bambini, bambine, bimbi, bimbe, figli, figlie, neonati, ragazzi, gemelli",
  ],
  companion: [
    `moglie, marito, compagno, compagna, ragazzo, ragazza, fidanzato, fidanzata, amico, amica, collega,
      madre, mamma, padre, papà, sorella, fratello`,
    "genitori, amici, amiche, colleghi",
  ],
  self: "io, me e, e (io|me), per me",
  group:
    "gruppo, famiglia, siamo, saremo, (siamo|saremo|andiamo|viaggiamo|partiamo) in",
  total: [
    "da (solo|sola), solo (io|per me)",
    "per una coppia, in coppia, in due",
    "in tre",
    "in quattro",
  ],
  number: { 2: "un paio (di|d)" },
  ticket: "biglietto, biglietti, posto, posti",
  room: "camera, camere, stanza, stanze",
  aged: "età",
  years: "anni, anno",
};

const wishes = {
  direct: "diretto, diretti, senza (scalo|scali|cambi|cambio)",
  anyStops: "(anche|) con (scalo|scali)",
  cheapest: `(più|) (economico|economica|economici|economiche|conveniente|convenienti), meno (caro|cara|cari|costoso),
    (costa|costi|costano|spendere) (di|) (meno|poco), poco costoso, troppo (caro|cari), prezzo più basso`,
  whichCheapest:
    "(qual|quale) (è|) (il|la|quello|quella) (più economico|più economica|meno caro|meno cara|più conveniente), quale costa (di|) meno",
  showMore: `(mostra|mostrami|fammi vedere|dammi) (di più|altro|altri|altre), mostrane altri, altri risultati, altre (opzioni|offerte|soluzioni),
    ce ne sono (altri|altre), c'è altro, qualcos'altro`,
  wayBack: "il ritorno, (viaggio|tratta) di ritorno, al contrario, per tornare",
  getThere: "arrivarci, come ci (arrivo|arriviamo|si arriva|vado)",
  oneWay: "(sola|solo) andata, senza ritorno",
};

export default {
  code: "it",
  wordList: "italian",
  cardinalDays: true,
  phrases: [travel, needs, grammar, time, party, wishes],
  questions: {
    origin: "da dove, da (quale|che), (città|stazione|aeroporto) di partenza",
    destination: "dove, destinazione, in (quale|che) città",
    startDate: "quando, (che|quale|quali) (giorno|data|date)",
    endDate:
      "fino a quando, ritorno, quando (torni|rientri|vuoi tornare|riparti), check out",
    nights: "quante notti, quanti giorni",
    rooms: "quante (camere|stanze)",
    travellers: "quanti, quante persone",
  },
};
