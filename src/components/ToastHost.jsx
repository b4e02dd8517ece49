import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import { Check, CircleAlert } from "@assets/icons";
import { colors, spacing } from "@assets/theme";
import i18n from "@i18n/index";
import ToastBanner from "./ToastBanner";

const config = {
  success: (toast) => (
    <ToastBanner {...toast} icon={Check} tint={colors.greenTint} />
  ),
  error: (toast) => (
    <ToastBanner {...toast} icon={CircleAlert} tint={colors.redTint} />
  ),
};

const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  const storageFailures = useSelector((state) => state.session.storageFailures);

  // Storage also fails in the background, where no screen is waiting for it.
  useEffect(() => {
    if (storageFailures === 0) return;
    Toast.show({ type: "error", text1: i18n.t("errors.storage_failed") });
  }, [storageFailures]);

  return <Toast config={config} topOffset={top + spacing.sm} />;
};

export default ToastHost;
