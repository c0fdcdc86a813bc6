import { organizationInput, organizationTypes } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FormChips, FormError, FormText, SubmitButton } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { api } from '@/lib/api/client';
import { deviceTimeZone } from '@/lib/format/device-zone';
import { AccountPage } from './account-page';
import { codeInput } from './input-kinds';
import { SignOutButton } from './sign-out-button';

export function CreateOrganizationScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useSchemaForm(organizationInput, { name: '', code: '' });
  const submit = useSubmit(form, (values) =>
    api.post('/organizations', { ...values, timeZone: deviceTimeZone() }),
  );
  const { control } = form;
  const types = organizationTypes.map((value) => ({ value, label: t(`common:organizationType.${value}`) }));
  return (
    <AccountPage title={t('createOrganization.title')} lead={t('createOrganization.lead')}>
      <FormText
        control={control}
        name="name"
        label={t('createOrganization.name')}
        autoComplete="organization"
      />
      <FormChips control={control} name="type" label={t('createOrganization.type')} options={types} />
      <FormText
        control={control}
        name="code"
        label={t('createOrganization.code')}
        hint={t('createOrganization.codeHint')}
        {...codeInput}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Column gap="xs">
        <SubmitButton control={control} label={t('createOrganization.submit')} onPress={submit} />
        <SignOutButton variant="ghost" />
      </Column>
    </AccountPage>
  );
}
