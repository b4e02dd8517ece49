import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "./queue";

const LANGUAGE_KEY = "uiLanguage";
const keyOf = (userId) => `preferences:${userId}`;

/**
 * Preferences belong to an account. The last interface language is also kept
 * by itself, for the screens before sign-in. `userId` is null when signed out.
 */
export const createPreferenceStore = () => {
  const inTurn = createQueue();

  return {
    read: (userId) =>
      inTurn(async () => {
        const uiLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
        const own = userId && (await AsyncStorage.getItem(keyOf(userId)));
        return { ...(uiLanguage && { uiLanguage }), ...JSON.parse(own) };
      }),

    write: (userId, preferences) =>
      inTurn(() =>
        AsyncStorage.multiSet([
          [LANGUAGE_KEY, preferences.uiLanguage],
          ...(userId ? [[keyOf(userId), JSON.stringify(preferences)]] : []),
        ]),
      ),

    erase: (userId) =>
      inTurn(() => AsyncStorage.multiRemove([LANGUAGE_KEY, keyOf(userId)])),
  };
};
