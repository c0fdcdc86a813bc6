// react-native-web gives every View and Text a dozen hooks and a paint layer, which most of them never use.
import { createElement, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { cssOf, webStyle } from '@/lib/styles/css.web';
import { sharedStyles } from '@/lib/styles/shared-styles';
import type { BareTextProps, BoxProps } from './bare-props';

export function Box({ style, accessible: _accessible, ...props }: BoxProps): ReactElement {
  return createElement('div', { ...props, ...cssOf([styles.box$raw, style]) });
}

const clampedTo = sharedStyles((lines: number): TextStyle =>
  webStyle({
    maxWidth: '100%',
    textOverflow: 'ellipsis',
    ...(lines === 1
      ? { overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' }
      : { overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }),
  }),
);

export function BareText({
  style,
  numberOfLines,
  selectable,
  adjustsFontSizeToFit: _adjustsFontSizeToFit,
  allowFontScaling: _allowFontScaling,
  ellipsizeMode: _ellipsizeMode,
  ...props
}: BareTextProps): ReactElement {
  const lines = numberOfLines ? clampedTo(numberOfLines) : null;
  const css = cssOf([styles.text$raw, lines, style, selectable && styles.selectable]);
  return createElement('div', { dir: 'auto', ...props, ...css });
}

// A name that ends in `$raw` becomes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    borderWidth: 0,
    borderStyle: 'solid',
  },
  text$raw: webStyle({
    display: 'inline',
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  }),
  selectable: { userSelect: 'text' },
});
