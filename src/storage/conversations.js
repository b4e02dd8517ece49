import { readPage } from "./pages";

export const conversationQueries = ({ read, write }) => ({
  /** Newest first, going on from `last` when it is given. */
  page: (last) =>
    read((sql) =>
      readPage(
        sql,
        `SELECT id, title, updatedAt FROM conversations
         ${last ? "WHERE (updatedAt, id) < (?, ?)" : ""}
         ORDER BY updatedAt DESC, id DESC`,
        last ? [last.updatedAt, last.id] : [],
      ),
    ),

  remove: (id) =>
    write((sql) =>
      sql.runAsync("DELETE FROM conversations WHERE id = ?", [id]),
    ),
});
