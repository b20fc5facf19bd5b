import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { FONT_FAMILIES, useTheme } from '../theme';

const REGULAR_FONT = { fontFamily: FONT_FAMILIES.latin.regular, fontWeight: 'normal' } as const;
const BOLD_FONT = { fontFamily: FONT_FAMILIES.latin.bold, fontWeight: 'normal' } as const;

/** Returns the app's theme in React Navigation's form, which colours the gap during a transition. */
export function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: { regular: REGULAR_FONT, medium: REGULAR_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
    }),
    [colors, colorScheme],
  );
}
