import { isTaskOverdue, unfinishedTaskStates, type TaskRow, type TaskState } from '@docflow/domain';
import { dueBadge, priorityBadge } from '@/components/documents/badges';
import type { BadgeProps } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { phrase } from '@/lib/i18n/phrases';

const tones: Record<TaskState, Tone> = {
  open: 'accent',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export const taskBadges = (task: TaskRow, today: string): (BadgeProps | false)[] => [
  { label: phrase(`tasks:state.${task.state}`), tone: tones[task.state] },
  task.needsReassignment && { label: phrase('tasks:needsReassignment'), tone: 'warning', icon: 'person-off' },
  unfinishedTaskStates.includes(task.state) && dueBadge(task.dueDate, isTaskOverdue(task, today), today),
  priorityBadge(task.priority),
];
