import type { Invitation } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emailInput } from '@/components/account/input-kinds';
import { FormSheet, FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { administer } from '@/lib/admin/administer';
import { invitationForm } from '@/lib/admin/placement';
import { api } from '@/lib/api/client';
import { LinkSheet } from './link-sheet';
import { PlacementFields } from './placement-fields';

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('admin');
  const [issued, setIssued] = useState<Invitation>();
  const form = useSchemaForm(invitationForm, { email: '', role: 'staff', departmentId: '' });
  const submit = useSubmit(form, async (values) =>
    setIssued(await administer(api.post<Invitation>('/invitations', values))),
  );
  if (issued)
    return (
      <LinkSheet title={t('invitations.ready')} email={issued.email} issued={issued} onClose={onClose} />
    );
  return (
    <FormSheet
      control={form.control}
      title={t('invitations.invite')}
      submitLabel={t('invitations.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="email"
        label={t('invitations.email')}
        {...emailInput}
        autoFocus
      />
      <PlacementFields control={form.control} />
    </FormSheet>
  );
}
