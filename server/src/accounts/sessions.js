import { createHash, randomBytes, randomUUID } from "node:crypto";
import { ApiError } from "../api-error.js";
import { deleteExpired, lockRow } from "../db/rows.js";
import { DAY, HOUR } from "../durations.js";

const TOKEN_LIFE_MS = HOUR;
const IDLE_LIFE_MS = 60 * DAY;
const MAX_UNUSED_TOKENS = 5;

// 256 random bits need no key to resist guessing, so a new SECRET signs nobody out.
const hashOf = (token) =>
  createHash("sha256").update(token).digest("base64url");

/**
 * A session is one phone's sign-in. A refresh adds a token to it, and the old
 * token dies only when the new one is first used: until then the reply may have
 * been lost, and the phone must be able to ask again.
 */
export function createSessions({ db, now }) {
  async function issueToken(transaction, sessionId, account, isCurrent) {
    const accessToken = randomBytes(32).toString("base64url");
    const expiresAt = now().getTime() + TOKEN_LIFE_MS;
    await transaction
      .insertInto("tokens")
      .values({
        hash: hashOf(accessToken),
        session_id: sessionId,
        expires_at: expiresAt,
        is_current: Number(isCurrent),
      })
      .execute();
    return {
      userId: account.id,
      email: account.email,
      accessToken,
      expiresAt: new Date(expiresAt).toISOString(),
    };
  }

  const retireOtherTokens = (sessionId, hash) =>
    db.transaction().execute(async (transaction) => {
      await lockRow(transaction, "sessions", sessionId);
      const { numUpdatedRows } = await transaction
        .updateTable("tokens")
        .set({ is_current: 1 })
        .where("hash", "=", hash)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) throw new ApiError("unauthorized");
      await transaction
        .deleteFrom("tokens")
        .where("session_id", "=", sessionId)
        .where("hash", "<>", hash)
        .execute();
    });

  function dropOldestUnusedTokens(transaction, sessionId) {
    const unused = (query) =>
      query.where("session_id", "=", sessionId).where("is_current", "=", 0);
    const newest = unused(transaction.selectFrom("tokens"))
      .select("hash")
      .orderBy("expires_at", "desc")
      .limit(MAX_UNUSED_TOKENS - 1);
    return unused(transaction.deleteFrom("tokens"))
      .where("hash", "not in", newest)
      .execute();
  }

  return {
    async start(account, transaction) {
      const id = randomUUID();
      await transaction
        .insertInto("sessions")
        .values({
          id,
          account_id: account.id,
          expires_at: now().getTime() + IDLE_LIFE_MS,
        })
        .execute();
      return issueToken(transaction, id, account, true);
    },

    /** Gives the token's session, `{id, accountId}`, or throws. */
    async authenticate(token, { allowExpired }) {
      const hash = hashOf(token);
      const time = now().getTime();
      const found = await db
        .selectFrom("tokens")
        .innerJoin("sessions", "sessions.id", "tokens.session_id")
        .select(["id", "account_id", "is_current", "tokens.expires_at"])
        .where("hash", "=", hash)
        .where("sessions.expires_at", ">", time)
        .executeTakeFirst();
      if (!found || (found.expires_at <= time && !allowExpired)) {
        throw new ApiError("unauthorized");
      }
      if (!found.is_current) await retireOtherTokens(found.id, hash);
      return { id: found.id, accountId: found.account_id };
    },

    refresh: (session) =>
      db.transaction().execute(async (transaction) => {
        const { numUpdatedRows } = await transaction
          .updateTable("sessions")
          .set({ expires_at: now().getTime() + IDLE_LIFE_MS })
          .where("id", "=", session.id)
          .executeTakeFirst();
        if (numUpdatedRows === 0n) throw new ApiError("unauthorized");
        const account = await transaction
          .selectFrom("accounts")
          .select(["id", "email"])
          .where("id", "=", session.accountId)
          .executeTakeFirstOrThrow();
        await dropOldestUnusedTokens(transaction, session.id);
        return issueToken(transaction, session.id, account, false);
      }),

    end: (session) =>
      db.deleteFrom("sessions").where("id", "=", session.id).execute(),

    sweep: () => deleteExpired(db, "sessions", now()),
  };
}
