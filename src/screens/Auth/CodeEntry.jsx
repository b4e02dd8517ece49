import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, Text } from "react-native";
import Toast from "react-native-toast-message";
import { colors, spacing, text } from "@assets/theme";
import CodeBoxes from "@components/CodeBoxes";
import FieldError from "@components/FieldError";
import PillButton from "@components/PillButton";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import useNow from "@hooks/useNow";
import useSignInErrorText, { isNoAnswer } from "@hooks/useSignInErrorText";
import useSubmission from "@hooks/useSubmission";
import routes from "@navigation/routes";
import { requestCode, verifyCode } from "@redux/slices/session";
import { CODE_LENGTH, MAX_CODE_TRIES } from "@utils/rules";

const CodeEntry = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { email, resendInSeconds } = route.params;
  const { submit, busy, errorCode, setErrorCode } = useSubmission();
  const error = useSignInErrorText(errorCode);
  const [code, setCode] = useState("");
  const wrongTries = useRef(0);
  const now = useNow(1000);
  const [resendAt, setResendAt] = useState(now + resendInSeconds * 1000);
  const seconds = Math.round((resendAt - now) / 1000);

  const verify = async (digits) => {
    const { failure } = await submit(verifyCode({ email, code: digits }));
    // With no answer the code may be right, so it stays for Retry.
    if (!failure || isNoAnswer(failure.code)) return;
    setCode("");
    if (failure.code === "wrong_code") wrongTries.current += 1;
    if (
      failure.code === "too_many_tries" ||
      wrongTries.current >= MAX_CODE_TRIES
    ) {
      navigation.popTo(routes.signIn, { lockedOut: true });
    }
  };
  const edit = (digits) => {
    if (busy || digits === code) return;
    setCode(digits);
    setErrorCode(null);
    if (digits.length === CODE_LENGTH) verify(digits);
  };
  const resend = async () => {
    setCode("");
    const { result } = await submit(requestCode({ email }));
    if (!result) return;
    wrongTries.current = 0;
    setResendAt(Date.now() + result.resendInSeconds * 1000);
    Toast.show({ text1: t("code.resent") });
  };

  return (
    <ScreenFrame
      scrolls
      header={
        <ScreenHeader title={t("code.title")} onBack={navigation.goBack} />
      }
    >
      <Text style={text.subtitle}>{t("code.hint", { email })}</Text>
      <CodeBoxes label={t("code.label")} value={code} onChange={edit} />
      <FieldError message={error} testID="code-error" />
      {busy && (
        <ActivityIndicator
          accessibilityLabel={t("common.wait")}
          color={colors.ink}
        />
      )}
      {isNoAnswer(errorCode) && code.length === CODE_LENGTH && (
        <PillButton
          label={t("common.retry")}
          onPress={() => verify(code)}
          testID="code-retry"
        />
      )}
      <Text style={styles.wait} testID="code-wait">
        {seconds > 0 ? t("code.resendIn", { seconds }) : t("code.missing")}
      </Text>
      <PillButton
        variant="secondary"
        label={t("code.resend")}
        disabled={busy || seconds > 0}
        onPress={resend}
        testID="code-resend"
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  wait: { ...text.detail, marginTop: spacing.lg, textAlign: "center" },
});

export default CodeEntry;
