import { isDocumentOverdue, type DocumentRow, type DocumentView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { PendingMark } from '@/components/sync/pending-mark';
import { Badge } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { phrase } from '@/lib/i18n/phrases';
import { DueBadge } from './due-badge';
import { PriorityBadge } from './priority-badge';
import { StateBadge } from './state-badge';

export function DocumentBadges({
  document,
}: {
  document: DocumentRow & Partial<DocumentView>;
}): ReactElement {
  const today = useToday();
  const finished = document.state === 'completed' || document.state === 'archived';
  return (
    <>
      <StateBadge state={document.state} />
      {!finished && <PriorityBadge priority={document.priority} />}
      {!finished && <DueBadge date={document.dueOn} overdue={isDocumentOverdue(document, today)} />}
      {document.access === 'copy' && <Badge label={phrase('documents:forInformation')} icon="visibility" />}
      {document.needsReassignment && (
        <Badge label={phrase('documents:needsReassignment')} tone="danger" icon="person-off" />
      )}
      <PendingMark subjectId={document.id} />
    </>
  );
}
