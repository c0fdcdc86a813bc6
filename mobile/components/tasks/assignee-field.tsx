import { may, overseesDepartment, type UserProfile } from '@docflow/domain';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, FormSelect, Row } from '@/components/ui';
import { useWholeList } from '@/hooks/use-whole-list';
import { errorText } from '@/lib/api/error-text';
import { useMe } from '@/stores/session-store';

interface AssigneeFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  hint?: string;
}

/** The active people whom this user may give a task. */
export function AssigneeField<Values extends FieldValues, Parsed>(
  field: AssigneeFieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const me = useMe();
  const path = may.administer(me) ? '/users' : `/users?departmentId=${me.departmentId}`;
  const { data, error, isFetching, refetch } = useWholeList<UserProfile>(path);
  const options = (data ?? [])
    .filter(({ active, departmentId }) => active && overseesDepartment(me, departmentId))
    .map(({ id, displayName, email }) => ({ value: id, label: displayName, description: email }));
  return (
    <Column gap="sm">
      <FormSelect
        {...field}
        label={t('field.assignee')}
        options={options}
        placeholder={data || error ? undefined : t('assign.loadingPeople')}
      />
      {error && !data && (
        <Banner tone="warning" icon="cloud-off" message={errorText(error)}>
          <Row>
            <Button
              label={t('common:retry')}
              variant="secondary"
              compact
              loading={isFetching}
              onPress={() => void refetch()}
            />
          </Row>
        </Banner>
      )}
    </Column>
  );
}
