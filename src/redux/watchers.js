// What the store does by itself when the network, the app or the day changes.
import NetInfo from "@react-native-community/netinfo";
import { createListenerMiddleware, isAnyOf } from "@reduxjs/toolkit";
import { AppState } from "react-native";
import { checkIn } from "./account";
import { accountClosed } from "./events";
import { launch } from "./launch";
import { connectionChanged } from "./slices/network";
import { quotaDayEnded, quotaLearned } from "./slices/quota";

// A phone whose clock runs ahead is told of a reset that seems to have passed.
const RECHECK_MS = 60_000;

const untilReset = ({ quota }) => Date.parse(quota.resetsAt) - Date.now();

const catchUp = ({ dispatch, getState }) => {
  if (getState().session.status !== "signedIn") return;
  if (untilReset(getState()) <= 0) dispatch(quotaDayEnded());
  dispatch(checkIn());
};

const watchPhone = (_, store) => {
  store.unsubscribe();
  // NetInfo's own test would call a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online === store.getState().network.online) return;
    store.dispatch(connectionChanged(online));
    if (online) catchUp(store);
  });
  // Timers stand still in the background, and iOS reports no network change.
  AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    NetInfo.refresh();
    catchUp(store);
  });
};

export const createWatchers = () => {
  const { middleware, startListening } = createListenerMiddleware();
  let resetTimer;

  startListening({ actionCreator: launch.pending, effect: watchPhone });
  startListening({
    matcher: isAnyOf(quotaLearned, accountClosed),
    effect: (action, store) => {
      clearTimeout(resetTimer);
      if (accountClosed.match(action)) return;
      const wait = untilReset(store.getState());
      resetTimer = setTimeout(
        () => {
          store.dispatch(quotaDayEnded());
          store.dispatch(checkIn());
        },
        wait > 0 ? wait : RECHECK_MS,
      );
    },
  });
  return middleware;
};
