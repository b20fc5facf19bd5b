import type { TFunction } from 'i18next';
import { getDayTypes, getServiceDayStart, type Network } from '../../../domain';
import { formatWeekday } from '../../../i18n';

interface DayOption {
  label: string;
  /** The start of a service day that runs this timetable. */
  dayStart: number;
}

/** Formats weekday numbers, ordered from Monday, as "Sunday", "Mon – Fri" or "Mon, Wed". */
function formatWeekdays(t: TFunction, weekdays: number[]): string {
  if (weekdays.length === 1) {
    return formatWeekday(t, weekdays[0], 'long');
  }
  const names = weekdays.map(weekday => formatWeekday(t, weekday, 'short'));
  const isConsecutive = weekdays.every((weekday, index) => weekday === (weekdays[0] + index) % 7);
  return isConsecutive
    ? t('common.range', { from: names[0], to: names[names.length - 1] })
    : names.join(t('common.board.listSeparator'));
}

/** Returns the weekly timetables, after a "Today" option when today is an exception to them. */
export function getDayOptions(t: TFunction, network: Network, todayStart: number): DayOption[] {
  const options = getDayTypes(network, todayStart).map(({ weekdays, sampleAt }) => ({
    label: formatWeekdays(t, weekdays),
    dayStart: getServiceDayStart(sampleAt),
  }));
  return options.some(({ dayStart }) => dayStart === todayStart)
    ? options
    : [{ label: t('common.today'), dayStart: todayStart }, ...options];
}
