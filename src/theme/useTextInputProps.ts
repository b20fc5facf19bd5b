import type { TextInputProps } from 'react-native';
import { getScript } from '../i18n/scripts';
import { useTheme } from './ThemeProvider';
import { FONT_FAMILIES, getFontSize } from './typography';

/** Returns the props that give a text input showing `text` the font and colours of the theme. */
export function useTextInputProps(text: string) {
  const { colors, colorScheme, fontScale, isRightToLeft } = useTheme();
  return {
    // `fontSize` already includes the system's font scale.
    allowFontScaling: false,
    keyboardAppearance: colorScheme,
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.accent,
    style: {
      color: colors.textPrimary,
      fontFamily: FONT_FAMILIES[getScript(text)].regular,
      fontSize: getFontSize('bodyStrong', fontScale),
      // Unlike Text, TextInput does not flip its alignment in a right-to-left layout.
      textAlign: isRightToLeft ? 'right' : 'left',
    },
  } satisfies TextInputProps;
}
