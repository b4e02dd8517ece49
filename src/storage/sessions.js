import AsyncStorage from "@react-native-async-storage/async-storage";
import { eraseSecret, readSecret, writeSecret } from "./keychain";
import { createQueue } from "./queue";

const INSTALL_KEY = "installed";

/** Keeps the session in the keychain, and in memory for each request. */
export const createSessions = () => {
  const inTurn = createQueue();
  let session = null;

  return {
    current: () => session,

    restore: () =>
      inTurn(async () => {
        // iOS keeps keychain items through an uninstall, unlike AsyncStorage.
        if (!(await AsyncStorage.getItem(INSTALL_KEY))) {
          await eraseSecret();
          await AsyncStorage.setItem(INSTALL_KEY, "yes");
        }
        session = JSON.parse(await readSecret());
        return session;
      }),

    save: ({ userId, email, accessToken, expiresAt }) => {
      session = { userId, email, accessToken, expiresAt };
      const secret = JSON.stringify(session);
      return inTurn(() => writeSecret(secret));
    },

    clear: async () => {
      // Forgotten first, so that a refresh under way cannot write it back.
      const ended = session;
      session = null;
      try {
        await inTurn(eraseSecret);
      } catch (failure) {
        session = ended;
        throw failure;
      }
    },
  };
};
