// What Jest loads in place of the speech and permission libraries.
import { createSimulatedPhone } from "./simulatedPhone";

let phone = createSimulatedPhone();

/** Gives the app new simulated engines. Call it before rendering. */
export function simulatePhone(traits, model = "iOS 18") {
  phone = createSimulatedPhone(model, traits);
  return phone;
}

const forwardTo = (part) =>
  Object.fromEntries(
    Object.keys(phone[part]).map((name) => [
      name,
      (...args) => phone[part][name](...args),
    ]),
  );

export const recognitionModule = {
  ExpoSpeechRecognitionModule: forwardTo("recognition"),
};

export const synthesisModule = forwardTo("synthesis");

const { PERMISSIONS, RESULTS } = require("react-native-permissions/mock");

export const permissionsModule = {
  PERMISSIONS,
  RESULTS,
  ...forwardTo("permissions"),
};
