import { createSlice } from "@reduxjs/toolkit";
import { conversationDeleted } from "../events";
import { createAppThunk } from "../thunks";

const slice = createSlice({
  name: "conversations",
  initialState: { items: [], hasMore: false },
  reducers: {
    listed: (_, { payload: page }) => page,
    moreListed: (state, { payload: { items, hasMore } }) => {
      const known = new Set(state.items.map((item) => item.id));
      state.items.push(...items.filter((item) => !known.has(item.id)));
      state.hasMore = hasMore;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(conversationDeleted, (state, { payload: id }) => {
      state.items = state.items.filter((item) => item.id !== id);
    }),
});

export const loadConversations = createAppThunk(
  "conversations/load",
  async (_, { apply, db }) => {
    apply(slice.actions.listed(await db.conversations.page()));
  },
);

export const loadMoreConversations = createAppThunk(
  "conversations/loadMore",
  async (_, { apply, db, getState }) => {
    const { items, hasMore } = getState().conversations;
    if (!hasMore) return;
    apply(slice.actions.moreListed(await db.conversations.page(items.at(-1))));
  },
);

export const deleteConversation = createAppThunk(
  "conversations/delete",
  async (id, { apply, db }) => {
    await db.conversations.remove(id);
    apply(conversationDeleted(id));
  },
);

export default slice.reducer;
