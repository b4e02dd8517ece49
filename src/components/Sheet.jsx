import { useTranslation } from "react-i18next";
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { X } from "@assets/icons";
import { colors, radius, sizes, spacing, text } from "@assets/theme";
import IconButton from "./IconButton";

const Sheet = ({ visible, title, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.stage, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
        <View
          onAccessibilityEscape={onClose}
          testID="sheet"
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  sheet: {
    width: "100%",
    maxWidth: sizes.column,
    flexShrink: 1,
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.bubble,
    borderTopRightRadius: radius.bubble,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  title: { ...text.title, flex: 1 },
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
});

export default Sheet;
