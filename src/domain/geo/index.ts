export { clamp } from './arithmetic';
export {
  getDistanceKm,
  getWalkMinutes,
  hasMovedEnough,
  MAX_NETWORK_DISTANCE_KM,
  MAX_WALK_KM,
} from './distance';
export { getLinePath } from './linePath';
export { getNearestStations, type StationDistance } from './nearestStations';
export type * from './types';
