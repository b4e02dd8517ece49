import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radius, spacing, text } from "@assets/theme";

function selectStatus({ voice: { phase, mode, microphone }, preferences }) {
  if (phase === "listening") {
    return microphone === "open" ? mode : microphone;
  }
  // A reply that will not be read leaves nothing to stop.
  const quiet = phase === "thinking" && !preferences.readAloud;
  return phase === "idle" || quiet ? null : phase;
}

const StopSurface = ({ voice }) => {
  const { t } = useTranslation("voice");
  const status = useSelector(selectStatus);
  if (!status) return null;

  return (
    <Pressable
      role="button"
      aria-label={t("stop")}
      onPress={voice.stop}
      style={styles.surface}
      testID="stop-surface"
    >
      <View style={styles.pill}>
        <Text style={styles.status}>{t(`status.${status}`)}</Text>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  surface: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    padding: spacing.sm,
  },
  pill: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    backgroundColor: colors.ink,
  },
  status: { ...text.label, color: colors.white, textAlign: "center" },
});

export default StopSurface;
