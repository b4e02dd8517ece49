import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { spacing, text } from "@assets/theme";
import ChoiceRow from "@components/ChoiceRow";
import FieldError from "@components/FieldError";
import PillButton from "@components/PillButton";
import SliderRow from "@components/SliderRow";
import SwitchRow from "@components/SwitchRow";
import useVoicePreview from "@hooks/useVoicePreview";
import { changePreferences } from "@redux/slices/preferences";
import { engineTag, languageChoices } from "@speech/languages";
import { VOICE_RANGE } from "@speech/reading/reader";
import { phoneLocale } from "@utils/locale";

const VoiceSettings = () => {
  const { t, i18n } = useTranslation("voice");
  const dispatch = useDispatch();
  const { voiceLanguage, voiceId, rate, pitch, dictationConsent } = useSelector(
    (state) => state.preferences,
  );
  const language = engineTag(voiceLanguage);
  const { voices, preview, failed } = useVoicePreview({
    language,
    voiceId,
    rate,
    pitch,
  });
  const change = (name) => (value) =>
    dispatch(changePreferences({ [name]: value }));
  const figure = (value) =>
    value.toLocaleString(i18n.language, { minimumFractionDigits: 1 });

  // Android names a voice by its id, such as "en-gb-x-gba-local".
  const voiceChoices = voices.map(
    ({ identifier, name, language: tag }, at) => ({
      value: identifier,
      label: name.includes("-x-")
        ? t("settings.numberedVoice", { number: at + 1, tag })
        : `${name} (${tag})`,
    }),
  );
  const voiceExists = voiceChoices.some(({ value }) => value === voiceId);

  return (
    <View style={styles.rows}>
      <ChoiceRow
        label={t("settings.language")}
        value={language}
        options={languageChoices(phoneLocale())}
        onChange={change("voiceLanguage")}
        testID="voice-language"
      />
      <ChoiceRow
        label={t("settings.voice")}
        value={voiceExists ? voiceId : null}
        options={[
          { value: null, label: t("settings.systemVoice") },
          ...voiceChoices,
        ]}
        onChange={change("voiceId")}
        testID="voice-picker"
      />
      <SliderRow
        label={t("settings.rate")}
        value={rate}
        step={0.1}
        format={(value) => `${figure(value)}×`}
        onChange={change("rate")}
        testID="voice-rate"
        {...VOICE_RANGE}
      />
      <SliderRow
        label={t("settings.pitch")}
        value={pitch}
        step={0.1}
        format={figure}
        onChange={change("pitch")}
        testID="voice-pitch"
        {...VOICE_RANGE}
      />
      <PillButton
        label={t("settings.preview")}
        onPress={preview}
        testID="voice-preview"
      />
      <FieldError message={failed ? t("notices.readingFailed.fix") : null} />
      <SwitchRow
        label={t("settings.consent")}
        value={dictationConsent}
        onChange={change("dictationConsent")}
        testID="dictation-consent"
      />
      <Text style={text.detail}>{t("settings.consentDetail")}</Text>
    </View>
  );
};

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });

export default VoiceSettings;
