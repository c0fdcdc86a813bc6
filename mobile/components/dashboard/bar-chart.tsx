import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Box, Card, Column, Row, ShowMore, Text } from '@/components/ui';
import { size, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { phrase } from '@/lib/i18n/phrases';

export interface Bar {
  key: string;
  label: string;
  count: number;
  color: ColorName;
}

interface BarChartProps {
  title: string;
  /** Shown in place of the bars when they add up to nothing. */
  empty: string;
  bars: Bar[];
}

/** One in a thousand must still show as a bar. */
const LEAST_PERCENT = 2;
/** A ministry has hundreds, and they come longest first. */
const FIRST_BARS = 8;

function BarRow({ bar: { label, count, color }, most }: { bar: Bar; most: number }): ReactElement {
  const { colors } = useTheme();
  const shape = { height: size.dot, rx: size.dot / 2 };
  const percent = Math.max(LEAST_PERCENT, (100 * count) / most);
  return (
    <Column gap="xs" role="listitem" accessible aria-label={phrase('dashboard:bar', { label, count })}>
      <Row justify="space-between" align="flex-end">
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{count}</Text>
      </Row>
      <Box aria-hidden>
        <Svg width="100%" height={size.dot}>
          <Rect {...shape} width="100%" fill={colors.neutralSoft} />
          {count > 0 && <Rect {...shape} width={`${percent}%`} fill={colors[color]} />}
        </Svg>
      </Box>
    </Column>
  );
}

/** Each bar has its name and number as text, so the chart reads without being seen. */
export function BarChart({ title, empty, bars }: BarChartProps): ReactElement {
  const total = bars.reduce((sum, { count }) => sum + count, 0);
  const most = bars.reduce((largest, { count }) => Math.max(largest, count), 0);
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <Box>
        <Text variant="label" color="textMuted" heading={2}>
          {title}
        </Text>
        <Text variant="display">{total}</Text>
      </Box>
      {total === 0 ? (
        <Text variant="small" color="textMuted">
          {empty}
        </Text>
      ) : (
        <ShowMore items={bars} first={FIRST_BARS}>
          {(shown) => (
            <Column gap="md" role="list">
              {shown.map((bar) => (
                <BarRow key={bar.key} bar={bar} most={most} />
              ))}
            </Column>
          )}
        </ShowMore>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: size.listPaneMin },
  label: { flexShrink: 1 },
});
