import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { size as sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ICON_FAMILY, iconCodes } from '@/lib/fonts/icons';
import { sharedStyles } from '@/lib/styles/shared-styles';
import { BareText } from './bare';

export type IconName = keyof typeof iconCodes;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const squareOf = sharedStyles((side: number, color: string): TextStyle => ({
  fontFamily: ICON_FAMILY,
  fontSize: side,
  lineHeight: side,
  width: side,
  height: side,
  color,
  userSelect: 'none',
}));

/** Decoration only: the text or the control beside it carries the meaning. */
export function Icon({ name, color = 'textMuted', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BareText aria-hidden allowFontScaling={false} style={squareOf(size, colors[color])}>
      {String.fromCodePoint(iconCodes[name])}
    </BareText>
  );
}
