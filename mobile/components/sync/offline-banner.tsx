import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Column } from '@/components/ui';
import { useNotSentCount } from '@/hooks/use-queue';
import { updates } from '@/lib/sync/updates';
import { SummaryBanner } from './summary-banner';
import { useSyncSummary } from './use-sync-summary';

const openSync = (): void => router.push('/sync');

/** Draws nothing while the device is online, up to date and has nothing to report. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { calm } = useSyncSummary();
  const count = useNotSentCount();
  const { load } = useStore(updates);
  if (calm && count === 0 && !load) return null;
  return (
    <Column gap="sm" style={style}>
      {!calm && <SummaryBanner onPress={openSync} />}
      {count > 0 && <Banner tone="danger" message={t('state.notSent', { count })} onPress={openSync} />}
      {load && <Banner icon="system-update-alt" message={t('update.message')} onPress={load} />}
    </Column>
  );
}
