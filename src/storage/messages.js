import { TITLE_LENGTH } from "@utils/rules";
import { readPage } from "./pages";

const HISTORY_LENGTH = 20;
const FIELDS = [
  "id",
  "conversationId",
  "role",
  "text",
  "language",
  "inputMode",
  "createdAt",
  "status",
  "errorCode",
];

const marksFor = (values) => values.map(() => "?").join(", ");

const insertMessage = (sql, message, { history, context }) =>
  sql.runAsync(
    `INSERT INTO messages (${FIELDS}, history, context)
     VALUES (${marksFor(FIELDS)}, ?, ?)`,
    [
      ...FIELDS.map((field) => message[field]),
      history ? JSON.stringify(history) : null,
      context ? JSON.stringify(context) : null,
    ],
  );

const readHistory = async (sql, conversationId) => {
  const rows = await sql.getAllAsync(
    `SELECT role, text, context FROM messages
     WHERE conversationId = ? AND status = 'sent'
     ORDER BY position DESC LIMIT ${HISTORY_LENGTH}`,
    [conversationId],
  );
  return rows.reverse().map(({ role, text, context }) => ({
    role,
    text,
    ...(context && { context: JSON.parse(context) }),
  }));
};

/** The cards of these messages, and which of their links are saved. */
const readCards = async (sql, messageIds) => {
  const rows = await sql.getAllAsync(
    `SELECT messageId, cards.card, saved.partnerUrl AS savedLink
     FROM cards LEFT JOIN saved USING (partnerUrl)
     WHERE messageId IN (${marksFor(messageIds)}) ORDER BY cards.position`,
    messageIds,
  );
  return {
    cardsOf: (id) =>
      rows
        .filter((row) => row.messageId === id)
        .map((row) => JSON.parse(row.card)),
    savedLinks: rows.map((row) => row.savedLink).filter(Boolean),
  };
};

export const failPendingMessages = (sql) =>
  sql.runAsync(
    "UPDATE messages SET status = 'failed', errorCode = 'timeout' WHERE status = 'pending'",
  );

export const messageQueries = ({ read, write }) => ({
  /** The newest page, or the one before message `beforeId`; oldest first. */
  page: (conversationId, beforeId) =>
    read(async (sql) => {
      const { items, hasMore } = await readPage(
        sql,
        `SELECT ${FIELDS} FROM messages WHERE conversationId = ?
         ${beforeId ? "AND position < (SELECT position FROM messages WHERE id = ?)" : ""}
         ORDER BY position DESC`,
        beforeId ? [conversationId, beforeId] : [conversationId],
      );
      const ids = items.map((message) => message.id);
      const { cardsOf, savedLinks } = await readCards(sql, ids);
      return {
        conversationId,
        messages: items
          .reverse()
          .map((message) => ({ ...message, cards: cardsOf(message.id) })),
        hasOlder: hasMore,
        savedLinks,
      };
    }),

  /** Stores a question with the history to send, which Retry must repeat. */
  addQuestion: (question) =>
    write(async (sql) => {
      const { conversationId, text, createdAt } = question;
      const title = [...text].slice(0, TITLE_LENGTH).join("");
      await sql.runAsync(
        `INSERT INTO conversations VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt`,
        [conversationId, title, createdAt, createdAt],
      );
      const history = await readHistory(sql, conversationId);
      await insertMessage(sql, question, { history });
      return history;
    }),

  /** Moves a failed question to the end, so that its reply will follow it. */
  reopenQuestion: ({ id }) =>
    write(async (sql) => {
      await sql.runAsync(
        `UPDATE messages SET status = 'pending', errorCode = NULL,
           position = (SELECT max(position) + 1 FROM messages)
         WHERE id = ?`,
        [id],
      );
      const { history } = await sql.getFirstAsync(
        "SELECT history FROM messages WHERE id = ?",
        [id],
      );
      return JSON.parse(history);
    }),

  failQuestion: (id, errorCode) =>
    write((sql) =>
      sql.runAsync(
        "UPDATE messages SET status = 'failed', errorCode = ? WHERE id = ?",
        [errorCode, id],
      ),
    ),

  /** Resolves with the saved links among the reply's cards. */
  addReply: (questionId, reply, context) =>
    write(async (sql) => {
      const { changes } = await sql.runAsync(
        "UPDATE messages SET status = 'sent', history = NULL, language = ? WHERE id = ?",
        [reply.language, questionId],
      );
      const wasDeleted = changes === 0;
      if (wasDeleted) return [];

      await insertMessage(sql, reply, { context });
      for (const [position, card] of reply.cards.entries()) {
        await sql.runAsync("INSERT INTO cards VALUES (?, ?, ?, ?)", [
          reply.id,
          position,
          card.partnerUrl,
          JSON.stringify(card),
        ]);
      }
      await sql.runAsync(
        "UPDATE conversations SET updatedAt = ? WHERE id = ?",
        [reply.createdAt, reply.conversationId],
      );
      return (await readCards(sql, [reply.id])).savedLinks;
    }),
});
