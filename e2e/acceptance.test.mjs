// Checks 5, 6 and 10 need speech engines, and are in voice.test.mjs.
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startStandIns } from "../server/demo/stand-ins.js";
import { startModelStandIn } from "../server/test/support/model-stand-in.js";
import { ask, openApp, signIn, startBackend } from "./support/harness.mjs";
import {
  followLink,
  openSignedIn,
  seeQuota,
  seeText,
  useUpQuota,
  withServerData,
} from "./support/steps.mjs";

const HOTEL = "A hotel in Lisbon 12 to 15 May for two";
const NOTHING_SAVED = "Star a result to keep it here.";

let partners, model, backend;
before(async () => {
  partners = await startStandIns({ delayMs: 0 });
  model = await startModelStandIn({ delayMs: 0 });
  backend = await startBackend({ ...partners.env, ...model.env });
});
after(async () => {
  await backend.stop();
  await Promise.all([partners.close(), model.close()]);
});

const canType = (page) => page.getByTestId("message-input").isEditable();

async function saveAHotel(page) {
  await ask(page, HOTEL);
  await page.getByTestId("card-star").first().click();
  await page.getByTestId("tab-saved").click();
  await page.getByTestId("saved-row").waitFor();
}

test("1. Age gate", async (t) => {
  const { page, close } = await openApp(backend);
  t.after(close);
  const button = page.getByTestId("welcome-continue");
  await button.click({ force: true });
  assert.ok(await button.isDisabled());
  assert.equal(await page.getByTestId("email-input").count(), 0);

  await page.getByTestId("age-checkbox").click();
  assert.ok(await button.isEnabled());
});

test("2. Sign-in by code", async (t) => {
  const { page } = await openSignedIn(t, backend);
  await seeQuota(page, 30);
  assert.equal(await page.getByTestId("example-prompt").count(), 3);
});

test("3. Flight search", async (t) => {
  const { page } = await openSignedIn(t, backend);
  await ask(page, "flights Rome to Lisbon 12 May");
  await seeQuota(page, 29);
  const cards = await page.getByTestId("result-card").allInnerTexts();
  assert.equal(cards.length, 3);
  assert.match(cards[0], /12 May/);
  for (const card of cards) {
    assert.match(card, /Rome.*Lisbon.*(12 May|nearby date).*£\d+.*estimate/s);
  }
});

test("4. Partner-search category", async (t) => {
  const app = await openSignedIn(t, backend);
  await ask(app.page, "eSIM for Japan");
  const card = app.page.getByTestId("result-card");
  assert.match(await card.innerText(), /Japan.*search on partner/s);
  assert.doesNotMatch(await card.innerText(), /\d/);
  const { href } = await followLink(app, card);
  assert.equal(href, "https://www.airalo.com/japan-esim");
});

test("7. Quota exhausted", async (t) => {
  const { page, email } = await openSignedIn(t, backend);
  await seeQuota(page, 30);
  useUpQuota(backend, email, new Date());
  const callsBefore = model.calls.length;
  await ask(page, "eSIM for Japan");
  await seeText(
    page,
    /Daily limit reached, resets at 00:00 UTC \(in \d+ h \d+ m\)/,
  );
  assert.equal(await canType(page), false);
  assert.equal(model.calls.length, callsBefore);
});

test("8. Daily reset", async (t) => {
  const { page, email } = await openSignedIn(t, backend);
  useUpQuota(backend, email, new Date(Date.now() - 24 * 3600_000));
  await ask(page, "eSIM for Japan");
  await seeQuota(page, 29);
  assert.equal(await page.getByTestId("result-card").count(), 1);
});

test("9. Save and remove", async (t) => {
  const { page } = await openSignedIn(t, backend);
  await saveAHotel(page);
  await page.getByRole("heading", { name: "Hotels" }).waitFor();

  await page.getByTestId("saved-row").hover();
  await page.mouse.down();
  await seeText(page, "Remove?");
  await page.mouse.up();
  await page.getByTestId("confirm-accept").click();
  await seeText(page, NOTHING_SAVED);
  assert.equal(await page.getByTestId("saved-row").count(), 0);
});

test("11. Offline", async (t) => {
  const { page, context } = await openSignedIn(t, backend);
  await ask(page, "eSIM for Japan");
  await page.getByTestId("new-conversation").click();
  await page.getByTestId("message-input").fill("and a hotel");

  await context.setOffline(true);
  await page.getByTestId("offline-banner").waitFor();
  assert.equal(await canType(page), false);
  await page.getByTestId("open-conversations").click();
  await page.getByTestId("conversation-row").click();
  assert.match(await page.getByTestId("result-card").innerText(), /Japan/);

  await context.setOffline(false);
  await page.getByTestId("offline-banner").waitFor({ state: "hidden" });
  assert.ok(await canType(page));
  assert.equal(
    await page.getByTestId("message-input").inputValue(),
    "and a hotel",
  );
});

test("12. Delete account", async (t) => {
  const { page, email } = await openSignedIn(t, backend);
  const serverAccounts = () =>
    withServerData(backend, (db) =>
      db.prepare("SELECT id FROM accounts WHERE email = ?").all(email),
    );
  await saveAHotel(page);
  assert.equal(serverAccounts().length, 1);

  await page.getByTestId("tab-settings").click();
  await page.getByTestId("delete-account").click();
  await page.getByTestId("confirm-accept").click();
  await page.getByRole("button", { name: "Delete for good" }).click();
  await page.getByTestId("age-checkbox").waitFor();
  assert.deepEqual(serverAccounts(), []);

  await signIn(page, backend, email);
  await page.getByTestId("tab-saved").click();
  await seeText(page, NOTHING_SAVED);
});
