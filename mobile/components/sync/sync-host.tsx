import { useEffect } from 'react';
import { useAfterFrame } from '@/hooks/use-after-frame';
import { useInFront } from '@/hooks/use-in-front';
import { i18n } from '@/lib/i18n';
import { isWaiting, type QueuedAction } from '@/lib/sync/actions';
import { keepWorkingUnattended, RUNS_WHILE_HIDDEN } from '@/lib/sync/background';
import { device } from '@/lib/sync/device';
import { onNetworkChange } from '@/lib/sync/network-hints';
import { toast } from '@/stores/toast-store';
import { reasonText } from './reason-text';

function tellOfRefusals(actions: QueuedAction[], before: QueuedAction[]): void {
  const waited = new Set(before.filter(isWaiting).map(({ key }) => key));
  const [first, ...others] = actions.flatMap(({ key, notSent }) =>
    notSent && waited.has(key) ? notSent : [],
  );
  if (!first) return;
  const reason = reasonText(first);
  toast.error(others.length > 0 ? i18n.t('sync:refusal.others', { reason, count: others.length }) : reason);
}

/** Ties the data layer to the app's comings and goings. */
export function SyncHost({ showsScreen }: { showsScreen: boolean }): null {
  const inFront = useInFront();
  // A sync begins by reading the rest of a large cache, which must not hold up the first screen.
  const drawn = useAfterFrame(String(showsScreen)) && showsScreen;
  const awake = inFront ? drawn : RUNS_WHILE_HIDDEN;
  useEffect(() => {
    const wake = (): void => device.setAwake(awake);
    wake();
    const stopListening = onNetworkChange(wake);
    return () => {
      stopListening();
      device.setAwake(false);
    };
  }, [awake, inFront]);

  useEffect(() => {
    void device.start().then(keepWorkingUnattended);
    return device.stores.queue.subscribe(({ actions }, before) => tellOfRefusals(actions, before.actions));
  }, []);
  return null;
}
