import { Platform } from "react-native";
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from "react-native-permissions";

const needed = () =>
  Platform.OS === "ios"
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

export default {
  async check() {
    const statuses = await Promise.all(needed().map((name) => check(name)));
    if (statuses.includes(RESULTS.BLOCKED)) {
      return "denied";
    }
    if (statuses.includes(RESULTS.UNAVAILABLE)) {
      return "unavailable";
    }
    return statuses.includes(RESULTS.DENIED) ? "ask" : "granted";
  },

  async request() {
    for (const name of needed()) {
      if ((await request(name)) !== RESULTS.GRANTED) {
        return false;
      }
    }
    return true;
  },

  openSettings: () => openSettings("application"),
};
