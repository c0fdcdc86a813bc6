import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';
import { useThemeChoice } from '@/stores/theme-store';

export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme();
  const scheme = (choice === 'system' ? system : choice) === 'dark' ? 'dark' : 'light';
  const { background } = palettes[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
