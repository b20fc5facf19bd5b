import { getLineStations, type Network } from '../../domain';
import {
  createLinePaths,
  createPlaceFeature,
  createStationFeature,
  createWalkPath,
  getDrawableLines,
  getPathGeometry,
  getStationPosition,
  getTerminusIds,
} from './createFeatures';
import type { MapPath, PlaceFeature, StationFeature } from './types';

/** Returns the lines and skywalks, and with `hasRail` the links to suburban-rail stations. */
export function createNetworkPaths(network: Network, hasRail: boolean): MapPath[] {
  const walks = network.document.interchanges
    // Each walk is listed in both directions.
    .filter(({ stationId, toStationId }) => stationId < toStationId)
    .map(({ stationId, toStationId }) => createWalkPath(network, [stationId, toStationId]));
  const railLinks = network.openStations.flatMap((station): MapPath[] => {
    if (!hasRail || !station.railStation) {
      return [];
    }
    const points = [getStationPosition(network, station), station.railStation];
    return [{ style: 'railLink', ...getPathGeometry(points) }];
  });
  return [...createLinePaths(network, 'line'), ...walks, ...railLinks];
}

/** Returns the stations in label order: selected, interchanges, termini, rail junctions, others. */
export function createStationFeatures(
  network: Network,
  hasRail: boolean,
  selectedStationId: string | null,
): StationFeature[] {
  const lines = getDrawableLines(network);
  const interchangeIds = new Set(network.document.interchanges.map(({ stationId }) => stationId));
  const terminusIds = lines.flatMap(({ id }) => getTerminusIds(network, id));
  const keyIds = [selectedStationId, ...interchangeIds, ...terminusIds];

  const features = new Map<string, StationFeature>();
  for (const line of lines) {
    for (const { station } of getLineStations(network, line.id)) {
      const unselectedDot = interchangeIds.has(station.id) ? 'ring' : 'stop';
      const feature = createStationFeature(network, station, {
        dot: station.id === selectedStationId ? 'selected' : unselectedDot,
        color: line.colorHex,
        label: keyIds.includes(station.id) ? 'key' : 'optional',
        hasRailLink: hasRail && station.isSuburbanInterchange,
      });
      features.set(station.id, feature);
    }
  }

  function getRank({ id, label, hasRailLink }: StationFeature): number {
    return label === 'key' ? keyIds.indexOf(id) : keyIds.length + (hasRailLink ? 0 : 1);
  }
  return [...features.values()].sort((a, b) => getRank(a) - getRank(b));
}

export function createRailFeatures(network: Network): PlaceFeature[] {
  // Two metro stations can share one rail station.
  const railStationsByName = new Map(
    network.openStations.flatMap(({ railStation }) =>
      railStation ? [[railStation.name, railStation] as const] : [],
    ),
  );
  return [...railStationsByName.values()].map(railStation =>
    createPlaceFeature('railStation', { ...railStation, id: railStation.name }),
  );
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the city's suburbs, then the areas near stations, except those named like a station. */
export function createAreaFeatures({ document, openStations }: Network): PlaceFeature[] {
  const usedNames = new Set(
    openStations.flatMap(({ nameEn, aliases }) => [nameEn, ...aliases]).map(normalizeName),
  );
  const features: PlaceFeature[] = [];
  for (const place of [...document.places, ...document.nearbyPlaces]) {
    if (place.kind === 'area' && !usedNames.has(normalizeName(place.name))) {
      usedNames.add(normalizeName(place.name));
      features.push(createPlaceFeature('area', { ...place, id: normalizeName(place.name) }));
    }
  }
  return features;
}
