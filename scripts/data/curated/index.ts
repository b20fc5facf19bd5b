import { AREA_NAMES, EXCLUDED_AREA_NAMES, EXTRA_AREA_IDS } from './areas';
import { LANDMARKS } from './landmarks';
import { FALLBACK_FARE_ZONES, FARE_SLABS, LINES, RAIL_CONNECTIONS, TRANSFERS } from './network';
import { PHASES, PHASES_AS_OF } from './phases';
import { PLANNED_STATION_NAMES } from './plannedStations';
import { STATION_NAMES } from './stations';
import type { CuratedInput } from './types';

export const CURATED_INPUT: CuratedInput = {
  // Increase this with every published change to this directory or to the map data: phones apply
  // a download only if its dataVersion is greater.
  revision: 1,
  lines: LINES,
  stationNames: STATION_NAMES,
  plannedStationNames: PLANNED_STATION_NAMES,
  railConnections: RAIL_CONNECTIONS,
  transfers: TRANSFERS,
  fareSlabs: FARE_SLABS,
  fallbackFareZones: FALLBACK_FARE_ZONES,
  phases: PHASES,
  phasesAsOf: PHASES_AS_OF,
  places: {
    landmarks: LANDMARKS,
    extraAreaIds: EXTRA_AREA_IDS,
    excludedAreaNames: EXCLUDED_AREA_NAMES,
    areaNames: AREA_NAMES,
  },
  attributions: [
    'Contains data provided by Hyderabad Metro Rail Ltd.',
    'Contains data provided by TGSRTC, compiled by reclaim.city (github.com/reclaimchennai/tgsrtc)',
    '© OpenMapTiles © OpenStreetMap contributors',
    'Suburban rail stations: South Central Railway and Open Data Telangana',
  ],
};
