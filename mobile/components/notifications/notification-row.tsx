import type { Notification, NotificationKind } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconDisc, ListRow, Row, Text, type IconName } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { errorText } from '@/lib/api/error-text';
import { formatDateTime } from '@/lib/format/dates';
import { headlineOf, subjectHref } from '@/lib/push/messages';
import { enqueueNotificationRead } from '@/lib/sync/enqueue';
import { toast } from '@/stores/toast-store';

const icons: Record<NotificationKind, IconName> = {
  doc_received: 'move-to-inbox',
  doc_returned: 'undo',
  task_assigned: 'assignment-ind',
  task_due: 'alarm',
  partner_request: 'handshake',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation('notifications');
  const zone = useTimeZone();
  const { kind, title, fromName, read, at } = notification;
  const open = (): void => {
    enqueueNotificationRead(notification).catch((error) => toast.error(errorText(error)));
    router.push(subjectHref(notification), { withAnchor: true });
  };
  return (
    <ListRow
      title={headlineOf(notification)}
      leading={<IconDisc icon={icons[kind]} tone={read ? 'neutral' : 'accent'} />}
      onPress={open}
    >
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {title}
      </Text>
      <Row wrap gap="xs">
        {!read && <Badge label={t('unread')} tone="accent" />}
        {!!fromName && (
          <Text variant="caption" color="textMuted">{`${t('from', { name: fromName })} ·`}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {formatDateTime(at, zone)}
        </Text>
      </Row>
    </ListRow>
  );
}
