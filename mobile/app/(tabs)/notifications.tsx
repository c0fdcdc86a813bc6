export { NotificationList as default } from '@/components/notifications/notification-list';
