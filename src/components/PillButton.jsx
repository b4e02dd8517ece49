import { ActivityIndicator, StyleSheet, Text } from "react-native";
import { colors, radius, sizes, spacing, text } from "@assets/theme";
import Tappable from "./Tappable";

const VARIANTS = {
  primary: { backgroundColor: colors.ink, color: colors.white },
  secondary: { backgroundColor: colors.fill, color: colors.ink },
  danger: { backgroundColor: colors.red, color: colors.white },
  plain: { backgroundColor: "transparent", color: colors.ink },
};

const PillButton = ({
  label,
  onPress,
  variant = "primary",
  disabled = false,
  busy = false,
  testID,
}) => {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.pill, { backgroundColor }]}
      testID={testID}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    minWidth: 160,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { ...text.heading, flexShrink: 1, textAlign: "center" },
});

export default PillButton;
