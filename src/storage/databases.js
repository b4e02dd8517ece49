import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { Failure } from "@utils/failure";
import { conversationQueries } from "./conversations";
import { failPendingMessages, messageQueries } from "./messages";
import { createQueue } from "./queue";
import { savedQueries } from "./saved";
import { migrate } from "./schema";

const fileOf = (userId) => `account-${userId}.db`;

const connect = async (userId) => {
  const sql = await openDatabaseAsync(fileOf(userId));
  try {
    await sql.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    await migrate(sql);
    // Nothing has been sent since launch, so no reply is on its way.
    await failPendingMessages(sql);
    return sql;
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }
};

/**
 * One SQLite file per account. A file stays open after sign-out, so that a
 * reply on its way still lands in it. Reads queue with the writes, because a
 * connection sees its own unfinished transaction.
 */
export const createDatabases = () => {
  const inTurn = createQueue();
  const connections = new Map();

  const connectionOf = (userId) => {
    // A reply can arrive after its account was deleted.
    if (!connections.has(userId)) throw new Failure("unauthorized");
    return connections.get(userId);
  };

  return {
    open: (userId) =>
      inTurn(async () => {
        if (!connections.has(userId)) {
          connections.set(userId, await connect(userId));
        }
      }),

    of: (userId) => {
      const read = (query) => inTurn(() => query(connectionOf(userId)));
      const write = (change) =>
        read(async (sql) => {
          let result;
          await sql.withTransactionAsync(async () => {
            result = await change(sql);
          });
          return result;
        });
      return {
        conversations: conversationQueries({ read, write }),
        messages: messageQueries({ read, write }),
        saved: savedQueries({ read, write }),
      };
    },

    erase: (userId) =>
      inTurn(async () => {
        // Opening creates a missing file, which a phone would refuse to delete.
        const sql =
          connections.get(userId) ?? (await openDatabaseAsync(fileOf(userId)));
        connections.set(userId, sql);
        // An app killed mid-write leaves a journal of old pages beside the
        // file. Deleting the file would leave it there, and any write removes it.
        await sql.execAsync("PRAGMA application_id = 0");
        connections.delete(userId);
        await sql.closeAsync();
        await deleteDatabaseAsync(fileOf(userId));
      }),
  };
};
