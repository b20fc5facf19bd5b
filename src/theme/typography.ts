export type Script = 'latin' | 'telugu' | 'devanagari' | 'arabic';
type Weight = 'regular' | 'semibold' | 'bold';

export interface VariantStyle {
  fontSize: number;
  weight: Weight;
  isMonospace?: boolean;
  /** The limit on the system's font scale. Large text grows less, as it does on Android 14. */
  maxFontScale?: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 40, weight: 'bold', maxFontScale: 1.3 },
  headline: { fontSize: 32, weight: 'bold', maxFontScale: 1.2 },
  title: { fontSize: 26, weight: 'bold', maxFontScale: 1.3 },
  metric: { fontSize: 22, weight: 'bold', maxFontScale: 1.6 },
  heading: { fontSize: 17, weight: 'bold', maxFontScale: 1.7 },
  bodyStrong: { fontSize: 16, weight: 'semibold', maxFontScale: 1.8 },
  body: { fontSize: 15, weight: 'regular', maxFontScale: 1.85 },
  label: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 13.5, weight: 'regular' },
  tag: { fontSize: 12, weight: 'semibold' },
  time: { fontSize: 13, weight: 'regular', isMonospace: true, maxFontScale: 1.6 },
  overline: { fontSize: 12, weight: 'regular', isMonospace: true },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MONOSPACE_FONT = 'JetBrainsMono-Regular';

/** One family per weight: with `fontWeight`, Android would fall back to the system font. */
export const FONT_FAMILIES: Record<Script, Record<Weight, string>> = {
  latin: {
    regular: 'BricolageGrotesque-Regular',
    semibold: 'BricolageGrotesque-SemiBold',
    bold: 'BricolageGrotesque-Bold',
  },
  telugu: {
    regular: 'NotoSansTelugu-Regular',
    semibold: 'NotoSansTelugu-Bold',
    bold: 'NotoSansTelugu-Bold',
  },
  devanagari: {
    regular: 'NotoSansDevanagari-Regular',
    semibold: 'NotoSansDevanagari-Bold',
    bold: 'NotoSansDevanagari-Bold',
  },
  arabic: {
    regular: 'NotoNaskhArabic-Regular',
    semibold: 'NotoNaskhArabic-Bold',
    bold: 'NotoNaskhArabic-Bold',
  },
};

const LINE_HEIGHT_RATIOS: Record<Script, number> = {
  latin: 1.3,
  telugu: 1.55,
  devanagari: 1.55,
  arabic: 1.6,
};

const LARGE_FONT_SIZE = 22;
const LARGE_LATIN_LINE_HEIGHT_RATIO = 1.2;

export function getLineHeight(script: Script, fontSize: number): number {
  const isLargeLatin = script === 'latin' && fontSize >= LARGE_FONT_SIZE;
  return Math.ceil(
    fontSize * (isLargeLatin ? LARGE_LATIN_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIOS[script]),
  );
}

export function getFontSize(
  variant: TextVariant,
  fontScale: number,
  script: Script = 'latin',
): number {
  const { fontSize, maxFontScale = 2 }: VariantStyle = TEXT_VARIANTS[variant];
  // Naskh letters are small for their font size.
  const scriptOffset = script === 'arabic' ? 1 : 0;
  return (fontSize + scriptOffset) * Math.min(fontScale, maxFontScale);
}
