export interface MapPalette {
  land: string;
  park: string;
  water: string;
  street: string;
  road: string;
  railway: string;
  /** The outline that separates a metro line from the base map. */
  casing: string;
  stationFill: string;
  /** The ring of an interchange or a selected station, and a walk. */
  stationRing: string;
  label: string;
  secondaryLabel: string;
  rail: string;
  bus: string;
  /** Text and icons on `bus`. */
  onBus: string;
  rider: string;
}

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    land: '#e8eee9',
    park: '#d3e6d3',
    water: '#c2dbe6',
    street: '#f9fbf9',
    road: '#ffffff',
    railway: '#a9b4ae',
    casing: '#ffffff',
    stationFill: '#ffffff',
    stationRing: '#16211d',
    label: '#16211d',
    secondaryLabel: '#56625c',
    rail: '#6b46a8',
    bus: '#8a5200',
    onBus: '#ffffff',
    rider: '#0a6b57',
  },
  dark: {
    land: '#161c1f',
    park: '#182b22',
    water: '#15303d',
    street: '#222a2e',
    road: '#2a3338',
    railway: '#4d5a60',
    casing: '#111518',
    stationFill: '#111518',
    stationRing: '#eef2f0',
    label: '#eef2f0',
    secondaryLabel: '#a6b1ab',
    rail: '#c4a9f5',
    bus: '#f3c777',
    onBus: '#2b1d00',
    rider: '#62d6ac',
  },
};
