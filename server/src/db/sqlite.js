import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { Kysely, sql, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { migrate } from "./migrate.js";

/** Kysely prepares each query anew, which costs more than running it. */
function withStatementCache(connection) {
  const statements = new LRUCache({
    max: 100,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export async function openSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const connection = new Database(join(dataDir, "voice-travel.sqlite"));
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  const db = new Kysely({
    dialect: new SqliteDialect({ database: withStatementCache(connection) }),
  });

  // On SQLite, Kysely neither locks nor wraps migrations in a transaction.
  connection.exec("begin immediate");
  await migrate(db);
  connection.exec("commit");

  return {
    db,
    eraseDeleted: () => sql`pragma wal_checkpoint(truncate)`.execute(db),
  };
}

export const isSqliteAway = (error) =>
  /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/.test(error.code);
