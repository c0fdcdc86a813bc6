const light = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F2F7',
  text: '#11181C',
  textSecondary: '#3C3C43',
  textMuted: '#5F6368',
  border: '#E0E0E6',
  controlBorder: '#8A8A92',
  pressed: 'rgba(17, 24, 28, 0.06)',
  scrim: 'rgba(4, 4, 4, 0.5)',
  /** A fill under `onPrimary`. Orange text and icons take `accent`. */
  primary: '#C2410C',
  primaryPressed: '#9A3412',
  onPrimary: '#FFFFFF',
  /** The brand's orange, for graphics that carry no text. */
  brand: '#E25B21',
  accent: '#C2410C',
  accentSoft: '#FFF3EC',
  neutral: '#3C3C43',
  neutralSoft: '#EBEBF0',
  success: '#166534',
  successSoft: '#E0F7E8',
  warning: '#854D0E',
  warningSoft: '#FDF3D0',
  danger: '#B91C1C',
  dangerSoft: '#FDE8E8',
  dangerFill: '#B91C1C',
  dangerPressed: '#8F1616',
  info: '#075985',
  infoSoft: '#E0F2FE',
  /** Pages and QR codes stay black on white in both themes. */
  paper: '#FFFFFF',
  ink: '#000000',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#040404',
  surface: '#1A1A1A',
  surfaceMuted: '#242426',
  text: '#ECEDEE',
  textSecondary: '#C4C4C9',
  textMuted: '#A0A0A5',
  border: '#2E2E31',
  controlBorder: '#76767D',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  accent: '#F2773F',
  accentSoft: '#33190D',
  neutral: '#C4C4C9',
  neutralSoft: '#2E2E31',
  success: '#4ADE80',
  successSoft: '#10301C',
  warning: '#FACC15',
  warningSoft: '#352C0A',
  danger: '#F88A8A',
  dangerSoft: '#3B1717',
  info: '#5CC8FA',
  infoSoft: '#0D2B3B',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Each tone is a text colour, with a `…Soft` ground that it reads on. */
export const tones = ['neutral', 'accent', 'success', 'warning', 'danger', 'info'] as const;
export type Tone = (typeof tones)[number];

export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 48,
} as const;

export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  line: 1,
  stroke: 2,
  dot: 10,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 32,
  avatar: 40,
  target: 44,
  control: 48,
  row: 56,
  emblem: 64,
  rail: 96,
  textArea: 104,
  qrCode: 176,
  fact: 152,
  listPaneMin: 320,
  listPaneMax: 420,
  narrow: 440,
  dialog: 520,
  content: 760,
  wideFrom: 768,
  page: 1120,
} as const;

export const opacity = { disabled: 0.45 } as const;

export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  raised: '0 8px 24px rgba(0, 0, 0, 0.22)',
} as const;

export type Weight = 'regular' | 'semibold' | 'bold';

export const typography = {
  display: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  headline: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  // Safari zooms the page when a field's text is smaller than this.
  input: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tab: { fontSize: 11, lineHeight: 16, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;

export type TextVariant = keyof typeof typography;
