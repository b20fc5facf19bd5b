import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

import type { Service } from '../../../src/domain';
import { flag, gtfsDate, requiredText } from '../columns';
import { InputError } from '../InputError';
import { createRowError, indexRows, readOptionalCsv, type CsvRow } from '../readCsv';

const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

const calendarSchema = z.object({
  service_id: requiredText,
  monday: flag,
  tuesday: flag,
  wednesday: flag,
  thursday: flag,
  friday: flag,
  saturday: flag,
  sunday: flag,
  start_date: gtfsDate,
  end_date: gtfsDate,
});

const calendarDateSchema = z.object({
  service_id: requiredText,
  date: gtfsDate,
  exception_type: z.enum(['1', '2'], 'is not 1 (added) or 2 (removed)'),
});

type CalendarRow = CsvRow<typeof calendarSchema>;
type CalendarDateRow = CsvRow<typeof calendarDateSchema>;

/** Reads calendar.txt and calendar_dates.txt, of which one may be missing. Keyed by `service_id`. */
export function readServices(directory: string): Map<string, Service> {
  const calendarPath = join(directory, 'calendar.txt');
  const datesPath = join(directory, 'calendar_dates.txt');
  if (!existsSync(calendarPath) && !existsSync(datesPath)) {
    throw new InputError(`${calendarPath}: file not found, and there is no calendar_dates.txt`);
  }
  const calendars = indexRows(readOptionalCsv(calendarPath, calendarSchema), 'service_id');
  const exceptions = readOptionalCsv(datesPath, calendarDateSchema);
  const serviceIds = new Set([...calendars.keys(), ...exceptions.map(row => row.service_id)]);

  return new Map(
    [...serviceIds].sort().map(serviceId => {
      const ownExceptions = exceptions.filter(row => row.service_id === serviceId);
      return [serviceId, createService(serviceId, calendars.get(serviceId), ownExceptions)];
    }),
  );
}

function createService(
  serviceId: string,
  calendar: CalendarRow | undefined,
  exceptions: CalendarDateRow[],
): Service {
  if (calendar && calendar.end_date < calendar.start_date) {
    const problem = `is before start_date "${calendar.start_date}"`;
    throw createRowError(calendar, 'end_date', calendar.end_date, problem);
  }
  const exceptionsByDate = indexRows(exceptions, 'date');
  const dates = [...exceptionsByDate.keys()].sort();

  return {
    id: escapeId(serviceId),
    weekdays: WEEKDAY_COLUMNS.flatMap((day, index) => (calendar?.[day] === '1' ? [index] : [])),
    startDate: calendar?.start_date ?? dates[0],
    endDate: calendar?.end_date ?? dates[dates.length - 1],
    addedDates: dates.filter(date => exceptionsByDate.get(date)?.exception_type === '1'),
    removedDates: dates.filter(date => exceptionsByDate.get(date)?.exception_type === '2'),
  };
}

/** GTFS allows any character in an ID; the network document allows only `[\w-]`. */
function escapeId(id: string): string {
  return id.replace(/[^\w-]/g, character => `_${character.charCodeAt(0).toString(16)}`);
}
