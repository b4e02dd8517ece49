import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "./queue";

const keyOf = (email) => `deleting:${email}`;

/** Account deletions that were asked of the backend and not yet confirmed. */
export const createDeletions = () => {
  const inTurn = createQueue();

  return {
    record: ({ email, userId }) =>
      inTurn(() => AsyncStorage.setItem(keyOf(email), userId)),
    userIdFor: (email) => inTurn(() => AsyncStorage.getItem(keyOf(email))),
    forget: (email) => inTurn(() => AsyncStorage.removeItem(keyOf(email))),
  };
};
