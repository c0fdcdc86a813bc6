import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { typography, type ColorName, type TextVariant, type Weight } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { fonts } from '@/lib/fonts/inter';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: TextStyle['textAlign'];
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function textStyle(variant: TextVariant, weight?: Weight): TextStyle {
  const { fontSize, lineHeight, weight: usual } = typography[variant];
  return { fontSize, lineHeight, ...fonts[weight ?? usual] };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  heading,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[textStyle(variant, weight), { color: colors[color], textAlign: align }, style]}
    />
  );
}
