import { StyleSheet } from 'react-native';
import { webStyle } from './css.web';

/** The browser lays out a change inside a pane without the page around it, and keeps a hidden one's layout. */
export const { pane, hiddenPane } = StyleSheet.create({
  pane: webStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, contain: 'strict' }),
  hiddenPane: webStyle({ visibility: 'hidden', contentVisibility: 'hidden' }),
});
