import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { RotateCw } from "@assets/icons";
import { colors, radius, spacing, text } from "@assets/theme";
import useErrorText from "@hooks/useErrorText";
import FieldError from "../FieldError";
import Tappable from "../Tappable";

const UserMessage = ({ message, canRetry, onRetry }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <View style={styles.message} testID="user-message">
      <View style={styles.bubble}>
        <Text selectable style={styles.words}>
          {message.text}
        </Text>
      </View>
      {message.status === "failed" && (
        <View style={styles.failure}>
          <View style={styles.cause}>
            <FieldError message={errorText(message.errorCode)} />
          </View>
          <Tappable
            aria-label={t("common.retry")}
            disabled={!canRetry}
            onPress={() => onRetry(message.id)}
            style={styles.retry}
            testID="message-retry"
          >
            <RotateCw size={16} color={colors.ink} />
            <Text style={text.label}>{t("common.retry")}</Text>
          </Tappable>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: "flex-end", gap: 6 },
  bubble: {
    maxWidth: "85%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.ink,
  },
  words: { ...text.body, color: colors.white },
  failure: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  cause: { flexShrink: 1 },
  retry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
});

export default UserMessage;
