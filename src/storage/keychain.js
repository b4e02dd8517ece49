import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

const service = "session";

export const readSecret = async () => {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
};

export const writeSecret = async (secret) => {
  const stored = await setGenericPassword(service, secret, {
    service,
    // A refresh can finish after the screen locks, and no backup may hold it.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!stored) throw new Error("The keychain refused the session.");
};

export const eraseSecret = () => resetGenericPassword({ service });
