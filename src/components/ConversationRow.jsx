import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Swipeable } from "react-native-gesture-handler";
import { MessageCircle, Trash } from "@assets/icons";
import { colors } from "@assets/theme";
import { formatDay } from "@utils/dates";
import ListRow from "./ListRow";

const renderBin = () => (
  <View aria-hidden style={styles.bin}>
    <Trash size={22} color={colors.white} />
  </View>
);

const ConversationRow = ({ conversation, onOpen, onDelete }) => {
  const { t, i18n } = useTranslation();
  const swipeable = useRef(null);
  // In a browser, the mouse drag that swipes a row also ends in a click on it.
  const swiping = useRef(false);
  const { id, title, updatedAt } = conversation;
  const askToDelete = () => {
    swipeable.current.close();
    onDelete(conversation);
  };
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableOpen={askToDelete}
      onSwipeableClose={() => (swiping.current = false)}
      touchAction="pan-y"
    >
      <ListRow
        icon={MessageCircle}
        title={title}
        details={[formatDay(updatedAt, i18n.language)]}
        onPress={() => swiping.current || onOpen(id)}
        removeLabel={t("conversations.deleteNamed", { title })}
        onRemove={askToDelete}
        removeTestID="conversation-delete"
        testID="conversation-row"
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  bin: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.red,
  },
});

export default memo(ConversationRow);
