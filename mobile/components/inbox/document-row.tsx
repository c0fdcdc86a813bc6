import type { DocumentRow } from '@docflow/domain';
import { memo, type ReactElement } from 'react';
import { DocumentBadges } from '@/components/documents/document-badges';
import { Icon, Row, Text } from '@/components/ui';
import { size } from '@/constants/theme';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { senderOf, whereItIs } from '@/lib/documents/people';
import { formatDate, formatDay, formatTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import { useMe } from '@/stores/session-store';
import { InboxRow } from './inbox-row';

interface DocumentListRowProps {
  row: DocumentRow;
  selected: boolean;
  sent: boolean;
}

export const DocumentListRow = memo(function DocumentListRow({
  row,
  selected,
  sent,
}: DocumentListRowProps): ReactElement {
  const me = useMe();
  const sender = sent ? undefined : senderOf(row, me);
  const people = [...(sender ? [phrase('documents:people.from', { name: sender })] : []), whereItIs(row, me)];
  const zone = useTimeZone();
  const today = useToday();
  const at = (sent && row.sentAt) || row.movedAt;
  const day = formatDay(at, zone);
  return (
    <InboxRow
      href={{ pathname: '/documents/[id]', params: { id: row.id } }}
      selected={selected}
      unread={row.unread}
      heading={row.refNo}
      aside={day === formatDate(today) ? formatTime(at, zone) : day}
      title={row.title}
      lines={row.waiting ? [people.join(' · ')] : people}
    >
      <DocumentBadges document={row} />
      {row.attachmentCount > 0 && (
        <Row
          gap="xxs"
          role="img"
          aria-label={phrase('documents:inbox.files', { count: row.attachmentCount })}
        >
          <Icon name="attach-file" size={size.iconSmall} />
          <Text variant="caption" color="textMuted">
            {row.attachmentCount}
          </Text>
        </Row>
      )}
    </InboxRow>
  );
});
