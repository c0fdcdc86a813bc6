import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from './account-page';

export function InsecureNotice(): ReactElement {
  const { t } = useTranslation('account');
  return <AccountPage title={t('insecure.title')} lead={t('insecure.lead')} />;
}
