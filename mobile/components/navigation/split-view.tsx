import { router, usePathname, useSegments, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Bordered, type ScreenProps } from '@/components/ui';
import { size } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { showInPlace } from '@/hooks/use-open-in-place';
import { themedStyles } from '@/hooks/use-theme';
import { isTabRoot } from './destinations';
import { ScreenStack } from './navigators';

const LIST_SHARE = 0.34;
const DETAIL = /^\/(?<kind>documents|tasks)\/(?!new$)(?<id>[^/?]+)$/;

/** A stack of screens, with their list always beside them on a tablet. Turning the tablet keeps the stack. */
export function SplitView({ list }: { list: ReactNode }): ReactElement {
  const styles = useStyles();
  const { wide, width } = useLayout();
  return (
    <View style={styles.panes}>
      {wide && (
        <View style={[styles.list, { width: width * LIST_SHARE }]}>
          <Bordered at="right">{list}</Bordered>
        </View>
      )}
      <View style={styles.detail}>
        <ScreenStack still={wide} />
      </View>
    </View>
  );
}

/** Opens a row of the list: in place of the open one on a tablet, on top of the list on a phone. */
export function useOpenDetail(): (href: Href) => void {
  const { wide } = useLayout();
  const replaces = !isTabRoot(useSegments()) && wide;
  const path = usePathname();
  return (href) => {
    const [open, next] = [path, href].map((address) => DETAIL.exec(String(address))?.groups);
    if (!replaces) router.push(href);
    else if (next?.id && open?.kind === next.kind) showInPlace(next.id);
    else router.replace(href);
  };
}

/** A detail needs the way back to its list only where that list is out of view. */
export function usePaneHeader(list: Href): Pick<ScreenProps, 'back' | 'compact'> {
  return useLayout().wide ? { compact: true } : { back: list };
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    minWidth: size.listPaneMin,
    maxWidth: size.listPaneMax,
    borderRightWidth: size.line,
    borderColor: colors.border,
  },
  detail: { flex: 1 },
}));
