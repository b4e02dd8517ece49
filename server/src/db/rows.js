import { sql } from "kysely";

/**
 * Holds a row until the transaction ends, and tells whether it exists. SQLite
 * has no `for update`, but a write that changes nothing locks in both databases.
 */
export async function lockRow(transaction, table, id) {
  const { numUpdatedRows } = await transaction
    .updateTable(table)
    .set({ id: sql.ref("id") })
    .where("id", "=", id)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const deleteExpired = (db, table, date) =>
  db.deleteFrom(table).where("expires_at", "<=", date.getTime()).execute();
