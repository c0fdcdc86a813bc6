import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const themeChoices = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof themeChoices)[number];

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseTheme(choice: ThemeChoice): void {
  useThemeChoice.setState({ choice });
}
