import { useState } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import { colors } from "@assets/theme";
import useErrorText from "@hooks/useErrorText";
import useSubmission from "@hooks/useSubmission";
import { deleteAccount } from "@redux/slices/session";
import ActionRow from "./ActionRow";
import ConfirmSheet from "./ConfirmSheet";

const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const email = useSelector((state) => state.session.email);
  const { submit, busy, errorCode, setErrorCode } = useSubmission();
  const [step, setStep] = useState(null);

  const accept = async () => {
    if (step === "first") return setStep("last");
    const { failure } = await submit(deleteAccount());
    if (!failure) Toast.show({ text1: t("deleteAccount.done") });
  };
  const cancel = () => {
    if (busy) return;
    setStep(null);
    setErrorCode(null);
  };

  return (
    <>
      <ActionRow
        label={t("deleteAccount.row")}
        color={colors.redText}
        onPress={() => setStep("first")}
        testID="delete-account"
      />
      {step && (
        <ConfirmSheet
          title={t(`deleteAccount.${step}.title`)}
          message={t(`deleteAccount.${step}.message`, { email })}
          acceptLabel={t(`deleteAccount.${step}.accept`)}
          // The buttons trade places, so that a double tap cannot confirm twice.
          cancelFirst={step === "last"}
          busy={busy}
          error={
            errorCode &&
            t("deleteAccount.failed", { cause: errorText(errorCode) })
          }
          onAccept={accept}
          onCancel={cancel}
        />
      )}
    </>
  );
};

export default DeleteAccountRow;
