import type { TripSummaryRequest, TripTiming } from '../../domain';
import type { RootStackParamList } from '../../navigation/types';

type TripParams = RootStackParamList['Trip'];

function getTiming({ leaveAt, arriveBy }: TripParams): TripTiming {
  if (arriveBy !== undefined) {
    return { mode: 'arriveBy', instant: arriveBy };
  }
  return leaveAt === undefined ? { mode: 'leaveNow' } : { mode: 'leaveAt', instant: leaveAt };
}

export function toSummaryRequest(params: TripParams): TripSummaryRequest {
  const { originId, destinationId, departAt, routeIndex = 0 } = params;
  const selection = departAt === undefined ? undefined : { departAt, routeIndex };
  return { originId, destinationId, timing: getTiming(params), selection };
}
