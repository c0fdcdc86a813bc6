import type { ReactElement } from 'react';
import { useOpenId } from '@/hooks/use-open-in-place';
import { useInboxView } from '@/stores/inbox-store';
import { InboxRows } from './inbox-rows';

/** Only the list in view is built, since a tablet's keyboard would still reach the rows of a transparent one. */
export function TabLists(): ReactElement {
  const tab = useInboxView((view) => view.tab);
  return <InboxRows key={tab} tab={tab} openId={useOpenId()} />;
}
