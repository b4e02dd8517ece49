import { openAccount } from "./account";
import { accountClosed } from "./events";
import { createAppThunk } from "./thunks";

/** Restores the session and its data. After a failure it can be run again. */
export const launch = createAppThunk(
  "app/launch",
  async (_, { dispatch, preferences, sessions }) => {
    const session = await sessions.restore();
    if (session) {
      const { userId, email } = session;
      await dispatch(openAccount({ userId, email })).unwrap();
    } else {
      dispatch(accountClosed({ preferences: await preferences.read(null) }));
    }
  },
);
