import type { ReactElement } from 'react';
import { radius, size } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Box } from './bare';
import { Text } from './text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return `${letters[0] ?? ''}${letters.length > 1 ? letters[letters.length - 1] : ''}`.toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Box aria-hidden style={[styles.disc, large && styles.large]}>
      <Text variant={large ? 'title' : 'label'} color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  large: { width: size.emblem, height: size.emblem },
}));
