import type { Notification } from '@docflow/domain';
import * as Notifications from 'expo-notifications';
import { LocalPushChannel } from '@/lib/push/local-channel';
import { tray } from '@/lib/push/tray';
import { onlyTab } from '@/lib/storage/only-tab';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
}));

const system = jest.mocked(Notifications);
const raised = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const page = (...ids: string[]) => ({
  next: null,
  items: ids.map(
    (id) => ({ id, refId: id, kind: 'doc_received', title: 'Secret', at: '2030' }) as Notification,
  ),
});

function channelWith(granted: boolean) {
  system.scheduleNotificationAsync.mockClear();
  system.getPermissionsAsync.mockResolvedValue({ granted } as never);
  system.requestPermissionsAsync.mockResolvedValue({ granted } as never);
  let stored: string | null = null;
  const storage = {
    keys: async () => [],
    remove: async () => undefined,
    read: async () => [stored],
    write: async (_key: string, value: string) => void (stored = value),
  };
  const device = { owner: () => 'owner', kept: { get: () => true, set: async () => undefined } };
  return new LocalPushChannel({ tray, storage, tabs: onlyTab(), device });
}

test('old notifications are not raised, a new one once and without its title, a burst as one', async () => {
  const channel = channelWith(true);
  for (const ids of ['a', 'ba', 'ba', 'dcba']) await channel.feed(page(...ids), true);
  expect(raised()).toMatchObject([
    { title: 'Document received', data: { href: '/documents/b' } },
    { title: '2 new alerts', data: { href: '/notifications' } },
  ]);
  expect(JSON.stringify(raised())).not.toContain('Secret');
});

test('a denial returns null and raises nothing', async () => {
  const channel = channelWith(false);
  expect(await channel.register()).toBeNull();
  for (const ids of ['a', 'ba']) await channel.feed(page(...ids), true);
  expect(raised()).toEqual([]);
});
