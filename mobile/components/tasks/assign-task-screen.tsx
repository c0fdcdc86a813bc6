import { priorities, taskInput, withDateCheck, type TaskView } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, FormChips, FormDate, FormError, FormText, Screen, SubmitButton } from '@/components/ui';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { api } from '@/lib/api/client';
import { showTab } from '@/stores/inbox-store';
import { toast } from '@/stores/toast-store';
import { AssigneeField } from './assignee-field';
import { DocumentField } from './document-field';

export function AssignTaskScreen({ documentId }: { documentId: string | null }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  const form = useSchemaForm(withDateCheck(taskInput, { field: 'dueDate', today }), {
    title: '',
    description: '',
    assigneeId: '',
    dueDate: '',
    priority: 'normal',
    documentId,
  });
  const { control } = form;
  const draft = useFormDraft(`task:${documentId ?? 'new'}`, form);
  const submit = useSubmit(form, async (values) => {
    const { data: task } = await api.post<TaskView>('/tasks', values);
    await draft.discard();
    toast.success(t('assign.assigned'));
    showTab('tasks');
    router.replace(`/tasks/${task.id}`);
  });
  const footer = (
    <Column gap="sm" style={styles.footer}>
      <FormError control={control} />
      <SubmitButton control={control} label={t('assign.submit')} onPress={submit} />
    </Column>
  );
  return (
    <Screen title={t('assign.title')} back="/inbox" footer={footer}>
      <Column gap="lg">
        <FormText control={control} name="title" label={t('field.title')} onSubmitEditing={submit} />
        <FormText control={control} name="description" label={t('field.description')} optional multiline />
        <AssigneeField control={control} name="assigneeId" />
        <FormDate control={control} name="dueDate" label={t('field.dueDate')} min={today} />
        <FormChips
          control={control}
          name="priority"
          label={t('field.priority')}
          options={priorities.map((value) => ({ value, label: t(`common:priority.${value}`) }))}
        />
        <Controller
          control={control}
          name="documentId"
          render={({ field, fieldState }) => (
            <DocumentField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { width: '100%' } });
