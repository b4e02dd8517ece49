// A browser has no keychain, so the preview keeps the session in localStorage.
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "session";

export const readSecret = () => AsyncStorage.getItem(KEY);

export const writeSecret = (secret) => AsyncStorage.setItem(KEY, secret);

export const eraseSecret = () => AsyncStorage.removeItem(KEY);
