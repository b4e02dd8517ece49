// Words that every language uses as they are. They cast no vote on the language.
export default {
  category: {
    flight: `ryanair, easyjet, wizz air, wizzair, vueling, lufthansa, klm, alitalia,
      jetblue, qantas, volotea`,
    hotel: `hotel, hotels, hostel, hostels, motel, motels, airbnb, airbnbs, air bnb, bnb,
      b&b, b&bs, bed (and|&) breakfast, resort, resorts, aparthotel, ryokan, riad,
      hilton, marriott, sheraton, hyatt, novotel, radisson, holiday inn, best western,
      westin, wyndham, ramada, travelodge, ritz carlton, mercure`,
    tour: `tour, tours, safari, sightseeing, hop on hop off (bus|), (bus|city|free) tour`,
    transfer: `taxi, taxis, uber, ubers, uberx, lyft, cabify, minicab, ncc, limousine`,
    train: `eurostar, amtrak, acela, tgv, ouigo, thalys, trenitalia, italo, frecciarossa,
      frecciargento, frecciabianca, renfe, sncf, shinkansen, intercity, nightjet,
      interrail, eurail, deutsche bahn`,
    bus: `bus, autobus, flixbus, megabus, greyhound, itabus, alsa, national express`,
    car: `hertz, europcar, sixt, rent a car`,
    esim: `esim, esims, e sim, e sims, airalo, holafly, roaming, sim card`,
  },
  thing: { esim: "sim, sims, internet, gb, giga, 4g, 5g" },
  currency: {
    EUR: "€, eur, euro, euros",
    USD: "$, usd",
    GBP: "£, gbp",
    JPY: "¥, jpy, yen",
    CHF: "chf",
    CAD: "cad",
    AUD: "aud",
  },
  to: "–",
  and: "&, +",
  measure: "km, kg, gb, giga",
  weekend: "weekend, week end",
  cheapest: "low cost, lowcost",
  direct: "nonstop, non stop",
  quality: "economy, business, premium, standard",
  hesitation: "um, umm, uh, uhh, uhm, erm, ehm, eh, hm, hmm, mmm, ah, oh",
  preference: "ok, okay, wifi, wi fi",
  filler: "alexa, siri, google, olly",
  otherTask: "spotify, netflix, youtube, playlist, uber eats",
  // Sights that stand for their city.
  sight: {
    "Rome, IT":
      "colosseum, coliseum, colosseo, coliseo, trevi, (musei|) vaticani, vatican museums",
    "Paris, FR":
      "louvre, eiffel tower, (tour|torre) eiffel, eiffelturm, notre dame",
    "Florence, IT": "uffizi",
    "Barcelona, ES": "sagrada familia, park guell, camp nou",
    "London, GB":
      "london eye, big ben, british museum, tower of london, buckingham palace",
    "New York, US":
      "statue of liberty, empire state building, times square, central park",
    "Athens, GR": "acropolis, acropoli, parthenon",
    "Amsterdam, NL": "rijksmuseum, van gogh museum, anne frank house",
    "Dubai, AE": "burj khalifa",
    "Agra, IN": "taj mahal",
    "San Francisco, US": "alcatraz, golden gate",
  },
};
