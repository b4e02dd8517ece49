import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { spacing, text } from "@assets/theme";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";

const SpeechConsent = ({ voice }) => {
  const { t } = useTranslation("voice");
  const consent = useSelector((state) => state.voice.consent);
  const decline = () => voice.notify(null);

  return (
    <Sheet
      visible={consent !== null}
      title={t("consent.title")}
      onClose={decline}
    >
      <Text style={text.body}>
        {t("consent.why", { context: Platform.OS })}
      </Text>
      <Text style={styles.promise}>{t("consent.promise")}</Text>
      {consent?.packOffered && (
        <PillButton
          label={t("consent.download")}
          onPress={voice.downloadPack}
          testID="speech-consent-download"
        />
      )}
      <PillButton
        label={t("consent.accept")}
        variant={consent?.packOffered ? "secondary" : "primary"}
        onPress={voice.acceptConsent}
        testID="speech-consent-accept"
      />
      <PillButton
        label={t("consent.decline")}
        variant="plain"
        onPress={decline}
        testID="speech-consent-decline"
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  promise: { ...text.subtitle, marginBottom: spacing.sm },
});

export default SpeechConsent;
