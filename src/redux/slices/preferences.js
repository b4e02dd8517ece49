import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { phoneLocale } from "@utils/locale";
import { UI_LANGUAGES } from "@utils/rules";
import { accountClosed, accountOpened } from "../events";
import { createAppThunk } from "../thunks";

const defaults = () => {
  const locale = phoneLocale();
  const [language] = locale.split("-");
  return {
    voiceId: null,
    voiceLanguage: locale,
    rate: 1,
    pitch: 1,
    readAloud: false,
    handsFree: false,
    uiLanguage: UI_LANGUAGES.includes(language) ? language : "en",
    dictationConsent: false,
  };
};

const slice = createSlice({
  name: "preferences",
  initialState: defaults,
  reducers: {
    changed: (state, { payload: patch }) => {
      const { voiceLanguage = state.voiceLanguage } = patch;
      // A voice speaks one language.
      if (voiceLanguage !== state.voiceLanguage) state.voiceId = null;
      Object.assign(state, patch);
      if (patch.handsFree) state.readAloud = true;
      if (!state.readAloud) state.handsFree = false;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(accountOpened, accountClosed),
      (_, { payload }) => ({ ...defaults(), ...payload.preferences }),
    ),
});

export const changePreferences = createAppThunk(
  "preferences/change",
  (patch, { dispatch, getState, preferences, userId }) => {
    dispatch(slice.actions.changed(patch));
    return preferences.write(userId, getState().preferences);
  },
);

export default slice.reducer;
