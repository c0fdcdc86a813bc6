import { foldText, type InboxFilters, type InboxTab } from '@docflow/domain';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceOnlyNote } from '@/components/sync/device-only-note';
import { Box, Button, EmptyState, Loader, LongList, type IconName } from '@/components/ui';
import type { InboxList } from '@/hooks/use-inbox-list';
import { clearFilters } from '@/stores/inbox-store';
import { syncNow } from '@/stores/sync-store';
import { leastRowHeight } from './inbox-row';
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

export function InboxRows<Row extends { id: string }>({
  list,
  renderRow,
  ...ofTab
}: InboxRowsProps<Row>): ReactElement {
  const [, , openId] = usePathname().split('/');
  const listKey = JSON.stringify(ofTab);
  const rows = useOpenRowInPlace(list.rows, ofTab.tab === 'documents' ? openId : undefined, listKey);
  const footer = (
    <Box>
      {list.loadingMore && <Loader inline />}
      {list.deviceOnly && <DeviceOnlyNote />}
    </Box>
  );
  return (
    <LongList
      key={ofTab.tab}
      rows={rows}
      listKey={listKey}
      leastRowHeight={leastRowHeight(ofTab.tab !== 'tasks')}
      renderRow={(row) => renderRow(row, row.id === openId)}
      empty={list.loading ? <Loader /> : <NoRows {...ofTab} />}
      footer={footer}
      onEndReached={list.loadMore}
      onRefresh={syncNow}
    />
  );
}
