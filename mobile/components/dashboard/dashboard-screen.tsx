import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BelowFold, ErrorState, Loader, Screen } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { errorText } from '@/lib/api/error-text';
import { formatDateTime } from '@/lib/format/dates';
import { Charts } from './charts';
import { OverseenTasks } from './overseen-tasks';
import { useDashboard } from './use-dashboard';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const zone = useTimeZone();
  const { reading, error, refresh } = useDashboard();
  const title = t('common:navigation.dashboard');
  if (!reading) {
    return (
      <Screen title={title} width="page">
        {error ? <ErrorState message={errorText(error)} onRetry={() => void refresh()} /> : <Loader />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={t('asOf', { time: formatDateTime(reading.at, zone) })}
      width="page"
      onRefresh={refresh}
    >
      {error && <Banner tone="warning" icon="cloud-off" title={errorText(error)} message={t('stale')} />}
      <Charts counts={reading.counts} />
      <BelowFold>
        <OverseenTasks />
      </BelowFold>
    </Screen>
  );
}
