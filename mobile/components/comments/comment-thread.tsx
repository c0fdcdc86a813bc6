import type { Comment } from '@docflow/domain';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold, Column, Section, Text } from '@/components/ui';
import { useWaiting } from '@/hooks/use-queue';
import type { Subject } from '@/lib/sync/actions';
import { CommentComposer, type Composer } from './comment-composer';
import { ConfirmedComment, QueuedComment } from './comment-entry';
import { EarlierComments } from './earlier-comments';

interface CommentThreadProps {
  subject: Subject;
  bundle: { comments: Comment[]; olderComments?: true };
  canComment: boolean;
  title?: string;
  composerRef?: Ref<Composer>;
}

export function CommentThread({
  subject,
  bundle: { comments, olderComments },
  canComment,
  title,
  composerRef,
}: CommentThreadProps): ReactElement {
  const { t } = useTranslation('documents');
  const queued = useWaiting(subject.id).filter(({ kind }) => kind === 'comment');
  const isEmpty = comments.length + queued.length === 0;
  return (
    <Section title={title ?? t('comments.title')}>
      <BelowFold key={subject.id}>
        <Column gap="lg">
          {olderComments && <EarlierComments subject={subject} latest={comments} />}
          {isEmpty && !canComment && <Text color="textMuted">{t('comments.none')}</Text>}
          {!isEmpty && (
            <Column role="list" gap="lg">
              {comments.map((comment) => (
                <ConfirmedComment key={comment.id} comment={comment} />
              ))}
              {queued.map((action) => (
                <QueuedComment key={action.key} action={action} />
              ))}
            </Column>
          )}
          {canComment && <CommentComposer ref={composerRef} subject={subject} />}
        </Column>
      </BelowFold>
    </Section>
  );
}
