// Times are milliseconds since 1970, which both databases compare alike.
const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const ownedBy = (parent) => (column) =>
  column.notNull().references(parent).onDelete("cascade");

export async function up({ schema }) {
  await schema
    .createTable("accounts")
    .addColumn("id", "text", key)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("created_at", "bigint", required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", key)
    .addColumn("account_id", "text", ownedBy("accounts.id"))
    .addColumn("expires_at", "bigint", required)
    .execute();

  await schema
    .createTable("tokens")
    .addColumn("hash", "text", key)
    .addColumn("session_id", "text", ownedBy("sessions.id"))
    .addColumn("expires_at", "bigint", required)
    .addColumn("is_current", "integer", required)
    .execute();

  await schema
    .createTable("codes")
    .addColumn("address_hash", "text", key)
    .addColumn("code_hash", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("expires_at", "bigint", required)
    .execute();

  await schema
    .createTable("counters")
    .addColumn("name", "text", key)
    .addColumn("hits", "integer", required)
    .addColumn("expires_at", "bigint", required)
    .execute();

  for (const [table, column] of [
    ["sessions", "account_id"],
    ["tokens", "session_id"],
  ]) {
    await schema
      .createIndex(`${table}_${column}`)
      .on(table)
      .column(column)
      .execute();
  }
}
