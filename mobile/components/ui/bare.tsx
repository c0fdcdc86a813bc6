import type { ComponentType, ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { groundOf } from '@/lib/styles/shared-styles';
import type { BareButtonProps, BareTextProps, BoxProps } from './bare-props';

/** A View that only arranges: it takes no touch, is not measured, and anchors nothing absolute. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no look of its own. */
export const BareText: ComponentType<BareTextProps> = Text;

export const BareButton = ({ style, pressedGround, onPress, ...props }: BareButtonProps): ReactElement => (
  <Pressable
    {...props}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && groundOf(pressedGround)]}
  />
);
