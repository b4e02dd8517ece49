import travel from "./en-travel.js";

const UNITS = "one two three four five six seven eight nine".split(" ");
const ORDINAL_UNITS =
  "first second third fourth fifth sixth seventh eighth ninth".split(" ");

const grammar = {
  from: `from, form, frm, out of, outta, origin, (departure|origin|starting|departing) (city|location|point|station|airport|site),
    (pick|picking|collect) (me|us) (up|) (at|in|from), (starting|start|originating|boarding) (out|off|) (in|at)`,
  to: `to, into, toward, towards, destination, destination (city|of), bound for, (leave|leaving|leaves|depart|departing|departs|heading|headed) for,
    (drop|dropping) (me|us) (off|) (at|in)`,
  in: "in, at, inside, within, on, during, across, throughout, location, city of, to visit (in|around|near)",
  near: "near, nearby, around, close to, next to, by, outside, not far from, walking distance (to|of|from)",
  via: "via, (stopover|stop|layover|stopping|connecting|changing|stops) (in|at|through)",
  here: "(i am|i'm|im|we are|we're) (currently|now|) (in|at), (live|living|based) in, my (house|home) is in",
  leave:
    "leave, leaves, leaving, depart, departs, departing, departure, setting off, set off",
  arrive: "arrive, arrives, arriving, arrival, reach, reaching, land, landing",
  go: "go, goes, going, visit, visiting, head, heading, headed, get, getting, take (me|us), bring (me|us)",
  for: "for",
  of: "of",
  on: "on",
  at: "at, around, by, after, before, about",
  between: "between",
  start: `start, starts, starting, begin, beginning, check in, checkin, checking in, outbound,
    (pick|picking|picked) (it|the car|) up, pickup`,
  return: `return, returns, returning, returned, back, (come|coming|get|head) home, check out, checkout,
    checking out, (drop|dropping) (it|the car|) off, dropoff, end, ends, ending, inbound`,
  until: "until, till, til, untill, through, thru, up to, upto",
  article: "the, a, an, some",
  dayArticle: "the",
  one: "a, an",
  own: "my, our, his, her, their",
  and: "and, plus, as well as, along with, also",
  or: "or",
  with: "with, including",
  then: "then, after that, afterwards, from there, onward, onwards",
  also: "and, also, too, as well, plus, add",
  not: "not, don't, dont, won't, can't, cannot, never, without, instead of, rather than, avoid, hate, forget, skip, except",
  no: "no",
  correction: `no wait, wait, actually, i mean, i meant, sorry, make (it|that), scratch that, or rather,
    no no, changed my mind, correction`,
  instead:
    "instead, (what|how) about, change (it|that|) to, switch to, make (it|that), try, rather",
  copula:
    "is, are, will be, would be, be, should be, must be, date, day of, dates",
  hedge: "just, only, about, around",
  spot: {
    airport: "airport, airports, international airport, terminal",
    other: `(train|bus|railway|rail|coach|central|main|) (station|stations), bus stop, port, harbour, cruise terminal,
      (city|town|) (centre|center), downtown, old town, town, city, central, home, work, office, here, there,
      beach, island, region`,
  },
  airline: "air, airline, airlines, airways",
  filler: `(want|wants|wanted|need|needs|like|love|have|has|able|wish|plan|planning|hoping|hope|trying|looking|how|me|you|possible) to,
    may (i|we|be|have|need|want|not), i may, i, i'm, im, i'd, id, i'll, i've, we, me, us, you, it, its, that, them, they, one of,
    (which|that|this|another|any) one, can, could, would, will, should, do, does, did, have, has, had, was, want, need, like,
    please, find, show, search, look, looking, see, give, tell, help, make, take, buy, purchase, order, call, check, come, meet,
    use, know, let's, what, what's, when, where, which, how, but, so, if, as, now, soon, asap, right now, somewhere,
    anywhere, something, someone, list, interested, mind, time, times, schedule, total, be there, up, out, off, all, both`,
  quality: `round trip, roundtrip, return, (first|second|1st|2nd|business|economy) class, extra, flexible, refundable,
    single, double, twin, good, best, young, small, little, old, other, cheap, new`,
  greeting: `hi, hello, hey, hiya, howdy, good (morning|afternoon|evening), what can you do, who are you, how are you,
    how does this work`,
  thanks:
    "thanks, thank you, thx, cheers, bye, goodbye, that's all, that is all, that will be all",
};

