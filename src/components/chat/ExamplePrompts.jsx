import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import categoryIcons from "@assets/categoryIcons";
import { colors, spacing, text } from "@assets/theme";
import rowStyles from "../rowStyles";
import Tappable from "../Tappable";

const EXAMPLE_CATEGORIES = ["flight", "hotel", "esim"];

const ExamplePrompts = ({ disabled, onChoose }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text role="heading" aria-level={2} style={text.title}>
        {t("chat.emptyTitle")}
      </Text>
      <Text style={styles.hint}>{t("chat.emptyHint")}</Text>
      {EXAMPLE_CATEGORIES.map((category) => {
        const Icon = categoryIcons[category];
        const sentence = t(`chat.examples.${category}`);
        return (
          <Tappable
            key={category}
            aria-label={sentence}
            disabled={disabled}
            onPress={() => onChoose(sentence)}
            style={rowStyles.row}
            testID="example-prompt"
          >
            <View>
              <Icon size={20} color={colors.ink} />
            </View>
            <Text style={rowStyles.label}>{sentence}</Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  hint: { ...text.subtitle, marginTop: -spacing.xs, marginBottom: spacing.sm },
});

export default ExamplePrompts;
