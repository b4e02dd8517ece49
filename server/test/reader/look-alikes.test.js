import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assistant, searchesOf } from "./read.js";

function table(rows) {
  for (const [messages, ...expected] of rows) {
    test([messages].flat().at(-1), () => {
      assert.deepEqual(searchesOf(messages), expected);
    });
  }
}

const OPENING = "flight from Oslo to Vienna on 3 May";
const [flight] = searchesOf(OPENING);
const answering = (question, answer) => [OPENING, assistant(question), answer];

describe("a person's name is not a place", () => {
  table([
    ["Hi, my name is Regina Austin, I need a flight", { category: "flight" }],
    ["sono Anna Ferrara, cerco un treno", { category: "train" }],
    [answering("May I have your name?", "Victoria Lincoln"), flight],
    [
      "this is Oslo to Vienna by train",
      { category: "train", origin: "Oslo", destination: "Vienna" },
    ],
  ]);
});

describe("an answer keeps the search under way", () => {
  table([
    [answering("Which airline?", "Alaska if possible"), flight],
    [answering("Which class?", "a window seat in coach"), flight],
    [
      answering("Which airline?", "actually make it Prague"),
      { ...flight, destination: "Prague" },
    ],
    [
      answering("When do you return?", "two weeks later"),
      { ...flight, endDate: "2027-05-17" },
    ],
    [
      ["I need a flight", assistant("Which airports?"), "DEN and SEA"],
      { category: "flight", origin: "DEN", destination: "SEA" },
    ],
  ]);
});

describe("a request beside another matter", () => {
  const hotel = { category: "hotel", destination: "Oslo" };
  table([
    ["we're seeing a film there, so find a hotel in Oslo", hotel],
    ["there's a concert in Oslo and I need a room", hotel],
    ["I have a flight already, find a hotel in Oslo", hotel],
    [
      "I need a train to Oslo and I need a hotel",
      { category: "train", destination: "Oslo" },
      hotel,
    ],
    [
      "a seat on the train to Oslo for the match",
      { category: "train", destination: "Oslo" },
    ],
  ]);
});

describe("travel words that ask for nothing", () => {
  table([
    ["did Seattle beat Dallas"],
    ["el Valencia contra el Bilbao"],
    ["quanti chilometri da Bari a Lecce"],
    ["a restaurant near my hotel in Oslo"],
    ["where can I buy wine in Oslo"],
    ["I want to train for a race in Oslo"],
    [answering("Here it is.", "thanks for the flight")],
  ]);
});

describe("rides", () => {
  const ride = (origin, destination) => ({
    category: "transfer",
    origin,
    destination,
  });
  table([
    ["taxi from Gatwick to 45 5th Street", ride("Gatwick", "45 5th Street")],
    ["cab from 9B Oxford Road to Luton", ride("9B Oxford Road", "Luton")],
    ["taxi da Linate a via Torino 22", ride("Linate", "via Torino 22")],
    [
      ["taxi from Luton", assistant("Where to?"), "to the Olive restaurant"],
      ride("Luton", "Olive restaurant"),
    ],
    ["a car to take us from Gatwick to Hove", ride("Gatwick", "Hove")],
    [
      "how do I get from Gatwick to my hotel",
      { category: "transfer", origin: "Gatwick" },
    ],
  ]);
});

describe("what is implied", () => {
  table([
    [
      "Delta from Boston to Albany",
      { category: "flight", origin: "Boston", destination: "Albany" },
    ],
    [
      "hotel for 2 nights until 10 May, just me and my boss",
      {
        category: "hotel",
        startDate: "2027-05-08",
        endDate: "2027-05-10",
        travellers: 2,
      },
    ],
  ]);
});
