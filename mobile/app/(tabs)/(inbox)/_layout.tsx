import type { ReactElement } from 'react';
import { InboxList } from '@/components/inbox/inbox-list';
import { SplitView } from '@/components/navigation/split-view';

export const unstable_settings = { anchor: 'inbox' };

export default function InboxLayout(): ReactElement {
  return <SplitView list={<InboxList />} />;
}
