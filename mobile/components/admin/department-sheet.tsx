import { departmentInput, type Department } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';

/** Renames the given department, or adds one. */
export function DepartmentSheet({
  department,
  onClose,
}: {
  department?: Department;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const form = useSchemaForm(departmentInput, { name: department?.name ?? '' });
  const submit = useSubmit(form, async (values) => {
    await administer(
      department ? api.patch(`/departments/${department.id}`, values) : api.post('/departments', values),
    );
    onClose();
  });
  return (
    <FormSheet
      control={form.control}
      title={t(department ? 'departments.rename' : 'departments.add')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('departments.name')}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
