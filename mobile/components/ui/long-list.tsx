import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { LongListProps } from './long-list-props';

const idOf = ({ id }: { id: string }): string => id;

/** Thousands of rows of any height, of which only those near the view are drawn. */
export function LongList<Row extends { id: string }>({
  rows,
  listKey,
  renderRow,
  empty,
  footer,
  onEndReached,
  onRefresh,
}: LongListProps<Row>): ReactElement {
  const scroller = useRef<FlatList<Row>>(null);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FlatList
      ref={scroller}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
