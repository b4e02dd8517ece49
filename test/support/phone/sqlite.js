// The part of expo-sqlite that the app uses, on real SQLite files.
import Database from "better-sqlite3";
import { mkdtempSync, readdirSync, rmSync, unlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { working } from "./faults";

const connections = new Set();
let folder = null;

const pathOf = (name) => {
  folder ??= mkdtempSync(join(tmpdir(), "phone-"));
  return join(folder, name);
};

// Every call yields, as one to a phone's native side does.
const call = (operation) =>
  working("sqlite", async (...args) => {
    await nextTurn();
    return operation(...args);
  });

export const openDatabaseAsync = call((name) => {
  const file = new Database(pathOf(name));
  // better-sqlite3 turns foreign keys on by default, and a phone does not.
  file.exec("PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF");
  connections.add(file);
  const execAsync = call((source) => {
    file.exec(source);
  });
  const statement = (method) =>
    call(
      (source, values = []) => file.prepare(source)[method](...values) ?? null,
    );

  return {
    execAsync,
    runAsync: statement("run"),
    getFirstAsync: statement("get"),
    getAllAsync: statement("all"),
    withTransactionAsync: async (task) => {
      await execAsync("BEGIN");
      try {
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        file.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => {
      file.close();
      connections.delete(file);
    },
  };
});

/** Like a phone, refuses a file that is open or missing. */
export const deleteDatabaseAsync = call((name) => {
  if ([...connections].some((file) => file.name === pathOf(name))) {
    throw new Error(`${name} is open`);
  }
  unlinkSync(pathOf(name));
});

export const databaseFiles = () =>
  folder ? readdirSync(folder).map(pathOf) : [];

export const closeDatabases = () => {
  connections.forEach((file) => file.close());
  connections.clear();
};

export const removeDatabases = () => {
  closeDatabases();
  if (folder) rmSync(folder, { recursive: true });
  folder = null;
};
