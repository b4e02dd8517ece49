import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CircleAlert } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import PillButton from "@components/PillButton";
import ScreenFrame from "@components/ScreenFrame";
import { launch } from "@redux/launch";
import { signOut } from "@redux/slices/session";

const StorageFailed = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ScreenFrame scrolls>
      <EmptyState
        icon={CircleAlert}
        title={t("launch.failedTitle")}
        message={t("launch.failedMessage")}
      >
        <PillButton
          label={t("common.retry")}
          onPress={() => dispatch(launch())}
          testID="launch-retry"
        />
        <PillButton
          variant="plain"
          label={t("settings.signOut")}
          onPress={() => dispatch(signOut())}
          testID="sign-out"
        />
      </EmptyState>
    </ScreenFrame>
  );
};

export default StorageFailed;
