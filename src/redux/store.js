import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { backendAddress } from "@api/address";
import { createBackend } from "@api/index";
import { createDatabases } from "@storage/databases";
import { createDeletions } from "@storage/deletions";
import { createPreferenceStore } from "@storage/preferences";
import { createSessions } from "@storage/sessions";
import { endRefusedSession } from "./account";
import { accountClosed } from "./events";
import chat from "./slices/chat";
import conversations from "./slices/conversations";
import network from "./slices/network";
import preferences from "./slices/preferences";
import quota from "./slices/quota";
import saved from "./slices/saved";
import session from "./slices/session";
import voice from "./slices/voice";
import { createWatchers } from "./watchers";

const slices = combineReducers({
  chat,
  conversations,
  network,
  preferences,
  quota,
  saved,
  session,
  voice,
});

// Whatever is not named here starts afresh, so the next account cannot see it.
const reducer = (state, action) =>
  slices(
    accountClosed.match(action)
      ? { network: state.network, session: state.session }
      : state,
    action,
  );

export const createAppStore = () => {
  const sessions = createSessions();
  const services = {
    sessions,
    databases: createDatabases(),
    deletions: createDeletions(),
    preferences: createPreferenceStore(),
    backend: createBackend({
      baseURL: backendAddress(),
      sessions,
      onRefused: (refused) => store.dispatch(endRefusedSession(refused)),
    }),
  };
  const store = configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } }).prepend(
        createWatchers(),
      ),
  });
  return store;
};
