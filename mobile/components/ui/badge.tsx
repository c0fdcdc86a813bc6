import type { ReactElement } from 'react';
import { radius, size, space, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { groundOf } from '@/lib/styles/shared-styles';
import { Box } from './bare';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Box style={[styles.badge, groundOf(colors[`${tone}Soft`])]}>
      {icon && <Icon name={icon} size={size.iconSmall} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

/** Those that apply, to go inside a wrapping row. */
export const Badges = ({ of }: { of: (BadgeProps | false)[] }): ReactElement[] =>
  of.filter((badge) => badge !== false).map((badge, at) => <Badge key={at} {...badge} />);

const MOST_COUNTED = 99;

/** A number on a tab. `inverse` is for an orange ground. */
export function Count({ value, inverse }: { value: number; inverse?: boolean }): ReactElement | null {
  const styles = useStyles();
  if (value === 0) return null;
  return (
    <Box aria-hidden style={[styles.count, inverse && styles.inverse]}>
      <Text variant="tab" weight="bold" color={inverse ? 'primary' : 'onPrimary'}>
        {value > MOST_COUNTED ? `${MOST_COUNTED}+` : value}
      </Text>
    </Box>
  );
}

/** An icon on a soft disc, which leads a row or an empty state. */
export function IconDisc({
  icon,
  tone = 'accent',
  large,
}: {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Box style={[styles.disc, large && styles.large, groundOf(colors[`${tone}Soft`])]}>
      <Icon name={icon} color={tone} size={large ? size.iconHero : size.icon} />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: size.iconSmall,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  inverse: { backgroundColor: colors.onPrimary },
  disc: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.emblem, height: size.emblem },
}));
