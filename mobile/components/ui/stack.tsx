import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
