import type { ReactElement, ReactNode } from 'react';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Box } from './bare';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It may hold buttons only when the row itself has no `onPress`. */
  trailing?: ReactNode;
  selected?: boolean;
  destructive?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  selected,
  destructive,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={size.iconLarge} color={destructive ? 'danger' : 'accent'} />}
      <Column fill gap="xxs">
        <Text weight="semibold" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  const style = [styles.row, selected && styles.selected];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <Box style={style}>{content}</Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.accentSoft },
}));
