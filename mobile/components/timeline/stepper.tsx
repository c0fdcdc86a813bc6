import type { ReactElement } from 'react';
import { Box, Icon, Text } from '@/components/ui';
import { radius, size, space, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

export interface Stage {
  label: string;
  reached: boolean;
}

interface StepperProps {
  stages: Stage[];
  tone: Tone;
  /** What a screen reader says in place of the picture. */
  label: string;
}

/** Stations along a line, filled as far as the document has come. */
export function Stepper({ stages, tone, label }: StepperProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const trackTo = (stage: Stage | undefined): object => ({
    backgroundColor: stage && (stage.reached ? colors[tone] : colors.border),
  });
  return (
    <Box accessible role="img" aria-label={label} style={styles.stepper}>
      {stages.map((stage, index) => {
        const current = stage.reached && !stages[index + 1]?.reached;
        return (
          <Box key={stage.label} style={styles.stage}>
            <Box style={styles.line}>
              <Box style={[styles.track, trackTo(index > 0 ? stage : undefined)]} />
              <Box
                style={[
                  styles.station,
                  stage.reached && { backgroundColor: colors[tone], borderColor: colors[tone] },
                ]}
              >
                {stage.reached && <Icon name="check" size={size.iconSmall} color="surface" />}
              </Box>
              <Box style={[styles.track, trackTo(stages[index + 1])]} />
            </Box>
            <Text
              variant="tab"
              align="center"
              color={current ? tone : 'textMuted'}
              weight={current ? 'bold' : 'regular'}
            >
              {stage.label}
            </Text>
          </Box>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { flexDirection: 'row', marginHorizontal: -space.sm },
  stage: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, height: space.xs },
  station: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.stroke,
    borderColor: colors.controlBorder,
  },
}));
