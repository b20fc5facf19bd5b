export interface MapPalette {
  land: string;
  park: string;
  water: string;
  street: string;
  road: string;
  roadOutline: string;
  railway: string;
  /** The outline that separates a metro line from the base map. */
  casing: string;
  stopFill: string;
  ringFill: string;
  /** The ring of an interchange or a selected station, and a walk. */
  stationRing: string;
  label: string;
  secondaryLabel: string;
  rail: string;
  bus: string;
  /** Text and icons on `bus`. */
  onBus: string;
}

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    land: '#e8eee9',
    park: '#d3e6d3',
    water: '#c2dbe6',
    street: '#fcfdfc',
    road: '#ffffff',
    roadOutline: '#d5ded8',
    railway: '#a9b4ae',
    casing: '#ffffff',
    stopFill: '#ffffff',
    ringFill: '#ffffff',
    stationRing: '#16211d',
    label: '#16211d',
    secondaryLabel: '#56625c',
    rail: '#6b46a8',
    bus: '#8a5200',
    onBus: '#ffffff',
  },
  dark: {
    land: '#161c1f',
    park: '#182b22',
    water: '#15303d',
    street: '#222a2e',
    road: '#2a3338',
    roadOutline: '#111518',
    railway: '#4d5a60',
    casing: '#111518',
    stopFill: '#eef2f0',
    ringFill: '#111518',
    stationRing: '#eef2f0',
    label: '#eef2f0',
    secondaryLabel: '#a6b1ab',
    rail: '#c4a9f5',
    bus: '#f3c777',
    onBus: '#2b1d00',
  },
};
