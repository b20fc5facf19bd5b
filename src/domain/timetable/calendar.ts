import type { Network, Service } from '../network';
import { memoize } from '../network/memoize';
import {
  DAY_MS,
  formatDayNumber,
  getMidnight,
  getServiceDayNumber,
  getWeekday,
  parseDayNumber,
} from './time';

export interface DayType {
  /** 0 is Sunday. Ordered from Monday. */
  weekdays: number[];
  /** An instant in the nearest service day that runs this timetable. */
  sampleAt: number;
}

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MAX_SAMPLE_WEEK_COUNT = 4;

const getCalendarRange = memoize(({ document: { services } }: Network) => {
  // A one-off service for a holiday must not extend the range of the weekly timetable.
  const weeklyServices = services.filter(({ weekdays }) => weekdays.length > 0);
  const rangeServices = weeklyServices.length > 0 ? weeklyServices : services;
  return {
    firstDayNumber: Math.min(...rangeServices.map(({ startDate }) => parseDayNumber(startDate))),
    lastDayNumber: Math.max(...rangeServices.map(({ endDate }) => parseDayNumber(endDate))),
    hasWeeklyServices: weeklyServices.length > 0,
  };
});

/** Maps a day outside the calendar to the same weekday of the calendar's first or last week. */
function clampToCalendar(network: Network, dayNumber: number): number {
  const { firstDayNumber, lastDayNumber } = getCalendarRange(network);
  if (dayNumber > lastDayNumber) {
    return dayNumber - 7 * Math.ceil((dayNumber - lastDayNumber) / 7);
  }
  return dayNumber + 7 * Math.max(0, Math.ceil((firstDayNumber - dayNumber) / 7));
}

/** Returns the services of a day before its exception dates apply. */
function getRegularServices(network: Network, dayNumber: number): Service[] {
  const { services } = network.document;
  const date = formatDayNumber(clampToCalendar(network, dayNumber));
  if (!getCalendarRange(network).hasWeeklyServices) {
    return services.filter(({ addedDates }) => addedDates.includes(date));
  }
  const weekday = getWeekday(dayNumber);
  return services.filter(
    ({ weekdays, startDate, endDate }) =>
      weekdays.includes(weekday) && startDate <= date && date <= endDate,
  );
}

export function getActiveServices(network: Network, dayNumber: number): Service[] {
  const regularServices = getRegularServices(network, dayNumber);
  const date = formatDayNumber(dayNumber);
  return network.document.services.filter(
    service =>
      service.addedDates.includes(date) ||
      (regularServices.includes(service) && !service.removedDates.includes(date)),
  );
}

function joinIds(services: Service[]): string {
  return services.map(({ id }) => id).join();
}

/** Returns the distinct weekly timetables in force from `now`, such as Mon-Fri, Sat and Sun. */
export function getDayTypes(network: Network, now: number): DayType[] {
  const today = getServiceDayNumber(now);
  const days = Array.from({ length: 7 * MAX_SAMPLE_WEEK_COUNT }, (_, offset) => ({
    dayNumber: today + offset,
    weekday: getWeekday(today + offset),
    regularIds: joinIds(getRegularServices(network, today + offset)),
    activeIds: joinIds(getActiveServices(network, today + offset)),
  }));
  const week = WEEKDAYS_FROM_MONDAY.flatMap(weekday =>
    days.slice(0, 7).filter(day => day.weekday === weekday),
  );
  return [...new Set(week.map(day => day.regularIds))].map(serviceIds => {
    const typeDays = days.filter(day => day.regularIds === serviceIds);
    const sampleDay = typeDays.find(day => day.activeIds === serviceIds) ?? typeDays[0];
    return {
      weekdays: week.filter(day => day.regularIds === serviceIds).map(day => day.weekday),
      sampleAt: getMidnight(sampleDay.dayNumber) + DAY_MS / 2,
    };
  });
}

/** Returns whether `now` is past the calendar's end, where the last weekly timetable repeats. */
export function isTimetableExpired(network: Network, now: number): boolean {
  return getServiceDayNumber(now) > getCalendarRange(network).lastDayNumber;
}

/** Returns the date from which the timetable is valid, as the instant of noon in Hyderabad. */
export function getTimetableDate({ document }: Network): number {
  const [date] = document.dataVersion.split('.');
  return getMidnight(parseDayNumber(date)) + DAY_MS / 2;
}
