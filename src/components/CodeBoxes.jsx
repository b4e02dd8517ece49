import { StyleSheet, Text, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { colors, radius, spacing, text } from "@assets/theme";
import { CODE_LENGTH } from "@utils/rules";

const renderCell = ({ index, symbol, isFocused }) => (
  <View
    key={index}
    aria-hidden
    style={[styles.cell, isFocused && styles.focused]}
  >
    <Text style={text.title}>{symbol}</Text>
  </View>
);

const CodeBoxes = ({ label, value, onChange }) => (
  <CodeField
    autoFocus
    aria-label={label}
    autoComplete="one-time-code"
    inputMode="numeric"
    cellCount={CODE_LENGTH}
    // A pasted code may hold spaces, which must not count against its length.
    maxLength={undefined}
    value={value}
    onChangeText={(typed) =>
      onChange(typed.replace(/\D/g, "").slice(0, CODE_LENGTH))
    }
    renderCell={renderCell}
    rootStyle={styles.boxes}
    testID="code-input"
  />
);

const styles = StyleSheet.create({
  boxes: { gap: spacing.sm, marginTop: spacing.md },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.sky,
    borderRadius: radius.field,
    backgroundColor: colors.sky,
  },
  focused: { borderColor: colors.ink },
});

export default CodeBoxes;
