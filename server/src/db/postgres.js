import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { SECOND } from "../durations.js";
import { migrate } from "./migrate.js";

const PATIENCE_MS = 5 * SECOND;

function createPool(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: PATIENCE_MS,
  });
  // A lost connection fails its query and leaves the pool. The event that comes
  // with it would end the process if nothing listened.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return pool;
}

/**
 * Ends a connection that a silent database holds up. pg's `query_timeout` would
 * hand it to the next request with the old query still running.
 */
function dropStalledConnections(pool) {
  const timers = new WeakMap();
  pool.on("acquire", (client) => {
    timers.set(
      client,
      setTimeout(() => client.end(), PATIENCE_MS),
    );
  });
  pool.on("release", (error, client) => clearTimeout(timers.get(client)));
}

export async function openPostgres(url) {
  const pool = createPool(url);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  // Kysely holds an advisory lock, so instances may start together.
  await migrate(db);
  dropStalledConnections(pool);
  // Autovacuum reclaims deleted rows.
  return { db, eraseDeleted: async () => {} };
}

// Connection, lock, resource and shutdown classes, and a read-only standby.
const OUTAGE_STATES = /^(08|40|53|55|57|58|25006|25P03)/;
const NETWORK_CODES =
  /^(ECONN|ETIMEDOUT|EPIPE|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT)/;
// pg gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .+ is not queryable)/;

export const isPostgresAway = (error) =>
  error instanceof pg.DatabaseError
    ? OUTAGE_STATES.test(error.code)
    : NETWORK_CODES.test(error.code) || LOST_CONNECTION.test(error.message);
