import { memo, type ReactElement } from 'react';
import { PendingMark } from '@/components/sync/pending-mark';
import { Badges, Box, Icon, Row, Text, Touchable } from '@/components/ui';
import { radius, size, space, typography } from '@/constants/theme';
import { isTask, type InboxItem } from '@/hooks/use-inbox-list';
import { useIsShown } from '@/hooks/use-open-in-place';
import { themedStyles } from '@/hooks/use-theme';
import { phrase } from '@/lib/i18n/phrases';
import { useOpenRow } from './open-row';
import { documentContent, taskContent } from './row-content';
import type { Reader } from './use-reader';

interface InboxRowProps {
  row: InboxItem;
  reader: Reader;
  inAddress?: boolean;
  sent?: boolean;
}

export const InboxRow = memo(function InboxRow({
  row,
  reader,
  inAddress = false,
  sent = false,
}: InboxRowProps): ReactElement {
  const { href, unread, heading, aside, lines, badges, files } = isTask(row)
    ? taskContent(row, reader)
    : documentContent(row, reader, sent);
  const selected = useIsShown(row.id, inAddress);
  const styles = useStyles();
  const open = useOpenRow();
  return (
    <Touchable
      aria-current={selected}
      onPress={() => open(href)}
      style={[styles.row, selected && styles.selected]}
    >
      {unread && <Box role="img" aria-label={phrase('documents:inbox.unread')} style={styles.dot} />}
      {!!heading && (
        <Box style={styles.first}>
          <Text
            variant="small"
            weight="bold"
            color={unread ? 'accent' : 'textSecondary'}
            style={styles.heading}
          >
            {heading}
          </Text>
          <Text variant="caption" color="textMuted">
            {aside}
          </Text>
        </Box>
      )}
      <Text weight={unread || !heading ? 'semibold' : 'regular'} numberOfLines={2}>
        {row.title}
      </Text>
      {lines.map((line, at) => (
        <Text key={at} variant="small" color="textMuted" numberOfLines={1}>
          {line}
        </Text>
      ))}
      <Box style={styles.badges}>
        <Badges of={badges} />
        <PendingMark subjectId={row.id} />
        {!!files && (
          <Row gap="xxs" role="img" aria-label={phrase('documents:inbox.files', { count: files })}>
            <Icon name="attach-file" size={size.iconSmall} />
            <Text variant="caption" color="textMuted">
              {files}
            </Text>
          </Row>
        )}
      </Box>
    </Touchable>
  );
});

/** With a title of one line, one quiet line and one line of badges. */
export function leastRowHeight(headed: boolean): number {
  const { body, small, caption } = typography;
  const quietLines = (headed ? 2 : 1) * (small.lineHeight + space.xxs);
  return 2 * space.md + body.lineHeight + quietLines + caption.lineHeight + 3 * space.xs;
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: space.xxs,
    paddingVertical: space.md,
    paddingLeft: space.xxl + space.xs,
    paddingRight: space.lg,
    borderBottomWidth: size.line,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentSoft, boxShadow: `inset ${space.xs}px 0 0 ${colors.brand}` },
  dot: {
    position: 'absolute',
    top: space.lg + size.line,
    left: size.dot,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  first: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xs,
  },
}));
