import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import i18n from "@i18n/index";
import { changePreferences } from "@redux/slices/preferences";
import { linkVoiceLoop } from "@redux/voiceLink";
import {
  createDeviceAccess,
  createDeviceSpeech,
  cue,
  stayAwake,
} from "@speech/device";
import { engineTag } from "@speech/languages";
import useVoiceLeave from "./useVoiceLeave";

function assemble(store) {
  const speech = createDeviceSpeech();
  const access = createDeviceAccess();
  const { loop, watch } = linkVoiceLoop(store, {
    speech,
    access,
    cue,
    translate: i18n.t,
  });

  const voice = {
    ...loop,
    acceptConsent() {
      store.dispatch(changePreferences({ dictationConsent: true }));
      loop.notify("holdAgain");
    },
    async downloadPack() {
      loop.notify("packComing");
      const { voiceLanguage } = store.getState().preferences;
      if (!(await access.downloadPack(engineTag(voiceLanguage)))) {
        loop.notify("packFailed");
      }
    },
  };

  function attach() {
    const unwatch = watch();
    // Also wakes Android's engine, so that the first reply is not kept waiting.
    speech.listVoices();
    return () => {
      unwatch();
      speech.dispose();
    };
  }

  function leave() {
    loop.stop();
    access.forget();
  }

  return { voice, attach, leave };
}

/** Owns the voice loop for the Chat screen, and returns its stable controls. */
export default function useVoiceLoop() {
  const store = useStore();
  const [{ voice, attach, leave }] = useState(() => assemble(store));
  const active = useSelector((state) => state.voice.phase !== "idle");

  useVoiceLeave(leave);
  useEffect(attach, [attach]);
  useEffect(() => (active ? stayAwake() : undefined), [active]);

  return voice;
}
