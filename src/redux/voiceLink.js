import { baseLanguage } from "@speech/languages";
import { createVoiceLoop } from "@speech/loop/voiceLoop";
import { UI_LANGUAGES } from "@utils/rules";
import { draftChanged, retryMessage, sendMessage } from "./slices/chat";
import { selectLimitReached } from "./slices/quota";
import { voiceChanged } from "./slices/voice";

function obstacleIn(state) {
  if (!state.network.online) return "offline";
  return selectLimitReached(state) ? "quota_exhausted" : null;
}

function chatOf({ dispatch, getState }) {
  const latest = (role) =>
    getState().chat.messages.findLast((message) => message.role === role);

  function keep(text) {
    if (text) dispatch(draftChanged(`${getState().chat.draft} ${text}`.trim()));
  }

  async function send(text, inputMode) {
    const before = latest("user")?.id;
    try {
      return await dispatch(sendMessage({ text, inputMode })).unwrap();
    } catch (failure) {
      // A stored message has Retry. A refused one would be gone.
      if (inputMode === "voice" && latest("user")?.id === before) keep(text);
      throw failure;
    }
  }

  return {
    send,
    keep,
    retry: (id) => dispatch(retryMessage(id)).unwrap(),
    lastReply: () => latest("assistant"),
    obstacle: () => obstacleIn(getState()),
  };
}

function follow(loop, before, now) {
  const { conversationId } = before.chat;
  const turnedOff = (name) =>
    before.preferences[name] && !now.preferences[name];
  if (
    (conversationId && conversationId !== now.chat.conversationId) ||
    (turnedOff("readAloud") && now.voice.phase === "speaking") ||
    (turnedOff("handsFree") && now.voice.mode === "handsFree")
  ) {
    loop.stop();
  } else if (obstacleIn(now) && !obstacleIn(before)) {
    loop.obstruct(obstacleIn(now));
  }
}

/** Builds the voice loop over the store. `watch()` returns its own undoing. */
export function linkVoiceLoop(store, { speech, access, cue, translate }) {
  const preferences = () => store.getState().preferences;

  function apology(code) {
    const { voiceLanguage, uiLanguage } = preferences();
    const spoken = baseLanguage(voiceLanguage);
    const language = UI_LANGUAGES.includes(spoken) ? spoken : uiLanguage;
    const keys = [`spoken.${code}`, "spoken.failed"];
    return { language, text: translate(keys, { ns: "voice", lng: language }) };
  }

  const loop = createVoiceLoop({
    speech,
    access,
    cue,
    chat: chatOf(store),
    preferences,
    apology,
    onChange: (state) => store.dispatch(voiceChanged(state)),
  });

  function watch() {
    let seen = store.getState();
    return store.subscribe(() => {
      const before = seen;
      seen = store.getState();
      follow(loop, before, seen);
    });
  }

  return { loop, watch };
}
