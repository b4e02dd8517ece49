import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Star } from "@assets/icons";
import { colors } from "@assets/theme";
import useAttempt from "@hooks/useAttempt";
import { selectIsSaved, toggleSaved } from "@redux/slices/saved";
import IconButton from "../IconButton";

const SaveStar = ({ card, style }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const saved = useSelector((state) => selectIsSaved(state, card.partnerUrl));
  return (
    <IconButton
      variant="plain"
      role="checkbox"
      aria-checked={saved}
      icon={Star}
      fill={saved ? colors.yellow : "none"}
      label={t("card.save", { name: card.name })}
      onPress={() => attempt(toggleSaved(card))}
      style={style}
      testID="card-star"
    />
  );
};

export default SaveStar;
