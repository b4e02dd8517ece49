import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/theme";
import AssistantMessage from "./AssistantMessage";
import UserMessage from "./UserMessage";

const MessageRow = ({ message, canRetry, onRetry, onLayout }) => (
  <View
    onLayout={({ nativeEvent }) =>
      onLayout(message.id, nativeEvent.layout.height)
    }
    style={styles.row}
  >
    {message.role === "user" ? (
      <UserMessage message={message} canRetry={canRetry} onRetry={onRetry} />
    ) : (
      <AssistantMessage message={message} />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

export default memo(MessageRow);
