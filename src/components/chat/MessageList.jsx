import { useCallback, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import useAttempt from "@hooks/useAttempt";
import useRevealNewest from "@hooks/useRevealNewest";
import { loadOlderMessages, selectIsThinking } from "@redux/slices/chat";
import MessageRow from "./MessageRow";
import Thinking from "./Thinking";

const MessageList = ({ canRetry, onRetry }) => {
  const attempt = useAttempt();
  const messages = useSelector((state) => state.chat.messages);
  const hasOlder = useSelector((state) => state.chat.hasOlder);
  const thinking = useSelector(selectIsThinking);
  // Inverted, the list opens at its end and takes older pages without a jump.
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const { listRef, onListLayout, onRowLayout } = useRevealNewest(
    newestFirst[0].id,
  );

  const renderItem = useCallback(
    ({ item }) => (
      <MessageRow
        message={item}
        // False for every other row, so that a send does not redraw them.
        canRetry={canRetry && item.status === "failed"}
        onRetry={onRetry}
        onLayout={onRowLayout}
      />
    ),
    [canRetry, onRetry, onRowLayout],
  );

  return (
    <FlatList
      inverted
      ref={listRef}
      data={newestFirst}
      renderItem={renderItem}
      ListHeaderComponent={thinking ? Thinking : null}
      onLayout={onListLayout}
      onEndReached={() => hasOlder && attempt(loadOlderMessages())}
      initialNumToRender={8}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // A short conversation starts at the top, which is the inverted list's end.
  content: { flexGrow: 1, justifyContent: "flex-end" },
});

export default MessageList;
