import assert from "node:assert/strict";
import { test } from "node:test";
import { MockAgent } from "undici";
import hotelsApi from "../../demo/hotels-api.js";
import {
  hotel,
  partnersOnStandIns,
  partnersWith,
  SEARCH_BY_SOURCE,
} from "../support/partners.js";

/** A hotel source left at its default address, on a dispatcher with no network. */
function hotelsAtHome(t, { key = "prod_1", sandbox, production }) {
  const dispatcher = new MockAgent();
  dispatcher.disableNetConnect();
  t.after(() => dispatcher.close());
  dispatcher
    .get("https://api.liteapi.travel")
    .intercept({ method: "POST", path: "/v3.0/hotels/rates" })
    .reply(200, ({ body }) => ({
      ...hotelsApi.answer({ body: JSON.parse(body) }).body,
      sandbox,
    }));
  const settings = { HOTELS_KEY: key, HOTELS_SITE: "stays.example.com" };
  return partnersWith(t, settings, { production, dispatcher });
}

const summary = ({ status, sample, offers }) => [
  status,
  sample,
  offers[0]?.partnerName,
];
const SAMPLE = ["priced", true, "Sample data"];
const DROPPED = ["searchOnly", false, undefined];

for (const [source, search] of Object.entries(SEARCH_BY_SOURCE)) {
  test(`${source} from another address are sample data, and production never asks`, async (t) => {
    const demo = await partnersOnStandIns(t);
    assert.deepEqual(summary(await demo.find(search())), SAMPLE);

    const live = await partnersOnStandIns(t, {}, { production: true });
    assert.deepEqual(summary(await live.find(search())), DROPPED);
    assert.equal(live.requests.length, 0);
  });
}

test("prices from the partner's own address carry its name, and earn", async (t) => {
  const { find, unearning } = hotelsAtHome(t, { production: true });
  assert.deepEqual(summary(await find(hotel())), ["priced", false, "Nuitee"]);
  assert.ok(!unearning().includes("hotel"));
});

for (const sign of [{ sandbox: true }, { key: "sand_1" }]) {
  test(`${JSON.stringify(sign)} marks sample data at the partner's own address`, async (t) => {
    assert.deepEqual(
      summary(await hotelsAtHome(t, sign).find(hotel())),
      SAMPLE,
    );
    const live = hotelsAtHome(t, { ...sign, production: true });
    assert.deepEqual(summary(await live.find(hotel())), DROPPED);
  });
}
