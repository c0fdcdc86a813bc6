import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, Screen, Section, ShowMore, Text } from '@/components/ui';
import { useNotSent, useWaiting } from '@/hooks/use-queue';
import { errorText } from '@/lib/api/error-text';
import type { QueuedAction } from '@/lib/sync/actions';
import { documentsIn } from '@/lib/sync/cache';
import { device } from '@/lib/sync/device';
import type { Engine } from '@/lib/sync/engine';
import { useCache } from '@/stores/cache-store';
import { syncNow, useSync } from '@/stores/sync-store';
import { toast } from '@/stores/toast-store';
import { ActionCard } from './action-card';
import { SummaryBanner } from './summary-banner';

const PAGE = 20;

function Actions({ actions }: { actions: QueuedAction[] }): ReactElement {
  return (
    <Column gap="sm">
      <ShowMore items={actions} first={PAGE}>
        {(shown) => shown.map((action) => <ActionCard key={action.key} action={action} named />)}
      </ShowMore>
    </Column>
  );
}

function SyncButton({ label, run }: { label: string; run(engine: Engine): Promise<void> }): ReactElement {
  const [busy, setBusy] = useState(false);
  const press = (): void => {
    setBusy(true);
    void run(device.signedIn().engine)
      .catch((error: unknown) => toast.error(errorText(error)))
      .finally(() => setBusy(false));
  };
  return <Button compact variant="outline" icon="sync" label={label} loading={busy} onPress={press} />;
}

function OnDevice(): ReactElement {
  const { t } = useTranslation('sync');
  const entries = useCache((cache) => cache.entries);
  const partial = useCache((cache) => cache.partial);
  const unsaved = useSync((status) => status.unsaved);
  const documents = documentsIn(entries).length;
  return (
    <Card>
      <Column gap="xxs">
        <Text weight="semibold">
          {t('screen.documents', { count: documents })} ·{' '}
          {t('screen.tasks', { count: entries.size - documents })}
        </Text>
        <Text variant="small" color="textMuted">
          {t('screen.kept')}
        </Text>
      </Column>
      {unsaved > 0 && <Banner tone="warning" message={t('screen.unsaved', { count: unsaved })} />}
      {partial && <Banner tone="neutral" message={t('screen.partial')} />}
      {partial && <SyncButton label={t('screen.refetch')} run={(engine) => engine.refetch()} />}
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const waiting = useWaiting();
  const notSent = useNotSent();
  return (
    <Screen
      title={t('screen.title')}
      back="/inbox"
      width="content"
      onRefresh={syncNow}
      actions={<SyncButton label={t('screen.syncNow')} run={(engine) => engine.sync()} />}
    >
      <SummaryBanner />
      {notSent.length > 0 && (
        <Section title={t('notSent')}>
          <Actions actions={notSent} />
        </Section>
      )}
      <Section title={t('screen.waiting')}>
        {waiting.length > 0 ? (
          <Actions actions={waiting} />
        ) : (
          <Card>
            <Text color="textMuted">{t('screen.nothingWaiting')}</Text>
          </Card>
        )}
      </Section>
      <Section title={t('screen.onDevice')}>
        <OnDevice />
      </Section>
    </Screen>
  );
}
