import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { spacing, text } from "@assets/theme";
import FieldError from "./FieldError";
import PillButton from "./PillButton";
import Sheet from "./Sheet";

/** Asks before something is destroyed. `Alert` does nothing in the preview. */
const ConfirmSheet = ({
  title,
  message,
  acceptLabel,
  onAccept,
  onCancel,
  cancelFirst = false,
  busy = false,
  error = null,
}) => {
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <Text style={styles.message}>{message}</Text>
      <FieldError message={error} testID="confirm-error" />
      <View style={[styles.buttons, cancelFirst && styles.swapped]}>
        <PillButton
          variant="danger"
          label={acceptLabel}
          busy={busy}
          onPress={onAccept}
          testID="confirm-accept"
        />
        <PillButton
          variant="secondary"
          label={t("common.cancel")}
          disabled={busy}
          onPress={onCancel}
          testID="confirm-cancel"
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  message: { ...text.subtitle, marginBottom: spacing.sm },
  buttons: { gap: spacing.sm },
  swapped: { flexDirection: "column-reverse" },
});

export default ConfirmSheet;
