import { StyleSheet, Text, View } from "react-native";
import { CircleAlert } from "@assets/icons";
import { colors, text } from "@assets/theme";
import useAnnouncement from "@hooks/useAnnouncement";

const FieldError = ({ message, testID }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.line} testID={testID}>
      <View>
        <CircleAlert size={18} color={colors.redText} />
      </View>
      <Text style={styles.message}>{message}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  message: { ...text.detail, flexShrink: 1, color: colors.redText },
});

export default FieldError;
