import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { searchesOf } from "./read.js";

function categories(rows) {
  for (const [text, ...expected] of rows) {
    test(text, () => {
      const found = searchesOf(text).map(({ category }) => category);
      assert.deepEqual(found, expected);
    });
  }
}

describe("a need described without its category", () => {
  categories([
    ["I'd like a few gigs in Peru", "esim"],
    ["5 GB for Chile", "esim"],
    ["what if we get injured in Nepal", "insurance"],
    ["where can we stash our stuff in Oslo", "luggage"],
    ["someone to show me around Porto", "tour"],
    ["we'd rather drive ourselves in Crete", "car"],
    ["a roof over my head in Turin", "hotel"],
    ["chi ci viene a prendere a Linate", "transfer"],
    ["wo können wir in Bonn schlafen", "hotel"],
    ["qué se puede hacer en Toledo", "tour"],
  ]);
});

describe("a way to or from an airport is a ride", () => {
  categories([
    ["I have to get to the airport tomorrow", "transfer"],
    ["from Heathrow into town", "transfer"],
    ["from Oslo to the airport in Vienna", "flight"],
  ]);
});

describe("a journey already arranged is not searched", () => {
  categories([
    ["we arrive by bus and want a hostel in Ghent", "hotel"],
    ["I'm taking the train to Oslo and need a hotel", "hotel"],
    ["ho già il volo, cerco un albergo a Vienna", "hotel"],
    ["I want to arrive by train in Vienna", "train"],
  ]);
});

describe("things to buy and events are not travel", () => {
  categories([
    ["I'd like to purchase a villa in Malaga"],
    ["vorrei acquistare un appartamento a Bari"],
    ["tickets for the opera in Vienna"],
    ["buy a train ticket to Vienna", "train"],
  ]);
});

test("the end of a contraction is no place", () => {
  assert.deepEqual(searchesOf("I need a hotel and I'll stay 3 nights"), [
    { category: "hotel", nights: 3 },
  ]);
});

test("'and I'm in' gives the origin", () => {
  assert.deepEqual(searchesOf("I'd like a flight and I'm in Oslo"), [
    { category: "flight", origin: "Oslo" },
  ]);
});

test("couples count double", () => {
  assert.equal(searchesOf("hotel in Oslo for three couples")[0].travellers, 6);
});

test("a place before 'bound' is the destination", () => {
  assert.deepEqual(searchesOf("I'm Vienna bound, find a flight from Oslo"), [
    { category: "flight", origin: "Oslo", destination: "Vienna" },
  ]);
});

describe("everyday talk that only sounds like a need", () => {
  categories([
    ["stay in touch with old friends"],
    ["what do I do in a medical emergency"],
  ]);
});
