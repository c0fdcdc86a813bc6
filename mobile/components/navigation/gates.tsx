import { Redirect, useSegments, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSession } from '@/stores/session-store';
import { useWaitingLink } from '@/stores/waiting-link-store';

/** Sends everybody to where their session belongs. */
export function GoHome(): ReactElement {
  const me = useSession((session) => (session.status === 'signedIn' ? session.me : null));
  const [waiting] = useState(() => useWaitingLink.getState().href);
  if (!me) return <Redirect href="/sign-in" />;
  return <Redirect href={me.orgId ? (waiting ?? '/inbox') : '/create-organization'} />;
}

export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  const member = useSession(({ status, me }) => status === 'signedIn' && !!me?.orgId);
  const href = useUnstableGlobalHref() as Href;
  // At first the address is still that of the screen before, such as Sign-in.
  const arrived = useSegments()[0] === '(tabs)';
  // Only a link that arrives signed out waits: the page left at sign-out is not the next person's.
  const [waiting, setWaiting] = useState<Href | null | undefined>(member ? null : undefined);
  if (waiting === undefined && arrived) setWaiting(href);
  useEffect(() => useWaitingLink.setState({ href: waiting ?? null }), [waiting]);
  return member ? children : waiting !== undefined && <GoHome />;
}
