import { isPostgresAway, openPostgres } from "./postgres.js";
import { isSqliteAway, openSqlite } from "./sqlite.js";

/**
 * Opens and migrates the database. Gives `db`, a Kysely instance, and
 * `eraseDeleted()`, which clears deleted rows from the files where it can.
 */
export async function openDatabase({ DATABASE_URL, DATA_DIR }) {
  try {
    return await (DATABASE_URL
      ? openPostgres(DATABASE_URL)
      : openSqlite(DATA_DIR));
  } catch (cause) {
    const setting = DATABASE_URL ? "DATABASE_URL" : "DATA_DIR";
    throw new Error(`${setting}: ${cause.message || cause.code}`, { cause });
  }
}

/** Is this a passing outage, as opposed to a mistake in a query? */
export const isDatabaseAway = (error) =>
  isSqliteAway(error) || isPostgresAway(error);
