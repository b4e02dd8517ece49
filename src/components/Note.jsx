import { StyleSheet, Text, View } from "react-native";
import { colors, radius, spacing, text } from "@assets/theme";

const Note = ({ title = null, message }) => (
  <View style={styles.note}>
    {title && <Text style={text.label}>{title}</Text>}
    <Text style={[text.detail, !title && styles.alone]}>{message}</Text>
  </View>
);

const styles = StyleSheet.create({
  note: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.row,
  },
  alone: { color: colors.ink },
});

export default Note;
