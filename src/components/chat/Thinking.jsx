import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { colors, spacing, text } from "@assets/theme";

const Thinking = () => {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.line} testID="thinking">
      <ActivityIndicator aria-hidden color={colors.muted} />
      <Text style={text.subtitle}>{t("chat.thinking")}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});

export default Thinking;
