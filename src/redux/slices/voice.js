import { createSlice } from "@reduxjs/toolkit";
import { AT_REST } from "@speech/loop/voiceLoop";

// A mirror of the voice loop's state, for the components to draw.
const slice = createSlice({
  name: "voice",
  initialState: AT_REST,
  reducers: { voiceChanged: (_, { payload }) => payload },
});

export const { voiceChanged } = slice.actions;

export default slice.reducer;
