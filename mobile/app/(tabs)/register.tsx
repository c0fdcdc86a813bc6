import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';

export default function RegisterRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.register')} />;
}
