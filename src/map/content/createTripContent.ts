import {
  getLine,
  getLinePath,
  getStation,
  isOpenStation,
  type Leg,
  type Network,
} from '../../domain';
import {
  createLinePaths,
  createStationFeature,
  createWalkPath,
  getPathGeometry,
} from './createFeatures';
import type { MapPath, StationFeature } from './types';

/** A leg without its times. `lineId` is null for a walk. */
export interface RouteLeg {
  lineId: string | null;
  stationIds: string[];
}

export function toRouteLegs(legs: readonly Leg[]): RouteLeg[] {
  return legs.map(leg =>
    leg.kind === 'ride'
      ? { lineId: leg.lineId, stationIds: leg.stops.map(({ stationId }) => stationId) }
      : { lineId: null, stationIds: [leg.originId, leg.destinationId] },
  );
}

function getEndIds({ stationIds }: RouteLeg): [string, string] {
  return [stationIds[0], stationIds[stationIds.length - 1]];
}

/** Returns the faded network, then the route. */
export function createTripPaths(network: Network, route: readonly RouteLeg[]): MapPath[] {
  const routePaths = route.map((leg): MapPath => {
    if (leg.lineId === null) {
      return createWalkPath(network, leg.stationIds);
    }
    const { points } = getLinePath(network, leg.lineId, ...getEndIds(leg));
    return {
      style: 'line',
      color: getLine(network, leg.lineId).colorHex,
      ...getPathGeometry(points),
    };
  });
  return [...createLinePaths(network, 'fadedLine'), ...routePaths];
}

interface TripFeatureOptions {
  nextStationId: string | null;
  labelsEveryStation: boolean;
}

/** Returns the route's stations in label order: next, destination, origin, transfers, others. */
export function createTripFeatures(
  network: Network,
  route: readonly RouteLeg[],
  { nextStationId, labelsEveryStation }: TripFeatureOptions,
): StationFeature[] {
  const endIds = route.flatMap(getEndIds);
  const ringIds = [nextStationId ?? [], endIds.slice(-1), endIds].flat();
  const stationIds = new Set([...ringIds, ...route.flatMap(leg => leg.stationIds)]);

  return [...stationIds].flatMap(stationId => {
    const leg = route.find(candidate => candidate.stationIds.includes(stationId));
    const station = leg && getStation(network, stationId);
    if (!station || !isOpenStation(station)) {
      return [];
    }
    const isRinged = ringIds.includes(stationId);
    return createStationFeature(network, station, {
      dot: isRinged ? 'ring' : 'stop',
      color: leg.lineId === null ? 'transparent' : getLine(network, leg.lineId).colorHex,
      label: isRinged || labelsEveryStation ? 'key' : 'none',
      hasRailLink: false,
    });
  });
}
