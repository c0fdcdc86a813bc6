import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/components/ui';
import { AppTheme } from './app-theme';

/** The root's error boundary. It replaces the providers too, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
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
