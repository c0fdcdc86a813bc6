import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { webStyle } from '@/lib/styles/css.web';
import { pane } from '@/lib/styles/pane';
import { Box } from './bare';

/** Fills its parent with one of its cards. The others keep their state and their place in a scroll. */
export const Deck = ({ children }: { children: ReactNode }): ReactElement => (
  <Box style={styles.deck}>{children}</Box>
);

export const DeckCard = ({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement => (
  <Box aria-hidden={!shown || undefined} style={[pane, !shown && styles.hidden]}>
    {children}
  </Box>
);

const styles = StyleSheet.create({
  deck: { flex: 1, position: 'relative' },
  // Under `display: none` a list would measure zero, and lose its place.
  hidden: webStyle({ visibility: 'hidden', contentVisibility: 'hidden' }),
});
