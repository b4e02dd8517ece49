import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";
import * as assistantMessage from "@components/chat/AssistantMessage";
import * as userMessage from "@components/chat/UserMessage";
import { changePreferences } from "@redux/slices/preferences";
import { find, findText, openSignedIn, press, send } from "../components/app";
import { withFakeBackend } from "../support/fake-backend";
import { phone } from "../support/phone";
import {
  holdMicrophone,
  releaseMicrophone,
  slideOffMicrophone,
} from "../support/speech/gestures";
import { simulatePhone } from "../support/speech/modules";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const backend = withFakeBackend();
const QUESTION = "eSIM for Japan";
const until = (check) => waitFor(check, { timeout: 20_000 });

async function openChat(preferences, traits, model) {
  const engines = simulatePhone({ msPerCharacter: 1, ...traits }, model);
  await openSignedIn((store) =>
    store.run(changePreferences({ voiceLanguage: "en-GB", ...preferences })),
  );
  return engines;
}

async function sayAloud(engines, words) {
  await findText("Speak now…");
  engines.say(words);
  await until(() =>
    expect(screen.getByTestId("live-transcript")).toHaveTextContent(words),
  );
}

afterEach(() => jest.restoreAllMocks());

test("a partial transcript re-renders no message row", async () => {
  const rows = [userMessage, assistantMessage].map((row) =>
    jest.spyOn(row, "default"),
  );
  const engines = await openChat();
  await send(QUESTION);
  await find("result-card");
  await holdMicrophone();
  await findText("Speak now…");
  rows.forEach((row) => {
    expect(row).toHaveBeenCalled();
    row.mockClear();
  });

  await sayAloud(engines, "and a hotel");
  rows.forEach((row) => expect(row).not.toHaveBeenCalled());
  await slideOffMicrophone();
  expect(backend.requestsTo("/chat")).toHaveLength(1);
});

test.each([
  ["the background", async () => act(() => phone.setAppState("background"))],
  ["a call", async () => act(() => phone.setAppState("inactive"))],
  ["leaving Chat", () => press("tab-saved")],
  ["turning read-aloud off", () => press("read-aloud-toggle")],
])("%s ends the reading, and lets the screen sleep", async (_, leave) => {
  const engines = await openChat({ handsFree: true }, { msPerCharacter: 90 });
  activateKeepAwakeAsync.mockClear();
  deactivateKeepAwake.mockClear();
  await send(QUESTION);
  await until(() => expect(engines.speaking).toBe(true));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await leave();
  await until(() => expect(deactivateKeepAwake).toHaveBeenCalled());
  expect(engines).toMatchObject({ speaking: false, runs: [] });
});

test("a reply that arrives in the background is shown, not read", async () => {
  const engines = await openChat({ handsFree: true });
  const reply = backend.holdNext("/chat");
  await send(QUESTION);
  await act(() => reply.arrived);
  act(() => phone.setAppState("background"));
  reply.release();
  await find("result-card");
  expect(screen.queryByTestId("stop-surface")).toBeNull();
  expect(engines.speakCalls).toEqual([]);
});

test("going offline is spoken in the voice language, and keeps the words", async () => {
  const engines = await openChat({
    handsFree: true,
    voiceLanguage: "it-IT",
    dictationConsent: true,
  });
  await send(QUESTION);
  await sayAloud(engines, "un hotel");
  act(() => phone.setOnline(false));
  expect(await find("message-input")).toHaveDisplayValue("un hotel");
  await until(() =>
    expect(engines.spoken.at(-1)).toMatchObject({
      text: expect.stringMatching(/^Sei offline/),
      voice: "alice",
    }),
  );
});

test("a held question that cannot be sent stays in the text field", async () => {
  const engines = await openChat();
  await holdMicrophone();
  await sayAloud(engines, QUESTION);
  act(() => phone.setOnline(false));
  await releaseMicrophone();
  await until(() =>
    expect(screen.getByTestId("message-input")).toHaveDisplayValue(QUESTION),
  );
});

test("a screen reader can ask and find Stop, and hears nothing meanwhile", async () => {
  const engines = await openChat();
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  announce.mockClear();
  fireEvent(await find("mic-button"), "accessibilityTap");
  await sayAloud(engines, QUESTION);
  expect(await find("stop-surface")).toHaveAccessibleName(/^Stop/);
  expect(announce).not.toHaveBeenCalled();
  fireEvent(await find("mic-button"), "accessibilityAction");
  await find("result-card");
  expect(backend.requestsTo("/chat")[0].body).toMatchObject({
    text: QUESTION,
    inputMode: "voice",
  });
});

test("the prompt to enable the microphone opens the phone's settings", async () => {
  const engines = await openChat({}, { permission: "blocked" });
  await holdMicrophone();
  await press("voice-notice");
  expect(engines).toMatchObject({ settingsOpened: 1, runs: [] });
});

test("consent is asked once, and again after it is withdrawn", async () => {
  const engines = await openChat({}, { onDevice: false });
  await holdMicrophone();
  await press("speech-consent-accept");
  expect(engines.runs).toEqual([]);
  await holdMicrophone();
  await findText("Speak now…");

  await press("tab-settings");
  await press("dictation-consent");
  await press("tab-chat");
  await holdMicrophone();
  await find("speech-consent-accept");
  expect(engines.runs).toHaveLength(1);
});

test("Settings offers the language's voices, and previews the choice", async () => {
  const engines = await openChat();
  await press("tab-settings");
  await press("voice-language");
  fireEvent.press(await findText("Italiano"));
  await press("voice-picker");
  await findText("alice (it-IT)");
  expect(screen.getAllByRole("radio")).toHaveLength(2);
  fireEvent.press(screen.getByText("alice (it-IT)"));
  fireEvent(await find("voice-rate"), "valueChange", 1.5);
  await findText("1.5×");
  await press("voice-preview");
  await until(() =>
    expect(engines.spoken).toMatchObject([
      {
        text: "Le tue risposte avranno questa voce.",
        voice: "alice",
        rate: 1.5,
      },
    ]),
  );
});
