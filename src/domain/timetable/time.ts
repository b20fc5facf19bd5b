import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { hoursToSeconds } from 'date-fns/hoursToSeconds';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has no daylight saving time, so a fixed offset converts every instant. */
const UTC_OFFSET_MS = 5.5 * HOUR_MS;
/** The time after midnight at which one service day ends and the next starts. */
export const SERVICE_DAY_START_MS = 3 * HOUR_MS;
/** The weekday of 1970-01-01, a Thursday. */
const EPOCH_WEEKDAY = 4;

export interface LocalTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** Returns the calendar date and clock time in Hyderabad, whatever the device's time zone. */
export function getLocalTime(instant: number): LocalTime {
  const date = new Date(instant + UTC_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns the day number (days since 1970-01-01) of the service day that contains `instant`. */
export function getServiceDayNumber(instant: number): number {
  return Math.floor((instant + UTC_OFFSET_MS - SERVICE_DAY_START_MS) / DAY_MS);
}

/** Returns the instant of 00:00 on a day, from which the timetable's times count. */
export function getMidnight(dayNumber: number): number {
  return dayNumber * DAY_MS - UTC_OFFSET_MS;
}

export function getWeekday(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Converts yyyy-MM-dd to a day number. */
export function parseDayNumber(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Converts a day number to yyyy-MM-dd. */
export function formatDayNumber(dayNumber: number): string {
  const { year, month, day } = getLocalTime(getMidnight(dayNumber));
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Converts HH:mm or HH:mm:ss to seconds since midnight. */
export function parseServiceTime(time: string): number {
  const hours = Number(time.slice(0, 2));
  const minutes = Number(time.slice(3, 5));
  return hoursToSeconds(hours) + minutesToSeconds(minutes) + Number(time.slice(6));
}

/** Converts seconds since midnight to HHmmss. */
export function formatCompactServiceTime(timeSec: number): string {
  const hours = secondsToHours(timeSec);
  const minutes = secondsToMinutes(timeSec) % 60;
  return padTwoDigits(hours) + padTwoDigits(minutes) + padTwoDigits(timeSec % 60);
}

/** Returns the instant of the last 03:00 in Hyderabad at or before `instant`. */
export function getServiceDayStart(instant: number): number {
  return getMidnight(getServiceDayNumber(instant)) + SERVICE_DAY_START_MS;
}

/** Returns the midnight in Hyderabad that begins the calendar day of `instant`. */
export function getCalendarDayStart(instant: number): number {
  return getMidnight(Math.floor((instant + UTC_OFFSET_MS) / DAY_MS));
}

/** Returns the date of the service day as yyyy-MM-dd. Until 03:00 that is the previous date. */
export function getServiceDate(instant: number): string {
  return formatDayNumber(getServiceDayNumber(instant));
}

/** Returns whole minutes, rounded down so that a countdown never overstates the time left. */
export function getMinutesUntil(instant: number, now: number): number {
  return differenceInMinutes(instant, now, { roundingMethod: 'floor' });
}
