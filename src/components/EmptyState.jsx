import { StyleSheet, Text, View } from "react-native";
import { radius, spacing, text } from "@assets/theme";
import IconTile from "./IconTile";

const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.state}>
    <IconTile icon={icon} iconSize={28} style={styles.tile} />
    <Text role="heading" aria-level={2} style={styles.title}>
      {title}
    </Text>
    <Text style={styles.message}>{message}</Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  tile: {
    width: 64,
    height: 64,
    marginBottom: spacing.sm,
    borderRadius: radius.bubble,
  },
  title: { ...text.title, textAlign: "center" },
  message: { ...text.subtitle, marginBottom: spacing.md, textAlign: "center" },
});

export default EmptyState;
