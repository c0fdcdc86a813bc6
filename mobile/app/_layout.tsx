import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useReducer, type ReactElement } from 'react';
import { InsecureNotice } from '@/components/account/insecure-notice';
import { AppTheme } from '@/components/navigation/app-theme';
import { GestureRoot } from '@/components/navigation/gesture-root';
import { ScreenStack } from '@/components/navigation/navigators';
import { SyncHost } from '@/components/sync/sync-host';
import { Overlays } from '@/components/ui';
import { isSecurePage } from '@/lib/account/secure-page';
import { useFontsSettled } from '@/lib/fonts/inter';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/stores/session-store';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const fontsSettled = useFontsSettled();
  // The router's first render is a transition, whose pauses would make the first screen later.
  const [mounted, noteMounted] = useReducer(() => true, false);
  useEffect(noteMounted, [noteMounted]);
  const ready = useSession((session) => session.status !== 'starting') && fontsSettled && mounted;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <GestureRoot>
      <AppTheme>
        <QueryClientProvider client={queryClient}>
          {isSecurePage ? <SyncHost showsScreen={ready} /> : <InsecureNotice />}
          {ready && isSecurePage && <ScreenStack />}
          <Overlays />
        </QueryClientProvider>
      </AppTheme>
    </GestureRoot>
  );
}
