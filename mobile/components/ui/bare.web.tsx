// react-native-web gives every View and Text a dozen hooks and a paint layer, which most of them never use.
import { createElement, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { cssOf, webStyle } from '@/lib/styles/css.web';
import { sharedStyles } from '@/lib/styles/shared-styles';
import type { BareButtonProps, BareTextProps, BoxProps } from './bare-props';

export function Box({ style, accessible: _accessible, ...props }: BoxProps): ReactElement {
  return createElement('div', { ...props, ...cssOf([styles.box$raw, style]) });
}

// The page's own style sheet shows this colour under `:active`, so a press draws no component again.
const pressable = sharedStyles((ground: string): TextStyle =>
  webStyle({ '--pressed': ground } as CSSProperties),
);

export function BareButton({
  style,
  pressedGround,
  onPress,
  accessible,
  ...props
}: BareButtonProps): ReactElement {
  // One that only widens the target of a control inside it may not be a button itself.
  const isControl = accessible !== false;
  return createElement(isControl ? 'button' : 'div', {
    ...(isControl && { type: 'button', tabIndex: 0 }),
    ...props,
    ...cssOf([styles.box$raw, styles.button$raw, pressable(pressedGround), style]),
    'data-pressable': '',
    onClick(event: MouseEvent) {
      event.stopPropagation();
      onPress();
    },
  });
}

const clampedTo = sharedStyles((lines: number): TextStyle =>
  webStyle({
    maxWidth: '100%',
    minWidth: 0,
    overflow: 'clip',
    textOverflow: 'ellipsis',
    ...(lines === 1
      ? { whiteSpace: 'nowrap', wordWrap: 'normal' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }),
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
  button$raw: webStyle({
    position: 'relative',
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  }),
  text$raw: webStyle({
    display: 'inline',
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  }),
  selectable: { userSelect: 'text' },
});
