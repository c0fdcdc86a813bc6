import type { DocumentBundle } from '@docflow/domain';
import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loader, Sheet } from '@/components/ui';
import { SlipContent } from './deferred';

export function SlipSheet({ bundle, onClose }: { bundle: DocumentBundle; onClose(): void }): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <Sheet
      title={t('slip.title')}
      subtitle={`${bundle.document.refNo} · ${bundle.document.title}`}
      onClose={onClose}
    >
      <Suspense fallback={<Loader />}>
        <SlipContent bundle={bundle} />
      </Suspense>
    </Sheet>
  );
}
