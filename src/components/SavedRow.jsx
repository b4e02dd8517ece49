import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native-gesture-handler";
import categoryIcons from "@assets/categoryIcons";
import useOpenPartner from "@hooks/useOpenPartner";
import { describeCard, joinFacts } from "@utils/cardText";
import { formatDay } from "@utils/dates";
import ListRow from "./ListRow";

const SavedRow = ({ item, onRemove }) => {
  const { t, i18n } = useTranslation();
  const openPartner = useOpenPartner();
  const { trip, terms, price, label } = describeCard(item, t, i18n.language);
  const savedOn = t("saved.on", {
    date: formatDay(item.savedAt, i18n.language),
  });
  return (
    <ListRow
      // In a browser this Pressable responds only while its role is "button".
      as={Pressable}
      icon={categoryIcons[item.category]}
      title={item.name}
      figure={price}
      details={trip}
      footnotes={[
        joinFacts([
          ...terms,
          item.priceKind === "estimate" && label,
          item.partnerName,
        ]),
        joinFacts([savedOn, price && t("saved.priceThen")]),
      ]}
      onPress={() => openPartner(item.partnerUrl)}
      onLongPress={() => onRemove(item)}
      removeLabel={t("card.unsave", { name: item.name })}
      onRemove={() => onRemove(item)}
      removeTestID="saved-remove"
      testID="saved-row"
    />
  );
};

export default memo(SavedRow);
