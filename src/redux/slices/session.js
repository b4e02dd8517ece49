import { createSlice, isAsyncThunkAction, isRejected } from "@reduxjs/toolkit";
import {
  closeAccount,
  openAccount,
  settleEarlierDeletion,
  wipeAccount,
} from "../account";
import { accountClosed, accountOpened } from "../events";
import { launch } from "../launch";
import { createAppThunk } from "../thunks";

export const requestCode = createAppThunk(
  "session/requestCode",
  ({ email }, { backend, getState }) =>
    backend.requestCode(email.trim(), getState().preferences.uiLanguage),
);

export const verifyCode = createAppThunk(
  "session/verifyCode",
  async ({ email, code }, app) => {
    const session = await app.backend.verifyCode(email.trim(), code);
    await app.sessions.save(session);
    await settleEarlierDeletion(session, app);
    await app
      .dispatch(openAccount({ userId: session.userId, email: session.email }))
      .unwrap();
  },
);

export const signOut = createAppThunk("session/signOut", async (_, app) => {
  const session = app.sessions.current();
  await closeAccount(app);
  // Signing out works offline too: a token that nobody holds simply lapses.
  if (session) app.backend.revoke(session).catch(() => {});
});

export const deleteAccount = createAppThunk(
  "session/deleteAccount",
  async (_, app) => {
    const { backend, deletions, getState, sessions, userId } = app;
    const session = sessions.current();
    try {
      // Proves that the session works, so that a refusal from here on can only
      // mean that the account is gone.
      await backend.readQuota(userId);
      await deletions.record(session);
      await backend.deleteAccount(userId);
    } catch (failure) {
      const { status, expired } = getState().session;
      const wipedOnRefusal = status === "signedOut" && !expired;
      if (failure.code === "unauthorized" && wipedOnRefusal) return;
      throw failure;
    }
    await wipeAccount(session, app);
  },
);

const signedOut = { userId: null, email: null, expired: false, unsent: null };

const slice = createSlice({
  name: "session",
  initialState: {
    ...signedOut,
    status: "starting",
    isDeleting: false,
    storageFailures: 0,
  },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(launch.pending, (state) => {
        state.status = "starting";
      })
      .addCase(accountOpened, (state, { payload: { userId, email } }) => {
        Object.assign(state, signedOut, { status: "signedIn", userId, email });
      })
      .addCase(accountClosed, (state, { payload: { lapsed } }) => {
        Object.assign(state, signedOut, { status: "signedOut" });
        if (!lapsed) return;
        const { email, ...unsent } = lapsed;
        Object.assign(state, { expired: true, email, unsent });
      })
      .addMatcher(isRejected(launch, openAccount), (state) => {
        state.status = "failed";
      })
      .addMatcher(isAsyncThunkAction(deleteAccount), (state, { meta }) => {
        state.isDeleting = meta.requestStatus === "pending";
      })
      .addMatcher(isRejected, (state, { error }) => {
        if (error.code === "storage_failed") state.storageFailures += 1;
      }),
});

export default slice.reducer;
