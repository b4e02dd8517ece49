import { Migrator } from "kysely";
import * as accounts from "./migrations/001-accounts.js";
import * as quota from "./migrations/002-quota.js";

const migrations = { "001-accounts": accounts, "002-quota": quota };

export async function migrate(db) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
