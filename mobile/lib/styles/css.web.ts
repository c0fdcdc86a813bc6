import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

interface Css {
  className: string;
  style: CSSProperties | undefined;
}

/** One step for each style of a list, so that equal lists end at the same place. */
interface Path {
  css?: Css;
  next?: WeakMap<object, Path>;
}

const known: Path = {};

// On the web, StyleSheet is also the function that resolves styles, anew for every element.
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

function follow(path: Path, styles: unknown): Path {
  if (!styles) return path;
  if (Array.isArray(styles)) return styles.reduce(follow, path);
  path.next ??= new WeakMap();
  if (!path.next.has(styles)) path.next.set(styles, {});
  return path.next.get(styles) as Path;
}

/** The attributes that give a DOM element these styles. */
export function cssOf(styles: StyleProp<TextStyle | ViewStyle>): Css {
  const path = follow(known, styles);
  if (!path.css) {
    const [className, style] = resolve([styles]);
    path.css = { className, style: style ?? undefined };
  }
  return path.css;
}

/** A style with properties that only a browser has. */
export const webStyle = (style: CSSProperties): TextStyle & ViewStyle => style as TextStyle & ViewStyle;
