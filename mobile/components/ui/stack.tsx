import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { sharedStyles } from '@/lib/styles/shared-styles';
import { Box } from './bare';
import type { BoxProps } from './bare-props';

interface StackProps extends BoxProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const layoutOf = sharedStyles(
  (gap: StackProps['gap'], align: StackProps['align'], justify: StackProps['justify'], fill?: boolean) => ({
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(fill && { flex: 1 }),
  }),
);

const across = sharedStyles((wrap?: boolean): ViewStyle => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
}));

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  return <Box {...props} style={[layoutOf(gap, align, justify, fill), style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Box {...props} style={[layoutOf(gap, align, justify, fill), across(wrap), style]} />;
}
