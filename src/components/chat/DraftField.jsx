import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ArrowUp } from "@assets/icons";
import { colors, radius, sizes, spacing, text } from "@assets/theme";
import { draftChanged, selectIsThinking } from "@redux/slices/chat";
import { MAX_MESSAGE_LENGTH } from "@utils/rules";
import FieldError from "../FieldError";
import IconButton from "../IconButton";

const DraftField = ({ disabled, onSend }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector((state) => state.chat.draft);
  const thinking = useSelector(selectIsThinking);
  const { length } = draft.trim();
  // No maxLength on the field: it would cut a pasted text without a word.
  const excess = length - MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && excess <= 0 && !disabled && !thinking;
  const send = () => canSend && onSend(draft);

  // Only a browser's key events carry `key`; phones submit through the prop.
  const sendOnEnter = (event) => {
    if (
      event.key !== "Enter" ||
      event.shiftKey ||
      event.nativeEvent.isComposing
    )
      return;
    event.preventDefault();
    send();
  };

  return (
    <View style={styles.column}>
      <FieldError
        message={
          excess > 0 && t("chat.tooLong", { excess, limit: MAX_MESSAGE_LENGTH })
        }
        testID="draft-error"
      />
      <View>
        <TextInput
          multiline
          aria-label={t("chat.inputLabel")}
          aria-disabled={disabled}
          editable={!disabled}
          placeholder={t("chat.placeholder")}
          placeholderTextColor={colors.mutedOnTint}
          value={draft}
          onChangeText={(typed) => dispatch(draftChanged(typed))}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={send}
          onKeyPress={sendOnEnter}
          style={[
            styles.input,
            length > 0 && styles.besideSend,
            disabled && styles.disabled,
          ]}
          testID="message-input"
        />
        {length > 0 && (
          <IconButton
            variant="solid"
            icon={ArrowUp}
            label={t("chat.send")}
            disabled={!canSend}
            onPress={send}
            style={styles.send}
            testID="send-button"
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  input: {
    ...text.body,
    minHeight: sizes.control,
    maxHeight: 118,
    padding: spacing.gutter,
    borderRadius: radius.field,
    backgroundColor: colors.sky,
    // Grows with its text in a browser, as a phone's field does by itself.
    fieldSizing: "content",
  },
  besideSend: { paddingRight: sizes.control },
  disabled: { color: colors.mutedOnTint, backgroundColor: colors.fill },
  send: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
});

export default DraftField;
