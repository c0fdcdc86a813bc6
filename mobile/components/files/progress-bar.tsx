import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.neutralSoft,
  },
  bar: { height: '100%', backgroundColor: colors.brand },
}));
