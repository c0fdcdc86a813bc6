import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useSyncSummary } from './use-sync-summary';

export function SummaryBanner({ onPress }: { onPress?(): void }): ReactElement {
  const styles = useStyles();
  const { title, message, tone, icon, progress } = useSyncSummary();
  return (
    <Banner title={title} message={message} tone={tone} icon={icon} onPress={onPress}>
      {progress !== undefined && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.done, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </Banner>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.surface, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.info },
}));
