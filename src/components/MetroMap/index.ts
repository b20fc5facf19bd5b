export * from './MetroMap';
export type { RecenterAction } from './MapControls';
export * from './useMapPalette';
