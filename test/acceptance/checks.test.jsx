// The twelve acceptance checks, on the whole app with the fake backend.
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { startConversation } from "@redux/slices/chat";
import { toggleSaved } from "@redux/slices/saved";
import {
  find,
  findText,
  openApp,
  openAtSignIn,
  openSignedIn,
  press,
  send,
  type,
} from "../components/app";
import { CODE, utcDay, withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import { holdMicrophone, releaseMicrophone } from "../support/speech/gestures";
import { simulatePhone } from "../support/speech/modules";
import { EMAIL } from "../support/store";

const backend = withFakeBackend();
const NOTHING_SAVED = "Star a result to keep it here.";

beforeEach(() => {
  simulatePhone();
});

const eventually = (check) => waitFor(check, { timeout: 20_000 });

const signIn = async () => {
  await type("email-input", EMAIL);
  await press("email-submit");
  await type("code-input", CODE);
  await find("quota-badge");
};

const askAloud = async (speech, words) => {
  await holdMicrophone();
  await eventually(() => expect(speech.microphoneOpen).toBe(true));
  speech.say(words);
  await findText(new RegExp(words, "i"));
  await releaseMicrophone();
};

const expectInputDisabled = () => {
  expect(screen.getByTestId("message-input")).toBeDisabled();
  expect(screen.getByTestId("mic-button")).toBeDisabled();
};

test("1. Age gate", async () => {
  openApp();
  await press("welcome-continue");
  expect(screen.getByTestId("welcome-continue")).toBeDisabled();
  expect(screen.queryByTestId("email-input")).toBeNull();

  await press("age-checkbox");
  expect(screen.getByTestId("welcome-continue")).toBeEnabled();
});

test("2. Sign-in by code", async () => {
  await openAtSignIn();
  await signIn();
  expect(screen.getByTestId("quota-badge")).toHaveTextContent("30 left today");
  expect(screen.getAllByTestId("example-prompt")).toHaveLength(3);
});

test("3. Flight search", async () => {
  await openSignedIn();
  await send("flights Rome to Lisbon 12 May");

  const reply = within(await find("assistant-message"));
  expect(
    reply.getByText("Here are flights from Rome to Lisbon."),
  ).toBeVisible();
  const cards = reply.getAllByTestId("result-card");
  expect(cards).toHaveLength(2);
  cards.forEach((card) =>
    expect(within(card).getByText("estimate")).toBeVisible(),
  );
  expect(screen.getByTestId("quota-badge")).toHaveTextContent("29 left today");
});

test("4. Partner-search category", async () => {
  await openSignedIn();
  await send("eSIM for Japan");

  const card = await find("result-card");
  expect(within(card).getByText("search on partner")).toBeVisible();
  expect(card).not.toHaveTextContent(/\d/);
  await press("card-open");
  expect(await find("partner-page")).toHaveProp("source", {
    uri: "https://esims.example/japan",
  });
});

test("5. Hands-free loop", async () => {
  const speech = simulatePhone({ msPerCharacter: 2 });
  await openSignedIn();
  await press("hands-free-toggle");
  await askAloud(speech, "cheap flights");

  await findText("Listening · tap anywhere to stop");
  expect(speech.spoken.map(({ text }) => text).join(" ")).toMatch(
    /^Here are flights.*TAP Air Portugal, 142 euros, estimate.*ITA Airways, 158 euros, estimate/,
  );
  expect(speech).toMatchObject({
    speaking: false,
    microphoneOpen: true,
    overlapped: false,
  });
});

test("6. Tap to stop", async () => {
  const speech = simulatePhone({ msPerCharacter: 200 });
  await openSignedIn();
  await press("hands-free-toggle");
  await askAloud(speech, "cheap flights");
  await eventually(() => expect(speech.speaking).toBe(true));

  const list = within(screen.getByTestId("message-list"));
  await act(async () => fireEvent.press(list.getByTestId("stop-surface")));
  expect(speech).toMatchObject({ speaking: false, microphoneOpen: false });
  expect(screen.queryByTestId("stop-surface")).toBeNull();
  expect(screen.queryByTestId("live-transcript")).toBeNull();
});

test("7. Quota exhausted", async () => {
  await openSignedIn();
  backend.users.get(EMAIL).used = 30;
  await send("flights Rome to Lisbon 12 May");

  expect(await find("limit-banner")).toHaveTextContent(
    /^Daily limit reached, resets at 00:00 UTC \(in \d+ h \d+ m\)$/,
  );
  await find("message-retry");
  expectInputDisabled();
  expect(backend.model.calls).toBe(0);
});

test("8. Daily reset", async () => {
  await openSignedIn();
  Object.assign(backend.users.get(EMAIL), { used: 30, dayUtc: utcDay(-1) });
  await send("eSIM for Japan");

  await find("assistant-message");
  expect(screen.getByTestId("quota-badge")).toHaveTextContent("29 left today");
});

test("9. Save and remove", async () => {
  await openSignedIn((store) => store.say("hotel in Lisbon"));
  await press("card-star");
  await press("tab-saved");

  const row = await find("saved-row");
  expect(row).toHaveTextContent(/Hotel Miradouro/);
  expect(screen.getByText("Hotels")).toBeVisible();
  fireEvent(row, "longPress");
  await findText("Remove?");
  await press("confirm-accept");
  await findText(NOTHING_SAVED);
  expect(screen.queryByTestId("saved-row")).toBeNull();
});

test("10. Microphone permission denied", async () => {
  const speech = simulatePhone({ permission: "blocked" });
  await openSignedIn();
  await holdMicrophone();
  await findText("Enable microphone in Settings");
  await releaseMicrophone();
  expect(speech.microphoneOpen).toBe(false);

  await send("eSIM for Japan");
  expect(await find("result-card")).toHaveTextContent(/eSIM for Japan/);
});

test("11. Offline", async () => {
  await openSignedIn(async (store) => {
    await store.say("hotel in Lisbon");
    store.dispatch(startConversation());
    await store.say("eSIM please");
  });
  screen.unmount();
  phone.killApp();
  phone.setOnline(false);
  backend.failNext("/quota", "unreachable");
  openApp();

  await find("offline-banner");
  expectInputDisabled();
  expect(screen.getByText("eSIM for Japan")).toBeVisible();
  await press("open-conversations");
  fireEvent.press(await findText("hotel in Lisbon"));
  expect(await findText("Hotel Miradouro")).toBeVisible();
});

test("12. Delete account", async () => {
  await openSignedIn(async (store) => {
    const { cards } = await store.say("hotel in Lisbon");
    await store.run(toggleSaved(cards[0]));
  });
  await press("tab-settings");
  await press("delete-account");
  await press("confirm-accept");
  await findText("This can’t be undone");
  expect(backend.users.has(EMAIL)).toBe(true);
  await press("confirm-accept");

  await press("age-checkbox");
  expect(backend.users.has(EMAIL)).toBe(false);
  expect(phone.databaseFiles()).toEqual([]);
  await press("welcome-continue");
  await signIn();
  await press("tab-saved");
  expect(await findText(NOTHING_SAVED)).toBeVisible();
});
