import { readFileSync } from "node:fs";
import { createDatabases } from "@storage/databases";
import { PAGE_SIZE } from "@storage/pages";
import { cardOf } from "../support/canned-replies";
import { phone } from "../support/phone";

let db;
beforeEach(async () => {
  const databases = createDatabases();
  await databases.open("ada");
  db = databases.of("ada");
});

const messageOf = (id, fields) => ({
  id,
  conversationId: "trip",
  role: "user",
  text: id,
  language: "en",
  inputMode: "text",
  createdAt: "2027-01-06T09:00:00.000Z",
  status: "pending",
  errorCode: null,
  cards: [],
  ...fields,
});
const replyOf = (id, cards = []) =>
  messageOf(id, { role: "assistant", status: "sent", cards });

test("writes that start together all land, in order", async () => {
  const ids = Array.from({ length: 10 }, (_, index) => `question ${index}`);
  await Promise.all(ids.map((id) => db.messages.addQuestion(messageOf(id))));
  const { messages } = await db.messages.page("trip");
  expect(messages.map(({ id }) => id)).toEqual(ids);
});

test("a reply is stored whole or not at all, and the next task still runs", async () => {
  await db.messages.addQuestion(messageOf("question"));
  const broken = replyOf("reply", [cardOf({ partnerUrl: null })]);
  await expect(db.messages.addReply("question", broken)).rejects.toMatchObject({
    code: "storage_failed",
  });
  expect((await db.messages.page("trip")).messages).toEqual([
    messageOf("question"),
  ]);
});

test("the title is the first 40 characters, with no emoji cut in half", async () => {
  await db.messages.addQuestion(messageOf("1", { text: "🛫".repeat(50) }));
  await db.messages.addQuestion(messageOf("2"));
  const { items } = await db.conversations.page();
  expect(items.map(({ title }) => title)).toEqual(["🛫".repeat(40)]);
});

test("conversations of the same moment are each paged once", async () => {
  const ids = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `c${index}`);
  for (const id of ids) {
    await db.messages.addQuestion(messageOf(id, { conversationId: id }));
  }
  const first = await db.conversations.page();
  const second = await db.conversations.page(first.items.at(-1));
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    ids.sort(),
  );
});

test("a deleted conversation leaves no text in the file", async () => {
  const card = cardOf({
    name: "Zanzibar Lodge",
    partnerUrl: "https://a.example",
  });
  await db.messages.addQuestion(messageOf("1", { text: "hotel in Zanzibar" }));
  await db.messages.addReply("1", replyOf("2", [card]));
  const [file] = phone.databaseFiles();
  expect(readFileSync(file).includes("Zanzibar")).toBe(true);

  await db.conversations.remove("trip");
  expect(readFileSync(file).includes("Zanzibar")).toBe(false);
});
