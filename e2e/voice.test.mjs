import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startStandIns } from "../server/demo/stand-ins.js";
import { ask, openApp, signIn, startBackend } from "./support/harness.mjs";
import { installScriptedEngines } from "./voice-engines.mjs";

const FLIGHTS = "flights Rome to Lisbon 12 May";
let partners;
let backend;

before(async () => {
  partners = await startStandIns({ delayMs: 0 });
  backend = await startBackend(partners.env);
});

after(async () => {
  await partners.close();
  await backend.stop();
});

async function openChat(t, options = { permissions: ["microphone"] }) {
  const app = await openApp(backend, {
    initScript: installScriptedEngines,
    ...options,
  });
  t.after(app.close);
  await signIn(app.page, backend);
  return app;
}

async function hold(page) {
  await page.getByTestId("mic-button").hover();
  await page.mouse.down();
}

async function agreeToDictation(page) {
  await page.getByTestId("mic-button").click();
  await page.getByTestId("speech-consent-accept").click();
  await page.getByText("The microphone is ready").waitFor();
  assert.equal((await engines(page)).runs, 0);
}

async function say(page, words, options) {
  await page.getByText("Speak now…").waitFor();
  await page.evaluate((args) => window.engines.say(...args), [words, options]);
  await page.getByTestId("live-transcript").getByText(words).waitFor();
}

const engines = (page) =>
  page.evaluate(() => {
    const { listening, reading, runs, spoken, overlapped } = window.engines;
    const busy = Boolean(listening || reading);
    return { busy, runs, spoken, overlapped };
  });

const messagesLeft = (page, left) =>
  page.getByTestId("quota-badge").getByText(`${left} left today`).waitFor();

test("5. Hands-free loop", async (t) => {
  const { page } = await openChat(t);
  await agreeToDictation(page);
  await page.getByTestId("hands-free-toggle").click();
  assert.ok(await page.getByTestId("read-aloud-toggle").isChecked());

  await hold(page);
  await say(page, FLIGHTS);
  const answered = page.waitForResponse((reply) =>
    reply.url().endsWith("/chat"),
  );
  await page.mouse.up();
  const { cards } = await (await answered).json();
  await messagesLeft(page, 29);
  await say(page, "and an eSIM for Japan");
  await messagesLeft(page, 28);
  await say(page, "treni da Roma a Milano domani");
  await messagesLeft(page, 27);
  await say(page, "stop");
  await page.getByTestId("stop-surface").waitFor({ state: "hidden" });

  const { spoken, ...state } = await engines(page);
  const heard = spoken.map(({ text }) => text).join(" ");
  assert.ok(cards.length > 0);
  for (const card of cards) assert.ok(heard.includes(card.name), heard);
  assert.match(heard, /\d+ (British )?(pounds|euros), estimate/);
  assert.doesNotMatch(heard, /http/);
  assert.equal(spoken[0].voice, "kate");
  assert.equal(spoken.at(-1).voice, "alice");
  assert.deepEqual(state, { busy: false, runs: 4, overlapped: false });
  assert.equal(await page.getByTestId("user-message").count(), 3);
});

test("6. Tap to stop", async (t) => {
  const { page, outsideRequests } = await openChat(t);
  await agreeToDictation(page);
  await page.getByTestId("hands-free-toggle").click();
  await page.evaluate(() => (window.engines.readsForever = true));
  await ask(page, FLIGHTS);
  await page.waitForFunction(() => window.engines.reading);

  const card = await page.getByTestId("result-card").first().boundingBox();
  await page.mouse.click(card.x + card.width / 2, card.y + card.height / 2);
  await page.getByTestId("stop-surface").waitFor({ state: "hidden" });
  // Longer than the gap after which hands-free would have listened.
  await page.waitForTimeout(1000);

  const { busy, runs, spoken } = await engines(page);
  assert.deepEqual([busy, runs, spoken.length], [false, 0, 1]);
  assert.deepEqual(outsideRequests, [], "the first tap opens no card");
});

test("10. Microphone permission denied", async (t) => {
  const { page, context } = await openChat(t, {});
  await context.grantPermissions([], { origin: backend.url });
  await hold(page);
  await page.getByText("Enable microphone in Settings").waitFor();
  await page.mouse.up();
  assert.equal((await engines(page)).runs, 0);

  await ask(page, "an eSIM for Japan");
  await page.getByTestId("result-card").waitFor();
});

test("sliding away cancels, and a keyboard asks without holding", async (t) => {
  const { page } = await openChat(t);
  await agreeToDictation(page);
  await hold(page);
  await say(page, "never mind");
  await page.mouse.move(100, 300, { steps: 4 });
  await page.mouse.up();
  await page.getByTestId("message-input").waitFor();

  await page.getByTestId("mic-button").press("Enter");
  await say(page, "an eSIM for Japan", { likeAndroid: true });
  await page.getByTestId("mic-button").press("Enter");
  await messagesLeft(page, 29);
  assert.deepEqual(await page.getByTestId("user-message").allInnerTexts(), [
    "an eSIM for Japan",
  ]);
});

test("the touch that opens the consent sheet does not answer it", async (t) => {
  const { page, context } = await openChat(t, {
    permissions: ["microphone"],
    hasTouch: true,
    isMobile: true,
  });
  const { x, y } = await page.getByTestId("mic-button").boundingBox();
  const browser = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [{ x: x + 20, y: y + 26 }]);
  await page.getByTestId("speech-consent-accept").waitFor();
  await touch("touchEnd", []);

  await page.getByTestId("speech-consent-decline").tap();
  assert.equal(await page.getByTestId("voice-notice").count(), 0);
});
