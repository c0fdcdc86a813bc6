import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logo } from '@/constants/logo';
import { useTheme } from '@/hooks/use-theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={logo.cornerRadius} fill={primary} />
        <Path d={logo.page} fill={onPrimary} />
        <Path d={`${logo.fold}${logo.route}`} fill="none" stroke={primary} strokeWidth={logo.strokeWidth} />
        {logo.stops.map((stop) => (
          <Circle key={stop.cx} {...stop} fill={primary} />
        ))}
      </Svg>
    </View>
  );
}
