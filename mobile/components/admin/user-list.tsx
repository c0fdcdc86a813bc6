import { foldText, type Department, type Invitation, type UserProfile } from '@docflow/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, EmptyState, IconDisc, ListRow, Row, RowGroup, SearchField } from '@/components/ui';
import { usePagedList } from '@/hooks/use-paged-list';
import { useSettled } from '@/hooks/use-settled';
import { useWholeList } from '@/hooks/use-whole-list';
import { useMe } from '@/stores/session-store';
import { InvitationSheet } from './invitation-sheet';
import { Paged } from './paged';
import { UserSheet } from './user-sheet';

export function UserList(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const me = useMe();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<UserProfile | Invitation | null>(null);
  const q = useSettled(search.trim());
  const users = usePagedList<UserProfile>('/users', { q });
  const { data: departments } = useWholeList<Department>('/departments');
  const { data: invitations = [], dataUpdatedAt: loadedAt } = useWholeList<Invitation>('/invitations');
  const invited = invitations.filter(({ email }) => foldText(email).includes(foldText(q)));
  const close = (): void => setOpened(null);

  const badges = ({ role, departmentId }: UserProfile | Invitation, state: ReactNode): ReactElement => {
    const department = departments?.find(({ id }) => id === departmentId);
    return (
      <Row wrap gap="xs">
        {state}
        {role && <Badge label={t(`common:role.${role}`)} />}
        {department && <Badge label={department.name} />}
      </Row>
    );
  };
  const invitationRow = (invitation: Invitation): ReactElement => (
    <ListRow
      key={invitation.id}
      leading={<IconDisc icon="mail-outline" tone="neutral" />}
      title={invitation.email}
      onPress={() => setOpened(invitation)}
    >
      {badges(
        invitation,
        <Badge
          tone="warning"
          label={t(
            Date.parse(invitation.expiresAt) < loadedAt ? 'invitations.expired' : 'invitations.invited',
          )}
        />,
      )}
    </ListRow>
  );
  const userRow = (user: UserProfile): ReactElement => (
    <ListRow
      key={user.id}
      leading={<Avatar name={user.displayName} />}
      title={user.id === me.id ? t('users.you', { name: user.displayName }) : user.displayName}
      subtitle={user.email}
      onPress={() => setOpened(user)}
    >
      {badges(user, !user.active && <Badge tone="danger" label={t('users.deactivatedBadge')} />)}
    </ListRow>
  );

  return (
    <>
      <SearchField label={t('users.search')} value={search} onChangeText={setSearch} />
      <Paged list={users}>
        {(found) =>
          found.length + invited.length === 0 ? (
            <EmptyState icon="search-off" tone="neutral" title={t('common:noMatches')} />
          ) : (
            <RowGroup>
              {invited.map(invitationRow)}
              {found.map(userRow)}
            </RowGroup>
          )
        }
      </Paged>
      {opened &&
        ('active' in opened ? (
          <UserSheet user={opened} onClose={close} />
        ) : (
          <InvitationSheet invitation={opened} onClose={close} />
        ))}
    </>
  );
}
