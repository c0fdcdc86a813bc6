import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { MembersOnly } from '@/components/navigation/gates';
import { BesideNavigation, MainNavigation } from '@/components/navigation/main-navigation';
import { PushHost } from '@/components/notifications/push-host';
import { useLayout } from '@/hooks/use-layout';

export const unstable_settings = { anchor: '(inbox)' };

export default function TabsLayout(): ReactElement {
  const { wide } = useLayout();
  return (
    <MembersOnly>
      <BesideNavigation>
        <Tabs
          backBehavior="history"
          tabBar={(props) => <MainNavigation {...props} />}
          screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        />
      </BesideNavigation>
      <PushHost />
    </MembersOnly>
  );
}
