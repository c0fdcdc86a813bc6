import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, shadow, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useQuestion } from '@/stores/confirm-store';
import { useToasts, type Toast } from '@/stores/toast-store';
import { Banner } from './banner';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

function Confirmation(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  const buttons = (
    <>
      <Button
        label={question.confirmLabel}
        variant={question.destructive ? 'danger' : 'primary'}
        onPress={() => question.answer(true)}
      />
      <Button label={question.cancelLabel ?? t('cancel')} variant="secondary" onPress={decline} />
    </>
  );
  return (
    <SheetFrame title={question.title} onClose={decline} footer={buttons}>
      {!!question.message && <Text color="textSecondary">{question.message}</Text>}
    </SheetFrame>
  );
}

function ToastCard({ tone, message }: Toast): ReactElement {
  const styles = useStyles();
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={styles.toast}>
      <Banner tone={tone} message={message} />
    </View>
  );
}

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Toasts and the confirmation. The root and every modal render one, and only the topmost draws:
 * a modal covers the root, and iOS presents a second modal only from inside the first.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToasts((state) => state.toasts);
  const topmost = useLayers(({ ids }) => ids[ids.length - 1] === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!topmost) return null;
  return (
    <>
      <View aria-live="polite" style={[styles.toasts, { top: insets.top + space.md }]}>
        {toasts.map((toast) => (
          <ToastCard key={toast.message} {...toast} />
        ))}
      </View>
      <Confirmation />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  toasts: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: size.narrow,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.raised,
  },
}));
