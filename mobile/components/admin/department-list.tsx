import type { Department } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, IconDisc, ListRow, Row, RowGroup } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { useWholeList } from '@/hooks/use-whole-list';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';
import { DepartmentSheet } from './department-sheet';
import { Loaded } from './loaded';

function DepartmentRow({ department }: { department: Department }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [renaming, setRenaming] = useState(false);
  const [, attempt] = useAttempt<'delete'>();
  const { id, name, userCount } = department;
  const remove = async (): Promise<void> => {
    const question = {
      title: t('departments.deleteQuestion', { name }),
      message: t('departments.deleteNote'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await administer(api.delete(`/departments/${id}`));
    toast.success(t('departments.deleted'));
  };
  const buttons = (
    <Row gap="xxs">
      <IconButton
        icon="edit"
        label={t('departments.renameOne', { name })}
        onPress={() => setRenaming(true)}
      />
      <IconButton
        icon="delete-outline"
        label={t('departments.deleteOne', { name })}
        onPress={() => attempt('delete', remove)}
      />
    </Row>
  );
  return (
    <>
      <ListRow
        leading={<IconDisc icon="groups" />}
        title={name}
        subtitle={t('departments.users', { count: userCount })}
        trailing={buttons}
      />
      {renaming && <DepartmentSheet department={department} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function DepartmentList(): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Loaded query={useWholeList<Department>('/departments')}>
      {(departments) =>
        departments.length === 0 ? (
          <EmptyState icon="groups" title={t('departments.empty')} message={t('departments.emptyNote')} />
        ) : (
          <RowGroup>
            {departments.map((department) => (
              <DepartmentRow key={department.id} department={department} />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
