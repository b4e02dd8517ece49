import { StyleSheet, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { colors, radius, spacing, text } from "@assets/theme";
import Tappable from "@components/Tappable";
import { changePreferences } from "@redux/slices/preferences";

const VoiceToggle = ({ preference, icon: Icon, label, testID }) => {
  const dispatch = useDispatch();
  const on = useSelector((state) => state.preferences[preference]);
  const color = on ? colors.white : colors.ink;

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => dispatch(changePreferences({ [preference]: !on }))}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.chip, on && styles.on]}>
        <Icon size={16} color={color} />
        <Text style={[text.label, { color }]}>{label}</Text>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.ink },
});

export default VoiceToggle;
