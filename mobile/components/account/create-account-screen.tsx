import { registerInput } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { enter } from '@/lib/account/enter';
import { ApiError } from '@/lib/api/errors';
import { AccountPage } from './account-page';
import { GuestFormEnd } from './guest-form-end';
import { emailInput, nameInput, newPasswordInput, verbatimInput } from './input-kinds';

export function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const [needsCode, setNeedsCode] = useState(false);
  const form = useSchemaForm(registerInput, { displayName: '', email: '', password: '', signUpCode: '' });
  const submit = useSubmit(form, (values) =>
    enter('register', values).catch((error: unknown) => {
      if (error instanceof ApiError && error.fields?.signUpCode) setNeedsCode(true);
      throw error;
    }),
  );
  const { control } = form;
  return (
    <AccountPage title={t('createAccount.title')} lead={t('createAccount.lead')}>
      <FormText
        control={control}
        name="displayName"
        label={t('name')}
        {...nameInput}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormText
        control={control}
        name="email"
        label={t('email')}
        {...emailInput}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label={t('password')}
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
      {needsCode && (
        <FormText
          control={control}
          name="signUpCode"
          label={t('createAccount.signUpCode')}
          hint={t('createAccount.signUpCodeHint')}
          {...verbatimInput}
          autoFocus
          onSubmitEditing={submit}
        />
      )}
      <GuestFormEnd control={control} label={t('createAccount.title')} onSubmit={submit} />
    </AccountPage>
  );
}
