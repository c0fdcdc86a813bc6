import { foldText, type InboxFilters, type InboxTab } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { DeviceOnlyNote } from '@/components/sync/device-only-note';
import { Box, Button, EmptyState, Loader, LongList, type IconName } from '@/components/ui';
import { useInboxList } from '@/hooks/use-inbox-list';
import { useOpenId } from '@/hooks/use-open-in-place';
import { useTypedQuery } from '@/hooks/use-typed-query';
import { clearFilters, useInboxView } from '@/stores/inbox-store';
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

function useOfTab(): OfTab {
  const tab = useInboxView((view) => view.tab);
  const chosen = useInboxView(useShallow(({ filters: { q: _q, ...others } }) => others));
  const q = useTypedQuery(useInboxView((view) => view.filters.q));
  return { tab, filters: { ...chosen, q } };
}

export function InboxRows(): ReactElement {
  const ofTab = useOfTab();
  const { tab, filters } = ofTab;
  const openId = useOpenId();
  const list = useInboxList(tab, filters, openId);
  const reader = useReader();
  const listKey = JSON.stringify(ofTab);
  const rows = useOpenRowInPlace(list.rows, tab === 'documents' ? openId : undefined, listKey);
  const footer = (
    <Box>
      {list.loadingMore && <Loader inline />}
      {list.deviceOnly && <DeviceOnlyNote />}
    </Box>
  );
  return (
    <LongList
      rows={rows}
      kind={tab}
      listKey={listKey}
      leastRowHeight={leastRowHeight(tab !== 'tasks')}
      renderRow={(row) => (
        <InboxRow row={row} reader={reader} inAddress={row.id === openId} sent={tab === 'sent'} />
      )}
      empty={list.loading ? <Loader /> : <NoRows {...ofTab} />}
      footer={footer}
      onEndReached={list.loadMore}
      onRefresh={syncNow}
    />
  );
}
