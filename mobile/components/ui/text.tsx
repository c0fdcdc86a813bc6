import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { typography, type ColorName, type TextVariant, type Weight } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { fonts } from '@/lib/fonts/inter';
import { sharedStyles } from '@/lib/styles/shared-styles';
import { BareText } from './bare';
import type { BareTextProps } from './bare-props';

export interface TextProps extends BareTextProps {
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

const lookOf = sharedStyles(
  (variant: TextVariant, weight: Weight | undefined, color: string, textAlign: TextProps['align']) => ({
    ...textStyle(variant, weight),
    color,
    textAlign,
  }),
);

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
    <BareText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[lookOf(variant, weight, colors[color], align), style]}
    />
  );
}
