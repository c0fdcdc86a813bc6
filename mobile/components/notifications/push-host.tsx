import { router } from 'expo-router';
import { useEffect } from 'react';
import { useKeptValue } from '@/hooks/use-kept-value';
import { pushChannel } from '@/lib/push/channel';
import { WANTED_HERE } from '@/lib/push/local-channel';
import { tray } from '@/lib/push/tray';
import { ignore } from '@/lib/sync/timing';
import { useMe } from '@/stores/session-store';

/** Asks a member once for permission to notify, and opens the subject of a tapped notification. */
export function PushHost(): null {
  const { pushEnabled } = useMe();
  const [wanted] = useKeptValue<boolean>(WANTED_HERE);
  const shouldAsk = tray.asksUnprompted && pushEnabled && wanted === undefined;

  useEffect(() => {
    if (shouldAsk) pushChannel.register().catch(ignore);
  }, [shouldAsk]);

  useEffect(
    () =>
      pushChannel.onMessage((event) => {
        if (event.type === 'opened') router.push(event.href, { withAnchor: true });
      }),
    [],
  );
  return null;
}
