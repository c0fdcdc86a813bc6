import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export interface CodeCameraProps {
  onRead(text: string): void;
}

/** The camera's picture, with a frame to aim by. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <View style={styles.frame} />
      </View>
      <Text variant="small" color="textMuted" align="center">
        {t('scan.aim')}
      </Text>
    </Column>
  );
}

interface CameraOffProps {
  why: 'notAsked' | 'failed' | 'inSettings' | 'inBrowser';
  onPress(): void;
}

export function CameraOff({ why, onPress }: CameraOffProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const words = {
    notAsked: { title: t('scan.aim') },
    failed: { title: t('scan.failed'), message: t('scan.useLink') },
    inSettings: { title: t('scan.denied'), message: t('scan.inSettings') },
    inBrowser: { title: t('scan.denied'), message: t('scan.inBrowser') },
  }[why];
  const fine = why === 'notAsked';
  return (
    <View style={styles.well}>
      <EmptyState
        icon={fine ? 'qr-code-scanner' : 'no-photography'}
        tone={fine ? 'accent' : 'warning'}
        {...words}
      >
        <Button label={t(why === 'inSettings' ? 'scan.settings' : 'scan.start')} onPress={onPress} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  frame: {
    height: '70%',
    aspectRatio: 1,
    borderWidth: size.stroke,
    borderColor: colors.paper,
    borderRadius: space.xl,
  },
  well: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
}));
