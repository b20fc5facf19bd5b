import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { getScript, splitScriptRuns } from '../../i18n';
import {
  FONT_FAMILIES,
  getFontSize,
  getLineHeight,
  MONOSPACE_FONT,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type TextVariant,
  type VariantStyle,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** False for text inside a shape of fixed size, such as a map label. */
  isScalable?: boolean;
}

/** The app's only text component. It picks the font for each script in its children. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  isScalable = true,
  style,
  children,
  ...nativeProps
}: TextProps) {
  const { colors, fontScale, isLargeText } = useTheme();
  const { i18n } = useTranslation();
  const { weight, isMonospace }: VariantStyle = TEXT_VARIANTS[variant];
  const plainText = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const script = getScript(plainText);
  const fontSize = getFontSize(variant, isScalable ? fontScale : 1, script);
  // The monospace font is Latin only and has no rupee sign. As large text it is too wide for words.
  const usesMonospace =
    isMonospace &&
    script === 'latin' &&
    !plainText.includes('₹') &&
    (variant === 'time' || (i18n.language === 'en' && !isLargeText));

  const variantStyle: TextStyle = {
    color: colors[color],
    fontFamily: usesMonospace ? MONOSPACE_FONT : FONT_FAMILIES[script][weight],
    fontSize,
    lineHeight: getLineHeight(script, fontSize),
    letterSpacing: script === 'latin' && weight === 'bold' ? fontSize * -0.02 : 0,
    // React Native turns `left` into `right` in a right-to-left layout.
    textAlign: isCentered ? 'center' : 'left',
    includeFontPadding: false,
  };

  function renderScriptRuns(child: ReactNode) {
    if (typeof child !== 'string' || script === 'latin') {
      return child;
    }
    return splitScriptRuns(child).map((run, index) =>
      run.script === script ? (
        run.text
      ) : (
        <NativeText key={index} style={{ fontFamily: FONT_FAMILIES[run.script][weight] }}>
          {run.text}
        </NativeText>
      ),
    );
  }

  // `fontSize` already includes the system's font scale, so the platform must not apply it again.
  return (
    <NativeText {...nativeProps} allowFontScaling={false} style={[variantStyle, style]}>
      {Children.map(children, renderScriptRuns)}
    </NativeText>
  );
}

/** Colours part of a `Text`. Only Latin text may be split inside a word. */
export function TextSpan({ color, children }: { color: ColorName; children: string }) {
  const { colors } = useTheme();
  return <NativeText style={{ color: colors[color] }}>{children}</NativeText>;
}
