// Append only: a database at version N has run the first N of these.
export const MIGRATIONS = [
  `CREATE TABLE conversations (
     id TEXT PRIMARY KEY,
     title TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX conversationsByDate ON conversations (updatedAt, id);

   CREATE TABLE messages (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
     role TEXT NOT NULL,
     text TEXT NOT NULL,
     language TEXT NOT NULL,
     inputMode TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     status TEXT NOT NULL,
     errorCode TEXT,
     history TEXT,
     context TEXT
   );
   CREATE INDEX messagesInOrder ON messages (conversationId, position);
   CREATE INDEX pendingMessages ON messages (status) WHERE status = 'pending';

   CREATE TABLE cards (
     messageId TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
     position INTEGER NOT NULL,
     partnerUrl TEXT NOT NULL,
     card TEXT NOT NULL,
     PRIMARY KEY (messageId, position)
   );

   CREATE TABLE saved (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     partnerUrl TEXT NOT NULL UNIQUE,
     section INTEGER NOT NULL,
     savedAt TEXT NOT NULL,
     card TEXT NOT NULL
   );
   CREATE INDEX savedInOrder ON saved (section, position DESC);`,
];

/** Brings a database forward. Each step commits together with its version. */
export const migrate = async (sql, migrations = MIGRATIONS) => {
  const { user_version: version } = await sql.getFirstAsync(
    "PRAGMA user_version",
  );
  if (version > migrations.length) {
    throw new Error("This data was written by a newer version of the app.");
  }
  for (let done = version; done < migrations.length; done += 1) {
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${migrations[done]}; PRAGMA user_version = ${done + 1}`),
    );
  }
};
