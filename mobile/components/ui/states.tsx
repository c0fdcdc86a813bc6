import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { IconDisc } from './badge';
import { Button } from './button';
import type { IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next: usually one button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} large />
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: IconName;
  onRetry(): void;
}

export function ErrorState({ message, title, icon = 'cloud-off', onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} tone="warning" title={title ?? t('loadFailed')} message={message}>
      <Button label={t('retry')} variant="outline" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function Loader({ inline }: { inline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={inline ? styles.inline : styles.state}>
      <ActivityIndicator aria-label={t('loading')} size={inline ? 'small' : 'large'} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl,
  },
  text: { width: '100%', maxWidth: size.narrow },
  inline: { padding: space.lg },
});
