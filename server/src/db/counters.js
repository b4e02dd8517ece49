import { sql } from "kysely";
import { deleteExpired } from "./rows.js";

/**
 * Counts in fixed windows, shared by every instance. A window opens at the
 * first hit. Pass `on` to take part in a transaction.
 */
export function createCounters({ db, now }) {
  const describe = (row, time) => ({
    hits: row?.hits ?? 0,
    msLeft: row ? row.expires_at - time : 0,
  });

  return {
    async hit(name, windowMs, on = db) {
      const time = now().getTime();
      const ifOpen = (kept, fresh) =>
        sql`case when counters.expires_at > ${time} then ${kept} else ${fresh} end`;
      const row = await on
        .insertInto("counters")
        .values({ name, hits: 1, expires_at: time + windowMs })
        .onConflict((conflict) =>
          conflict.column("name").doUpdateSet({
            hits: ifOpen(sql`counters.hits + 1`, sql`1`),
            expires_at: ifOpen(
              sql`counters.expires_at`,
              sql`excluded.expires_at`,
            ),
          }),
        )
        .returning(["hits", "expires_at"])
        .executeTakeFirst();
      return describe(row, time);
    },

    async read(name, on = db) {
      const time = now().getTime();
      const row = await on
        .selectFrom("counters")
        .select(["hits", "expires_at"])
        .where("name", "=", name)
        .where("expires_at", ">", time)
        .executeTakeFirst();
      return describe(row, time);
    },

    takeBack: (name) =>
      db
        .updateTable("counters")
        .set({ hits: sql`hits - 1` })
        .where("name", "=", name)
        .where("hits", ">", 0)
        .execute(),

    clear: (name, on = db) =>
      on.deleteFrom("counters").where("name", "=", name).execute(),

    sweep: () => deleteExpired(db, "counters", now()),
  };
}
