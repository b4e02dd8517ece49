import { useCallback } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import { useDispatch, useStore } from "react-redux";
import { startConversation } from "@redux/slices/chat";
import useErrorText from "./useErrorText";

// Any later failure shows under its message, with Retry.
const REFUSALS = ["empty", "too_long", "busy", "offline"];

const useChatActions = ({ sendTyped, retry, stop }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const errorText = useErrorText();

  const follow = useCallback(
    async (asking) => {
      // On a phone the keyboard would cover the answer.
      if (Keyboard.isVisible()) Keyboard.dismiss();
      try {
        const reply = await asking;
        if (!store.getState().preferences.readAloud) {
          AccessibilityInfo.announceForAccessibility(reply.text);
        }
      } catch ({ code }) {
        if (REFUSALS.includes(code))
          Toast.show({ type: "error", text1: errorText(code) });
      }
    },
    [store, errorText],
  );

  return {
    send: (text) => follow(sendTyped(text)),
    retry: useCallback((id) => follow(retry(id)), [follow, retry]),
    startNew: () => {
      stop();
      dispatch(startConversation());
    },
  };
};

export default useChatActions;
