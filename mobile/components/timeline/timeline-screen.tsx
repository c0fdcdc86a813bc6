import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { LoadedDocument } from '@/components/documents/with-document';
import { NotSentList } from '@/components/sync/not-sent-list';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Banner, Chip, Column, EmptyState, IconButton, Row, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useWaiting } from '@/hooks/use-queue';
import { isHistoryLost, timelineRows } from '@/lib/timeline/rows';
import { useMe } from '@/stores/session-store';
import { syncNow } from '@/stores/sync-store';
import { HistoryRow } from './history-row';
import { RecipientsSheet } from './recipients-sheet';
import { SlipSheet } from './slip-sheet';
import { useClock } from './use-clock';
import { Whereabouts } from './whereabouts';

export function TimelineScreen({ bundle }: LoadedDocument): ReactElement {
  const { t } = useTranslation('timeline');
  const { orgId } = useMe();
  const { wide } = useLayout();
  const clock = useClock();
  const refreshControl = usePullToRefresh(syncNow);
  const [newestFirst, setNewestFirst] = useState(true);
  const [shownId, setShownId] = useState<string>();
  const [slipOpen, setSlipOpen] = useState(false);

  const { document } = bundle;
  const pending = useWaiting(document.id);
  const rows = timelineRows(bundle, { pending, orgId, zone: clock.zone, newestFirst });
  const shown = rows.find(({ event }) => event.key === shownId)?.event;
  const header = {
    title: t('title'),
    subtitle: `${document.refNo} · ${document.title}`,
    back: `/documents/${document.id}` as const,
  };
  if (document.access === 'task') {
    return (
      <Screen {...header}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('forHolders.title')}
          message={t('forHolders.message')}
        />
      </Screen>
    );
  }

  const top = (
    <Column gap="md" style={styles.margins}>
      {!wide && <OfflineBanner />}
      <NotSentList subjectId={document.id} />
      <Whereabouts bundle={bundle} clock={clock} />
      <Row wrap justify="space-between">
        <Text variant="heading" heading={2}>
          {t('history.title')}
        </Text>
        <Chip
          label={t(newestFirst ? 'history.newestFirst' : 'history.oldestFirst')}
          icon="swap-vert"
          onPress={() => setNewestFirst(!newestFirst)}
        />
      </Row>
      {isHistoryLost(bundle) && <Banner tone="warning" message={t('history.lost')} />}
    </Column>
  );
  const foot = (
    <Text variant="caption" color="textMuted" style={[styles.margins, styles.foot]}>
      {t('history.zone', { zone: clock.zone.replaceAll('_', ' ') })}
      {document.handedOff && ` ${t('history.privacy')}`}
    </Text>
  );
  return (
    <Screen
      {...header}
      scroll={false}
      actions={<IconButton icon="qr-code-2" label={t('slip.title')} onPress={() => setSlipOpen(true)} />}
    >
      <FlatList
        tabIndex={0}
        data={rows}
        keyExtractor={({ event }) => event.key}
        renderItem={({ item, index }) => (
          <HistoryRow
            row={item}
            first={index === 0}
            refNo={document.refNo}
            clock={clock}
            onShowRecipients={setShownId}
          />
        )}
        initialNumToRender={12}
        windowSize={9}
        refreshControl={refreshControl}
        ListHeaderComponent={top}
        ListFooterComponent={foot}
      />
      {shown?.type === 'entry' && (
        <RecipientsSheet entry={shown.entry} clock={clock} onClose={() => setShownId(undefined)} />
      )}
      {slipOpen && <SlipSheet bundle={bundle} onClose={() => setSlipOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  foot: { paddingBottom: space.xxl },
});
