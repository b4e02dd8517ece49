import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { EMAIL } from "../support/store";
import { find, findText, openSignedIn, press, send, type } from "./app";

const backend = withFakeBackend();

test("an example sends on tap, and the answer's cards are complete", async () => {
  await openSignedIn();
  const hold = backend.holdNext("/chat");
  fireEvent.press(screen.getAllByTestId("example-prompt")[1]);
  await find("thinking");
  hold.release();
  expect(await find("card-open")).toHaveAccessibleName(
    /^Hotel Miradouro, Lisbon, Wed 12 May.* – Sat 15 May.*, Total for 3 nights, 2 guests, €384, live price, Example Hotels$/,
  );
  expect(screen.getByText(/We may earn a commission/)).toBeOnTheScreen();
  expect(screen.queryByTestId("thinking")).toBeNull();
});

test("a failed message says why, and Retry leaves the next draft alone", async () => {
  await openSignedIn();
  backend.failNext("/chat", 502);
  await send("eSIM for Japan");
  await findText(/The assistant couldn’t answer/);
  await type("message-input", "and a hotel");
  await press("message-retry");
  await find("result-card");
  expect(screen.queryByTestId("message-retry")).toBeNull();
  expect(await find("message-input")).toHaveDisplayValue("and a hotel");
});

test("an over-long text is kept whole, and says how much to remove", async () => {
  await openSignedIn();
  const words = "a".repeat(1012);
  await send(words);
  expect(await find("draft-error")).toHaveTextContent(/Remove 12 to send/);
  expect(await find("send-button")).toBeDisabled();
  expect(await find("message-input")).toHaveDisplayValue(words);
});

test("a message that cannot be stored stays in the field, with a toast", async () => {
  await openSignedIn();
  phone.broken.add("sqlite");
  await send("eSIM for Japan");
  expect(await find("toast")).toHaveTextContent(/storage/);
  expect(await find("message-input")).toHaveDisplayValue("eSIM for Japan");
});

test("the draft outlasts going offline", async () => {
  await openSignedIn();
  await type("message-input", "trains to Porto");
  await act(async () => phone.setOnline(false));
  await find("offline-banner");
  expect(await find("send-button")).toBeDisabled();
  await act(async () => phone.setOnline(true));
  expect(await find("send-button")).toBeEnabled();
  expect(await find("message-input")).toHaveDisplayValue("trains to Porto");
});

test("the day's last message brings the countdown", async () => {
  await openSignedIn();
  backend.users.get(EMAIL).used = 29;
  await send("eSIM for Japan");
  expect(await find("limit-banner")).toHaveTextContent(
    /^Daily limit reached, resets at 00:00 UTC \(in \d+ h \d+ m\)$/,
  );
  expect(await find("message-input")).toBeDisabled();
});

test("an answer taller than the list is shown from its first line, once", async () => {
  await openSignedIn((store) => store.say("flights to Lisbon"));
  const scroll = jest.spyOn(FlatList.prototype, "scrollToOffset");
  const layOut = (element, height) =>
    fireEvent(element, "layout", {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    });
  const list = screen.UNSAFE_getByType(FlatList);
  layOut(await find("assistant-message"), 700);
  layOut(list, 400);
  layOut(list, 250);
  expect(scroll.mock.calls).toEqual([[{ offset: 300, animated: false }]]);
});

test("a past conversation reopens, and can be deleted without a swipe", async () => {
  await openSignedIn((store) => store.say("eSIM for Japan"));
  await press("new-conversation");
  await findText("Where to?");
  await press("open-conversations");
  await press("conversation-row");
  expect(
    within(await find("result-card")).getByText("search on partner"),
  ).toBeOnTheScreen();

  await press("open-conversations");
  await press("conversation-delete");
  await press("confirm-accept");
  expect(await findText("No conversations yet")).toBeOnTheScreen();
});
