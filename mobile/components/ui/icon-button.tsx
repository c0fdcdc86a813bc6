import type { ReactElement } from 'react';
import { radius, size, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'textSecondary',
  filled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      pressedColor={filled ? 'primaryPressed' : 'pressed'}
      style={[styles.button, filled && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={size.iconLarge} color={filled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primary },
}));
