import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { groundOf, sharedStyles } from '@/lib/styles/shared-styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger';

const looks: Record<
  ButtonVariant,
  { text: ColorName; pressed: ColorName; fill?: ColorName; line?: ColorName }
> = {
  primary: { text: 'onPrimary', fill: 'primary', pressed: 'primaryPressed' },
  secondary: { text: 'text', fill: 'neutralSoft', pressed: 'pressed' },
  outline: { text: 'accent', line: 'accent', pressed: 'accentSoft' },
  ghost: { text: 'accent', pressed: 'accentSoft' },
  danger: { text: 'onPrimary', fill: 'dangerFill', pressed: 'dangerPressed' },
};

const outlineOf = sharedStyles((borderColor: string) => ({ borderColor, borderWidth: size.line }));

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  loading?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  compact,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, pressed, fill, line } = looks[variant];
  return (
    <Touchable
      aria-busy={loading}
      pressedColor={pressed}
      onPress={() => !loading && onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && groundOf(colors[fill]),
        line && outlineOf(colors[line]),
        style,
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
});
