import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { History } from "@assets/icons";
import ConfirmSheet from "@components/ConfirmSheet";
import ConversationRow from "@components/ConversationRow";
import EmptyState from "@components/EmptyState";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import useAttempt from "@hooks/useAttempt";
import routes from "@navigation/routes";
import { openConversation } from "@redux/slices/chat";
import {
  deleteConversation,
  loadConversations,
  loadMoreConversations,
} from "@redux/slices/conversations";

const Conversations = ({ navigation }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { items, hasMore } = useSelector((state) => state.conversations);
  const [loaded, setLoaded] = useState(false);
  const [toDelete, setToDelete] = useState(null);

  useEffect(() => {
    attempt(loadConversations()).then(setLoaded);
  }, [attempt]);

  const open = useCallback(
    async (id) => {
      if (await attempt(openConversation(id))) navigation.popTo(routes.tabs);
    },
    [attempt, navigation],
  );
  const confirmDelete = () => {
    setToDelete(null);
    attempt(deleteConversation(toDelete.id));
  };

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t("conversations.title")}
          onBack={navigation.goBack}
        />
      }
    >
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            onOpen={open}
            onDelete={setToDelete}
          />
        )}
        onEndReached={() => hasMore && attempt(loadMoreConversations())}
        ListEmptyComponent={
          loaded ? (
            <EmptyState
              icon={History}
              title={t("conversations.emptyTitle")}
              message={t("conversations.emptyMessage")}
            />
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {toDelete && (
        <ConfirmSheet
          title={t("conversations.confirmTitle")}
          message={t("conversations.confirmMessage", { title: toDelete.title })}
          acceptLabel={t("conversations.delete")}
          onAccept={confirmDelete}
          onCancel={() => setToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export default Conversations;
