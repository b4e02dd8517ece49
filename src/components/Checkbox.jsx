import { StyleSheet, Text, View } from "react-native";
import { Check } from "@assets/icons";
import { colors, radius, spacing } from "@assets/theme";
import rowStyles from "./rowStyles";
import Tappable from "./Tappable";

const Checkbox = ({ label, value, onChange, testID }) => (
  <Tappable
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.line}
    testID={testID}
  >
    <View style={[styles.box, value && styles.ticked]}>
      {value && <Check size={18} color={colors.white} />}
    </View>
    <Text style={rowStyles.label}>{label}</Text>
  </Tappable>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radius.tag,
  },
  ticked: { backgroundColor: colors.ink },
});

export default Checkbox;
