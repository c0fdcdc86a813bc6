import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from '@/constants/theme';
import { ICON_FAMILY, iconFont } from './icons';

export const fonts: Record<Weight, Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
};

/** A font that fails to load leaves the system's in its place. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    [ICON_FAMILY]: iconFont,
  });
  return loaded || error !== null;
}
