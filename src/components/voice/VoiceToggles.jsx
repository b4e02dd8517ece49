import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Headphones, Volume2 } from "@assets/icons";
import { spacing } from "@assets/theme";
import VoiceToggle from "./VoiceToggle";

const VoiceToggles = () => {
  const { t } = useTranslation("voice");
  return (
    <View style={styles.row}>
      <VoiceToggle
        preference="readAloud"
        icon={Volume2}
        label={t("readAloud")}
        testID="read-aloud-toggle"
      />
      <VoiceToggle
        preference="handsFree"
        icon={Headphones}
        label={t("handsFree")}
        testID="hands-free-toggle"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});

export default VoiceToggles;
