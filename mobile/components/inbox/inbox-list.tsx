import { inboxTabs, may, type InboxFilters } from '@docflow/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { TaskListRow } from '@/components/tasks/task-list-row';
import { Button, Divider, IconButton, Screen, TabRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { useDocumentList } from '@/hooks/use-document-list';
import { useInboxCounts } from '@/hooks/use-inbox-counts';
import { useTaskList } from '@/hooks/use-task-list';
import { showTab, useInboxView } from '@/stores/inbox-store';
import { useMe } from '@/stores/session-store';
import { DocumentListRow } from './document-row';
import { InboxFilterBar } from './inbox-filters';
import { InboxRows } from './inbox-rows';
import { RowOpener, useOpenRow } from './open-row';

function Documents({ tab, filters }: { tab: 'documents' | 'sent'; filters: InboxFilters }): ReactElement {
  return (
    <InboxRows
      tab={tab}
      filters={filters}
      list={useDocumentList(tab, filters)}
      renderRow={(row, selected) => <DocumentListRow row={row} selected={selected} sent={tab === 'sent'} />}
    />
  );
}

function Tasks({ filters }: { filters: InboxFilters }): ReactElement {
  return (
    <InboxRows
      tab="tasks"
      filters={filters}
      list={useTaskList(filters)}
      renderRow={(task, selected) => <TaskListRow task={task} selected={selected} />}
    />
  );
}

/** The rows follow a moment behind the search box, so that typing never waits for them. */
function Rows(): ReactElement {
  const tab = useInboxView((view) => view.tab);
  const chosen = useInboxView(useShallow(({ filters: { q: _q, ...others } }) => others));
  const q = useDeferredValue(useInboxView((view) => view.filters.q));
  const filters = { ...chosen, q };
  return tab === 'tasks' ? <Tasks filters={filters} /> : <Documents tab={tab} filters={filters} />;
}

function Tabs(): ReactElement {
  const { t } = useTranslation('documents');
  const tab = useInboxView((view) => view.tab);
  const { unreadDocuments, openTasks } = useInboxCounts();
  const counts = { documents: unreadDocuments, tasks: openTasks, sent: 0 };
  const tabs = inboxTabs.map((value) => ({ value, label: t(`inbox.tab.${value}`), count: counts[value] }));
  return <TabRow tabs={tabs} value={tab} onChange={showTab} />;
}

function HeaderActions(): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const open = useOpenRow();
  const assigns = useInboxView((view) => view.tab === 'tasks') && may.assignTasks(me);
  return (
    <>
      <IconButton icon="qr-code-scanner" label={t('inbox.scan')} onPress={() => open('/scan')} />
      {(assigns || may.createDocuments(me)) && (
        <Button
          label={t(assigns ? 'inbox.assignTask' : 'inbox.new')}
          aria-label={t(assigns ? 'inbox.assignTask' : 'inbox.newDocument')}
          icon="add"
          compact
          onPress={() => open(assigns ? '/tasks/new' : '/documents/new')}
        />
      )}
    </>
  );
}

export function InboxList(): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <RowOpener>
      <Screen title={t('inbox.title')} actions={<HeaderActions />} scroll={false}>
        <OfflineBanner style={styles.banner} />
        <Tabs />
        <InboxFilterBar />
        <Divider />
        <Rows />
      </Screen>
    </RowOpener>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginBottom: space.xs } });
