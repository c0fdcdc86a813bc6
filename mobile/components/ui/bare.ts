import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { BareTextProps, BoxProps } from './bare-props';

/** A View that only arranges: it takes no touch, is not measured, and anchors nothing absolute. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no look of its own. */
export const BareText: ComponentType<BareTextProps> = Text;
