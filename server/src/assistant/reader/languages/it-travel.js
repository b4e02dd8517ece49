// Italian: what is being asked for, and what only looks like it.
export default {
  category: {
    flight:
      "volo, voli, volare, volare in, aereo, aerei, (biglietto|biglietti) (aereo|aerei), tariffe aeree",
    hotel: `albergo, alberghi, alberghetto, ostello, ostelli, alloggio, alloggi, alloggiare, agriturismo, agriturismi,
      pernottamento, pernottare, affittacamere, residence, campeggio, sistemazione, villaggio turistico, locanda, masseria,
      (casa|case) (vacanza|vacanze), (dove|posto per|posto dove|da) (posso|possiamo|) (dormire|stare|soggiornare),
      (camera|stanza) (doppia|singola|matrimoniale|tripla), posto letto, una pensione`,
    tour: `escursione, escursioni, gita, gite, (visita|visite) (guidata|guidate), attrazione, attrazioni, guida turistica,
      (cosa|che cosa|che) (posso|possiamo|si può|c'è da|) (vedere|visitare), (cose|posti|luoghi|qualcosa) da (fare|vedere|visitare),
      giro (turistico|in barca|in gondola|guidato), salta (la|) (fila|coda), luoghi di interesse, (gita|tour) in (barca|bus|pullman|treno)`,
    transfer: `tassì, radiotaxi, transfer, navetta, navette, (auto|macchina|noleggio) con (conducente|autista), autista,
      trasferimento (privato|aeroportuale), bus navetta,
    (auto|macchina) (a|per) (prendermi|prenderci|portarmi|portarci)`,
    train:
      "treno, treni, ferrovia, ferrovie, ferroviario, ferroviari, freccia, alta velocità, cuccetta, vagone letto",
    bus: "pullman, pulman, corriera, corriere per, autolinea, autolinee",
    car: "autonoleggio, autonoleggi, noleggio (auto|macchina|macchine|furgone), (auto|macchina) a (noleggio|nolo)",
    esim: `(piano|pacchetto|traffico|connessione|scheda|sim|offerta) (dati|internet), dati mobili, scheda (sim|telefonica),
      sim (locale|virtuale|prepagata), internet (sul|per il) (telefono|cellulare), (restare|rimanere) (connesso|connessa|connessi)`,
    insurance: `(assicurazione|polizza|copertura) (di|da|per il|) (viaggio|viaggi|annullamento),
      assicurare il (mio|) viaggio, assicurazione (sanitaria|medica) (per|di)`,
    luggage:
      "(deposito|depositi|custodia|armadietto|armadietti) (per|per i|per le|dei|) (bagagli|bagaglio|valigie|valige|zaini)",
  },
  thing: {
    flight: "compagnia aerea, compagnie aeree, scalo",
    hotel: `camera, camere, stanza, stanze, appartamento, appartamenti, casa, villa, baita, dormire, soggiorno, soggiornare, doppia, matrimoniale,
      tripla, quadrupla`,
    tour: "attività, esperienza, esperienze, (cosa|che) (posso|possiamo|si può|c'è da|) fare, da (vedere|fare|visitare), guida, visita, visite, ingresso, ingressi",
    transfer: "trasferimento, trasferimenti, passaggio",
    train: "regionale",
    car: "auto, macchina, macchine, automobile, vettura, furgone, veicolo, utilitaria, suv, camper, noleggio",
    esim: "dati, connessione, navigare, scheda",
    insurance:
      "assicurazione, assicurazioni, polizza, polizze, assicurarmi, assicurarci, assicurare, copertura",
    luggage:
      "bagagli, bagaglio, valigia, valigie, valige, zaino, zaini, borse, trolley, armadietto, armadietti",
  },
  rents:
    "noleggio, noleggiare, noleggia, noleggiami, noleggiarne, nolo, affittare, affitto, affitta",
  stores:
    "lasciare, trascinare, lascio, lasciamo, depositare, deposito, custodire, tenere, mettere, armadietto, armadietti",
  books:
    "prenota, prenotare, prenotami, prenotarmi, prenotaci, prenotazione, riserva, riservare, riservami",
  lodges: "dormire, soggiornare, check (in|out)",
  visits: "visitare, turisti, turista, turistiche, turistici",
  subject: `museo, musei, monumenti, degustazione, degustazioni, gastronomico, enogastronomico, vino, vini, cibo, a piedi,
    barca, bici, crociera, trekking, snorkeling, immersioni, corso di cucina, acquario, zoo, parco divertimenti, gondola`,
  everyday: "vino, vini, cibo, a piedi, bici",
  travel:
    "viaggio, viaggi, viaggiare, vacanza, vacanze, ferie, estero, luna di miele, itinerario, andata e ritorno",
  unsearchable: `traghetto, traghetti, aliscafo, nave per, (il|un) visto, passaporto, bagaglio (smarrito|a mano),
    perso (il|la|i|le) (bagaglio|valigia|bagagli|valigie), stato del (mio|) volo`,
  otherTask: `ricordami, ricorda, ricordarmi, promemoria, sveglia, sveglie, svegliami, timer, riproduci, suona, ascoltare,
    canzone, canzoni, brano, brani, album, film, traduci, come si dice, significa, poesia, barzelletta, ricetta, racconta,
    raccontami, scrivi, scrivimi, reclamo, twitta, tweet, vota, valuta, romanzo, libro, serie tv, (al|nel|sul) (mio|) calendario,
    chi ha, (annulla|cancella) (il|la), smarrito, modalità aereo,
    (assicurazione|polizza) (auto|casa|vita|moto|della macchina), lista della spesa,
    metti su, fammi sentire`,
  otherTopic: `meteo, che tempo, il tempo, previsioni, temperatura, piove, pioverà, pioggia, neve, nevica, nevicherà, caldo, freddo, gradi,
    ombrello, ristorante, ristoranti, pizzeria, trattoria, tavolo, mangiare, cena, pranzo, pizza, caffè, asporto, medico, dottore, dentista,
    appuntamento, calendario, evento, eventi, banca, conto, bonifico, soldi, azioni, notizie, musica, radio, concerto, partita, cinema,
    luce, luci, volume, accendi, spegni, pulisci, aspirapolvere, email, mail, traffico, indicazioni, quanto dista, distanza,
    che (ore sono|ora è), fuso orario, capitale, abitanti, presidente, vaccini, meccanico, in vendita,
    camera da letto, chi è, perché, parlami,
    contro, risultato, vince, osteria,
    quanti (chilometri|km)`,
  filler:
    "al volo, prendere il volo, treno di gomme, macchina (del caffè|fotografica)",
  preference: `con (il|la|) (bagaglio|bagagli|navetta|assicurazione|internet), bagaglio (incluso|da stiva|in stiva), colazione, parcheggio, piscina,
    prezzo, prezzi, quanto (costa|costano), budget, classe, qualsiasi, qualunque, sì, certo, va bene, preferisco, preferirei,
    indifferente, importa, riprova, stesso, stessa, stesse`,
};
