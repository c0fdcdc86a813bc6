import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { themedStyles } from '@/hooks/use-theme';
import { pane } from '@/lib/styles/pane';
import { Box } from './bare';
import { SafeEdges } from './safe-edges';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the content is a list that scrolls itself; it then gets no padding. */
  scroll?: boolean;
  width?: 'narrow' | 'content' | 'page';
  /** Buttons that stay in view below the content, above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  title,
  scroll = true,
  width = 'content',
  footer,
  onRefresh,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const edges = use(SafeEdges);
  const refreshControl = usePullToRefresh(onRefresh);
  const column = [styles.column, { maxWidth: size[width] }];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={edges} style={pane}>
        {title !== undefined && (
          <Box style={column}>
            <ScreenHeader title={title} {...header} />
          </Box>
        )}
        {scroll ? (
          // Focusable, so that a keyboard can scroll a page that has no control in it.
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Box style={[column, styles.fill]}>{children}</Box>
        )}
        {footer && (
          <Box style={styles.footer}>
            <Box style={[column, styles.buttons, wide && styles.buttonsWide]}>{footer}</Box>
          </Box>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: { borderTopWidth: size.line, borderColor: colors.border },
  buttons: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  buttonsWide: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
}));
