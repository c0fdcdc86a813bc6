import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { radius, shadow, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Box } from './bare';
import type { BoxProps } from './bare-props';
import { BelowFold } from './below-fold';
import { Column, Row } from './stack';
import { Text } from './text';

export function Divider(): ReactElement {
  return <Box style={useStyles().divider} />;
}

export function Card({ style, ...props }: BoxProps): ReactElement {
  const styles = useStyles();
  return <Box {...props} style={[styles.card, styles.padded, style]} />;
}

const SCREENFUL = 10;

/** A card of rows, with a hairline between each two. */
export function RowGroup({ children, style, ...props }: BoxProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  return (
    <Box {...props} style={[styles.card, styles.clipped, style]}>
      {rows.slice(0, SCREENFUL)}
      {rows.length > SCREENFUL && <BelowFold>{rows.slice(SCREENFUL)}</BelowFold>}
    </Box>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  divider: { height: size.line, backgroundColor: colors.border },
  title: { flexShrink: 1 },
}));
