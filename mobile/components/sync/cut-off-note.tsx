import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

/** Ends a list whose server cannot be asked. */
export function CutOffNote({ hasServerRows }: { hasServerRows: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  return <Banner tone="neutral" icon="cloud-off" message={t(hasServerRows ? 'mayBeStale' : 'deviceOnly')} />;
}
