import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useOpenRow } from './open-row';

interface InboxRowProps {
  href: Href;
  selected: boolean;
  unread?: boolean;
  /** The bold first line, such as a number. */
  heading?: string;
  /** At the end of the first line, such as a time. */
  aside?: string;
  title: string;
  lines: string[];
  /** Badges. */
  children: ReactNode;
}

export function InboxRow({
  href,
  selected,
  unread,
  heading,
  aside,
  title,
  lines,
  children,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const open = useOpenRow();
  return (
    <Touchable
      aria-current={selected}
      onPress={() => open(href)}
      style={[styles.row, selected && styles.selected]}
    >
      {unread && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
      {!!heading && (
        <View style={styles.first}>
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
        </View>
      )}
      <Text weight={unread || !heading ? 'semibold' : 'regular'} numberOfLines={2}>
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="small" color="textMuted" numberOfLines={1}>
          {line}
        </Text>
      ))}
      <View style={styles.badges}>{children}</View>
    </Touchable>
  );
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
