export { getNameableStationIds } from './applyNextStation';
export {
  getCurrentStep,
  getProgressSource,
  getTrackingView,
  type TrackingView,
} from './getTrackingView';
export { hasArrived } from './moveProgress';
export {
  createProgress,
  getEventTime,
  getJourneyStation,
  getRideLegs,
  isSameJourney,
  type ProgressEvent,
  reduceProgress,
} from './progress';
export { getExpectedArrivalAt } from './schedule';
export type * from './types';
