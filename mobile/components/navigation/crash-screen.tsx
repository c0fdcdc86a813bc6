import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/components/ui';
import { device } from '@/lib/sync/device';
import { AppTheme } from './app-theme';

/** The root's error boundary. It replaces the providers too, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  // A first screen that fails has not started a sync, which sends the queue and may bring sound data.
  useEffect(() => void device.account?.engine.syncQuietly(), []);
  return (
    <AppTheme>
      <Screen>
        <ErrorState
          icon="error-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          onRetry={() => void retry()}
        />
      </Screen>
    </AppTheme>
  );
}
