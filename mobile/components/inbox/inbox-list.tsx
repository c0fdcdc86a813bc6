import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';

export function InboxList(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.inbox')} scroll={false} />;
}
