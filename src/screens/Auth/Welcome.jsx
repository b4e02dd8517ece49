import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import categoryIcons from "@assets/categoryIcons";
import { radius, spacing, text } from "@assets/theme";
import Checkbox from "@components/Checkbox";
import IconTile from "@components/IconTile";
import Note from "@components/Note";
import PillButton from "@components/PillButton";
import ScreenFrame from "@components/ScreenFrame";
import routes from "@navigation/routes";
import { CATEGORIES } from "@utils/rules";

const TILE_ROWS = [CATEGORIES.slice(0, 5), CATEGORIES.slice(5)];

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const [adult, setAdult] = useState(false);
  return (
    <ScreenFrame scrolls>
      <View style={styles.tiles}>
        {TILE_ROWS.map((categories) => (
          <View key={categories[0]} style={styles.tileRow}>
            {categories.map((category) => (
              <IconTile
                key={category}
                icon={categoryIcons[category]}
                iconSize={26}
                style={styles.tile}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.pitch}>
        <Text role="heading" style={text.display}>
          {t("welcome.title")}
        </Text>
        <Text style={text.subtitle}>{t("welcome.purpose")}</Text>
        <Text style={text.subtitle}>{t("welcome.privacy")}</Text>
      </View>
      <Note message={t("notices.ai")} />
      <Checkbox
        label={t("welcome.adult")}
        value={adult}
        onChange={setAdult}
        testID="age-checkbox"
      />
      <PillButton
        label={t("common.continue")}
        disabled={!adult}
        onPress={() => navigation.navigate(routes.signIn)}
        testID="welcome-continue"
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: 10,
    paddingVertical: spacing.lg,
  },
  tileRow: { flexDirection: "row", gap: 10 },
  tile: { flex: 1, aspectRatio: 1, borderRadius: radius.card },
  pitch: { flexGrow: 3, gap: spacing.md, paddingBottom: spacing.sm },
});

export default Welcome;
