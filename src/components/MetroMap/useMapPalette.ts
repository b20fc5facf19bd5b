import { MAP_PALETTES } from '../../map/palette';
import type { MapPalette } from '../../map/palette';
import { useTheme } from '../../theme';

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().colorScheme];
}
