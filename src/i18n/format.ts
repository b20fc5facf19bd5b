import type { TFunction } from 'i18next';
import {
  DAY_MS,
  getCalendarDayStart,
  getLocalTime,
  getWalkMinutes,
  MAX_WALK_KM,
  padTwoDigits,
} from '../domain';

/** Formats `instant` as HH:mm in Hyderabad time, rounded down. */
export function formatTime(instant: number): string {
  const { hour, minute } = getLocalTime(instant);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function formatFare(fareInr: number): string {
  return `₹${fareInr}`;
}

export function formatDistance(t: TFunction, distanceKm: number, decimalCount: 1 | 2): string {
  return t('common.kilometers', { distance: distanceKm.toFixed(decimalCount) });
}

/** Formats a weekday number, where 0 is Sunday. */
export function formatWeekday(t: TFunction, weekday: number, width: 'short' | 'long'): string {
  return t(`common.weekdays.${width}`, { returnObjects: true })[weekday];
}

/** Formats a yyyy-MM-dd date as "5 October 2026", or as "October 2026" for `month` precision. */
export function formatDate(t: TFunction, date: string, precision: 'day' | 'month' = 'day'): string {
  const [year, monthNumber, day] = date.split('-').map(Number);
  const month = t('common.months', { returnObjects: true })[monthNumber - 1];
  return t(`common.date.${precision}`, { day, month, year });
}

/** Joins the present parts of a caption with dots, each part keeping its own direction. */
export function joinCaption(t: TFunction, parts: (string | false | null | undefined)[]): string {
  const [firstPart = '', ...otherParts] = parts.filter(part => typeof part === 'string');
  return otherParts.reduce(
    (first, second): string => t('common.captionPair', { first, second }),
    firstPart,
  );
}

/** Joins the present parts of an accessibility label, so that a screen reader pauses between them. */
export function joinLabel(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Names the day of `instant` as "Today", "Tomorrow", a weekday of the coming week, or a date. */
export function formatDay(t: TFunction, instant: number, now: number): string {
  const dayCount = (getCalendarDayStart(instant) - getCalendarDayStart(now)) / DAY_MS;
  const { year, month, day, weekday } = getLocalTime(instant);
  if (dayCount === 0) {
    return t('common.today');
  }
  if (dayCount === 1) {
    return t('common.tomorrow');
  }
  return dayCount > 1 && dayCount < 7
    ? formatWeekday(t, weekday, 'long')
    : formatDate(t, `${year}-${month}-${day}`);
}

/** Formats the rider's distance from a station, with a walking estimate where it is walkable. */
export function formatRiderDistance(
  t: TFunction,
  distanceKm: number,
  isApproximate: boolean,
): string {
  const distance = formatDistance(t, distanceKm, 2);
  if (isApproximate) {
    return t('common.approximate', { distance });
  }
  const isWalkable = distanceKm <= MAX_WALK_KM;
  return joinCaption(t, [
    distance,
    isWalkable && t('common.walk', { count: getWalkMinutes(distanceKm) }),
  ]);
}
