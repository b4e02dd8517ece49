import { useLayoutEffect } from "react";
import { useSelector } from "react-redux";
import i18n from "@i18n/index";

/** Keeps the translations on the language chosen in Settings. */
const useInterfaceLanguage = () => {
  const language = useSelector((state) => state.preferences.uiLanguage);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  return language;
};

export default useInterfaceLanguage;
