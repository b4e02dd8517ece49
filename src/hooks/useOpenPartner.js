import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import openPartnerPage from "@navigation/openPartnerPage";
import { isHttps } from "@utils/links";

const useOpenPartner = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (url) => {
    if (isHttps(url)) openPartnerPage(url, navigation);
    else Toast.show({ type: "error", text1: t("browser.refused") });
  };
};

export default useOpenPartner;
