import {
  draftChanged,
  loadOlderMessages,
  openConversation,
  retryMessage,
  selectIsThinking,
  startConversation,
} from "@redux/slices/chat";
import {
  deleteConversation,
  loadConversations,
} from "@redux/slices/conversations";
import { PAGE_SIZE } from "@storage/pages";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { EMAIL, relaunchStore, signedInStore } from "../support/store";

const backend = withFakeBackend();
let app;
beforeEach(async () => {
  app = await signedInStore();
});

const chat = () => app.getState().chat;
const texts = () => chat().messages.map(({ text }) => text);
const bodies = () => backend.requestsTo("/chat").map(({ body }) => body);
const sayAndFail = async (text, fault, code) => {
  backend.failNext("/chat", fault);
  await expect(app.say(text)).rejects.toMatchObject({ code });
  return chat().messages.at(-1);
};
const sayAndHold = async (text) => {
  const { arrived, release } = backend.holdNext("/chat");
  const reply = app.say(text);
  await arrived;
  return () => {
    release();
    return reply;
  };
};

test("a message carries its id, history, zone and locale", async () => {
  phone.setRegion("it-IT", "Europe/Rome");
  const reply = await app.say("  eSIM for Japan ");
  await app.say("and a hotel");
  expect(bodies()[1]).toEqual({
    conversationId: chat().conversationId,
    messageId: chat().messages[2].id,
    text: "and a hotel",
    inputMode: "text",
    timeZone: "Europe/Rome",
    locale: "it-IT",
    history: [
      { role: "user", text: "eSIM for Japan" },
      {
        role: "assistant",
        text: reply.text,
        context: {
          language: "en",
          searches: [],
          cards: [{ category: "esim", name: "eSIM for Japan" }],
        },
      },
    ],
  });
});

test("the latest conversation is reopened on launch", async () => {
  await app.say("eSIM");
  app.dispatch(startConversation());
  await app.say("flights");
  const { messages } = chat();
  app = await relaunchStore();
  expect(chat().messages).toEqual(messages);
});

test.each([
  ["empty", " \n", () => {}],
  ["too_long", "a".repeat(1001), () => {}],
  ["offline", "flights", () => phone.setOnline(false)],
  ["storage_failed", "flights", () => phone.broken.add("sqlite")],
])("%s sends nothing and keeps the draft", async (code, text, arrange) => {
  arrange();
  app.dispatch(draftChanged(text));
  await expect(app.say(text)).rejects.toMatchObject({ code });
  expect(chat()).toMatchObject({ draft: text, messages: [] });
  expect(selectIsThinking(app.getState())).toBe(false);
  expect(bodies()).toEqual([]);
});

test("only the draft that was sent is cleared", async () => {
  app.dispatch(draftChanged("hotel "));
  await app.say("flights");
  expect(chat().draft).toBe("hotel ");
  await app.say("hotel ");
  expect(chat().draft).toBe("");
});

test("a double tap sends once", async () => {
  const [, second] = await Promise.allSettled([app.say("hi"), app.say("hi")]);
  expect(second.reason.code).toBe("busy");
  expect(bodies()).toHaveLength(1);
});

test.each([
  [502, "model_failed"],
  [504, "model_late"],
  [500, "unexpected"],
  ["portal", "unreachable"],
])("%s marks the message failed with %s", async (fault, errorCode) => {
  const message = await sayAndFail("flights", fault, errorCode);
  expect(message).toMatchObject({ status: "failed", errorCode });
  app = await relaunchStore();
  expect(chat().messages).toEqual([message]);
});

test("Retry repeats the very same request after later messages and a restart", async () => {
  await app.say("eSIM");
  const { id } = await sayAndFail("flights", "lostReply", "unreachable");
  await app.say("hotel");
  app = await relaunchStore();
  const reply = await app.run(retryMessage(id));

  const [, first, later, again] = bodies();
  expect(again).toEqual(first);
  expect(later.history).toEqual(first.history);
  expect(backend.users.get(EMAIL).used).toBe(3);
  expect(texts().slice(-2)).toEqual(["flights", reply.text]);
  const { messages } = chat();
  app = await relaunchStore();
  expect(chat().messages).toEqual(messages);
});

test("the day's last message can be retried at the limit", async () => {
  backend.users.get(EMAIL).used = 29;
  const { id } = await sayAndFail("flights", "lostReply", "unreachable");
  await app.until(({ quota }) => quota.remaining === 0);
  expect((await app.run(retryMessage(id))).cards).toHaveLength(2);
});

test("a message left pending by a killed app becomes failed", async () => {
  const { arrived } = backend.holdNext("/chat");
  app.say("flights").catch(() => {});
  await arrived;
  app = await relaunchStore();
  const [{ id, status }] = chat().messages;
  expect(status).toBe("failed");
  expect((await app.run(retryMessage(id))).cards).toHaveLength(2);
});

test("a reply that cannot be stored fails its question, visibly", async () => {
  const finish = await sayAndHold("flights");
  phone.broken.add("sqlite");
  await expect(finish()).rejects.toMatchObject({ code: "storage_failed" });
  expect(chat().messages).toMatchObject([{ status: "failed" }]);
  expect(app.getState().session.storageFailures).toBe(1);
});

test("a reply lands in its own conversation after the traveller moves on", async () => {
  const finish = await sayAndHold("flights");
  const { conversationId } = chat();
  app.dispatch(startConversation());
  const other = await app.say("eSIM");
  const reply = await finish();
  expect(texts()).toEqual(["eSIM", other.text]);

  await app.run(openConversation(conversationId));
  expect(chat().messages).toMatchObject([{ status: "sent" }, reply]);
});

test("a reply does not bring back a deleted conversation", async () => {
  const finish = await sayAndHold("flights");
  await app.run(deleteConversation(chat().conversationId));
  await finish();
  await app.run(loadConversations());
  expect(texts()).toEqual([]);
  expect(app.getState().conversations.items).toEqual([]);
});

test("a new conversation wins over one that is still opening", async () => {
  await app.say("flights");
  const opening = app.run(openConversation(chat().conversationId));
  app.dispatch(startConversation());
  await opening;
  expect(texts()).toEqual([]);
});

test("a long conversation opens at its newest page, and sends its last 20", async () => {
  for (let turn = 0; turn < 20; turn += 1) await app.say(`hotel ${turn}`);
  expect(bodies().at(-1).history).toHaveLength(20);
  const { messages } = chat();

  app = await relaunchStore();
  expect(chat()).toMatchObject({
    messages: messages.slice(-PAGE_SIZE),
    hasOlder: true,
  });
  const newest = chat().messages.at(-1);
  await Promise.all([
    app.run(loadOlderMessages()),
    app.run(loadOlderMessages()),
  ]);
  expect(chat()).toMatchObject({ messages, hasOlder: false });
  expect(chat().messages.at(-1)).toBe(newest);
});
