// Subscribes when it is loaded, so that the background task, which has no screens, raises notifications too.
import { currentNotifications } from '@/hooks/use-notifications';
import { keyValue } from '@/lib/storage/key-value';
import { tabs } from '@/lib/storage/tabs';
import { device } from '@/lib/sync/device';
import { ignore } from '@/lib/sync/timing';
import { LocalPushChannel } from './local-channel';
import type { PushChannel } from './ports';
import { tray } from './tray';

const local = new LocalPushChannel({ tray, storage: keyValue, tabs, device });

export const pushChannel: PushChannel = local;

device.events.on('synced', () => {
  const { next } = device.cache.getState().notifications;
  const pushEnabled = device.stores.session.getState().me?.pushEnabled ?? false;
  return local.feed({ items: currentNotifications(), next }, pushEnabled).catch(ignore);
});

device.events.on('wiped', () => tray.clear().catch(ignore));
