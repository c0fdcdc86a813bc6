import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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

// A browser gets these as classes; a style made while drawing is compiled again for every text.
const looks = new Map<string, TextStyle>();

function lookOf(
  variant: TextVariant,
  weight: Weight | undefined,
  color: string,
  textAlign: TextStyle['textAlign'],
): TextStyle {
  const key = `${variant} ${weight} ${color} ${textAlign}`;
  const look =
    looks.get(key) ?? StyleSheet.create({ look: { ...textStyle(variant, weight), color, textAlign } }).look;
  looks.set(key, look);
  return look;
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
      style={[lookOf(variant, weight, colors[color], align), style]}
    />
  );
}
