import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { phrase } from '@/lib/i18n/phrases';
import { isShown, isWaiting, type QueuedAction } from '@/lib/sync/actions';
import { useQueue } from '@/stores/queue-store';

type PendingMarkProps = { subjectId: string; action?: never } | { action: QueuedAction; subjectId?: never };

function Mark({ notSent }: { notSent: boolean }): ReactElement {
  return notSent ? (
    <Badge label={phrase('sync:notSent')} tone="danger" icon="error-outline" />
  ) : (
    <Badge label={phrase('sync:pending')} tone="warning" icon="schedule" />
  );
}

/** "Pending" or "Not sent", for one action or for whatever is queued on a document or task. */
export function PendingMark({ subjectId, action }: PendingMarkProps): ReactElement | null {
  const actions = useQueue((all) =>
    action ? [action] : all.filter((each) => each.subject.id === subjectId && isShown(each)),
  );
  return actions.length === 0 ? null : <Mark notSent={!actions.every(isWaiting)} />;
}
