import type { Network } from '../network';
import { getMinutesUntil } from '../timetable';
import { toRouteOption } from './routeOption';
import type { TimedRoute } from './timedRoute';
import type { AlternativeRoute, Journey } from './types';

function getStationIds({ legs }: Journey): string[] {
  return legs.flatMap(leg =>
    leg.kind === 'ride'
      ? leg.stops.map(({ stationId }) => stationId)
      : [leg.originId, leg.destinationId],
  );
}

/** Prefers a transfer station that `selected` does not pass, then any such station. */
function getViaStationId(alternative: Journey, selected: Journey): string {
  const selectedIds = getStationIds(selected);
  const candidateIds = [
    ...alternative.legs.map(leg => leg.destinationId),
    ...getStationIds(alternative),
  ];
  return candidateIds.find(stationId => !selectedIds.includes(stationId)) ?? candidateIds[0];
}

export function toAlternativeRoute(
  network: Network,
  timedRoute: TimedRoute,
  selected: Journey,
): AlternativeRoute {
  const option = toRouteOption(network, timedRoute);
  return {
    option,
    gainMinutes: getMinutesUntil(selected.arriveAt, timedRoute.arriveAt),
    viaStationId: getViaStationId(option.journey, selected),
  };
}
