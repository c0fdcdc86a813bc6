import { countReceipts, forwardProgress, type Leg, type Progress } from '@docflow/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Box, Column, Row, Text } from '@/components/ui';
import { radius, size, space, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { phrase } from '@/lib/i18n/phrases';
import { receiptsText } from '@/lib/timeline/wording';
import { progressLooks } from './looks';

export function ProgressBadge({ progress }: { progress: Progress }): ReactElement {
  return <Badge label={phrase(`timeline:progress.${progress}`)} {...progressLooks[progress]} />;
}

const fillOf = (progress: Progress): ColorName =>
  progress === 'delivered' ? 'controlBorder' : progressLooks[progress].tone;

function Bar({ parts }: { parts: { key: string; share: number; color: ColorName }[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Box aria-hidden style={styles.bar}>
      {parts.map(({ key, share, color }) => (
        <Box key={key} style={[styles.part, { flex: share, backgroundColor: colors[color] }]} />
      ))}
    </Box>
  );
}

/** How far one partner has come. A receipt that turned back has no bar. */
export function ReceiptMeter({ progress }: { progress: Progress }): ReactElement | null {
  const reached = forwardProgress.findIndex((point) => point === progress);
  if (reached < 0) return null;
  return (
    <Bar
      parts={forwardProgress.map((key, index) => ({
        key,
        share: 1,
        color: index <= reached ? fillOf(progress) : 'border',
      }))}
    />
  );
}

/** Many recipients at a glance. */
export function ReceiptsSummary({ legs }: { legs: Leg[] }): ReactElement {
  const parts = countReceipts(legs).map(({ progress, count }) => ({
    key: progress,
    share: count,
    color: fillOf(progress),
  }));
  return (
    <Column gap="sm">
      <Row>
        <Bar parts={parts} />
      </Row>
      <Text variant="label">{receiptsText(legs)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: space.xxs, minWidth: size.emblem },
  part: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill },
});
