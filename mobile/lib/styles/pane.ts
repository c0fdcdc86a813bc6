import { StyleSheet, type ViewStyle } from 'react-native';

/** A pane fills its parent, whatever is in it. */
export const { pane, hiddenPane } = StyleSheet.create<Record<'pane' | 'hiddenPane', ViewStyle>>({
  pane: { flex: 1 },
  // Under `display: none` a list would measure zero, and lose its place.
  hiddenPane: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
