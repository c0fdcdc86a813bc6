import {
  addDays,
  isDocumentOverdue,
  type DocumentRow,
  type DocumentState,
  type DocumentView,
  type Priority,
} from '@docflow/domain';
import type { BadgeProps, IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';

export const stateLooks: Record<DocumentState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-note' },
  in_circulation: { tone: 'info', icon: 'sync-alt' },
  approved: { tone: 'success', icon: 'verified' },
  returned: { tone: 'warning', icon: 'undo' },
  completed: { tone: 'success', icon: 'done-all' },
  archived: { tone: 'neutral', icon: 'inventory-2' },
};

export const stateBadge = (state: DocumentState): BadgeProps => ({
  label: phrase(`documents:state.${state}`),
  tone: stateLooks[state].tone,
});

/** Normal priority has none, so that the urgent stands out. */
export const priorityBadge = (priority: Priority): BadgeProps | false =>
  priority !== 'normal' && {
    label: phrase(`priority.${priority}`),
    tone: priority === 'urgent' ? 'accent' : 'danger',
    icon: 'flag',
  };

export function dueBadge(date: string, overdue: boolean, today: string): BadgeProps {
  if (overdue) {
    const label = phrase('documents:due.overdue', { date: formatDate(date) });
    return { label, tone: 'danger', icon: 'error-outline' };
  }
  if (date === today) return { label: phrase('documents:due.today'), tone: 'warning', icon: 'schedule' };
  if (date === addDays(today, 1)) return { label: phrase('documents:due.tomorrow'), icon: 'schedule' };
  return { label: phrase('documents:due.on', { date: formatDate(date) }), icon: 'schedule' };
}

export function documentBadges(
  document: DocumentRow & Partial<DocumentView>,
  today: string,
): (BadgeProps | false)[] {
  const { state, priority, dueOn, access, needsReassignment = false } = document;
  const unfinished = state !== 'completed' && state !== 'archived';
  return [
    stateBadge(state),
    unfinished && priorityBadge(priority),
    unfinished && dueOn !== null && dueBadge(dueOn, isDocumentOverdue(document, today), today),
    access === 'copy' && { label: phrase('documents:forInformation'), icon: 'visibility' },
    needsReassignment && { label: phrase('documents:needsReassignment'), tone: 'danger', icon: 'person-off' },
  ];
}
