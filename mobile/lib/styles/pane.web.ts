import { StyleSheet } from 'react-native';
import { webStyle } from './css.web';

/** Lets the browser lay out a change inside it without the page around it. */
export const { pane } = StyleSheet.create({
  pane: webStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, contain: 'strict' }),
});
