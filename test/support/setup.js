import { phone } from "./phone";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => require("../components/web-view"));
jest.mock(
  "expo-speech-recognition",
  () => require("./speech/modules").recognitionModule,
);
jest.mock("expo-speech", () => require("./speech/modules").synthesisModule);
jest.mock(
  "react-native-permissions",
  () => require("./speech/modules").permissionsModule,
);
jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: { clearCookies: jest.fn() },
}));

afterEach(phone.reset);
