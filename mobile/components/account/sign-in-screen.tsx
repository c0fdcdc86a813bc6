import { loginInput } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Divider, FormError, FormText, Row, SubmitButton } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { enter } from '@/lib/account/enter';
import { useSession } from '@/stores/session-store';
import { AccountPage } from './account-page';
import { leadsTo, emailInput, passwordInput } from './input-kinds';
import { ServerAddress } from './server-address';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const endedBy = useSession((session) => session.endedBy);
  const form = useSchemaForm(loginInput, { email: '', password: '' });
  const submit = useSubmit(form, (values) => enter('login', values));
  const { control } = form;
  return (
    <AccountPage title={t('signIn.title')} lead={t('signIn.lead')}>
      {endedBy && <Banner tone="warning" message={t(`signIn.${endedBy}`)} />}
      <FormText
        control={control}
        name="email"
        label={t('email')}
        {...emailInput}
        autoComplete="username"
        {...leadsTo(form, 'password')}
      />
      <FormText
        control={control}
        name="password"
        label={t('password')}
        {...passwordInput}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Column gap="xs">
        <SubmitButton control={control} label={t('signIn.title')} onPress={submit} />
        <Button
          compact
          variant="ghost"
          label={t('signIn.forgot')}
          onPress={() => router.push('/reset-password')}
        />
      </Column>
      <Divider />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          style={grow}
          label={t('signIn.invited')}
          onPress={() => router.push('/activate')}
        />
        <Button
          compact
          variant="secondary"
          style={grow}
          label={t('createAccount.title')}
          onPress={() => router.push('/create-account')}
        />
      </Row>
      <ServerAddress />
    </AccountPage>
  );
}

const grow = { flexGrow: 1 };
