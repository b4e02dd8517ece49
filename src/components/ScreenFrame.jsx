import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "@assets/theme";

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
const ScreenFrame = ({
  header = null,
  scrolls = false,
  aboveTabs = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Edge-to-edge Android does not resize for the keyboard, so it pads too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, clearance]}>
        {header}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});

export default ScreenFrame;
