import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startStandIns } from "../server/demo/stand-ins.js";
import { ask, signIn, startBackend } from "./support/harness.mjs";
import {
  followLink,
  openSignedIn,
  seeQuota,
  seeText,
} from "./support/steps.mjs";

// With no settings at all, as a newcomer runs it.
let backend;
before(async () => {
  backend = await startBackend();
});
after(() => backend.stop());

// The list is drawn from its end, so the newest answer comes first.
const newestCard = (page) => page.getByTestId("result-card").first();

async function signOut(page) {
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("sign-out").click();
}

test("a sentence becomes a card that survives a reload and opens the partner", async (t) => {
  const app = await openSignedIn(t, backend);
  const { page, outsideRequests } = app;
  await seeQuota(page, 30);
  await ask(page, "flights Rome to Lisbon 12 May");
  await seeQuota(page, 29);

  await page.reload();
  await seeText(page, "flights Rome to Lisbon 12 May");
  await seeQuota(page, 29);
  assert.match(
    await newestCard(page).innerText(),
    /Rome.*Lisbon.*12 May.*search on partner/s,
  );
  assert.deepEqual(outsideRequests, []);

  const { href } = await followLink(app, newestCard(page));
  assert.equal(href, "https://www.aviasales.com/search/ROM1205LIS1");
});

test("a five-turn trip in Italian, with one change of mind", async (t) => {
  const app = await openSignedIn(t, backend, {
    locale: "it-IT",
    timezoneId: "Europe/Rome",
  });
  const turn = async (text, expectedCard) => {
    const { language, reply } = await ask(app.page, text);
    assert.equal(language, "it");
    await seeText(app.page, reply);
    assert.match(await newestCard(app.page).innerText(), expectedCard);
    return followLink(app, newestCard(app.page));
  };

  const flight = await turn(
    "voli da Milano a Lisbona dal 12 al 15 maggio per due",
    /Milano.*Lisbona/s,
  );
  assert.equal(flight.pathname, "/search/MIL1205LIS15052");
  const changed = await turn("anzi meglio Siviglia", /Milano.*Siviglia/s);
  assert.equal(changed.pathname, "/search/MIL1205SVQ15052");

  const { searchParams: stay } = await turn("e un albergo", /Siviglia/);
  assert.match(stay.get("checkin"), /-05-12$/);
  assert.match(stay.get("checkout"), /-05-15$/);
  assert.equal(stay.get("group_adults"), "2");

  const bags = await turn("dove posso lasciare i bagagli?", /Siviglia/);
  assert.equal(bags.pathname, "/luggage-storage/seville");
  const esim = await turn("mi serve anche una eSIM", /Spagna/);
  assert.equal(esim.pathname, "/spain-esim");
});

test("a second account sees nothing of the first, and the first gets it all back", async (t) => {
  const { page, email } = await openSignedIn(t, backend);
  await ask(page, "eSIM for Japan");
  await page.getByTestId("card-star").click();
  await signOut(page);

  await signIn(page, backend);
  await page.getByTestId("tab-saved").click();
  await seeText(page, "Star a result to keep it here.");
  await page.getByTestId("tab-chat").click();
  await page.getByTestId("open-conversations").click();
  await seeText(page, "No conversations yet");
  assert.equal(
    await page.getByText("Japan").filter({ visible: true }).count(),
    0,
  );
  await page.getByTestId("go-back").click();
  await signOut(page);

  await signIn(page, backend, email);
  assert.match(await newestCard(page).innerText(), /Japan/);
  await page.getByTestId("tab-saved").click();
  assert.match(await page.getByTestId("saved-row").innerText(), /Japan/);
});

test("a reply lost on the way is retried for no second charge", async (t) => {
  const { page } = await openSignedIn(t, backend);
  await page.route(
    "**/chat",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByTestId("message-input").fill("eSIM for Japan");
  await page.getByTestId("send-button").click();
  await page.getByTestId("message-retry").click();
  assert.match(await newestCard(page).innerText(), /Japan/);
  await seeQuota(page, 29);
  assert.equal(await page.getByTestId("user-message").count(), 1);
});

test("a swipe deletes a conversation", async (t) => {
  const { page } = await openSignedIn(t, backend);
  await ask(page, "eSIM for Japan");
  await page.getByTestId("open-conversations").click();
  const row = page.getByTestId("conversation-row");
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId("confirm-accept").click();
  await seeText(page, "No conversations yet");
  assert.equal(await row.count(), 0);
});

test("a flight at 00:30 in Rome shows 00:30 on a phone in New York", async (t) => {
  const partners = await startStandIns({ delayMs: 0 });
  const priced = await startBackend(partners.env);
  t.after(() => priced.stop().then(partners.close));
  partners.setFault("flights", ({ body }) => {
    for (const fare of body.data) {
      fare.departure_at = `${fare.departure_at.slice(0, 10)}T00:30:00+02:00`;
    }
  });
  const { page } = await openSignedIn(t, priced, {
    timezoneId: "America/New_York",
  });
  await ask(page, "flights Rome to Lisbon 12 May");
  assert.match(await newestCard(page).innerText(), /12 May.*00:30/);
});
