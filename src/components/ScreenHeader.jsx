import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { ChevronLeft } from "@assets/icons";
import { spacing, text } from "@assets/theme";
import IconButton from "./IconButton";

const ScreenHeader = ({ title, onBack = null, badge = null, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={() => onBack()}
          style={styles.back}
          testID="go-back"
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -3, marginRight: 6 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
  },
  title: { ...text.title, flexShrink: 1 },
});

export default ScreenHeader;
