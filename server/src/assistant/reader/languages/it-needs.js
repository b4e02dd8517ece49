// Italian: needs that are described without naming their category.
export default {
  category: {
    hotel:
      "(passare|trascorrere) la notte, (posto|letto|tetto) per (la notte|stanotte)",
    tour: `(cosa|che) c'è di (bello|interessante) (da vedere|da fare|), (cosa|che) vale la pena (di|) (vedere|visitare),
      (ci|mi) (faccia|fa) (vedere|visitare|scoprire), da non perdere, imperdibili,
      (che|cosa) si fa a,
      (cosa|che) (mi|ci|) (consigli|consigliate|suggerisci) di (vedere|visitare|fare),
      giro (della|in) città`,
    transfer: `(mi|ci) (venga|viene|vengano|passi|passa) a prendere, (venirmi|venirci) a prendere,
      (venire|venga) a (prendermi|prenderci), qualcuno che (mi|ci) (porti|accompagni)`,
    esim: `(avere|usare) internet, giga per,
      avere (i|dei) giga`,
    insurance: "spese mediche, copertura (sanitaria|medica)",
    luggage:
      "(lasciare|mollare|depositare) (la|le) (mia|nostra|mie|nostre|) (roba|cose)",
  },
  thing: {
    hotel: `bilocale, monolocale, trilocale, bungalow,
      un letto`,
    car: "cambio automatico, (sette|7|nove|9) posti, station wagon",
    esim: "usare il (telefono|cellulare), whatsapp, google maps, (essere|stare) (online|connesso|connessa)",
    insurance: `coperto, coperta, coperti, assicurato, assicurata, assicurati, tutelarmi, tutelarci,
      se (mi ammalo|ci ammaliamo|mi faccio male|devo annullare|succede qualcosa),
      assicurarsi`,
  },
  stores:
    "mollare, appoggiare, portarmi dietro, portarci dietro, tenga, custodisca",
  buys: "comprare, compro, acquistare, acquisto, mutuo, agenzia immobiliare, al mese",
  otherTopic: "teatro, spettacolo, festival, derby",
  own: "(ho|abbiamo) già (prenotato|preso|comprato|)",
  couples: "coppie",
};
