import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { LAYER_GAP_MS } from '@/constants/layers';

interface LayerProps {
  label: string;
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window, system bars included, in either orientation. */
export function Layer({ label, transparent, onClose, children }: LayerProps): ReactElement | null {
  const [clear, setClear] = useState(LAYER_GAP_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setClear(true), LAYER_GAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!clear) return null;
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
