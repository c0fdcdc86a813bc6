import type { Endpoint } from '../api/endpoint';
import { listNotifications } from './list-notifications';
import { readNotification } from './read-notification';

export const notificationEndpoints: Endpoint[] = [listNotifications, readNotification];
