import { screen } from "@testing-library/react-native";
import { CODE, withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { EMAIL, signedInStore } from "../support/store";
import { find, findText, openApp, openAtSignIn, press, type } from "./app";

const backend = withFakeBackend();

const submitEmail = async (email = EMAIL) => {
  await openAtSignIn();
  await type("email-input", email);
  await press("email-submit");
};

test("a malformed address is explained and never sent", async () => {
  await submitEmail("ada@example");
  expect(await find("email-error")).toHaveTextContent(/Enter an email address/);
  expect(backend.requestsTo("/auth/request-code")).toEqual([]);
});

test("an unreachable sign-in keeps the address and offers Retry", async () => {
  backend.failNext("/auth/request-code", "unreachable");
  await submitEmail();
  await findText("Can't reach sign-in, try again");
  expect(await find("email-submit")).toHaveTextContent("Retry");
  await press("email-submit");
  expect(await find("code-resend")).toBeDisabled();
  expect(await find("code-wait")).toHaveTextContent(/new code in \d+ s/);
});

test("the fifth wrong code returns to Sign-in and says why", async () => {
  await submitEmail();
  for (const wrong of ["000001", "000002", "000003", "000004"]) {
    await type("code-input", wrong);
    expect(await find("code-error")).toHaveTextContent(/not right/);
  }
  await type("code-input", "000005");
  expect(await find("email-error")).toHaveTextContent(/Too many wrong codes/);
  expect(screen.queryByTestId("code-input")).toBeNull();
});

test("a pasted code that got no answer stays for Retry", async () => {
  backend.failNext("/auth/verify", "unreachable");
  await submitEmail();
  await type("code-input", ` ${CODE.slice(0, 3)} ${CODE.slice(3)}`);
  await press("code-retry");
  expect(await find("quota-badge")).toHaveTextContent("30 left today");
});

test("storage that will not open is explained, and Retry opens it", async () => {
  await signedInStore();
  phone.killApp();
  phone.broken.add("sqlite");
  openApp();
  await findText("Can’t open your data");
  phone.broken.clear();
  await press("launch-retry");
  expect(await find("quota-badge")).toBeOnTheScreen();
});
