// The phone that the app runs on in tests. Each test starts with a new one.
import { AppState } from "react-native";
import { items } from "./async-storage";
import { broken } from "./faults";
import { entries } from "./keychain";
import { setRegion } from "./localization";
import { network, setOnline } from "./netinfo";
import { closeDatabases, databaseFiles, removeDatabases } from "./sqlite";

const appStateListeners = new Set();
AppState.currentState = "active";
AppState.addEventListener = (type, listener) => {
  if (type === "change") appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

// The quota's timer runs until midnight, and must end with the app.
const longTimers = new Set();
const startTimer = global.setTimeout;
global.setTimeout = (callback, delay, ...args) => {
  const timer = startTimer(callback, delay, ...args);
  if (delay >= 1000) longTimers.add(timer);
  return timer;
};

export const phone = {
  broken,
  keychain: entries,
  asyncStorage: items,
  network,
  databaseFiles,
  setOnline,
  setRegion,

  setAppState: (appState) => {
    AppState.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  },

  killApp: () => {
    closeDatabases();
    appStateListeners.clear();
    network.listeners.clear();
    longTimers.forEach(clearTimeout);
    longTimers.clear();
  },

  /** As on iOS, the keychain stays. */
  uninstall: () => {
    phone.killApp();
    removeDatabases();
    items.clear();
  },

  reset: () => {
    phone.uninstall();
    entries.clear();
    broken.clear();
    AppState.currentState = "active";
    setOnline(true);
    setRegion();
  },
};
