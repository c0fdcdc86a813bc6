import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Makes one style sheet per theme, when it is first needed, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles() {
    return sheetOf(useContext(SchemeContext));
  };
}
