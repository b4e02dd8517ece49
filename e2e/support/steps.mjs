import { join } from "node:path";
import Database from "better-sqlite3";
import { openApp, signIn } from "./harness.mjs";

/** Opens the app and signs in, for the length of test `t`. */
export async function openSignedIn(t, backend, options) {
  const app = await openApp(backend, options);
  t.after(app.close);
  return { ...app, email: await signIn(app.page, backend) };
}

export const seeText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const seeQuota = (page, remaining) =>
  page
    .getByTestId("quota-badge")
    .getByText(`${remaining} left today`)
    .waitFor();

/** Taps something that opens a new tab, and gives that tab's address. */
export async function followLink({ context }, link) {
  const [tab] = await Promise.all([context.waitForEvent("page"), link.click()]);
  await tab.waitForURL(/^https?:/);
  const address = new URL(tab.url());
  await tab.close();
  return address;
}

/** Runs `work` on the backend's own database. */
export function withServerData(backend, work) {
  const db = new Database(join(backend.dataDir, "voice-travel.sqlite"));
  try {
    return work(db);
  } finally {
    db.close();
  }
}

/** Records thirty answered messages, as if sent from another phone. */
export const useUpQuota = (backend, email, date) =>
  withServerData(backend, (db) => {
    const insert = db.prepare(
      `INSERT INTO charges (account_id, day_utc, id, digest, called_model)
       SELECT id, @day, @name, @name, 0 FROM accounts WHERE email = @email`,
    );
    const day = date.toISOString().slice(0, 10);
    for (let sent = 0; sent < 30; sent += 1) {
      insert.run({ day, email, name: `earlier-${sent}` });
    }
  });
