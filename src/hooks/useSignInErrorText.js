import { useTranslation } from "react-i18next";
import useErrorText from "./useErrorText";

const NO_ANSWER = ["unreachable", "timeout", "offline", "overloaded"];

export const isNoAnswer = (code) => NO_ANSWER.includes(code);

const useSignInErrorText = (code) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!code) return null;
  return isNoAnswer(code) ? t("signIn.unreachable") : errorText(code);
};

export default useSignInErrorText;
