import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hiddenPane, pane } from '@/lib/styles/pane';
import { Box } from './bare';

/** Fills its parent with one of its cards. The others keep their state and their place in a scroll. */
export const Deck = ({ children }: { children: ReactNode }): ReactElement => (
  <Box style={styles.deck}>{children}</Box>
);

export const DeckCard = ({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement => (
  <Box aria-hidden={!shown || undefined} style={[pane, styles.card, !shown && hiddenPane]}>
    {children}
  </Box>
);

const styles = StyleSheet.create({
  deck: { flex: 1, position: 'relative' },
  // A phone gives a plain box no view of its own, and would move all its children to hide it.
  card: { isolation: 'isolate' },
});
