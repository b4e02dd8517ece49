import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Words an error code. A newer backend may send one that this app lacks. */
const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback((code) => t([`errors.${code}`, "errors.unexpected"]), [t]);
};

export default useErrorText;
