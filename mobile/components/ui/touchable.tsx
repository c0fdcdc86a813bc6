import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { opacity, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { groundOf } from '@/lib/styles/shared-styles';
import { pressOnSpace } from './space-key';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  pressedColor?: ColorName;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: a role, a pressed state and the keyboard. */
export function Touchable({
  role = 'button',
  pressedColor = 'pressed',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(!props.disabled && pressOnSpace(role, onPress))}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && groundOf(colors[pressedColor]),
        props.disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
