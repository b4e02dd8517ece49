import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "@assets/theme";

const Starting = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      accessibilityLabel={t("launch.starting")}
      color={colors.ink}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({ spinner: { flex: 1 } });

export default Starting;
