import { StyleSheet } from 'react-native';

/** Fills its parent, whatever is in it. */
export const { pane } = StyleSheet.create({ pane: { flex: 1 } });
