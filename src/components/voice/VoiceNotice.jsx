import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { Check, ChevronRight, CircleAlert } from "@assets/icons";
import { colors, radius, sizes, spacing, text } from "@assets/theme";
import Tappable from "@components/Tappable";
import useAnnouncement from "@hooks/useAnnouncement";
import { openMicrophoneSettings } from "@speech/device";

const GOOD_NEWS = ["holdAgain", "packComing"];

const VoiceNotice = () => {
  const { t } = useTranslation("voice");
  const notice = useSelector((state) => state.voice.notice);
  const title = notice && t(`notices.${notice}.title`);
  const fix = notice && t(`notices.${notice}.fix`, { context: Platform.OS });
  useAnnouncement(notice && `${title}. ${fix}`);
  if (!notice) return null;

  const opensSettings = notice === "denied" && openMicrophoneSettings;
  const good = GOOD_NEWS.includes(notice);
  const Icon = good ? Check : CircleAlert;
  const Frame = opensSettings ? Tappable : View;
  const behaviour = opensSettings
    ? { onPress: openMicrophoneSettings }
    : { role: "alert" };

  return (
    <Frame
      style={[styles.notice, good && styles.good]}
      testID="voice-notice"
      {...behaviour}
    >
      <Icon size={20} color={colors.ink} />
      <View style={styles.words}>
        <Text style={text.label}>{title}</Text>
        <Text style={styles.fix}>{fix}</Text>
      </View>
      {opensSettings && <ChevronRight size={20} color={colors.ink} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.yellowTint,
  },
  good: { backgroundColor: colors.greenTint },
  words: { flex: 1 },
  fix: { ...text.detail, color: colors.mutedOnTint },
});

export default VoiceNotice;
