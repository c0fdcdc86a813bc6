import { foldText, type InboxFilters, type InboxTab } from '@docflow/domain';
import { usePathname } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { DeviceOnlyNote } from '@/components/sync/device-only-note';
import { Button, EmptyState, Loader, type IconName } from '@/components/ui';
import type { InboxList } from '@/hooks/use-inbox-list';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { clearFilters } from '@/stores/inbox-store';
import { syncNow } from '@/stores/sync-store';
import { useOpenRowInPlace } from './use-open-row-in-place';

interface OfTab {
  tab: InboxTab;
  filters: InboxFilters;
}

const icons: Record<InboxTab, IconName> = { documents: 'inbox', tasks: 'task-alt', sent: 'outbox' };

function NoRows({ tab, filters: { q, state, priority, overdue } }: OfTab): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  if (foldText(q ?? '') || state || priority || overdue)
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('common:noMatches')}
        message={t('inbox.empty.filtered')}
      >
        <Button label={t('inbox.empty.clear')} variant="outline" onPress={clearFilters} />
      </EmptyState>
    );
  const title = t(tab === 'sent' ? 'inbox.empty.sentTitle' : 'inbox.empty.title');
  return <EmptyState icon={icons[tab]} title={title} message={t(`inbox.empty.${tab}`)} />;
}

interface InboxRowsProps<Row> extends OfTab {
  list: InboxList<Row>;
  renderRow(row: Row, selected: boolean): ReactElement;
}

const idOf = ({ id }: { id: string }): string => id;

export function InboxRows<Row extends { id: string }>({
  list,
  renderRow,
  ...ofTab
}: InboxRowsProps<Row>): ReactElement {
  const [, , openId] = usePathname().split('/');
  const listKey = JSON.stringify(ofTab);
  const rows = useOpenRowInPlace(list.rows, ofTab.tab === 'documents' ? openId : undefined, listKey);
  const scroller = useRef<FlatList<Row>>(null);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);
  const refreshControl = usePullToRefresh(syncNow);
  const footer = (
    <View>
      {list.loadingMore && <Loader inline />}
      {list.deviceOnly && <DeviceOnlyNote />}
    </View>
  );
  return (
    <FlatList
      ref={scroller}
      key={ofTab.tab}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item }) => renderRow(item, item.id === openId)}
      ListEmptyComponent={list.loading ? <Loader /> : <NoRows {...ofTab} />}
      ListFooterComponent={footer}
      onEndReached={list.loadMore}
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
