import type { Comment } from '@docflow/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PendingMark } from '@/components/sync/pending-mark';
import { Avatar, Column, Row, Text } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { formatDateTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import type { QueuedAction } from '@/lib/sync/actions';
import { useMe } from '@/stores/session-store';

interface EntryProps {
  author: string;
  text: string;
  /** Beside the name: its time, or its pending mark. */
  mark: ReactNode;
  footnote?: string;
}

function CommentEntry({ author, text, mark, footnote }: EntryProps): ReactElement {
  return (
    <Row role="listitem" align="flex-start" gap="md">
      <Avatar name={author} />
      <Column fill gap="xxs">
        <Row wrap style={styles.byline}>
          <Text variant="label" style={styles.author}>
            {author}
          </Text>
          {mark}
        </Row>
        <Text selectable>{text}</Text>
        {!!footnote && (
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export const ConfirmedComment = memo(function ConfirmedComment({
  comment,
}: {
  comment: Comment;
}): ReactElement {
  const zone = useTimeZone();
  const time = (
    <Text variant="caption" color="textMuted">
      {formatDateTime(comment.at, zone)}
    </Text>
  );
  return (
    <CommentEntry
      author={comment.authorName}
      text={comment.text}
      mark={time}
      footnote={
        comment.actedAt &&
        phrase('documents:comments.writtenAt', { time: formatDateTime(comment.actedAt, zone) })
      }
    />
  );
});

export const QueuedComment = memo(function QueuedComment({ action }: { action: QueuedAction }): ReactElement {
  const { displayName } = useMe();
  return (
    <CommentEntry author={displayName} text={action.text ?? ''} mark={<PendingMark action={action} />} />
  );
});

const styles = StyleSheet.create({ byline: { rowGap: 0 }, author: { flexShrink: 1 } });
