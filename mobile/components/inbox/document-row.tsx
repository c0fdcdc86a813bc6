import type { DocumentRow } from '@docflow/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentBadges } from '@/components/documents/document-badges';
import { Icon, Row, Text } from '@/components/ui';
import { size } from '@/constants/theme';
import { senderOf, whereItIs } from '@/lib/documents/people';
import { formatAgo } from '@/lib/format/dates';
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
  const { t } = useTranslation('documents');
  const me = useMe();
  const sender = sent ? undefined : senderOf(row, me);
  const line = [sender && t('people.from', { name: sender }), whereItIs(row, me)].filter(Boolean).join(' · ');
  return (
    <InboxRow
      href={`/documents/${row.id}`}
      selected={selected}
      unread={row.unread}
      heading={row.refNo}
      aside={formatAgo((sent && row.sentAt) || row.movedAt)}
      title={row.title}
      lines={[line]}
    >
      <DocumentBadges document={row} />
      {row.attachmentCount > 0 && (
        <Row gap="xxs" role="img" aria-label={t('inbox.files', { count: row.attachmentCount })}>
          <Icon name="attach-file" size={size.iconSmall} />
          <Text variant="caption" color="textMuted">
            {row.attachmentCount}
          </Text>
        </Row>
      )}
    </InboxRow>
  );
});
