import { buildNetwork, getTimetableDate, planTrip, type NetworkDocument } from '../../src/domain';
import { groupBy } from './collections';
import type { Feed, ZoneFares } from './gtfs/types';

/** Lists the station pairs whose price in the feed differs from the fare that the app plans. */
export function buildOperatorFares(
  document: NetworkDocument,
  feed: Feed,
  fallbackFareZones: Record<string, string>,
): NetworkDocument['operatorFares'] {
  const network = buildNetwork(document);
  const departAt = getTimetableDate(network);
  const zonesByStation = getStationZones(feed, fallbackFareZones);
  const stationIds = network.openStations.map(station => station.id);

  return stationIds.flatMap(originId =>
    stationIds.flatMap(destinationId => {
      const plan = planTrip(network, { originId, destinationId, departAt });
      // A walk alone has no distance and no fare.
      if (plan.status !== 'planned' || plan.routeOptions[0].distanceKm === 0) {
        return [];
      }
      const fareInr = findLowestPrice(
        feed.zoneFares,
        zonesByStation.get(originId) ?? [],
        zonesByStation.get(destinationId) ?? [],
      );
      return fareInr === undefined || fareInr === plan.fareInr
        ? []
        : [{ originId, destinationId, fareInr }];
    }),
  );
}

/** Zones belong to platforms, so an interchange can be in several. */
function getStationZones(
  { trips, zoneFares }: Feed,
  fallbackFareZones: Record<string, string>,
): Map<string, string[]> {
  const stopTimes = trips.flatMap(trip => trip.stopTimes);
  return new Map(
    [...groupBy(stopTimes, stop => stop.station.id)].map(([stationId, stops]) => {
      const zoneIds = [...new Set(stops.map(stop => stop.zoneId))];
      return [
        stationId,
        zoneIds.map(id => (zoneFares.get(id)?.size ? id : (fallbackFareZones[id] ?? id))),
      ];
    }),
  );
}

function findLowestPrice(
  zoneFares: ZoneFares,
  originZones: string[],
  destinationZones: string[],
): number | undefined {
  const prices = originZones.flatMap(origin =>
    destinationZones.flatMap(destination => zoneFares.get(origin)?.get(destination) ?? []),
  );
  return prices.length > 0 ? Math.min(...prices) : undefined;
}
