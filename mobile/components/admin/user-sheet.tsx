import type { ResetCode, UserProfile } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, ListRow, RowGroup } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { administer } from '@/lib/admin/administer';
import { placementForm } from '@/lib/admin/placement';
import { api } from '@/lib/api/client';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';
import { LinkSheet } from './link-sheet';
import { PlacementFields } from './placement-fields';

export function UserSheet({ user, onClose }: { user: UserProfile; onClose(): void }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [issued, setIssued] = useState<ResetCode>();
  const [, attempt] = useAttempt<'reset' | 'access'>();
  const form = useSchemaForm(placementForm, {
    role: user.role ?? undefined,
    departmentId: user.departmentId ?? '',
  });
  const name = user.displayName;

  const change = async (changes: Partial<UserProfile>, done: string): Promise<void> => {
    await administer(api.patch(`/users/${user.id}`, changes));
    onClose();
    toast.success(done);
  };
  const submit = useSubmit(form, (values) => change(values, t('users.saved')));
  const reset = async (): Promise<void> =>
    setIssued(await administer(api.post<ResetCode>(`/users/${user.id}/reset-code`)));
  const reactivate = (): Promise<void> => change({ active: true }, t('users.reactivated', { name }));
  const deactivate = async (): Promise<void> => {
    const question = {
      title: t('users.deactivateQuestion', { name }),
      message: t('users.deactivateNote'),
      confirmLabel: t('users.deactivate'),
      destructive: true,
    };
    if (await confirm(question)) await change({ active: false }, t('users.deactivated', { name }));
  };

  if (issued)
    return <LinkSheet title={t('users.resetReady')} email={user.email} issued={issued} onClose={onClose} />;
  return (
    <FormSheet
      control={form.control}
      title={name}
      subtitle={user.email}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <PlacementFields control={form.control} />
      {user.active ? (
        <RowGroup>
          <ListRow
            icon="lock-reset"
            title={t('users.resetPassword')}
            onPress={() => attempt('reset', reset)}
          />
          <ListRow
            icon="person-off"
            destructive
            title={t('users.deactivate')}
            onPress={() => attempt('access', deactivate)}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="how-to-reg"
            title={t('users.reactivate')}
            onPress={() => attempt('access', reactivate)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
