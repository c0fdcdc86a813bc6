import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/confirm-store';
import { Overlays } from './overlays';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

export interface SheetProps extends SheetFrameProps {
  visible?: boolean;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet on a phone, and a centred dialog on a tablet. */
export function Sheet({ visible = true, dirty, onClose, ...frame }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;
  const close = async (): Promise<void> => {
    const question = {
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    if (!dirty || (await confirm(question))) onClose();
  };
  return <SheetFrame {...frame} onClose={() => void close()} overlay={<Overlays />} />;
}
