import { createSlice } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { Failure } from "@utils/failure";
import { phoneLocale, phoneTimeZone } from "@utils/locale";
import { MAX_MESSAGE_LENGTH } from "@utils/rules";
import {
  accountOpened,
  conversationDeleted,
  conversationOpened,
  olderMessagesRead,
  replyStored,
} from "../events";
import { createAppThunk } from "../thunks";
import { quotaLearned, refreshQuota, selectLimitReached } from "./quota";

const blank = { conversationId: null, messages: [], hasOlder: false };

const show = (state, { conversationId, messages, hasOlder }) => {
  Object.assign(state, { conversationId, messages, hasOlder, opening: null });
};

const patchMessage = (state, id, patch) => {
  const message = state.messages.find((shown) => shown.id === id);
  if (message) Object.assign(message, patch);
};

const putLast = (state, message) => {
  if (message.conversationId !== state.conversationId) return;
  const at = state.messages.findIndex(({ id }) => id === message.id);
  if (at >= 0) state.messages.splice(at, 1);
  state.messages.push(message);
};

const slice = createSlice({
  name: "chat",
  initialState: { ...blank, draft: "", isStoring: false, opening: null },
  reducers: {
    draftChanged: (state, { payload: text }) => {
      state.draft = text;
    },
    startConversation: (state) => show(state, blank),
    openingStarted: (state, { payload: requestId }) => {
      state.opening = requestId;
    },
    storingStarted: (state, { payload: question }) => {
      state.conversationId = question.conversationId;
      state.isStoring = true;
    },
    storingFailed: (state) => {
      state.isStoring = false;
    },
    questionStored: (state, { payload: question }) => {
      state.isStoring = false;
      if (state.draft.trim() === question.text) state.draft = "";
      putLast(state, question);
    },
    questionFailed: (state, { payload: { id, errorCode } }) =>
      patchMessage(state, id, { status: "failed", errorCode }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload: { page, draft } }) => {
        show(state, page ?? blank);
        state.draft = draft;
      })
      .addCase(conversationOpened, (state, { payload }) => show(state, payload))
      .addCase(olderMessagesRead, (state, { payload }) => {
        state.messages.unshift(...payload.messages);
        state.hasOlder = payload.hasOlder;
      })
      .addCase(replyStored, (state, { payload: { questionId, reply } }) => {
        const { language } = reply;
        patchMessage(state, questionId, { status: "sent", language });
        putLast(state, reply);
      })
      .addCase(conversationDeleted, (state, { payload: id }) => {
        if (id === state.conversationId) show(state, blank);
      }),
});

const { actions } = slice;
export const { draftChanged, startConversation } = actions;

export const selectIsThinking = ({ chat }) =>
  chat.isStoring || chat.messages.at(-1)?.status === "pending";

const newMessage = (fields) => ({
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  errorCode: null,
  cards: [],
  ...fields,
});

const fetchReply = async (
  question,
  history,
  { apply, backend, db, userId },
) => {
  const { id: questionId, conversationId, text, inputMode } = question;
  const answer = await backend.ask(userId, {
    conversationId,
    messageId: questionId,
    text,
    inputMode,
    history,
    timeZone: phoneTimeZone(),
    locale: phoneLocale(),
  });
  const reply = newMessage({
    conversationId,
    role: "assistant",
    text: answer.reply,
    language: answer.language,
    inputMode,
    status: "sent",
    cards: answer.cards,
  });
  const savedLinks = await db.messages.addReply(
    questionId,
    reply,
    answer.context,
  );
  apply(quotaLearned(answer));
  apply(replyStored({ questionId, reply, savedLinks }));
  return reply;
};

const failQuestion = ({ id }, { code = "unexpected", details }, app) => {
  app.apply(
    code === "quota_exhausted"
      ? quotaLearned({ remaining: 0, resetsAt: details.resetsAt })
      : // Only the backend knows whether the message was charged.
        refreshQuota(),
  );
  // Shown even if it cannot be stored: the next launch would mark it too.
  return app.db.messages
    .failQuestion(id, code)
    .finally(() => app.apply(actions.questionFailed({ id, errorCode: code })));
};

/** Stores a question with `store`, which gives its history, then sends it. */
const ask = async (question, store, app) => {
  const state = app.getState();
  if (selectIsThinking(state)) throw new Failure("busy");
  if (!state.network.online) throw new Failure("offline");

  app.apply(actions.storingStarted(question));
  const history = await store(question).catch((failure) => {
    app.apply(actions.storingFailed());
    throw failure;
  });
  app.apply(actions.questionStored(question));

  try {
    return await fetchReply(question, history, app);
  } catch (failure) {
    await failQuestion(question, failure, app);
    throw failure;
  }
};

export const sendMessage = createAppThunk(
  "chat/send",
  ({ text: untrimmed, inputMode }, app) => {
    const state = app.getState();
    const text = untrimmed.trim();
    if (!text) throw new Failure("empty");
    if (text.length > MAX_MESSAGE_LENGTH) throw new Failure("too_long");
    if (selectLimitReached(state)) throw new Failure("quota_exhausted");

    const { voiceLanguage, uiLanguage } = state.preferences;
    const question = newMessage({
      conversationId: state.chat.conversationId ?? randomUUID(),
      role: "user",
      text,
      language: inputMode === "voice" ? voiceLanguage : uiLanguage,
      inputMode,
      status: "pending",
    });
    return ask(question, app.db.messages.addQuestion, app);
  },
);

// Allowed at the limit: the backend repeats a message it has charged for free.
export const retryMessage = createAppThunk("chat/retry", (id, app) => {
  const message = app.getState().chat.messages.find((shown) => shown.id === id);
  if (message?.status !== "failed") throw new Failure("busy");
  const question = { ...message, status: "pending", errorCode: null };
  return ask(question, app.db.messages.reopenQuestion, app);
});

export const openConversation = createAppThunk(
  "chat/open",
  async (id, { apply, db, getState, requestId }) => {
    apply(actions.openingStarted(requestId));
    const page = await db.messages.page(id);
    if (getState().chat.opening === requestId) apply(conversationOpened(page));
  },
);

export const loadOlderMessages = createAppThunk(
  "chat/loadOlder",
  async (_, { apply, db, getState }) => {
    const { conversationId, messages, hasOlder } = getState().chat;
    if (!hasOlder) return;
    const { id: oldestId } = messages[0];
    const page = await db.messages.page(conversationId, oldestId);
    if (getState().chat.messages[0]?.id === oldestId) {
      apply(olderMessagesRead(page));
    }
  },
);

export default slice.reducer;
