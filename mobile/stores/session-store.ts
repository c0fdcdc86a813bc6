import type { SignedIn, UserProfile } from '@docflow/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { device } from '@/lib/sync/device';
import type { SessionState } from '@/lib/sync/stores';

export function useSession<Selected>(selector: (session: SessionState) => Selected): Selected {
  return useStore(device.stores.session, selector);
}

/** For signed-in screens. It keeps the last user while such a screen leaves at sign-out. */
export function useMe(): UserProfile {
  const me = useSession((session) => session.me);
  const [last, setLast] = useState(me);
  if (me && me !== last) setLast(me);
  const known = me ?? last;
  if (!known) throw new Error('This screen needs a signed-in user');
  return known;
}

export const signIn = (reply: SignedIn): Promise<void> => device.signIn(reply);

/** Wipes the cache and the files. The queue stays, and is sent when its author returns. */
export const signOut = (): Promise<void> => device.signOut();

export const setServerUrl = (url: string): Promise<void> => device.setServerUrl(url);
