export { getDayTypes, getTimetableDate, isTimetableExpired } from './calendar';
export {
  getDayDepartures,
  getDirectionBoards,
  getFirstAndLastTrains,
  getLineTerminusId,
  getNextDepartures,
} from './departures';
export { getLineFrequencyMinutes } from './frequency';
export {
  DAY_MS,
  getCalendarDayStart,
  getLocalTime,
  getMinutesUntil,
  getServiceDate,
  getServiceDayStart,
  HOUR_MS,
  MINUTE_MS,
  padTwoDigits,
  SECOND_MS,
} from './time';
export { getTrainTrip, getTrainTrips } from './trainTrips';
export type * from './types';
