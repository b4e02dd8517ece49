import { StyleSheet, Text, View } from "react-native";
import { colors, radius } from "@assets/theme";
import rowStyles from "./rowStyles";
import Tappable from "./Tappable";

/** The whole row is the switch, so it is one large target with one label. */
const SwitchRow = ({ label, value, onChange, testID }) => (
  <Tappable
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={rowStyles.row}
    testID={testID}
  >
    <Text style={rowStyles.label}>{label}</Text>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.ink },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});

export default SwitchRow;
