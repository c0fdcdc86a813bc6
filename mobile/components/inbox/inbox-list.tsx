import { inboxTabs, may } from '@docflow/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Button, Divider, IconButton, Screen, TabRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { useInboxCounts } from '@/hooks/use-inbox-counts';
import { phrase } from '@/lib/i18n/phrases';
import { showTab, useInboxView } from '@/stores/inbox-store';
import { useMe } from '@/stores/session-store';
import { InboxFilterBar } from './inbox-filters';
import { RowOpener, useOpenRow } from './open-row';
import { TabLists } from './tab-lists';

function Tabs(): ReactElement {
  const tab = useInboxView((view) => view.tab);
  const { unreadDocuments, openTasks } = useInboxCounts();
  const counts = { documents: unreadDocuments, tasks: openTasks, sent: 0 };
  const tabs = inboxTabs.map((value) => ({
    value,
    label: phrase(`documents:inbox.tab.${value}`),
    count: counts[value],
  }));
  return <TabRow tabs={tabs} value={tab} onChange={showTab} />;
}

function HeaderActions(): ReactElement {
  const me = useMe();
  const open = useOpenRow();
  const assigns = useInboxView((view) => view.tab === 'tasks') && may.assignTasks(me);
  return (
    <>
      <IconButton
        icon="qr-code-scanner"
        label={phrase('documents:inbox.scan')}
        onPress={() => open('/scan')}
      />
      {(assigns || may.createDocuments(me)) && (
        <Button
          label={phrase(`documents:inbox.${assigns ? 'assignTask' : 'new'}`)}
          aria-label={phrase(`documents:inbox.${assigns ? 'assignTask' : 'newDocument'}`)}
          icon="add"
          compact
          onPress={() => open(assigns ? '/tasks/new' : '/documents/new')}
        />
      )}
    </>
  );
}

export function InboxList(): ReactElement {
  return (
    <RowOpener>
      <Screen title={phrase('documents:inbox.title')} actions={<HeaderActions />} scroll={false}>
        <OfflineBanner style={styles.banner} />
        <Tabs />
        <InboxFilterBar />
        <Divider />
        <TabLists />
      </Screen>
    </RowOpener>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginBottom: space.xs } });
