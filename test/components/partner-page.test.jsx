import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Linking, Networking } from "react-native";
import Toast from "react-native-toast-message";
import "@i18n/index";
import PartnerPage from "@screens/Main/PartnerPage";
import { commands } from "./web-view";

const FIRST = "https://www.partner.example/search?q=rome";
const CHECKOUT = "https://pay.bank.example/checkout";
const navigation = { goBack: jest.fn() };
const page = () => screen.getByTestId("partner-page").props;
const emit = (handler, event) => act(() => page()[handler](event));
const press = (id) => fireEvent.press(screen.getByTestId(id));
const goToCheckout = () =>
  emit("onNavigationStateChange", { url: CHECKOUT, canGoBack: true });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Toast, "show");
  render(
    <PartnerPage navigation={navigation} route={{ params: { url: FIRST } }} />,
  );
});

test("opens the link privately, and hands no address to other apps", () => {
  expect(page()).toMatchObject({
    source: { uri: FIRST },
    incognito: true,
    mediaCapturePermissionGrantType: "deny",
    originWhitelist: ["*"],
  });
  expect(screen.getByText("www.partner.example")).toBeOnTheScreen();
});

test("keeps cookies while it is open, and clears them when it closes", () => {
  goToCheckout();
  expect(Networking.clearCookies).not.toHaveBeenCalled();
  screen.unmount();
  expect(Networking.clearCookies).toHaveBeenCalledTimes(1);
});

test("follows https redirects and shows the new host", () => {
  expect(page().onShouldStartLoadWithRequest({ url: CHECKOUT })).toBe(true);
  goToCheckout();
  expect(screen.getByText("pay.bank.example")).toBeOnTheScreen();
});

test.each([
  "http://partner.example/",
  "intent://scan/#Intent;end",
  "tel:5550100",
  "file:///notes.txt",
  "data:text/html,hello",
  "https://partner.example@other.example/",
])("refuses %s in a redirect, a frame and a new window", (url) => {
  expect(page().onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(
    false,
  );
  expect(page().onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(
    false,
  );
  emit("onOpenWindow", { nativeEvent: { targetUrl: url } });
  expect(commands.injectJavaScript).not.toHaveBeenCalled();
  expect(Toast.show).toHaveBeenCalledWith({
    type: "error",
    text1: "Only secure (https) links open here.",
  });
});

test("lets a page draw an empty frame", () => {
  expect(
    page().onShouldStartLoadWithRequest({
      url: "about:blank",
      isTopFrame: false,
    }),
  ).toBe(true);
});

test("opens a new https window in place", () => {
  emit("onOpenWindow", { nativeEvent: { targetUrl: CHECKOUT } });
  expect(commands.injectJavaScript).toHaveBeenCalledWith(
    `location.assign("${CHECKOUT}"); true;`,
  );
});

test("shows progress until the page has loaded", () => {
  emit("onLoadProgress", { nativeEvent: { progress: 0.4 } });
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
  emit("onLoadProgress", { nativeEvent: { progress: 1 } });
  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("both back buttons go to the previous page, and close leaves", () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  expect(screen.getByTestId("browser-back")).toBeDisabled();
  goToCheckout();
  press("browser-back");
  const [, onHardwareBack] = listen.mock.lastCall;
  expect(onHardwareBack()).toBe(true);
  expect(commands.goBack).toHaveBeenCalledTimes(2);
  press("browser-close");
  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test.each(["onError", "onRenderProcessGone", "onContentProcessDidTerminate"])(
  "after %s, Retry loads the page that was open",
  (handler) => {
    goToCheckout();
    emit(handler, { nativeEvent: {} });
    expect(screen.getByText("This page didn’t load")).toBeOnTheScreen();
    press("browser-retry");
    expect(page().source).toEqual({ uri: CHECKOUT });
  },
);

test("Open in browser passes on the last https page only", () => {
  Linking.openURL.mockResolvedValue();
  goToCheckout();
  emit("onNavigationStateChange", { url: "http://partner.example/" });
  press("browser-open-outside");
  expect(Linking.openURL.mock.calls).toEqual([[CHECKOUT]]);
});
