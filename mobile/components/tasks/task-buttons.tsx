import type { TaskAction, TaskRow } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { api } from '@/lib/api/client';
import { enqueueTaskState } from '@/lib/sync/enqueue';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';
import { ReassignSheet } from './reassign-sheet';

interface TaskButtonsProps {
  task: TaskRow;
  offered: TaskAction[];
}

/** The assignee's steps, which go through the queue and so work offline. */
export function ProgressButtons({ task, offered }: TaskButtonsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const [, attempt] = useAttempt();
  const canStart = offered.includes('in_progress');
  const finish = async (): Promise<void> => {
    const question = {
      title: t('detail.finishTitle'),
      message: t('detail.finishMessage'),
      confirmLabel: t('detail.finish'),
    };
    if (await confirm(question)) await enqueueTaskState(task, 'done');
  };
  return (
    <>
      {canStart && (
        <Button
          label={t('detail.start')}
          icon="play-arrow"
          onPress={() => attempt('start', () => enqueueTaskState(task, 'in_progress'))}
        />
      )}
      <Button
        label={t('detail.finish')}
        icon="check"
        variant={canStart ? 'outline' : 'primary'}
        onPress={() => attempt('finish', finish)}
      />
    </>
  );
}

/** A manager's changes, which need a connection. */
export function ManagerButtons({ task, offered }: TaskButtonsProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const [running, attempt] = useAttempt();
  const [reassigning, setReassigning] = useState(false);
  if (!offered.includes('reassign')) return null;

  const cancel = async (): Promise<void> => {
    const question = {
      title: t('detail.cancelTitle'),
      message: t('detail.cancelMessage'),
      confirmLabel: t('detail.cancel'),
      cancelLabel: t('detail.keep'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    attempt('cancel', async () => {
      await api.patch(`/tasks/${task.id}`, { state: 'cancelled' });
      toast.success(t('detail.cancelled'));
    });
  };
  return (
    <Row wrap>
      <Button
        label={t('detail.reassign')}
        icon="swap-horiz"
        variant={task.needsReassignment ? 'primary' : 'secondary'}
        compact
        style={styles.button}
        onPress={() => setReassigning(true)}
      />
      <Button
        label={t('detail.cancel')}
        icon="block"
        variant="secondary"
        compact
        loading={running !== null}
        style={styles.button}
        onPress={() => void cancel()}
      />
      {reassigning && <ReassignSheet task={task} onClose={() => setReassigning(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
