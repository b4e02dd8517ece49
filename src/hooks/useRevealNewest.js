import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * An inverted list rests on the last line of its newest row. When that row is
 * taller than the list, this scrolls back to its first line, once.
 */
const useRevealNewest = (newestId) => {
  const listRef = useRef(null);
  const seen = useRef({ listHeight: 0 }).current;

  useLayoutEffect(() => {
    seen.newestId = newestId;
  }, [seen, newestId]);

  const reveal = useCallback(() => {
    const { row, listHeight, revealedId } = seen;
    if (!row || !listHeight || row.id === revealedId) return;
    seen.revealedId = row.id;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, row.height - listHeight),
      animated: false,
    });
  }, [seen]);

  const onListLayout = useCallback(
    ({ nativeEvent }) => {
      seen.listHeight = nativeEvent.layout.height;
      reveal();
    },
    [seen, reveal],
  );

  const onRowLayout = useCallback(
    (id, height) => {
      if (id !== seen.newestId) return;
      seen.row = { id, height };
      // The list learns its new content height after the row reports its own.
      requestAnimationFrame(reveal);
    },
    [seen, reveal],
  );

  return { listRef, onListLayout, onRowLayout };
};

export default useRevealNewest;
