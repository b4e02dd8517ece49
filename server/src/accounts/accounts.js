import { randomUUID } from "node:crypto";

export function createAccounts({ db, eraseDeleted, now }) {
  return {
    findOrCreate: (email, transaction) =>
      transaction
        .insertInto("accounts")
        .values({ id: randomUUID(), email, created_at: now().getTime() })
        .onConflict((conflict) =>
          conflict.column("email").doUpdateSet({ email }),
        )
        .returning(["id", "email"])
        .executeTakeFirst(),

    /** Its sessions, tokens and charges go with it. */
    async remove(id) {
      await db.deleteFrom("accounts").where("id", "=", id).execute();
      await eraseDeleted();
    },
  };
}
