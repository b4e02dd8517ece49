import { Pressable, StyleSheet } from "react-native";
import { effects, sizes } from "@assets/theme";

/** The base of every control: a thumb-sized target that shows its state. */
const Tappable = ({
  as: Base = Pressable,
  role = "button",
  disabled = false,
  style,
  ...props
}) => (
  <Base
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && effects.pressed,
      disabled && effects.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});

export default Tappable;
