import type { ReactElement } from 'react';
import { MembersOnly } from '@/components/navigation/gates';
import { BesideNavigation, MainNavigation } from '@/components/navigation/main-navigation';
import { ScreenTabs } from '@/components/navigation/navigators';
import { Rehearsal } from '@/components/navigation/rehearsal';
import { PushHost } from '@/components/notifications/push-host';
import { useLayout } from '@/hooks/use-layout';

export const unstable_settings = { anchor: '(inbox)' };

export default function TabsLayout(): ReactElement {
  const { wide } = useLayout();
  return (
    <MembersOnly>
      <BesideNavigation>
        <ScreenTabs
          backBehavior="history"
          barAt={wide ? 'left' : 'bottom'}
          renderBar={(props) => <MainNavigation {...props} />}
        />
      </BesideNavigation>
      <PushHost />
      <Rehearsal />
    </MembersOnly>
  );
}