const time = {
  number: [
    ...UNITS,
    ..."ten eleven twelve thirteen fourteen fifteen sixteen".split(" "),
    ..."seventeen eighteen nineteen twenty".split(" "),
    ...UNITS.map((unit) => `twenty ${unit}`),
    "thirty",
    "thirty one",
  ],
  ordinal: [
    ...ORDINAL_UNITS,
    ..."tenth eleventh twelfth thirteenth fourteenth fifteenth".split(" "),
    ..."sixteenth seventeenth eighteenth nineteenth twentieth".split(" "),
    ...ORDINAL_UNITS.map((unit) => `twenty ${unit}`),
    "thirtieth",
    "thirty first",
  ],
  magnitude: "hundred, thousand, k, grand",
  month: [
    "january, jan",
    "february, feb",
    "march, mar",
    "april, apr",
    "may",
    "june, jun",
    "july, jul",
    "august, aug",
    "september, sep, sept",
    "october, oct",
    "november, nov",
    "december, dec",
  ],
  partOfMonth: "early, mid, late, (end|beginning|start|middle) of",
  weekday: [
    "monday, mon",
    "tuesday, tue, tues",
    "wednesday, wed, weds",
    "thursday, thu, thur, thurs",
    "friday, fri",
    "saturday, sat",
    "sunday, (on|this|next) sun",
  ],
  daysAhead: {
    "-1": "yesterday, last night",
    0: "today, tonight, tonite, this (morning|afternoon|evening), later today",
    1: "tomorrow, tmrw, tomorow",
    2: "day after tomorrow",
  },
  monthsAhead: { 0: "the month" },
  holiday: {
    "01-01": "new year's day, new years day",
    "02-14": "(valentine's|valentines) (day|)",
    "03-17": "(st|saint) (patrick's|patricks) day",
    "05-25/1": "memorial day",
    "09-01/1": "labor day",
    "10-31": "halloween",
    "11-22/4": "thanksgiving",
    "12-24": "christmas eve",
    "12-25": "christmas, christmas day, xmas",
    "12-26": "boxing day",
    "12-31": "new (year|year's|years) (eve|), nye",
    "easter-2": "good friday",
    "easter+0": "easter, easter sunday",
    "easter+1": "easter monday",
  },
  this: "this, this coming, coming, upcoming, current",
  next: "next, following",
  unit: {
    night: "night, nights",
    day: "day, days",
    week: "week, weeks",
    fortnight: "fortnight",
    month: "month, months",
  },
  within: "in",
  fromNow: "from (now|today)",
  later: "later, after, postpone (it|), push (it|) back, delay (it|)",
  earlier: "earlier, before, sooner",
  shift: {
    1: "the (next|following) day, the day after",
    "-1": "the (previous day|day before)",
  },
  more: "more, extra, another, additional, longer",
  fewer: "less, fewer, shorter",
  oclock: "am, pm, o clock, oclock, (thirty|fifteen|forty five) (am|pm)",
  pastHour: "(half|quarter) past, quarter to",
  daypart: "morning, afternoon, evening, at night",
  time: "noon, midday, midnight",
  measure:
    "star, stars, minute, minutes, mins, hour, hours, mile, miles, stop, stops, seater, door, percent",
  currency: {
    USD: "dollar, dollars, bucks, (us|american) dollars",
    GBP: "pounds, quid, sterling",
    CHF: "(swiss|) francs",
    CAD: "canadian dollars",
    AUD: "australian dollars",
  },
};

