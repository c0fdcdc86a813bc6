import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type Choice = string | number | boolean | undefined;

/**
 * Makes a style once for each set of choices, of which there must be few.
 * A browser gets it as classes; a style made while drawing is compiled again for every element.
 */
export function sharedStyles<Choices extends Choice[], Style extends TextStyle | ViewStyle>(
  describe: (...choices: Choices) => Style,
): (...choices: Choices) => Style {
  const made = new Map<string, Style>();
  return (...choices) => {
    const key = choices.join();
    if (!made.has(key)) made.set(key, StyleSheet.create({ style: describe(...choices) }).style);
    return made.get(key) as Style;
  };
}

export const groundOf = sharedStyles((backgroundColor: string): ViewStyle => ({ backgroundColor }));
