import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Clock } from "@assets/icons";
import useNow from "@hooks/useNow";
import { timeUntil } from "@utils/dates";
import Banner from "../Banner";

const LimitBanner = () => {
  const { t } = useTranslation();
  const resetsAt = useSelector((state) => state.quota.resetsAt);
  const now = useNow(5000);
  return (
    <Banner
      role="timer"
      icon={Clock}
      message={t("chat.limit", timeUntil(resetsAt, now))}
      testID="limit-banner"
    />
  );
};

export default LimitBanner;
