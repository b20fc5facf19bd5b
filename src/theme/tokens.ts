const LIGHT_COLORS = {
  background: '#edf2f0',
  surface: '#ffffff',
  surfaceMuted: '#e6ece9',
  surfaceRaised: '#ffffff',
  border: '#e0e7e4',
  textPrimary: '#16211d',
  textSecondary: '#56625c',
  accent: '#0a6b57',
  onAccent: '#ffffff',
  accentContainer: '#dff1e9',
  warning: '#7a4a00',
  warningContainer: '#fdf0d6',
  construction: '#d99a2b',
  danger: '#c2281d',
  onDanger: '#ffffff',
  onLine: '#ffffff',
  inverseSurface: '#16211d',
  onInverseSurface: '#eef2f0',
  inverseAccent: '#62d6ac',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#111518',
  surface: '#1b2124',
  surfaceMuted: '#272f33',
  surfaceRaised: '#3a454a',
  border: '#2d3539',
  textPrimary: '#eef2f0',
  textSecondary: '#a6b1ab',
  accent: '#62d6ac',
  onAccent: '#05281d',
  accentContainer: '#15362b',
  warning: '#f3c777',
  warningContainer: '#3a2c10',
  construction: '#d99a2b',
  danger: '#ff8a80',
  onDanger: '#3b0906',
  onLine: '#ffffff',
  inverseSurface: '#eef2f0',
  onInverseSurface: '#16211d',
  inverseAccent: '#0a6b57',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The text and background colours of a tinted label or block. */
export const TONES = {
  accent: { text: 'accent', background: 'accentContainer' },
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  warning: { text: 'warning', background: 'warningContainer' },
} satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 22, sheet: 30, pill: 999 };

export const shadows = {
  card: '0 1px 4px rgba(22, 33, 29, 0.06)',
  floating: '0 6px 20px rgba(22, 33, 29, 0.14)',
};

export const durationsMs = { fast: 120, base: 200, slow: 280 };

export const MIN_TOUCH_SIZE = 48;
