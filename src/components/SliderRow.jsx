import Slider from "@react-native-community/slider";
import { StyleSheet, Text, View } from "react-native";
import { colors, sizes, spacing, text } from "@assets/theme";
import rowStyles from "./rowStyles";

const SliderRow = ({
  label,
  value,
  min,
  max,
  step,
  format,
  onChange,
  testID,
}) => {
  // Native sliders count in floats, so 1.1 arrives as 1.100000023.
  const change = (next) => onChange(Number(next.toFixed(2)));
  return (
    <View style={[rowStyles.row, styles.row]}>
      <Text style={styles.label}>{label}</Text>
      <Slider
        // Only core components translate `aria-` props on a phone.
        accessibilityLabel={label}
        accessibilityValue={{ text: format(value) }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={format(value)}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={change}
        minimumTrackTintColor={colors.ink}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.ink}
        style={styles.slider}
        testID={testID}
      />
      <Text style={[rowStyles.value, styles.figure]}>{format(value)}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  label: { ...text.body, minWidth: 60 },
  slider: { flex: 1, height: sizes.target },
  figure: { minWidth: 36, flexShrink: 0 },
});

export default SliderRow;
