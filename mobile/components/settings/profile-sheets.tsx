import { changePasswordInput, profileInput } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leadsTo, nameInput, newPasswordInput, passwordInput } from '@/components/account/input-kinds';
import { FormSheet, FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { api } from '@/lib/api/client';
import { useMe } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useSchemaForm(profileInput, { displayName: useMe().displayName });
  const submit = useSubmit(form, async (values) => {
    await api.patch('/me', values);
    onClose();
    toast.success(t('settings.nameSaved'));
  });
  return (
    <FormSheet
      control={form.control}
      title={t('settings.editName')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="displayName"
        label={t('name')}
        {...nameInput}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useSchemaForm(changePasswordInput, { currentPassword: '', password: '' });
  const submit = useSubmit(form, async (values) => {
    await api.post('/auth/change-password', values);
    onClose();
    toast.success(t('settings.passwordChanged'));
  });
  return (
    <FormSheet
      control={form.control}
      title={t('settings.changePassword')}
      subtitle={t('settings.changePasswordNote')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="currentPassword"
        label={t('settings.currentPassword')}
        {...passwordInput}
        autoFocus
        {...leadsTo(form, 'password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('newPassword')}
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