const party = {
  people:
    "people, person, persons, ppl, pax, (passenger|guest|traveller|traveler|rider)(s|), of us",
  adult: "adult, adults, grown ups, grownups, senior, seniors, students",
  child: [
    "child, kid, baby, infant, toddler, son, daughter, boy, girl, teenager",
    "children, kids, babies, infants, toddlers, sons, daughters, boys, girls, teenagers, teens, twins",
  ],
  companion: [
    `wife, husband, partner, girlfriend, boyfriend, spouse, fiance, fiancee, friend, colleague, coworker,
      mum, mom, mother, dad, father, sister, brother, cousin`,
    "parents, friends, colleagues, others",
  ],
  self: "me and, and (i|me|myself), myself, for me, plus me",
  group:
    "(traveling|travelling) in, group, party, family, we are, we're, we will be, we'll be, number of (people|passengers|guests|travellers|travelers) is",
  total: [
    "just (me|myself), only me, alone, solo, by myself, on my own",
    "for a couple, both of us",
  ],
  number: { 2: "a couple of, a pair of" },
  ticket: "(adult|) (ticket|tickets), seat, seats",
  room: "room, rooms, (double|single|twin|family) rooms",
  aged: "aged, age, ages",
  years: "(year|years|yr|yrs) (old|olds), years",
};

const wishes = {
  direct:
    "direct, directly, no (stops|layovers|stopovers|changes|connections), without (stops|stopping|a stop|layovers|a layover|changing|changes)",
  anyStops: "with stops, stops are (ok|fine), any number of stops",
  cheapest:
    "cheap, cheaper, cheapest, less expensive, least expensive, (lowest|lower|best) (price|fare|cost), inexpensive, affordable, too expensive",
  whichCheapest:
    "(which|what) (one|of these|of them|of those|) (is|'s|was|one's) (the|) (cheapest|cheaper|least expensive|best price), which (one|) costs (less|least|the least)",
  showMore: `(show|see|give|load) (me|us|) (some|) more, more (options|results|please), any (more|others), anything else, what else,
    something else, other (options|ones|choices), next (three|ones|page)`,
  wayBack:
    "way back, the return (trip|journey|leg), (trip|journey) (back|home), way home, other (way|direction), reverse, and back again",
  oneWay: "one way, oneway, no return",
};

export default {
  code: "en",
  wordList: "english",
  cardinalDays: false,
  phrases: [travel, grammar, time, party, wishes],
  questions: {
    origin: `from, origin, (departure|departing|starting) (city|location|station|airport|point), city (of|for your) departure,
      where (will|do|would|are) you (be|like to|want to|plan to|planning to|) (leave|leaving|depart|departing|start|starting)`,
    destination: `destination, where to, to where, (going|flying|traveling|travelling|headed|heading) to, visit, visiting,
      where (will|do|would|are) you (be|like to|want to|need to|plan to|planning to|wish to|) (go|going|headed|heading|travel|traveling|travelling)`,
    startDate: `when, (what|which) (day|date|dates), check in, checking in, (departure|start|pickup|pick up) (date|day),
      (what|which) (day|date) (do|will|would|are) you (be|like to|want to|plan to|) (leave|leaving|depart|departing|pick)`,
    endDate: `(until|till) (when|what|which), return, returning, (come|coming|be|fly) back, check out, checkout, checking out,
      drop off, last day, end date, how long,
      (when|what day|what date|which day|which date) (do|will|would|are) you (be|like to|want to|plan to|plan on|) (return|returning|check out|checking out|come back|coming back|drop)`,
    nights: "how many (nights|days)",
    rooms: "how many rooms",
    travellers: "how many, number of (people|tickets|passengers|guests|seats)",
  },
};
