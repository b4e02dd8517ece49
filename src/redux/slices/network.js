import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "network",
  initialState: { online: true },
  reducers: {
    connectionChanged: (state, { payload: online }) => {
      state.online = online;
    },
  },
});

export const { connectionChanged } = slice.actions;
export default slice.reducer;
