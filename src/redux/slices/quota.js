import { createSlice } from "@reduxjs/toolkit";
import { createAppThunk } from "../thunks";

const unknown = { remaining: null, resetsAt: null };

const slice = createSlice({
  name: "quota",
  initialState: unknown,
  reducers: {
    quotaLearned: (_, { payload: { remaining, resetsAt } }) => ({
      remaining,
      resetsAt,
    }),
    quotaDayEnded: () => unknown,
  },
});

export const { quotaLearned, quotaDayEnded } = slice.actions;

export const refreshQuota = createAppThunk(
  "quota/refresh",
  async (_, { apply, backend, getState, userId }) => {
    const before = getState().quota;
    const quota = await backend.readQuota(userId);
    // A reply that came in meanwhile has the newer count.
    if (getState().quota === before) apply(quotaLearned(quota));
  },
);

export const selectLimitReached = (state) => state.quota.remaining === 0;

export default slice.reducer;
