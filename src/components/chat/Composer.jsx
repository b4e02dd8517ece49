import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { WifiOff } from "@assets/icons";
import { colors, spacing, text } from "@assets/theme";
import { selectLimitReached } from "@redux/slices/quota";
import Banner from "../Banner";
import LiveTranscript from "../voice/LiveTranscript";
import MicButton from "../voice/MicButton";
import VoiceNotice from "../voice/VoiceNotice";
import VoiceToggles from "../voice/VoiceToggles";
import DraftField from "./DraftField";
import LimitBanner from "./LimitBanner";

const Composer = ({ voice, disabled, onSend }) => {
  const { t } = useTranslation();
  const online = useSelector((state) => state.network.online);
  const limitReached = useSelector(selectLimitReached);
  const listening = useSelector((state) => state.voice.phase === "listening");
  return (
    <View style={styles.composer}>
      {!online && (
        <Banner
          role="alert"
          icon={WifiOff}
          message={t("chat.offline")}
          testID="offline-banner"
        />
      )}
      {limitReached && <LimitBanner />}
      <VoiceNotice />
      <VoiceToggles />
      <View style={styles.inputs}>
        {listening ? (
          <LiveTranscript />
        ) : (
          <DraftField disabled={disabled} onSend={onSend} />
        )}
        <MicButton voice={voice} disabled={disabled} />
      </View>
      <Text maxFontSizeMultiplier={1.3} style={styles.caveat}>
        {t("chat.caveat")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inputs: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  caveat: { ...text.caption, fontSize: 11, marginTop: 2, textAlign: "center" },
});

export default Composer;
