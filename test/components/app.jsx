import { fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { phone } from "../support/phone";
import { signedInStore } from "../support/store";

const PATIENCE = { timeout: 20_000 };

export const find = (id) => screen.findByTestId(id, {}, PATIENCE);
export const findText = (words) => screen.findByText(words, {}, PATIENCE);
export const press = async (id) => {
  fireEvent.press(await find(id));
};
export const type = async (id, words) => {
  fireEvent.changeText(await find(id), words);
};

export const send = async (words) => {
  await type("message-input", words);
  await press("send-button");
};

export const openApp = () => render(<App />);

/** Opens the app on an account, after `prepare` has used it once. */
export const openSignedIn = async (prepare = () => {}) => {
  await prepare(await signedInStore());
  phone.killApp();
  openApp();
  await find("quota-badge");
};

export const openAtSignIn = async () => {
  openApp();
  await press("age-checkbox");
  await press("welcome-continue");
};
