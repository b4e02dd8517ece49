import { randomUUID } from "node:crypto";
import { ApiError } from "../api-error.js";
import { lockRow } from "../db/rows.js";
import { DAY, SECOND } from "../durations.js";
import {
  MESSAGES_PER_DAY,
  messagesUsed,
  nextUtcMidnight,
  utcDay,
} from "./usage.js";

const MODEL_CALLS_PER_ACCOUNT = 45;
// Longer than an answer may take, and over within 35 s of the charge.
const LEASE_MS = 33 * SECOND;

const view = (used, time) => ({
  remaining: Math.max(0, MESSAGES_PER_DAY - used),
  resetsAt: new Date(nextUtcMidnight(time)).toISOString(),
});

/**
 * Each run of a message is a row, charged on a lease and kept only if settled.
 * `used` is counted from those rows and never stored, so a crashed server's
 * charges refund themselves, and nothing can be refunded twice.
 */
export function createQuota({
  db,
  counters,
  keyedHash,
  now,
  serviceModelCalls,
}) {
  async function usageOn(on, accountId, time) {
    const charges = await on
      .selectFrom("charges")
      .select(["digest", "called_model", "lease_until"])
      .where("account_id", "=", accountId)
      .where("day_utc", "=", utcDay(time))
      .execute();
    return {
      digests: charges
        .filter((row) => row.lease_until === null || row.lease_until > time)
        .map((row) => row.digest),
      modelCalls: charges.filter((row) => row.called_model).length,
    };
  }

  /** Runs `work` while no other instance can change this account's count. */
  const withAccount = (accountId, work) =>
    db.transaction().execute(async (transaction) => {
      if (!(await lockRow(transaction, "accounts", accountId))) {
        throw new ApiError("unauthorized");
      }
      return work(transaction, now().getTime());
    });

  async function reserveServiceModelCall(transaction, time) {
    const name = `model-calls:${utcDay(time)}`;
    const { hits } = await counters.hit(name, DAY, transaction);
    return hits <= serviceModelCalls;
  }

  const setLease = (on, { accountId, day, id }, leaseUntil) =>
    on
      .updateTable("charges")
      .set({ lease_until: leaseUntil })
      .where("account_id", "=", accountId)
      .where("day_utc", "=", day)
      .where("id", "=", id);

  async function read(accountId, on = db) {
    const time = now().getTime();
    const { digests } = await usageOn(on, accountId, time);
    return view(messagesUsed(digests), time);
  }

  return {
    read,

    /** Charges one message or throws. The charge says whether to `useModel`. */
    charge(accountId, { messageId, text, history }, { wantsModel }) {
      const id = randomUUID();
      const digest = messageId
        ? keyedHash("message", accountId, messageId, text, history)
        : id;
      return withAccount(accountId, async (transaction, time) => {
        const usage = await usageOn(transaction, accountId, time);
        if (messagesUsed([...usage.digests, digest]) > MESSAGES_PER_DAY) {
          throw new ApiError("quota_exhausted", {
            retryAfterMs: nextUtcMidnight(time) - time,
            fields: view(MESSAGES_PER_DAY, time),
          });
        }
        const useModel =
          wantsModel &&
          usage.modelCalls < MODEL_CALLS_PER_ACCOUNT &&
          (await reserveServiceModelCall(transaction, time));
        const day = utcDay(time);
        await transaction
          .insertInto("charges")
          .values({
            account_id: accountId,
            day_utc: day,
            id,
            digest,
            called_model: Number(useModel),
            lease_until: time + LEASE_MS,
          })
          .execute();
        return { accountId, day, id, useModel };
      });
    },

    /** Makes a charge final, and gives today's quota. */
    settle: (charge) =>
      withAccount(charge.accountId, async (transaction, time) => {
        const { numUpdatedRows } = await setLease(transaction, charge, null)
          .where("lease_until", ">", time)
          .executeTakeFirst();
        // The lease ran out, and another message may have taken its place.
        if (numUpdatedRows === 0n) throw new ApiError("model_late");
        return read(charge.accountId, transaction);
      }),

    /** The row stays, because a refunded model call still counts as a call. */
    refund: (charge) => setLease(db, charge, 0).execute(),

    sweep() {
      const time = now().getTime();
      return db
        .deleteFrom("charges")
        .where(({ or, and, eb }) =>
          or([
            eb("day_utc", "<", utcDay(time - LEASE_MS)),
            and([eb("lease_until", "<", time), eb("called_model", "=", 0)]),
          ]),
        )
        .execute();
    },
  };
}
