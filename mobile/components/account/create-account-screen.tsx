import { registerInput, type SignUpRule } from '@docflow/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { enter } from '@/lib/account/enter';
import { api } from '@/lib/api/client';
import { AccountPage } from './account-page';
import { GuestFormEnd } from './guest-form-end';
import { leadsTo, emailInput, nameInput, newPasswordInput, verbatimInput } from './input-kinds';

export function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const rule = useQuery({
    queryKey: ['/auth/sign-up'],
    queryFn: async () => (await api.get<SignUpRule>('/auth/sign-up')).data,
  });
  const form = useSchemaForm(registerInput, { displayName: '', email: '', password: '', signUpCode: '' });
  const submit = useSubmit(form, async (values) => {
    // The server may have been out of reach when this screen opened.
    if (!rule.data) await rule.refetch();
    await enter('register', values);
  });
  const { control } = form;
  return (
    <AccountPage title={t('createAccount.title')} lead={t('createAccount.lead')}>
      <FormText
        control={control}
        name="displayName"
        label={t('name')}
        {...nameInput}
        {...leadsTo(form, 'email')}
      />
      <FormText
        control={control}
        name="email"
        label={t('email')}
        {...emailInput}
        autoComplete="email"
        {...leadsTo(form, 'password')}
      />
      <FormText
        control={control}
        name="password"
        label={t('password')}
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
      {rule.data?.codeRequired && (
        <FormText
          control={control}
          name="signUpCode"
          label={t('createAccount.signUpCode')}
          hint={t('createAccount.signUpCodeHint')}
          {...verbatimInput}
          onSubmitEditing={submit}
        />
      )}
      <GuestFormEnd control={control} label={t('createAccount.title')} onSubmit={submit} />
    </AccountPage>
  );
}
