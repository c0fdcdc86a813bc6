import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { groundOf } from '@/lib/styles/shared-styles';
import { Box } from './bare';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info-outline',
  accent: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. Not together with buttons in `children`. */
  onPress?(): void;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  onPress,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const style = [styles.banner, groundOf(colors[`${tone}Soft`])];
  const content = (
    <>
      <Icon name={icon ?? toneIcons[tone]} color={tone} />
      <Column fill gap="xs">
        {!!title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  ) : (
    <Box role={tone === 'danger' ? 'alert' : 'status'} style={style}>
      {content}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.card },
});
