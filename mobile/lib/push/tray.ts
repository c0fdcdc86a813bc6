import * as Notifications from 'expo-notifications';
import type { Href } from 'expo-router';
import { i18n } from '@/lib/i18n';
import type { Tray } from './ports';

const CHANNEL_ID = 'work';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission, and shows anything, only once a channel exists. iOS ignores it. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications:device.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const tray: Tray = {
  asksUnprompted: true,
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async ask() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async show({ id, title, body, href }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(href as Href);
    };
    // The tap that started the app came before anything could listen.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
