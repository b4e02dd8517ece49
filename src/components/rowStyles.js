import { StyleSheet } from "react-native";
import { colors, radius, sizes, spacing, text } from "@assets/theme";

/** The grey row that settings, choices and examples share. */
export default StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.row,
  },
  label: { ...text.body, flexGrow: 1, flexShrink: 1 },
  value: {
    ...text.body,
    flexShrink: 1,
    color: colors.muted,
    textAlign: "right",
  },
});
