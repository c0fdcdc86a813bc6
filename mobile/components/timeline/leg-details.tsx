import type { Leg } from '@docflow/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { size, space, type ColorName } from '@/constants/theme';
import { legFacts, type Clock } from '@/lib/timeline/wording';
import { factIcons } from './looks';
import { ProgressBadge, ReceiptMeter } from './receipts';

export function Fact({
  icon,
  text,
  color = 'textMuted',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={size.iconSmall} color={color} />
      <Text variant="caption" color={color} style={styles.shrinks}>
        {text}
      </Text>
    </Row>
  );
}

interface LegDetailsProps {
  leg: Leg;
  clock: Clock;
  /** Among several recipients, each needs its name. */
  named?: boolean;
}

/** What became of one delivery: its receipt, its opening and how long it stayed. */
export function LegDetails({ leg, clock, named }: LegDetailsProps): ReactElement | null {
  const { step, progress } = leg;
  const metered = !named && step.handOff === 'sent' && progress;
  // For a lone colleague, the time of the opening says all that the badge would.
  const badge = !named && !metered && (progress === 'delivered' || progress === 'recalled') && progress;
  const facts = legFacts(leg, clock);
  if (!named && !progress && facts.length === 0) return null;
  return (
    <Column gap={named ? 'xxs' : 'sm'}>
      {named && (
        <Row justify="space-between">
          <Text variant="label" style={styles.shrinks}>
            {step.toName}
          </Text>
          <Box>{progress && <ProgressBadge progress={progress} />}</Box>
        </Row>
      )}
      {metered && (
        <Row gap="md">
          <ProgressBadge progress={metered} />
          <ReceiptMeter progress={metered} />
        </Row>
      )}
      <Row wrap gap="md" style={{ rowGap: space.xs }}>
        {badge && (
          <Box>
            <ProgressBadge progress={badge} />
          </Box>
        )}
        {facts.map(({ kind, text }) => (
          <Fact
            key={kind}
            icon={factIcons[kind]}
            text={text}
            color={kind === 'openedAfterRecall' ? 'danger' : undefined}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
