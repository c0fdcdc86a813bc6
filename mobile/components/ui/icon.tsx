import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { size as sizes, type ColorName } from '@/constants/theme';
import { ICON_FAMILY, iconCodes } from '@/lib/fonts/icons';
import { Text } from './text';

export type IconName = keyof typeof iconCodes;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const squares = new Map<number, TextStyle>();

function squareOf(side: number): TextStyle {
  const square =
    squares.get(side) ??
    StyleSheet.create({
      square: { fontFamily: ICON_FAMILY, fontSize: side, lineHeight: side, width: side, height: side },
    }).square;
  squares.set(side, square);
  return square;
}

/** Decoration only: the text or the control beside it carries the meaning. */
export function Icon({ name, color = 'textMuted', size = sizes.icon }: IconProps): ReactElement {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} color={color} style={squareOf(size)}>
      {String.fromCodePoint(iconCodes[name])}
    </Text>
  );
}
