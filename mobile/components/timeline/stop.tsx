import type { ReactElement, ReactNode } from 'react';
import { Box, Column, Icon, Row, Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { Look } from './looks';

/** Where a row stands on the line. */
export interface Place {
  day: string | null;
  first: boolean;
  last: boolean;
  latest: boolean;
}

interface StopProps extends Look {
  place: Place;
  heading: string;
  time: string;
  byline?: string;
  /** All that the stop shows, as a screen reader should say it. */
  sentence: string;
  /** Sets the stop apart in a frame with this word on it. */
  frame?: string;
  struck?: boolean;
  buttons?: ReactNode;
  children?: ReactNode;
}

/** One stop on the Timeline's line. */
export function Stop({
  place,
  icon,
  tone,
  heading,
  time,
  byline,
  sentence,
  frame,
  struck,
  buttons,
  children,
}: StopProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Box style={styles.stop}>
      {!!place.day && (
        <Box style={styles.row}>
          <Box style={styles.rail}>{!place.first && <Box style={styles.line} />}</Box>
          <Text variant="caption" weight="bold" color="textMuted" heading={3} style={styles.day}>
            {place.day}
          </Text>
        </Box>
      )}
      <Box style={styles.row}>
        <Box style={styles.rail}>
          <Box
            style={[
              styles.node,
              !!frame && styles.square,
              { backgroundColor: colors[place.latest ? tone : (`${tone}Soft` as const)] },
            ]}
          >
            <Icon name={icon} size={size.icon} color={place.latest ? 'surface' : tone} />
          </Box>
          {!place.last && <Box style={styles.line} />}
        </Box>
        <Box style={[styles.body, !!frame && styles.frame, struck && styles.faded]}>
          <Column accessible role="article" aria-label={sentence} gap="sm">
            {!!frame && (
              <Row gap="xs">
                <Icon name="account-balance" size={size.iconSmall} color="info" />
                <Text variant="caption" weight="bold" color="info" style={styles.heading}>
                  {frame}
                </Text>
                <Text variant="small" color="textMuted">
                  {time}
                </Text>
              </Row>
            )}
            <Row align="flex-start">
              <Column fill>
                <Text weight="semibold" color={struck ? 'textMuted' : 'text'} style={struck && styles.struck}>
                  {heading}
                </Text>
                {!!byline && (
                  <Text variant="small" color="textMuted">
                    {byline}
                  </Text>
                )}
              </Column>
              {!frame && (
                <Text variant="small" color="textMuted">
                  {time}
                </Text>
              )}
            </Row>
            {children}
          </Column>
          {buttons}
        </Box>
      </Box>
    </Box>
  );
}

export function Note({ text }: { text: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Text variant="small" color="textSecondary" selectable style={styles.note}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { paddingHorizontal: space.lg },
  row: { flexDirection: 'row', gap: space.md },
  rail: { width: size.iconHero, alignItems: 'center' },
  line: { flex: 1, width: size.stroke, backgroundColor: colors.border },
  day: { flex: 1, paddingBottom: space.sm, textTransform: 'uppercase' },
  node: {
    width: size.iconHero,
    height: size.iconHero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  square: { borderRadius: radius.control },
  body: { flex: 1, gap: space.sm, paddingTop: space.xs, marginBottom: space.xl },
  frame: {
    padding: space.md,
    paddingTop: space.sm,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.info,
    backgroundColor: colors.surface,
  },
  heading: { flex: 1, textTransform: 'uppercase' },
  faded: { borderColor: colors.border },
  struck: { textDecorationLine: 'line-through' },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
