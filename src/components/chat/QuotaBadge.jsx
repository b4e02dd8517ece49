import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { colors, radius, text } from "@assets/theme";

const FEW_MESSAGES = 5;

const QuotaBadge = () => {
  const { t } = useTranslation();
  const remaining = useSelector((state) => state.quota.remaining);
  if (remaining === null) return null;
  return (
    <Text
      maxFontSizeMultiplier={1.5}
      style={[styles.badge, remaining <= FEW_MESSAGES && styles.few]}
      testID="quota-badge"
    >
      {t(remaining === 1 ? "chat.left.one" : "chat.left.many", {
        number: remaining,
      })}
    </Text>
  );
};

const styles = StyleSheet.create({
  badge: {
    ...text.tag,
    overflow: "hidden",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: colors.sky,
  },
  few: { backgroundColor: colors.yellowTint },
});

export default QuotaBadge;
