import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import categoryIcons from "@assets/categoryIcons";
import { ChevronRight } from "@assets/icons";
import { colors, effects, radius, spacing, text } from "@assets/theme";
import useOpenPartner from "@hooks/useOpenPartner";
import { describeCard, joinFacts } from "@utils/cardText";
import IconTile from "../IconTile";
import Tappable from "../Tappable";
import SaveStar from "./SaveStar";

const LABEL_TINTS = {
  live: colors.greenTint,
  estimate: colors.yellowTint,
  none: colors.fill,
};

const ResultCard = ({ card }) => {
  const { t, i18n } = useTranslation();
  const openPartner = useOpenPartner();
  const { trip, terms, caution, price, label } = describeCard(
    card,
    t,
    i18n.language,
  );
  const lines = [...trip, ...terms];
  const summary = [
    card.name,
    ...lines,
    caution,
    price,
    label,
    card.partnerName,
  ];
  return (
    // The star is a sibling: a screen reader cannot reach a button in a button.
    <View style={styles.card} testID="result-card">
      <Tappable
        role="link"
        aria-label={joinFacts(summary, ", ")}
        accessibilityHint={t("card.opensPartner")}
        onPress={() => openPartner(card.partnerUrl)}
        style={styles.body}
        testID="card-open"
      >
        <IconTile icon={categoryIcons[card.category]} />
        <View style={styles.words}>
          <Text style={styles.name}>{card.name}</Text>
          {lines.map((line) => (
            <Text key={line} style={text.detail}>
              {line}
            </Text>
          ))}
          {caution && <Text style={text.label}>{caution}</Text>}
          <View style={styles.footer}>
            {price && <Text style={styles.price}>{price}</Text>}
            <Text
              style={[
                styles.label,
                { backgroundColor: LABEL_TINTS[card.priceKind] },
              ]}
            >
              {label}
            </Text>
            <View style={styles.partner}>
              <Text style={styles.partnerName}>{card.partnerName}</Text>
              <ChevronRight size={16} color={colors.muted} />
            </View>
          </View>
        </View>
      </Tappable>
      <SaveStar card={card} style={styles.star} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...effects.shadow,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  body: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 1 },
  name: { ...text.heading, paddingRight: 30 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
  price: { ...text.heading, fontSize: 19, lineHeight: 24 },
  label: {
    ...text.tag,
    overflow: "hidden",
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  partner: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    marginLeft: "auto",
  },
  partnerName: { ...text.caption, flexShrink: 1 },
  star: { position: "absolute", top: 1, right: 0 },
});

export default ResultCard;
