import { MAP_PALETTES, type MapPalette } from '../../map/palette';
import { useTheme } from '../../theme';

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().colorScheme];
}
