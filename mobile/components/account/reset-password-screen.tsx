import { resetPasswordInput } from '@docflow/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { enter } from '@/lib/account/enter';
import { pastedCode } from '@/lib/account/typed-addresses';
import { AccountPage } from './account-page';
import { GuestFormEnd } from './guest-form-end';
import { leadsTo, newPasswordInput, verbatimInput } from './input-kinds';

const schema = resetPasswordInput.extend({ code: pastedCode.pipe(resetPasswordInput.shape.code) });

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useSchemaForm(schema, { code, password: '' });
  const submit = useSubmit(form, (values) => enter('reset-password', values));
  return (
    <AccountPage title={t('reset.title')} lead={t(code ? 'reset.leadWithCode' : 'reset.lead')}>
      <FormText
        control={form.control}
        name="code"
        label={t('reset.code')}
        hint={code ? undefined : t('codeHint')}
        {...verbatimInput}
        {...leadsTo(form, 'password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('newPassword')}
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
      <GuestFormEnd control={form.control} label={t('reset.title')} onSubmit={submit} />
    </AccountPage>
  );
}
