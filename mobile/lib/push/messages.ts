import type { Notification } from '@docflow/domain';
import type { Href } from 'expo-router';
import { i18n } from '@/lib/i18n';
import type { PushMessage } from './ports';

export function subjectHref({ kind, refId, stranded }: Notification): Href {
  if (kind === 'partner_request') return '/admin/partners';
  if (kind === 'task_assigned' || kind === 'task_due') return `/tasks/${refId}`;
  return (stranded ?? 0) > 1 ? '/inbox' : `/documents/${refId}`;
}

/** What happened, without saying to what. */
export const headlineOf = ({ kind, stranded }: Notification): string =>
  stranded ? i18n.t('notifications:stranded', { count: stranded }) : i18n.t(`notifications:kind.${kind}`);

/** One message for whatever a sync brought: the notification itself, or a summary of several. */
export function messageFor([newest, ...others]: Notification[]): PushMessage | null {
  if (!newest) return null;
  return others.length === 0
    ? {
        id: newest.id,
        title: headlineOf(newest),
        body: i18n.t('notifications:device.body'),
        href: subjectHref(newest),
      }
    : {
        id: newest.id,
        title: i18n.t('notifications:device.summary', { count: others.length + 1 }),
        body: i18n.t('notifications:device.summaryBody'),
        href: '/notifications',
      };
}
