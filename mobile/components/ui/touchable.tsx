import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { opacity, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { BareButton } from './bare';
import type { BareButtonProps } from './bare-props';

export interface TouchableProps extends Omit<BareButtonProps, 'pressedGround'> {
  pressedColor?: ColorName;
}

/** The base of everything that can be tapped: a role, a pressed state and the keyboard. */
export function Touchable({
  role = 'button',
  pressedColor = 'pressed',
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BareButton
      {...props}
      role={role}
      pressedGround={colors[pressedColor]}
      style={[style, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
