import { StyleSheet, Text, View } from "react-native";
import { Trash } from "@assets/icons";
import { colors, spacing, text } from "@assets/theme";
import { joinFacts } from "@utils/cardText";
import IconButton from "./IconButton";
import IconTile from "./IconTile";
import Tappable from "./Tappable";

/** A row whose bin does the same as its swipe or hold, for those who can't. */
const ListRow = ({
  icon,
  title,
  details,
  footnotes = [],
  figure = null,
  removeLabel,
  onRemove,
  removeTestID,
  ...props
}) => (
  <View style={styles.row}>
    <Tappable
      // Gesture Handler's Pressable ignores `aria-label` on a phone.
      accessibilityLabel={joinFacts(
        [title, figure, ...details, ...footnotes],
        ", ",
      )}
      style={styles.main}
      {...props}
    >
      <IconTile icon={icon} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text style={styles.title}>{title}</Text>
          {figure && <Text style={text.heading}>{figure}</Text>}
        </View>
        {details.map((line) => (
          <Text key={line} style={text.detail}>
            {line}
          </Text>
        ))}
        {footnotes.map((line) => (
          <Text key={line} style={styles.footnote}>
            {line}
          </Text>
        ))}
      </View>
    </Tappable>
    <IconButton
      variant="quiet"
      icon={Trash}
      label={removeLabel}
      onPress={onRemove}
      style={styles.bin}
      testID={removeTestID}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    backgroundColor: colors.white,
  },
  main: { flex: 1, flexDirection: "row", gap: spacing.md, paddingVertical: 10 },
  words: { flex: 1 },
  titleLine: { flexDirection: "row", columnGap: spacing.sm },
  footnote: { ...text.caption, marginTop: 2 },
  title: { ...text.heading, flex: 1 },
  bin: { marginLeft: spacing.xs },
});

export default ListRow;
