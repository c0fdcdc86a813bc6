import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron: the fallback of `goBack`, or a handler. Without it the title is large. */
  back?: Href | (() => void);
  /** A smaller title with no chevron, for a pane beside its list. */
  compact?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, back, compact, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      {back && (
        <IconButton
          icon="arrow-back-ios-new"
          color="accent"
          label={t('back')}
          style={styles.back}
          onPress={() => (typeof back === 'function' ? back() : goBack(back))}
        />
      )}
      <Column fill>
        <Text variant={back || compact ? 'title' : 'display'} heading={1} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.emblem,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  back: { marginLeft: -space.md },
});
