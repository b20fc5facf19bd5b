import { getRideLegs, type RideLeg, type TrackingView } from '../../domain';
import { formatTime } from '../../i18n';

/** One row of a journey's timeline. A transfer has two: one to alight and one to board. */
export interface JourneyStop {
  stationId: string;
  /** HH:mm, so that a delay of a few seconds does not change the row. */
  time: string;
  role: 'board' | 'pass' | 'alight' | 'walk';
  /** Null at the far end of a walk that starts or ends the journey. */
  train: Pick<RideLeg, 'lineId' | 'terminusId' | 'platform'> | null;
  isPassed: boolean;
}

function getRideStops(leg: RideLeg, reachedStopCount: number): JourneyStop[] {
  const { lineId, terminusId, platform, stops } = leg;
  return stops.map(({ stationId, arriveAt, departAt }, index) => {
    const laterRole = index === stops.length - 1 ? 'alight' : 'pass';
    return {
      stationId,
      time: formatTime(index === 0 ? departAt : arriveAt),
      role: index === 0 ? 'board' : laterRole,
      train: { lineId, terminusId, platform },
      isPassed: index < reachedStopCount,
    };
  });
}

function getWalkStop(stationId: string, instant: number, isPassed: boolean): JourneyStop {
  return { stationId, time: formatTime(instant), role: 'walk', train: null, isPassed };
}

function getReachedStopCount(view: TrackingView, rideLegs: RideLeg[], leg: RideLeg): number {
  if (leg === view.leg) {
    return view.reachedStopCount;
  }
  return rideLegs.indexOf(leg) < rideLegs.indexOf(view.leg) ? leg.stops.length : 0;
}

/** Returns every stop of the journey in `view`, with the times that are expected now. */
export function getJourneyStops(view: TrackingView): JourneyStop[] {
  const { legs } = view.journey;
  const rideLegs = getRideLegs(view.journey);
  return legs.flatMap((leg, index) => {
    if (leg.kind === 'ride') {
      return getRideStops(leg, getReachedStopCount(view, rideLegs, leg));
    }
    if (index === 0) {
      return getWalkStop(leg.originId, leg.departAt, view.phase !== 'beforeDeparture');
    }
    return index === legs.length - 1 ? getWalkStop(leg.destinationId, leg.arriveAt, false) : [];
  });
}
