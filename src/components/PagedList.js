import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOAST_ROOM } from './layout';

const NO_ANCHOR = { disabled: true };

// Rows out of sight delay the first paint and every search, so few are drawn until a scroll.
const DRAW_DISTANCE = { resting: 40, scrolled: 250 };
const idOf = (row) => row.id;

/** A virtualized list that reads the next page of `lookup` as its end comes near. */
export default function PagedList({ lookup, ...props }) {
  const [hasScrolled, setScrolled] = useState(false);
  return (
    <FlashList
      keyExtractor={idOf}
      // An anchored list would follow a row that a search or a status change has moved.
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      drawDistance={hasScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.resting}
      onScroll={hasScrolled ? undefined : () => setScrolled(true)}
      onEndReachedThreshold={1}
      onEndReached={() => lookup?.hasNextPage && readNextPage(lookup)}
      {...props}
    />
  );
}

// A refresh may be running, and must neither be cancelled nor swallow this request.
async function readNextPage(lookup) {
  if (lookup.isRefetching) await lookup.refetch({ cancelRefetch: false });
  lookup.fetchNextPage({ cancelRefetch: false });
}

const styles = StyleSheet.create({ content: { paddingBottom: TOAST_ROOM } });
