export {
  findLastConnection,
  findLatestDeparture,
  getNextJourneys,
  getPinnedJourney,
} from './findJourneys';
export { findTripEndProblem, planTrip } from './planTrip';
export { timeJourney } from './timeJourney';
export { getTripSummary } from './tripSummary';
export type * from './types';
