import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

/** `wide` windows have the side rail, dialogs in place of sheets, and a list beside its detail. */
export function useLayout(): { wide: boolean; width: number } {
  const { width } = useWindowDimensions();
  return { wide: width >= size.wideFrom, width };
}
