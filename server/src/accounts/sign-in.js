import { randomInt, timingSafeEqual } from "node:crypto";
import { sql } from "kysely";
import { ApiError } from "../api-error.js";
import { deleteExpired } from "../db/rows.js";
import { DAY, HOUR, MINUTE, SECOND } from "../durations.js";

export const CODE_LENGTH = 6;
const CODE_LIFE_MINUTES = 10;
const RESEND_AFTER_MS = MINUTE;
const TRIES_PER_CODE = 5;
const SENDS_PER_HOUR = 10;
const FAILURES_PER_DAY = 20;

const randomCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

/**
 * Nothing here asks whether an address has an account until its code is right,
 * so known and unknown addresses get the same answers.
 */
export function createSignIn({
  db,
  counters,
  keyedHash,
  now,
  accounts,
  sessions,
  mailer,
}) {
  function namesFor(email) {
    const address = keyedHash("address", email);
    return {
      address,
      cooldown: `cooldown:${address}`,
      sends: `sends:${address}`,
      failures: `failures:${address}`,
    };
  }

  async function reserveSend(names) {
    const refuse = (code, { msLeft }) => {
      throw new ApiError(code, { retryAfterMs: msLeft });
    };
    // A refusal rolls back, so it spends neither the cooldown nor a send.
    await db.transaction().execute(async (on) => {
      const cooldown = await counters.hit(names.cooldown, RESEND_AFTER_MS, on);
      const failures = await counters.read(names.failures, on);
      const sends = await counters.hit(names.sends, HOUR, on);
      if (failures.hits >= FAILURES_PER_DAY) {
        refuse("too_many_requests", failures);
      }
      if (cooldown.hits > 1) refuse("resend_too_soon", cooldown);
      if (sends.hits > SENDS_PER_HOUR) refuse("too_many_requests", sends);
    });
  }

  function storeCode(address, email, code) {
    const fresh = {
      code_hash: keyedHash("code", email, code),
      tries: 0,
      expires_at: now().getTime() + CODE_LIFE_MINUTES * MINUTE,
    };
    return db
      .insertInto("codes")
      .values({ address_hash: address, ...fresh })
      .onConflict((conflict) =>
        conflict.column("address_hash").doUpdateSet(fresh),
      )
      .execute();
  }

  /** Gives `{session}`, or `{refusal}`: throwing would undo the counted try. */
  async function tryCode(transaction, email, code) {
    const names = namesFor(email);
    // Counting the try locks the row, so checks of one code take turns.
    const stored = await transaction
      .updateTable("codes")
      .set({ tries: sql`tries + 1` })
      .where("address_hash", "=", names.address)
      .where("expires_at", ">", now().getTime())
      .returning(["code_hash", "tries"])
      .executeTakeFirst();
    if (!stored) return { refusal: "code_expired" };
    const failures = await counters.read(names.failures, transaction);
    if (stored.tries > TRIES_PER_CODE || failures.hits >= FAILURES_PER_DAY) {
      return { refusal: "too_many_tries" };
    }

    const given = Buffer.from(keyedHash("code", email, code));
    if (!timingSafeEqual(given, Buffer.from(stored.code_hash))) {
      await counters.hit(names.failures, DAY, transaction);
      const wasLast = stored.tries === TRIES_PER_CODE;
      return { refusal: wasLast ? "too_many_tries" : "wrong_code" };
    }

    await transaction
      .deleteFrom("codes")
      .where("address_hash", "=", names.address)
      .execute();
    // The address is proven, so its owner's second phone need not wait.
    await counters.clear(names.cooldown, transaction);
    const account = await accounts.findOrCreate(email, transaction);
    return { session: await sessions.start(account, transaction) };
  }

  return {
    async requestCode(email, language) {
      const names = namesFor(email);
      await reserveSend(names);
      const code = randomCode();
      const minutes = CODE_LIFE_MINUTES;
      if (!(await mailer.sendCode({ email, code, minutes, language }))) {
        await counters.clear(names.cooldown);
        await counters.takeBack(names.sends);
        throw new ApiError("mail_unavailable");
      }
      // Stored last, so that a failed resend leaves the earlier code working.
      await storeCode(names.address, email, code);
      return { resendInSeconds: RESEND_AFTER_MS / SECOND };
    },

    async verify(email, code) {
      const { session, refusal } = await db
        .transaction()
        .execute((transaction) => tryCode(transaction, email, code));
      if (refusal) throw new ApiError(refusal);
      return session;
    },

    sweep: () => deleteExpired(db, "codes", now()),
  };
}
