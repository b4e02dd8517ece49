import { StyleSheet, Text, View } from "react-native";
import { colors, radius, spacing, text } from "@assets/theme";

const Banner = ({
  icon: Icon,
  message,
  tint = colors.yellowTint,
  role = "status",
  style,
  testID,
}) => (
  <View
    role={role}
    style={[styles.banner, { backgroundColor: tint }, style]}
    testID={testID}
  >
    <View>
      <Icon size={18} color={colors.ink} />
    </View>
    <Text style={styles.message}>{message}</Text>
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  message: { ...text.label, flex: 1 },
});

export default Banner;
