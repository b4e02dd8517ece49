import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as synthesis from "expo-speech";
import { ExpoSpeechRecognitionModule as recognition } from "expo-speech-recognition";
import { Platform } from "react-native";
import { phoneLocale } from "@utils/locale";
import { createAccess } from "./access";
import { createSpeech } from "./adapter";
import { attempt } from "./guards";
import permission from "./permission";

const AWAKE_TAG = "voice";

const CUES = {
  pressed: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  yourTurn: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  closed: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};

export const createDeviceSpeech = () =>
  createSpeech({ recognition, synthesis, os: Platform.OS });

export const createDeviceAccess = () =>
  createAccess({
    recognition,
    permission,
    platform: {
      os: Platform.OS,
      version: Platform.Version,
      locale: phoneLocale,
    },
  });

export const cue = (name) => attempt(CUES[name]);

/** Keeps the screen on until the returned function is called. */
export function stayAwake() {
  const activation = activateKeepAwakeAsync(AWAKE_TAG);
  attempt(() => activation);
  return () =>
    attempt(() => activation.then(() => deactivateKeepAwake(AWAKE_TAG)));
}

export const openMicrophoneSettings =
  permission.openSettings && (() => attempt(permission.openSettings));
