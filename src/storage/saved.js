import { CATEGORIES } from "@utils/rules";
import { readPage } from "./pages";

const itemOf = ({ card, ...row }) => {
  const fields = JSON.parse(card);
  return { ...fields, sourceCardId: fields.id, ...row };
};

export const savedQueries = ({ read, write }) => ({
  /** By category, newest first in each, going on from `last` when it is given. */
  page: (last = { section: -1, position: 0 }) =>
    read(async (sql) => {
      const { items, hasMore } = await readPage(
        sql,
        `SELECT * FROM saved
         WHERE section >= ? AND (section > ? OR position < ?)
         ORDER BY section, position DESC`,
        [last.section, last.section, last.position],
      );
      return { items: items.map(itemOf), hasMore };
    }),

  /** Resolves with the item, which is the earlier one if the link was saved. */
  add: (card, { id, savedAt }) =>
    write(async (sql) => {
      await sql.runAsync(
        `INSERT INTO saved (id, partnerUrl, section, savedAt, card)
         VALUES (?, ?, ?, ?, ?) ON CONFLICT (partnerUrl) DO NOTHING`,
        [
          id,
          card.partnerUrl,
          CATEGORIES.indexOf(card.category),
          savedAt,
          JSON.stringify(card),
        ],
      );
      return itemOf(
        await sql.getFirstAsync("SELECT * FROM saved WHERE partnerUrl = ?", [
          card.partnerUrl,
        ]),
      );
    }),

  remove: (partnerUrl) =>
    write((sql) =>
      sql.runAsync("DELETE FROM saved WHERE partnerUrl = ?", [partnerUrl]),
    ),
});
