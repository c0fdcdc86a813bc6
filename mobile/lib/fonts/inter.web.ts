import cyrillicExtended from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { Weight } from '@/constants/theme';
import { ignore } from '@/lib/sync/timing';
import { ICON_FAMILY, iconFont } from './icons';

// A browser fetches a subset only when the page shows one of its letters. It tries the last one first.
const subsets: [url: string, unicodeRange: string][] = [
  [cyrillicExtended, 'U+460-52F'],
  [cyrillic, 'U+400-45F, U+490-491, U+4B0-4B1, U+2116'],
  [latinExtended, 'U+100-2FF, U+1E00-1E9F, U+20A0-20C0'],
  [vietnamese, 'U+102-103, U+110-111, U+128-129, U+168-169, U+1A0-1B0, U+300-323, U+1EA0-1EF9, U+20AB'],
  [latin, 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212'],
];

// A font that arrives after the first screen has the whole page laid out again, so the usual ones come ahead.
const fetchedAhead = [latin, vietnamese, cyrillic, iconFont];

function addFont(family: string, url: string, descriptors: FontFaceDescriptors): void {
  const font = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(font);
  if (fetchedAhead.includes(url)) font.load().catch(ignore);
}

for (const [url, unicodeRange] of subsets)
  addFont('Inter', url, { unicodeRange, weight: '100 900', display: 'swap' });

// No other font has these letters, so an icon stays blank until its own arrives.
addFont(ICON_FAMILY, iconFont, { display: 'block' });

const fontFamily = 'Inter, system-ui, sans-serif';

export const fonts: Record<Weight, Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};

/** The browser swaps the font in when it arrives, so nothing waits for it. */
export const useFontsSettled = (): boolean => true;
