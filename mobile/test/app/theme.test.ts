import { palettes, tones, type ColorName } from '@/constants/theme';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, share, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + share * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(a: string, b: string) {
  const lights = [luminance(a), luminance(b)];
  return (Math.max(...lights) + 0.05) / (Math.min(...lights) + 0.05);
}

const texts: ColorName[] = ['text', 'textSecondary', 'textMuted', ...tones];
const grounds: ColorName[] = ['background', 'surface', 'surfaceMuted', 'accentSoft'];
const fills: ColorName[] = ['primary', 'primaryPressed', 'dangerFill', 'dangerPressed'];
const pairs: [ColorName, ColorName][] = [
  ...texts.flatMap((text) => grounds.map((ground): [ColorName, ColorName] => [text, ground])),
  ...tones.map((tone): [ColorName, ColorName] => [tone, `${tone}Soft`]),
  ...fills.map((fill): [ColorName, ColorName] => ['onPrimary', fill]),
];

test.each(['light', 'dark'] as const)(
  'every text colour reads at 4.5 on its grounds in the %s theme',
  (scheme) => {
    const colors = palettes[scheme];
    expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
  },
);
