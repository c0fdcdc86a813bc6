import { activateInput } from '@docflow/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { enter } from '@/lib/account/enter';
import { pastedCode } from '@/lib/account/typed-addresses';
import { AccountPage } from './account-page';
import { GuestFormEnd } from './guest-form-end';
import { leadsTo, nameInput, newPasswordInput, verbatimInput } from './input-kinds';

const schema = activateInput.extend({ code: pastedCode.pipe(activateInput.shape.code) });

export function ActivateScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useSchemaForm(schema, { code, displayName: '', password: '' });
  const submit = useSubmit(form, (values) => enter('activate', values));
  const { control } = form;
  return (
    <AccountPage title={t('activate.title')} lead={t('activate.lead')}>
      <FormText
        control={control}
        name="code"
        label={t('activate.code')}
        hint={code ? undefined : t('codeHint')}
        {...verbatimInput}
        {...leadsTo(form, 'displayName')}
      />
      <FormText
        control={control}
        name="displayName"
        label={t('name')}
        {...nameInput}
        {...leadsTo(form, 'password')}
      />
      <FormText
        control={control}
        name="password"
        label={t('password')}
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
      <GuestFormEnd control={control} label={t('activate.submit')} onSubmit={submit} />
    </AccountPage>
  );
}
