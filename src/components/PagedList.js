import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

const NO_ANCHOR = { disabled: true };

const idOf = (row) => row.id;

/** A virtualized list that reads the next page of `query` as its end comes near. */
export default function PagedList({ query, ...props }) {
  return (
    <FlashList
      keyExtractor={idOf}
      // An anchored list would follow a row that a search or a status change has moved.
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={() => query?.hasNextPage && readNextPage(query)}
      {...props}
    />
  );
}

// A refresh may be running, and must neither be cancelled nor swallow this request.
async function readNextPage(query) {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  query.fetchNextPage({ cancelRefetch: false });
}

// The last row can be scrolled clear of the toast.
const styles = StyleSheet.create({ content: { paddingBottom: 72 } });
