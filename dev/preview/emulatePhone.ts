import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { Dimensions, I18nManager, TextInput } from 'react-native';
import { FONT_FAMILIES, MONOSPACE_FONT } from '../../src/theme';

/** Registers the fonts under the names that the native projects give them. */
export async function loadFonts(): Promise<void> {
  const families = new Set([
    MONOSPACE_FONT,
    ...Object.values(FONT_FAMILIES).flatMap(Object.values),
  ]);
  const fontFaces = [
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
    ...[...families].map(family => new FontFace(family, `url(/fonts/${family}.ttf)`)),
  ];
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}

/** Sets the two system settings that react-native-web holds constant. Call before rendering. */
export function applySystemSettings(fontScale: number, isRightToLeft: boolean): void {
  Object.assign(I18nManager, { isRTL: isRightToLeft });
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** Adds a function that the bottom sheet calls and react-native-web lacks. It tracks a keyboard. */
export function addMissingTextInputApi(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
