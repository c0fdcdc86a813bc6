import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { size as sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the text or the control beside it carries the meaning. */
export function Icon({ name, color = 'textMuted', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
