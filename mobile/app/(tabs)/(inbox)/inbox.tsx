import type { ReactElement } from 'react';
import { InboxList } from '@/components/inbox/inbox-list';
import { InboxWelcome } from '@/components/inbox/inbox-welcome';
import { useLayout } from '@/hooks/use-layout';
import { useCache } from '@/stores/cache-store';

export default function InboxRoute(): ReactElement | null {
  const opening = useCache((cache) => cache.opening);
  if (!useLayout().wide) return <InboxList />;
  return opening ? null : <InboxWelcome />;
}
