// How an account's data comes into the store and leaves it.
import { accountClosed, accountOpened } from "./events";
import { refreshQuota } from "./slices/quota";
import { createAppThunk } from "./thunks";

/** Refreshes the quota, which also shows whether the account still exists. */
export const checkIn = createAppThunk(
  "account/checkIn",
  async (_, { deletions, dispatch, getState }) => {
    const { email, isDeleting } = getState().session;
    const isInDoubt = !isDeleting && (await deletions.userIdFor(email));
    await dispatch(refreshQuota()).unwrap();
    // The deletion never arrived, so a later expiry must not end in a wipe.
    if (isInDoubt && !getState().session.isDeleting) {
      await deletions.forget(email);
    }
  },
);

export const openAccount = createAppThunk(
  "account/open",
  async ({ userId, email }, { databases, dispatch, getState, preferences }) => {
    await databases.open(userId);
    const db = databases.of(userId);
    const [latest] = (await db.conversations.page()).items;
    const { unsent } = getState().session;
    dispatch(
      accountOpened({
        userId,
        email,
        preferences: await preferences.read(userId),
        saved: await db.saved.page(),
        draft: unsent?.userId === userId ? unsent.draft : "",
        // Read last, so that a reply cannot land between this and the action.
        page: latest ? await db.messages.page(latest.id) : null,
      }),
    );
    dispatch(checkIn());
  },
);

/** Ends the session and keeps the account's data on the phone. */
export const closeAccount = async (
  { dispatch, getState, sessions },
  lapsed,
) => {
  await sessions.clear();
  const { uiLanguage } = getState().preferences;
  dispatch(accountClosed({ preferences: { uiLanguage }, lapsed }));
};

const eraseData = async (userId, { databases, preferences }) => {
  await databases.erase(userId);
  await preferences.erase(userId);
};

// The record and the session go last, so that a wipe cut short is taken up again.
export const wipeAccount = async ({ userId, email }, app) => {
  await eraseData(userId, app);
  await app.deletions.forget(email);
  if (app.sessions.current()?.userId !== userId) return;
  await app.sessions.clear();
  app.dispatch(accountClosed({}));
};

/** The backend would not renew the session: it has lapsed, or its account is gone. */
export const endRefusedSession =
  (session) => async (dispatch, getState, services) => {
    const app = { ...services, dispatch, getState };
    const { userId, email } = session;
    if ((await services.deletions.userIdFor(email)) === userId) {
      await wipeAccount(session, app);
    } else {
      await closeAccount(app, { userId, email, draft: getState().chat.draft });
    }
  };

/** A new user id for the address shows that an unconfirmed deletion went through. */
export const settleEarlierDeletion = async ({ userId, email }, app) => {
  const deletedId = await app.deletions.userIdFor(email);
  if (!deletedId) return;
  if (deletedId !== userId) await eraseData(deletedId, app);
  await app.deletions.forget(email);
};
