import { StyleSheet, View } from "react-native";
import { colors, radius } from "@assets/theme";
import Tappable from "./Tappable";

const VARIANTS = {
  round: { backgroundColor: colors.fill, color: colors.ink },
  solid: { backgroundColor: colors.ink, color: colors.white },
  plain: { backgroundColor: "transparent", color: colors.ink },
  quiet: { backgroundColor: "transparent", color: colors.muted },
};

const IconButton = ({
  icon: Icon,
  label,
  variant = "round",
  fill = "none",
  style,
  ...props
}) => {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Tappable aria-label={label} style={[styles.centred, style]} {...props}>
      <View style={[styles.centred, styles.disc, { backgroundColor }]}>
        <Icon size={20} color={color} fill={fill} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  disc: { width: 38, height: 38, borderRadius: radius.pill },
});

export default IconButton;
