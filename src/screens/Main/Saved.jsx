import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Star } from "@assets/icons";
import { spacing } from "@assets/theme";
import ConfirmSheet from "@components/ConfirmSheet";
import EmptyState from "@components/EmptyState";
import SavedRow from "@components/SavedRow";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import SectionHeading from "@components/SectionHeading";
import useAttempt from "@hooks/useAttempt";
import {
  loadMoreSaved,
  removeSaved,
  selectSavedSections,
} from "@redux/slices/saved";

const Saved = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const sections = useSelector(selectSavedSections);
  const hasMore = useSelector((state) => state.saved.hasMore);
  const [toRemove, setToRemove] = useState(null);

  const confirmRemove = () => {
    setToRemove(null);
    attempt(removeSaved(toRemove.id));
  };

  return (
    <ScreenFrame aboveTabs header={<ScreenHeader title={t("saved.title")} />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionHeading title={t(`categories.${section.category}`)} />
          </View>
        )}
        renderItem={({ item }) => (
          <SavedRow item={item} onRemove={setToRemove} />
        )}
        onEndReached={() => hasMore && attempt(loadMoreSaved())}
        ListEmptyComponent={
          <EmptyState
            icon={Star}
            title={t("saved.emptyTitle")}
            message={t("saved.emptyMessage")}
          />
        }
        contentContainerStyle={styles.content}
      />
      {toRemove && (
        <ConfirmSheet
          title={t("saved.confirmTitle")}
          message={t("saved.confirmMessage", { name: toRemove.name })}
          acceptLabel={t("saved.remove")}
          onAccept={confirmRemove}
          onCancel={() => setToRemove(null)}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.gutter },
});

export default Saved;
