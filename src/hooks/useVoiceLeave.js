import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Calls `onLeave` when the screen loses focus or the app the foreground. */
export default function useVoiceLeave(onLeave) {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (status) => {
        if (status !== "active") onLeave();
      });
      return () => {
        subscription.remove();
        onLeave();
      };
    }, [onLeave]),
  );
}
