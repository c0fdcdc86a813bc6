import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/components/ui';
import { syncNow } from '@/stores/sync-store';
import { AppTheme } from './app-theme';

/** The root's error boundary. It replaces the providers too, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  // A first screen that fails has not started a sync, which sends the queue and may bring sound data.
  useEffect(() => void syncNow(), []);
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
