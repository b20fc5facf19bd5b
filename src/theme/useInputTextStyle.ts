import type { TextStyle } from 'react-native';
import { getScript } from '../i18n/scripts';
import { useTheme } from './ThemeProvider';
import { FONT_FAMILIES, getFontSize } from './typography';

/** Returns the style of a text input that shows `text`. Pair it with `allowFontScaling={false}`. */
export function useInputTextStyle(text: string): TextStyle {
  const { colors, fontScale, isRightToLeft } = useTheme();
  return {
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES[getScript(text)].regular,
    fontSize: getFontSize('bodyStrong', fontScale),
    // Unlike Text, TextInput does not flip its alignment in a right-to-left layout.
    textAlign: isRightToLeft ? 'right' : 'left',
  };
}
