import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

export function DeviceOnlyNote(): ReactElement {
  const { t } = useTranslation('sync');
  return <Banner tone="neutral" icon="cloud-off" message={t('deviceOnly')} />;
}
