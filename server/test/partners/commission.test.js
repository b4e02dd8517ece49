import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { CATEGORIES } from "../../src/assistant/plan.js";
import { applyCommission, readTag } from "../../src/partners/commission.js";
import {
  flight,
  partnersOnStandIns,
  partnersWith,
} from "../support/partners.js";

const WRAPPER = "https://tp.media/r?campaign_id=100&marker=77&u={url}";
const tagged = (url, tag) =>
  applyCommission({ COMMISSION_TOUR: readTag(tag) }, { url, category: "tour" });

test("parameters go in once, before the fragment, leaving the rest as written", () => {
  assert.equal(
    tagged(
      "https://a.example/p?q=a+b%2Cc&%69d=old&flag#top?x",
      "?id=7&sub=a%20b",
    ),
    "https://a.example/p?q=a+b%2Cc&flag&id=7&sub=a%20b#top?x",
  );
});

test("a wrapper holds the address encoded once, in its query or its path", () => {
  const url = "https://a.example/?q=%24&r=$'#x";
  assert.equal(new URL(tagged(url, WRAPPER)).searchParams.get("u"), url);
  assert.equal(
    tagged(
      "https://a.example/",
      "https://prf.hn/click/camref:1/destination:{url}",
    ),
    "https://prf.hn/click/camref:1/destination:https%3A%2F%2Fa.example%2F",
  );
});

test("one partner's wrapper never goes round another's link", async (t) => {
  const undated = flight({ startDate: null });
  const plain = "https://www.kiwi.com/deep?from=ROM&to=LIS";
  const linkWith = async (settings) =>
    (await partnersWith(t, settings).find(undated)).link.url;
  assert.equal(await linkWith({ COMMISSION_FLIGHT: WRAPPER }), plain);
  assert.equal(
    await linkWith({ COMMISSION_FLIGHT: "marker=77" }),
    `${plain}&marker=77`,
  );
  assert.equal(
    await linkWith({
      COMMISSION_FLIGHT: "marker=77",
      COMMISSION_FLIGHT_FALLBACK: "https://click.example/?to={url}",
    }),
    `https://click.example/?to=${encodeURIComponent(plain)}`,
  );
});

test("commission changes the address of an offer and nothing else", async (t) => {
  const plain = await partnersOnStandIns(t);
  const earning = await partnersOnStandIns(t, { COMMISSION_FLIGHT: WRAPPER });
  const unwrapped = (await earning.find(flight())).offers.map((offer) => ({
    ...offer,
    url: new URL(offer.url).searchParams.get("u"),
  }));
  assert.equal(unwrapped.length, 3);
  assert.deepEqual(unwrapped, (await plain.find(flight())).offers);
});

test("categories with no tag are listed as earning nothing, sample prices or not", async (t) => {
  const { unearning } = await partnersOnStandIns(t, {
    COMMISSION_FLIGHT: WRAPPER,
  });
  assert.deepEqual(unearning(), CATEGORIES.slice(1));
});

const BAD_SETTINGS = [
  ["COMMISSION_ESIM", "12345", /query parameters/],
  ["COMMISSION_ESIM", "a=1&b=", /query parameters/],
  ["COMMISSION_ESIM", "a=1#top", /query parameters/],
  ["COMMISSION_ESIM", "a=1&a=2", /twice/],
  ["COMMISSION_ESIM", "a=1 2", /spaces/],
  ["COMMISSION_ESIM", "marker={MARKER}", /placeholder/],
  ["COMMISSION_ESIM", "https://go.example/r?a=1", /exactly once/],
  ["COMMISSION_ESIM", "https://go.example/?a={url}&b={url}", /exactly once/],
  ["COMMISSION_ESIM", "http://go.example/?u={url}", /https address/],
  ["COMMISSION_ESIM", "https://go.example{url}", /https address/],
  ["COMMISSION_ESIM", "https://go.example/#{url}", /https address/],
  ["COMMISSION_ESIM", "https://me@go.example/?u={url}", /https address/],
  ["FLIGHTS_URL", "https://api.example/v3", /scheme and host only/],
  ["FLIGHTS_URL", "http://api.example", /must be https/],
  ["HOTELS_SITE", "http://stays.example", /must be https/],
  ["TOURS_KEY", "two words", /no spaces/],
  ["PARTNER_DEADLINE_MS", "30000", /from 100 to/],
];

for (const [name, value, cause] of BAD_SETTINGS) {
  test(`${name}=${value} stops the start`, (t) => {
    assert.throws(
      () => partnersWith(t, { [name]: value }),
      ({ message }) => message.includes(name) && cause.test(message),
    );
  });
}

test("a hotel key with no site stops the start", (t) => {
  assert.throws(() => partnersWith(t, { HOTELS_KEY: "k" }), /HOTELS_SITE/);
});

test("the links command prints a link for each category, tagged as set", () => {
  const script = fileURLToPath(
    new URL("../../scripts/links.js", import.meta.url),
  );
  const output = execFileSync(process.execPath, [script], {
    env: { COMMISSION_ESIM: "ref=me" },
    encoding: "utf8",
  });
  for (const category of CATEGORIES) {
    assert.match(output, new RegExp(`^${category} .*\\n  https://`, "m"));
  }
  assert.match(output, /tagged by COMMISSION_ESIM\n.*japan-esim\?ref=me$/m);
});
