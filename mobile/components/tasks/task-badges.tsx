import { isTaskOverdue, type TaskRow, type TaskState } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';

const tones: Record<TaskState, Tone> = {
  open: 'accent',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export function TaskBadges({ task }: { task: TaskRow }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  return (
    <Row wrap gap="xs">
      <Badge label={t(`state.${task.state}`)} tone={tones[task.state]} />
      {isTaskOverdue(task, today) && <Badge label={t('common:overdue')} tone="danger" icon="alarm" />}
      {task.needsReassignment && <Badge label={t('needsReassignment')} tone="warning" icon="person-off" />}
    </Row>
  );
}
