import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaneHeader } from '@/components/navigation/split-view';
import { Screen, type ScreenProps } from '@/components/ui';
import { queryClient } from '@/lib/query-client';

type AdminPageProps = ScreenProps & { page: 'departments' | 'partners' | 'details' | 'audit' };

export function AdminPage({ page, ...screen }: AdminPageProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Screen
      {...usePaneHeader('/admin')}
      title={t(`menu.${page}.title`)}
      onRefresh={() => queryClient.invalidateQueries()}
      {...screen}
    />
  );
}
