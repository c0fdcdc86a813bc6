import { foldText, type InboxFilters, type InboxTab } from '@docflow/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CutOffNote } from '@/components/sync/cut-off-note';
import { Box, Button, EmptyState, Loader, LongList, type IconName } from '@/components/ui';
import { space } from '@/constants/theme';
import { useInboxList, type Showing } from '@/hooks/use-inbox-list';
import { useTypedQuery } from '@/hooks/use-typed-query';
import { clearFilters, filtersOf, useInboxView } from '@/stores/inbox-store';
import { syncNow } from '@/stores/sync-store';
import { InboxRow, leastRowHeight } from './inbox-row';
import { useOpenRowInPlace } from './use-open-row-in-place';
import { useReader } from './use-reader';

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

/** A filter that was set and taken off again is the same as none. */
function useFilters(tab: InboxTab): InboxFilters {
  const { q, ...chosen } = useInboxView(
    useShallow((view) => {
      const { state, priority, overdue = false, q = '' } = filtersOf(view, tab);
      return { state, priority, overdue, q };
    }),
  );
  return { ...chosen, q: useTypedQuery(q || undefined) };
}

export const InboxRows = memo(function InboxRows({
  tab,
  openId,
  hidden,
}: { tab: InboxTab } & Showing): ReactElement {
  const filters = useFilters(tab);
  const list = useInboxList(tab, filters, { openId, hidden });
  const reader = useReader();
  const listKey = JSON.stringify(filters);
  const rows = useOpenRowInPlace(list.rows, tab === 'documents' ? openId : undefined, listKey);
  const footer = (
    <Box>
      {list.loadingMore && <Loader inline />}
      {list.cutOff && (
        <Box style={styles.note}>
          <CutOffNote hasServerRows={list.hasServerRows} />
        </Box>
      )}
    </Box>
  );
  return (
    <LongList
      rows={rows}
      listKey={listKey}
      leastRowHeight={leastRowHeight(tab !== 'tasks')}
      renderRow={(row) => (
        <InboxRow row={row} reader={reader} inAddress={row.id === openId} sent={tab === 'sent'} />
      )}
      empty={list.loading ? <Loader /> : <NoRows tab={tab} filters={filters} />}
      footer={footer}
      onEndReached={list.loadMore}
      onRefresh={syncNow}
    />
  );
});

const styles = StyleSheet.create({ note: { padding: space.lg } });
