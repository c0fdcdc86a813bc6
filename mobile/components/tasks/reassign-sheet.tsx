import { taskInput, withDateCheck, type TaskRow } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDate, FormSheet } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { api } from '@/lib/api/client';
import { toast } from '@/stores/toast-store';
import { AssigneeField } from './assignee-field';

const assignment = taskInput.pick({ assigneeId: true, dueDate: true });

export function ReassignSheet({ task, onClose }: { task: TaskRow; onClose(): void }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  const form = useSchemaForm(withDateCheck(assignment, { field: 'dueDate', today, saved: task.dueDate }), {
    assigneeId: task.needsReassignment ? '' : task.assigneeId,
    dueDate: task.dueDate,
  });
  const submit = useSubmit(form, async (values) => {
    await api.patch(`/tasks/${task.id}`, values);
    toast.success(t('reassign.saved'));
    onClose();
  });
  return (
    <FormSheet
      control={form.control}
      title={t('reassign.title')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <AssigneeField control={form.control} name="assigneeId" hint={t('reassign.hint')} />
      <FormDate control={form.control} name="dueDate" label={t('field.dueDate')} min={today} />
    </FormSheet>
  );
}
