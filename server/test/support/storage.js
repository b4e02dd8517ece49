import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export const { TEST_DATABASE_URL } = process.env;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const cleanUps = new WeakMap();

/** Like `t.after`, but last in, first out: servers stop before their storage goes. */
export function cleanUp(t, step) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const undo of cleanUps.get(t).reverse()) await undo();
    });
  }
  cleanUps.get(t).push(step);
}

/** Settings for an empty database: PostgreSQL with TEST_DATABASE_URL, else SQLite. */
export async function freshStorage(t) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "voice-travel-"));
  cleanUp(t, () => rmSync(DATA_DIR, { recursive: true }));
  if (!TEST_DATABASE_URL) return { DATA_DIR };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  cleanUp(t, () => administer(`drop database ${name} with (force)`));
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href, SECRET: randomUUID() };
}

/** Every row of every table but Kysely's own, by table. */
export async function allRows(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

/** The rows, and the raw bytes of the data folder, as one string. */
export async function everythingStored({ app, storage: { DATA_DIR } }) {
  const files = readdirSync(DATA_DIR).map((file) =>
    readFileSync(join(DATA_DIR, file), "latin1"),
  );
  return [JSON.stringify(await allRows(app.db)), ...files].join("\n");
}
