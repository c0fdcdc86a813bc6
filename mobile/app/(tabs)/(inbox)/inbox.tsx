import type { ReactElement } from 'react';
import { InboxList } from '@/components/inbox/inbox-list';
import { InboxWelcome } from '@/components/inbox/inbox-welcome';
import { useLayout } from '@/hooks/use-layout';

export default function InboxRoute(): ReactElement {
  return useLayout().wide ? <InboxWelcome /> : <InboxList />;
}
