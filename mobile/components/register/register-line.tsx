import type { RegisterLine } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { stateBadge } from '@/components/documents/badges';
import { Badge, Box, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { formatDate } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';

type LineProps = { line: RegisterLine };

const open = ({ documentId }: RegisterLine): void =>
  router.push(`/documents/${documentId}`, { withAnchor: true });

/** Each column's share of the width. A narrow table puts the date and the place under their neighbours. */
const shares = { number: 5.5, date: 3.2, title: 7, party: 6, state: 4.2, location: 5 } as const;
type ColumnName = keyof typeof shares;
const columnsOf = (full: boolean): ColumnName[] =>
  full ? ['number', 'date', 'title', 'party', 'state', 'location'] : ['number', 'title', 'party', 'state'];

function Quiet({ text }: { text: string | null | false }): ReactElement | null {
  return text ? (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  ) : null;
}

function Numbers({ line }: LineProps): ReactElement {
  return (
    <>
      <Text variant="small" weight="bold">
        {line.incomingNo ?? line.refNo}
      </Text>
      <Quiet text={line.incomingNo && line.refNo} />
    </>
  );
}

function Party({ line: { direction, party } }: LineProps): ReactElement {
  const incoming = direction === 'incoming';
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={incoming ? 'south-west' : 'north-east'} color={incoming ? 'info' : 'accent'} />
      <Column fill>
        <Text variant="small" color="textSecondary">
          {party
            ? phrase(`timeline:register.${direction}`, { name: party })
            : phrase(`documents:direction.${direction}`)}
        </Text>
      </Column>
    </Row>
  );
}

export function TableHead({ full }: { full: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Box role="row" style={[styles.row, styles.head]}>
      {columnsOf(full).map((name) => (
        <Text
          key={name}
          role="columnheader"
          variant="caption"
          weight="bold"
          color="textSecondary"
          style={{ flex: shares[name] }}
        >
          {phrase(`timeline:register.column.${name}`)}
        </Text>
      ))}
      <Box style={styles.end} />
    </Box>
  );
}

export function TableLine({ line, full }: LineProps & { full: boolean }): ReactElement {
  const styles = useStyles();
  const date = formatDate(line.date);
  const cells: Record<ColumnName, ReactElement> = {
    number: (
      <>
        <Numbers line={line} />
        <Quiet text={!full && date} />
      </>
    ),
    date: <Text variant="small">{date}</Text>,
    title: (
      <>
        <Text variant="small">{line.title}</Text>
        <Quiet text={line.senderRef && phrase('timeline:register.senderRef', { ref: line.senderRef })} />
      </>
    ),
    party: <Party line={line} />,
    state: (
      <>
        <Badge {...stateBadge(line.state)} />
        <Quiet text={!full && line.location} />
      </>
    ),
    location: <Text variant="small">{line.location}</Text>,
  };
  const content = (
    <>
      {columnsOf(full).map((name) => (
        <Column key={name} role="cell" gap="xxs" style={{ flex: shares[name] }}>
          {cells[name]}
        </Column>
      ))}
      <Box role="cell" style={styles.end}>
        {line.readable ? (
          <IconButton
            icon="chevron-right"
            label={phrase('timeline:register.open', { refNo: line.refNo })}
            onPress={() => open(line)}
          />
        ) : (
          <Locked />
        )}
      </Box>
    </>
  );
  // The whole row takes a tap; the keyboard and screen readers use the button at its end.
  return line.readable ? (
    <Touchable role="row" accessible={false} tabIndex={-1} onPress={() => open(line)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Box role="row" style={styles.row}>
      {content}
    </Box>
  );
}

function Locked(): ReactElement {
  return (
    <Box accessible role="img" aria-label={phrase('timeline:register.locked')}>
      <Icon name="lock-outline" />
    </Box>
  );
}

export function PhoneLine({ line }: LineProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Column fill gap="xs">
        <Row align="flex-start">
          <Column fill>
            <Numbers line={line} />
          </Column>
          <Quiet text={formatDate(line.date)} />
        </Row>
        <Text numberOfLines={2}>{line.title}</Text>
        <Party line={line} />
        <Row>
          <Badge {...stateBadge(line.state)} />
          <Column fill>
            <Quiet text={phrase('documents:people.with', { names: line.location })} />
          </Column>
        </Row>
      </Column>
      {line.readable ? <Icon name="chevron-right" /> : <Locked />}
    </>
  );
  return line.readable ? (
    <Touchable onPress={() => open(line)} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <Box style={styles.card}>{content}</Box>
  );
}

const useStyles = themedStyles((colors) => {
  const line = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    borderBottomWidth: size.line,
    borderColor: colors.border,
  } as const;
  return {
    row: { ...line, minHeight: size.row, paddingVertical: space.sm, paddingRight: space.xs },
    head: { minHeight: size.avatar, backgroundColor: colors.surfaceMuted },
    end: { width: size.target, alignItems: 'center' },
    card: { ...line, paddingVertical: space.md, paddingRight: space.md },
  };
});
