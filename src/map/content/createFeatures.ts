import {
  getLinePath,
  getLineStations,
  getStationLines,
  type Coordinates,
  type Line,
  type Network,
  type OpenStation,
  type Place,
} from '../../domain';
import { toWorldPoint } from '../projection';
import type { FeatureNames, MapPath, PlaceFeature, StationFeature } from './types';

export function getPointGeometry({ lat, lon }: Coordinates) {
  return { position: { lat, lon }, worldPoint: toWorldPoint({ lat, lon }) };
}

export function getPathGeometry(points: readonly Coordinates[]) {
  return { points, worldPoints: points.map(toWorldPoint) };
}

/** A station's entrance can lie 100 m from the track, so its dot moves onto its only line. */
export function getStationPosition(network: Network, station: OpenStation): Coordinates {
  const lines = getStationLines(network, station.id).filter(({ status }) => status === 'open');
  return lines.length === 1
    ? getLinePath(network, lines[0].id, station.id, station.id).points[0]
    : station;
}

/** Returns the open lines that have two stations to draw a path between. */
export function getDrawableLines(network: Network): Line[] {
  return network.document.lines.filter(
    ({ id, status }) => status === 'open' && getLineStations(network, id).length > 1,
  );
}

export function getTerminusIds(network: Network, lineId: string): [string, string] {
  const stations = getLineStations(network, lineId);
  return [stations[0].station.id, stations[stations.length - 1].station.id];
}

export function createLinePaths(network: Network, style: 'line' | 'fadedLine'): MapPath[] {
  return getDrawableLines(network).map(({ id, colorHex }) => ({
    style,
    color: colorHex,
    ...getPathGeometry(getLinePath(network, id, ...getTerminusIds(network, id)).points),
  }));
}

export function createWalkPath(network: Network, stationIds: readonly string[]): MapPath {
  const stations = network.openStations.filter(({ id }) => stationIds.includes(id));
  const points = stations.map(station => getStationPosition(network, station));
  return { style: 'walk', ...getPathGeometry(points) };
}

export function createStationFeature(
  network: Network,
  station: OpenStation,
  appearance: Pick<StationFeature, 'dot' | 'color' | 'label' | 'hasRailLink'>,
): StationFeature {
  return {
    kind: 'station',
    id: station.id,
    names: station,
    ...getPointGeometry(getStationPosition(network, station)),
    ...appearance,
  };
}

export function createPlaceFeature(
  kind: PlaceFeature['kind'],
  place: Omit<FeatureNames, 'nameEn'> & Pick<Place, 'id' | 'name' | 'lat' | 'lon'>,
): PlaceFeature {
  return {
    kind,
    id: `${kind}:${place.id}`,
    names: { nameEn: place.name, nameTe: place.nameTe, nameHi: place.nameHi },
    ...getPointGeometry(place),
  };
}
