import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, TextInput, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radius, sizes, spacing, text } from "@assets/theme";
import FieldError from "@components/FieldError";
import Note from "@components/Note";
import PillButton from "@components/PillButton";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import useSignInErrorText, { isNoAnswer } from "@hooks/useSignInErrorText";
import useSubmission from "@hooks/useSubmission";
import routes from "@navigation/routes";
import { requestCode } from "@redux/slices/session";
import { isEmail } from "@utils/rules";

const EmailEntry = ({ navigation, route }) => {
  const { t } = useTranslation();
  const session = useSelector((state) => state.session);
  const [typed, setTyped] = useState(session.email ?? "");
  const { submit, busy, errorCode, setErrorCode } = useSubmission();
  const lockedOut = route.params?.lockedOut;
  const error = useSignInErrorText(
    errorCode ?? (lockedOut && "too_many_tries"),
  );
  const email = typed.trim();

  const enterCode = (resendInSeconds) => {
    setErrorCode(null);
    navigation.setParams({ lockedOut: false });
    navigation.navigate(routes.codeEntry, { email, resendInSeconds });
  };
  const send = async () => {
    if (busy) return;
    if (!isEmail(email)) return setErrorCode("invalid_email");
    const { result, failure } = await submit(requestCode({ email }));
    if (result) return enterCode(result.resendInSeconds);
    // A code is already on its way, unless wrong tries have just spent it.
    if (failure.code === "resend_too_soon" && !lockedOut)
      enterCode(failure.retryAfterSeconds);
  };
  const edit = (next) => {
    setTyped(next);
    setErrorCode(null);
  };

  return (
    <ScreenFrame
      scrolls
      header={
        <ScreenHeader
          title={t("signIn.title")}
          onBack={session.expired ? null : navigation.goBack}
        />
      }
    >
      {session.expired && <Note message={t("signIn.expired")} />}
      <Text style={text.subtitle}>{t("signIn.hint")}</Text>
      <View style={styles.field}>
        <Text style={text.label}>{t("signIn.email")}</Text>
        <TextInput
          autoFocus
          aria-label={t("signIn.email")}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          placeholder={t("signIn.placeholder")}
          placeholderTextColor={colors.mutedOnTint}
          value={typed}
          onChangeText={edit}
          onSubmitEditing={send}
          style={styles.input}
          testID="email-input"
        />
        <FieldError message={error} testID="email-error" />
      </View>
      <PillButton
        label={t(isNoAnswer(errorCode) ? "common.retry" : "signIn.send")}
        busy={busy}
        onPress={send}
        testID="email-submit"
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6, marginVertical: spacing.md },
  input: {
    ...text.body,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.field,
    backgroundColor: colors.sky,
  },
});

export default EmailEntry;
