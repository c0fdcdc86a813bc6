import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TabRow } from '@/components/ui';
import { AdminPage } from './admin-page';
import { DepartmentList } from './department-list';
import { DepartmentSheet } from './department-sheet';
import { InviteSheet } from './invite-sheet';
import { UserList } from './user-list';

const tabs = ['departments', 'users'] as const;

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [tab, setTab] = useState<(typeof tabs)[number]>('departments');
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  const users = tab === 'users';
  return (
    <AdminPage
      page="departments"
      footer={
        <Button
          icon={users ? 'person-add' : 'add'}
          label={t(users ? 'invitations.invite' : 'departments.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <TabRow
        tabs={tabs.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
      {users ? <UserList /> : <DepartmentList />}
      {adding && (users ? <InviteSheet onClose={close} /> : <DepartmentSheet onClose={close} />)}
    </AdminPage>
  );
}
