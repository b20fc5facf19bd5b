import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, type ColorName } from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.35;

export type ColorScheme = keyof typeof PALETTES;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  fontScale: number;
  /** True when text is so large that side-by-side content has to stack. */
  isLargeText: boolean;
  isRightToLeft: boolean;
}

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  isRightToLeft: boolean;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ appearance, isRightToLeft, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const { fontScale } = useWindowDimensions();

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: PALETTES[colorScheme],
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
      isRightToLeft,
    }),
    [colorScheme, fontScale, isRightToLeft],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme was called outside ThemeProvider');
  }
  return theme;
}
