import { StyleSheet, View } from "react-native";
import { colors, radius } from "@assets/theme";

const IconTile = ({ icon: Icon, iconSize = 20, style = styles.small }) => (
  <View aria-hidden style={[styles.tile, style]}>
    <Icon size={iconSize} color={colors.ink} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.sky,
  },
  small: { width: 40, height: 40 },
});

export default IconTile;
