import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../src/assistant/wording/languages/index.js";
import {
  answerToPlan,
  ROME_TO_LISBON,
  startConversation,
} from "./conversation.js";

const entriesOf = (value, path = "") =>
  typeof value === "object"
    ? Object.entries(value).flatMap(([key, inner]) =>
        key === "titles" ? [] : entriesOf(inner, `${path}.${key}`),
      )
    : [`${path} ${typeof value}`];

test("every language has every entry", () => {
  for (const language of Object.values(LANGUAGES)) {
    assert.deepEqual(entriesOf(language), entriesOf(LANGUAGES.en));
  }
});

const TRAIN = { ...ROME_TO_LISBON, category: "train", destination: "Naples" };
const CAR = { category: "car", startDate: "2027-05-08", endDate: "2027-05-11" };

async function replyTo(t, language, searches, options) {
  return (await answerToPlan(t, { language, searches }, options)).reply;
}

const TRIPS = {
  en: "Here is a search for trains from Rome to Naples on Wednesday 12 May, for 2 people. There is also a search for rental cars in the Netherlands, 8 to 11 May.",
  it: "Ecco una ricerca di treni da Roma a Napoli per mercoledì 12 maggio, per 2 persone. C'è anche una ricerca di auto a noleggio nei Paesi Bassi, dall'8 all'11 maggio.",
  es: "Aquí tienes una búsqueda de trenes de Roma a Nápoles para el miércoles 12 de mayo, para 2 personas. También tienes una búsqueda de coches de alquiler en los Países Bajos, del 8 al 11 de mayo.",
  fr: "Voici une recherche de trains de Rome à Naples le mercredi 12 mai, pour 2 personnes. J'ajoute une recherche de voitures de location aux Pays-Bas, du 8 au 11 mai.",
  de: "Hier ist eine Suche für Züge von Rom nach Neapel am Mittwoch, dem 12. Mai, für 2 Personen. Dazu gibt es eine Suche für Mietwagen in den Niederlanden, vom 8. bis 11. Mai.",
};

for (const [language, expected] of Object.entries(TRIPS)) {
  test(`a trip is repeated in ${language}`, async (t) => {
    const searches = [
      { ...TRAIN, travellers: 2 },
      { ...CAR, destination: "Netherlands" },
    ];
    assert.equal(await replyTo(t, language, searches), expected);
  });
}

for (const [language, category, destination, title] of [
  ["en", "esim", "United States", "eSIM for the United States"],
  ["en", "hotel", "Amalfi Coast", "Hotels on the Amalfi Coast"],
  ["en", "hotel", "Paris, Texas", "Hotels in Paris (Texas)"],
  ["it", "esim", "Japan", "eSIM per il Giappone"],
  ["it", "esim", "Hungary", "eSIM per l'Ungheria"],
  ["it", "esim", "Malta", "eSIM per Malta"],
  ["it", "hotel", "Amsterdam", "Hotel ad Amsterdam"],
  ["it", "hotel", "Cairo", "Hotel al Cairo"],
  ["it", "car", "Sicily", "Noleggio auto in Sicilia"],
  ["es", "flight", "United Kingdom", "Vuelos al Reino Unido"],
  ["fr", "hotel", "Portugal", "Hôtels au Portugal"],
  ["fr", "hotel", "Switzerland", "Hôtels en Suisse"],
  ["fr", "esim", "Italy", "eSIM pour l'Italie"],
  ["de", "flight", "Switzerland", "Flüge in die Schweiz"],
  ["de", "hotel", "United Kingdom", "Hotels im Vereinigten Königreich"],
  ["de", "hotel", "Crete", "Hotels auf Kreta"],
]) {
  test(`title: ${title}`, async (t) => {
    const plan = { language, searches: [{ category, destination }] };
    const { cards } = await answerToPlan(t, plan, { priced: false });
    assert.equal(cards[0].name, title);
  });
}

test("English ranges follow the locale, and name another year", async (t) => {
  const car = {
    category: "car",
    destination: "Lisbon",
    startDate: "2028-01-10",
    endDate: "2028-01-14",
  };
  assert.match(await replyTo(t, "en", [car]), /, 10 to 14 January 2028\./);
  assert.match(
    await replyTo(t, "en", [car], { locale: "en-US" }),
    /, January 10 to 14, 2028\./,
  );
});

test("all that is missing makes one question", async (t) => {
  const searches = ["flight", "hotel"].map((category) => ({
    category,
    destination: "Lisbon",
  }));
  const reply = await replyTo(t, "en", searches);
  assert.match(
    reply,
    /^[^?]+ Where are you leaving from and what are your dates\?$/,
  );
});

for (const [change, expected] of [
  [
    { startDate: "2027-02-30" },
    /^That date isn't in the calendar\. .* On which day\?$/,
  ],
  [{ startDate: "2035-05-12" }, /^12 May 2035 is too far ahead to search\./],
  [{ endDate: "2027-05-01" }, /^The end date has to come after the start\./],
  [{ travellers: 40 }, /^That's more people than one search allows\./],
  [
    { destination: "Rome" },
    /^The trip starts and ends in the same place\. Where are you going\?$/,
  ],
  [
    { origin: "Zzyrgle" },
    /^I don't know a place called “Zzyrgle”\. Where are you leaving from\?$/,
  ],
]) {
  test(`the problem with ${JSON.stringify(change)} is named`, async (t) => {
    assert.match(
      await replyTo(t, "en", [{ ...ROME_TO_LISBON, ...change }]),
      expected,
    );
  });
}

test("a conversation keeps its language and its trip through small talk", async (t) => {
  const { say } = await startConversation(t);
  assert.match((await say("ciao")).reply, /^Ciao! .*Per esempio/);
  const flights = await say("voli da Roma a Lisbona dal 12 al 15 maggio");
  assert.match(flights.cards[0].spoken, /, \d+ euro, stima$/);
  assert.match((await say("scrivimi una poesia")).reply, /solo con i viaggi/);
  assert.match(
    (await say("e un hotel")).reply,
    /^Ho trovato hotel a Lisbona, dal 12 al 15 maggio\./,
  );
  assert.equal((await say("Tokyo")).language, "it");
});

test("the built-in reader names its languages to a speaker of another", async (t) => {
  const { say } = await startConversation(t);
  const { reply, cards } = await say("こんにちは、お元気ですか");
  assert.match(reply, /English, Italian, Spanish, French and German/);
  assert.deepEqual(cards, []);
});
