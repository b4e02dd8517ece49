import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { CATEGORIES } from "@utils/rules";
import {
  accountOpened,
  conversationOpened,
  olderMessagesRead,
  replyStored,
} from "../events";
import { createAppThunk } from "../thunks";

const markSaved = (state, links) =>
  links.forEach((link) => {
    state.links[link] = true;
  });

const isListed = (state, { id }) => state.items.some((item) => item.id === id);

const addPage = (state, { items, hasMore }) => {
  state.items.push(...items.filter((item) => !isListed(state, item)));
  state.hasMore = hasMore;
  markSaved(
    state,
    items.map((item) => item.partnerUrl),
  );
};

// `items` holds the pages read so far. `links` also covers the cards in Chat,
// whose saved item may lie in a later page.
const slice = createSlice({
  name: "saved",
  initialState: { items: [], hasMore: false, links: {} },
  reducers: {
    pageRead: (state, { payload: page }) => addPage(state, page),
    added: (state, { payload: item }) => {
      markSaved(state, [item.partnerUrl]);
      if (isListed(state, item)) return;
      const at = state.items.findIndex(
        ({ section }) => section >= item.section,
      );
      if (at >= 0) state.items.splice(at, 0, item);
      else if (!state.hasMore) state.items.push(item);
    },
    removed: (state, { payload: link }) => {
      delete state.links[link];
      state.items = state.items.filter((item) => item.partnerUrl !== link);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload: { saved, page } }) => {
        addPage(state, saved);
        markSaved(state, page?.savedLinks ?? []);
      })
      .addMatcher(
        isAnyOf(conversationOpened, olderMessagesRead, replyStored),
        (state, { payload }) => markSaved(state, payload.savedLinks),
      ),
});

export const selectIsSaved = (state, partnerUrl) =>
  state.saved.links[partnerUrl] === true;

export const selectSavedSections = createSelector(
  (state) => state.saved.items,
  (items) =>
    CATEGORIES.map((category) => ({
      category,
      data: items.filter((item) => item.category === category),
    })).filter(({ data }) => data.length > 0),
);

const unsave = async (partnerUrl, { apply, db }) => {
  await db.saved.remove(partnerUrl);
  apply(slice.actions.removed(partnerUrl));
};

export const toggleSaved = createAppThunk("saved/toggle", async (card, app) => {
  if (selectIsSaved(app.getState(), card.partnerUrl)) {
    return unsave(card.partnerUrl, app);
  }
  const item = await app.db.saved.add(card, {
    id: randomUUID(),
    savedAt: new Date().toISOString(),
  });
  app.apply(slice.actions.added(item));
});

export const removeSaved = createAppThunk("saved/remove", async (id, app) => {
  const item = app.getState().saved.items.find((saved) => saved.id === id);
  if (item) await unsave(item.partnerUrl, app);
});

export const loadMoreSaved = createAppThunk(
  "saved/loadMore",
  async (_, { apply, db, getState }) => {
    const { items, hasMore } = getState().saved;
    if (!hasMore) return;
    apply(slice.actions.pageRead(await db.saved.page(items.at(-1))));
  },
);

export default slice.reducer;
