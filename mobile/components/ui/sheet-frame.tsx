import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Column, Row } from './stack';
import { Text } from './text';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself; the sheet then takes its full height. */
  scroll?: boolean;
  /** No side padding, for rows that run from edge to edge. */
  flush?: boolean;
  children?: ReactNode;
}

const RISE_MS = 160;

export function SheetFrame({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  flush,
  children,
  overlay,
}: SheetFrameProps & { overlay?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(space.xxl));
  useEffect(() => {
    const animation = Animated.timing(rise, {
      toValue: 0,
      duration: RISE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [rise]);

  const clearance = {
    paddingTop: insets.top + space.xxl,
    paddingBottom: wide ? insets.bottom + space.xxl : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = !flush && styles.content;
  return (
    <Layer transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, wide && styles.centred, clearance]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            style={[
              styles.panel,
              wide ? styles.dialog : { paddingBottom: insets.bottom + space.lg },
              !scroll && styles.tall,
              { transform: [{ translateY: rise }] },
            ]}
          >
            <Row align="flex-start" style={styles.header}>
              <Column fill gap="xxs" style={styles.titles}>
                <Text variant="title" heading={2} numberOfLines={4}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="small" color="textMuted" numberOfLines={3}>
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.tall, content]}>{children}</View>
            )}
            {footer && <View style={[styles.footer, wide && styles.footerWide]}>{footer}</View>}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.raised,
  },
  dialog: { maxWidth: size.dialog, borderRadius: radius.sheet, paddingBottom: space.lg },
  tall: { flex: 1 },
  header: { padding: space.sm, paddingTop: space.md, paddingLeft: space.lg },
  titles: { paddingTop: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
  footerWide: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
}));
