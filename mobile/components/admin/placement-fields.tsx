import type { Department } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/ui';
import { useWholeList } from '@/hooks/use-whole-list';

const rolesByUse = ['staff', 'clerk', 'manager', 'admin'] as const;

/** A person's role and department, for any form that has both. */
export function PlacementFields<Values extends FieldValues, Parsed>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { data: departments } = useWholeList<Department>('/departments');
  const role = useWatch({ control, name: 'role' as Path<Values> });
  const roles = rolesByUse.map((value) => ({
    value,
    label: t(`common:role.${value}`),
    description: t(`users.roles.${value}`),
  }));
  const places = (departments ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <FormSelect control={control} name={'role' as Path<Values>} label={t('users.role')} options={roles} />
      <FormSelect
        control={control}
        name={'departmentId' as Path<Values>}
        label={t('users.department')}
        hint={departments?.length === 0 ? t('users.needDepartment') : undefined}
        options={role === 'admin' ? [{ value: '', label: t('users.noDepartment') }, ...places] : places}
      />
    </>
  );
}
