import type { ReactNode } from 'react';
import type { TextProps, ViewProps } from 'react-native';

type Described = 'id' | 'role' | 'aria-label' | 'aria-hidden' | 'style';

export interface BoxProps extends Pick<ViewProps, Described | 'accessible'> {
  children?: ReactNode;
}

type States = 'aria-busy' | 'aria-checked' | 'aria-selected' | 'tabIndex';

export interface BareButtonProps extends BoxProps, Pick<ViewProps, States> {
  'aria-current'?: boolean;
  disabled?: boolean;
  /** Its background while it is held down. */
  pressedGround: string;
  onPress(): void;
}

type PhoneOnly = 'adjustsFontSizeToFit' | 'allowFontScaling' | 'ellipsizeMode';

export interface BareTextProps extends Pick<
  TextProps,
  Described | PhoneOnly | 'numberOfLines' | 'selectable'
> {
  'aria-level'?: number;
  children?: ReactNode;
}
