import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { createDeviceSpeech } from "@speech/device";
import { sampleSentence } from "@speech/languages";
import { voicesFor } from "@speech/reading/voices";
import useVoiceLeave from "./useVoiceLeave";

/** The phone's voices for a language, and a way to hear the settings. */
export default function useVoicePreview(settings) {
  const [speech] = useState(createDeviceSpeech);
  const [voices, setVoices] = useState([]);
  const [failed, setFailed] = useState(false);

  useVoiceLeave(speech.cancel);
  useFocusEffect(
    useCallback(() => {
      speech.listVoices().then(setVoices);
    }, [speech]),
  );

  async function preview() {
    setFailed(false);
    const sentence = sampleSentence(settings.language);
    setFailed((await speech.speak(sentence, settings)) === "failed");
  }

  return { voices: voicesFor(voices, settings.language), preview, failed };
}
