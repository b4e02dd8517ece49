import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Check } from "@assets/icons";
import { colors, spacing } from "@assets/theme";
import ActionRow from "./ActionRow";
import rowStyles from "./rowStyles";
import Sheet from "./Sheet";
import Tappable from "./Tappable";

const ChoiceRow = ({ label, value, options, onChange, testID }) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (option) => {
    setOpen(false);
    onChange(option.value);
  };
  return (
    <>
      <ActionRow
        label={label}
        value={chosen?.label}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map((option) => (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={option === chosen}
              onPress={() => choose(option)}
              style={[rowStyles.row, option === chosen && styles.chosen]}
            >
              <Text style={rowStyles.label}>{option.label}</Text>
              {option === chosen && <Check size={20} color={colors.ink} />}
            </Tappable>
          ))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  chosen: { backgroundColor: colors.sky },
});

export default ChoiceRow;
