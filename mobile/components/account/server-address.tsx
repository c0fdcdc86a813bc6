import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText, Icon, ListRow, RowGroup } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { serverAddressInput } from '@/lib/account/typed-addresses';
import { setServerUrl, useSession } from '@/stores/session-store';
import { verbatimInput } from './input-kinds';

function AddressSheet({ address, onClose }: { address: string; onClose(): void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useSchemaForm(serverAddressInput, { address });
  const submit = useSubmit(form, (values) => setServerUrl(values.address).then(onClose));
  return (
    <FormSheet
      control={form.control}
      title={t('server.change')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="address"
        label={t('server.address')}
        hint={t('server.hint')}
        {...verbatimInput}
        inputMode="url"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function ServerAddress(): ReactElement {
  const { t } = useTranslation('account');
  const address = useSession((session) => session.serverUrl);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name="dns" />}
          title={t('server.title')}
          subtitle={address}
          trailing={<Icon name="edit" />}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <AddressSheet address={address} onClose={() => setEditing(false)} />}
    </>
  );
}
