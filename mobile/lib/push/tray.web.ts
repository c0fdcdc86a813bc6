import type { Href } from 'expo-router';
import type { Tray } from './ports';

// Android's browsers have the API, but throw unless a service worker raises the notification.
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);
const listeners = new Set<(href: Href) => void>();
const shown = new Set<Notification>();

export const tray: Tray = {
  asksUnprompted: false,
  isAllowed: async () => supported && Notification.permission === 'granted',
  ask: async () => supported && (await Notification.requestPermission()) === 'granted',
  async show({ id, title, body, href }) {
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(href);
    };
  },
  async clear() {
    for (const notification of shown) notification.close();
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
