import { writeFileSync } from "node:fs";
import { openDatabaseAsync } from "expo-sqlite";
import { createDatabases } from "@storage/databases";
import { migrate, MIGRATIONS } from "@storage/schema";
import { phone } from "../support/phone";

const versionOf = async (sql) =>
  (await sql.getFirstAsync("PRAGMA user_version")).user_version;

let sql;
beforeEach(async () => {
  sql = await openDatabaseAsync("schema.db");
  await migrate(sql);
});

test("a later step runs once and keeps the rows", async () => {
  await sql.runAsync("INSERT INTO conversations VALUES ('1', 'Rome', '', '')");
  const later = [...MIGRATIONS, "ALTER TABLE conversations ADD note TEXT"];
  await migrate(sql, later);
  await migrate(sql, later);
  expect(await versionOf(sql)).toBe(later.length);
  expect(
    await sql.getAllAsync("SELECT title, note FROM conversations"),
  ).toEqual([{ title: "Rome", note: null }]);
});

test("a step that fails leaves the database as it was", async () => {
  await expect(
    migrate(sql, [...MIGRATIONS, "DROP TABLE saved; NONSENSE"]),
  ).rejects.toMatchObject({ code: "SQLITE_ERROR" });
  expect(await versionOf(sql)).toBe(MIGRATIONS.length);
  expect(await sql.getAllAsync("SELECT * FROM saved")).toEqual([]);
});

test("data from a newer app is refused", async () => {
  await expect(migrate(sql, [])).rejects.toThrow("newer version");
});

test("an account can be erased whether it is open, closed or already gone", async () => {
  const databases = createDatabases();
  await databases.open("open");
  await databases.erase("open");
  await databases.erase("open");
  expect(phone.databaseFiles()).toEqual([expect.stringContaining("schema.db")]);
  await expect(databases.of("open").saved.page()).rejects.toMatchObject({
    code: "unauthorized",
  });
});

test("erasing also removes the journal of a write that was cut short", async () => {
  const databases = createDatabases();
  await databases.open("killed");
  const file = phone.databaseFiles().find((path) => path.includes("killed"));
  writeFileSync(`${file}-journal`, Buffer.alloc(8192));
  await databases.erase("killed");
  expect(phone.databaseFiles()).toEqual([expect.stringContaining("schema.db")]);
});
