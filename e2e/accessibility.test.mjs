import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import axe from "axe-core";
import { startStandIns } from "../server/demo/stand-ins.js";
import { ask, openApp, startBackend } from "./support/harness.mjs";

const PHONES = [
  {
    locale: "en-GB",
    viewport: { width: 390, height: 844 },
    trip: "Flights from Rome to Lisbon 12 to 15 May, with a hotel and an eSIM",
  },
  {
    locale: "it-IT",
    viewport: { width: 320, height: 568 },
    trip: "Voli da Roma a Lisbona dal 12 al 15 maggio, con hotel e eSIM",
  },
];

let partners, backend;
before(async () => {
  partners = await startStandIns({ delayMs: 0 });
  backend = await startBackend(partners.env);
});
after(async () => {
  await backend.stop();
  await partners.close();
});

/** Runs in the page: what axe finds serious, and controls under 44 px. */
async function findFaults() {
  const { violations } = await window.axe.run();
  const serious = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  const roles = ["button", "link", "checkbox", "switch", "radio", "tab"];
  const small = [
    ...document.querySelectorAll(roles.map((role) => `[role=${role}]`).join()),
  ]
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
    )
    .map((control) => `small target: ${control.ariaLabel}`);
  return [...serious, ...small];
}

for (const { trip, ...phone } of PHONES) {
  test(`every screen is accessible in ${phone.locale} at ${phone.viewport.width} px`, async (t) => {
    const { page, context, close } = await openApp(backend, phone);
    t.after(close);
    await page.evaluate(axe.source);
    const find = (id) => page.getByTestId(id).first();
    const tap = (id) => find(id).click();
    const scan = (screen, shownId) =>
      t.test(screen, async () => {
        await find(shownId).waitFor();
        // A sheet becomes a dialog once it has faded in.
        if (await find("sheet").count())
          await page.getByRole("dialog").waitFor();
        assert.deepEqual(await page.evaluate(findFaults), []);
      });

    await scan("Welcome", "age-checkbox");
    await tap("age-checkbox");
    await tap("welcome-continue");
    await tap("email-submit");
    await scan("Sign-in, with an error", "email-error");

    const email = `${phone.locale}@example.com`.toLowerCase();
    await find("email-input").fill(email);
    await tap("email-submit");
    const code = await backend.codeFor(email);
    await find("code-input").fill(code === "000000" ? "111111" : "000000");
    await scan("Code entry, with an error", "code-error");
    await find("code-input").fill(code);
    await scan("Chat, empty", "quota-badge");
    await tap("tab-saved");
    await scan("Saved, empty", "tab-saved");
    await tap("tab-chat");

    await ask(page, trip);
    await tap("card-star");
    await scan("Chat, with cards", "result-card");

    await page.route("**/chat", (route) => route.abort());
    await find("message-input").fill(trip);
    await tap("send-button");
    await scan("Chat, with a failed message", "message-retry");
    await context.setOffline(true);
    await scan("Chat, offline", "offline-banner");
    await context.setOffline(false);

    await tap("open-conversations");
    await scan("Conversations", "conversation-row");
    await tap("conversation-row");
    await tap("tab-saved");
    await scan("Saved", "saved-row");
    await tap("saved-remove");
    await scan("Saved, confirming", "confirm-accept");
    await tap("confirm-cancel");

    await tap("tab-settings");
    await scan("Settings", "ui-language");
    await tap("ui-language");
    await scan("Settings, choosing", "sheet");
    await page.keyboard.press("Escape");
    await tap("delete-account");
    await scan("Settings, deleting the account", "confirm-accept");
  });
}
