export async function up({ schema }) {
  await schema
    .createTable("charges")
    .addColumn("account_id", "text", (column) =>
      column.notNull().references("accounts.id").onDelete("cascade"),
    )
    .addColumn("day_utc", "text", (column) => column.notNull())
    .addColumn("id", "text", (column) => column.notNull())
    .addColumn("digest", "text", (column) => column.notNull())
    .addColumn("called_model", "integer", (column) => column.notNull())
    // Null once answered; in the past once refunded.
    .addColumn("lease_until", "bigint")
    .addPrimaryKeyConstraint("charges_key", ["account_id", "day_utc", "id"])
    .execute();
}
