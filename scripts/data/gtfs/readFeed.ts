import { join } from 'node:path';
import * as z from 'zod';

import type { Service } from '../../../src/domain';
import { sortByKey } from '../collections';
import { flag, gtfsDate, requiredText } from '../columns';
import { InputError } from '../InputError';
import { createRowError, indexRows, readCsv, readOptionalCsv, resolveReference } from '../readCsv';
import { readServices } from './readServices';
import { readShapes } from './readShapes';
import { readStops, type StopRow } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readZoneFares } from './readZoneFares';
import type { Feed, FeedTrip } from './types';

const agencySchema = z.object({
  agency_timezone: z.enum(
    ['Asia/Kolkata', 'Asia/Calcutta'],
    'is not supported: times must be in Asia/Kolkata',
  ),
});

const feedInfoSchema = z.object({ feed_start_date: gtfsDate });

const frequencySchema = z.object({ trip_id: requiredText });

const routeSchema = z.object({ route_id: requiredText });

const tripSchema = z.object({
  trip_id: requiredText,
  route_id: requiredText,
  service_id: requiredText,
  direction_id: flag,
  shape_id: requiredText,
});

/** Reads and validates an unzipped GTFS feed. Throws an `InputError` at the first fault. */
export function readFeed(directory: string): Feed {
  checkSupport(directory);
  const services = readServices(directory);
  const stops = readStops(directory);
  return {
    startDate: readStartDate(directory),
    services: [...services.values()],
    trips: readTrips(directory, services, stops),
    zoneFares: readZoneFares(directory, stops),
  };
}

function checkSupport(directory: string): void {
  readCsv(join(directory, 'agency.txt'), agencySchema);
  const [frequency] = readOptionalCsv(join(directory, 'frequencies.txt'), frequencySchema);
  if (frequency) {
    const problem = 'is frequency-based, which is not supported: list each train in stop_times.txt';
    throw createRowError(frequency, 'trip_id', frequency.trip_id, problem);
  }
}

function readStartDate(directory: string): string {
  const path = join(directory, 'feed_info.txt');
  const rows = readCsv(path, feedInfoSchema);
  if (rows.length !== 1) {
    throw new InputError(`${path}: expected 1 row, found ${rows.length}`);
  }
  return rows[0].feed_start_date;
}

function readTrips(
  directory: string,
  services: Map<string, Service>,
  stops: Map<string, StopRow>,
): FeedTrip[] {
  const routes = indexRows(readCsv(join(directory, 'routes.txt'), routeSchema), 'route_id');
  const shapes = readShapes(directory);
  const rows = readCsv(join(directory, 'trips.txt'), tripSchema);
  const stopTimesByTrip = readStopTimes(directory, indexRows(rows, 'trip_id'), stops);

  const trips = rows.map((row): FeedTrip => {
    const stopTimes = stopTimesByTrip.get(row.trip_id) ?? [];
    if (stopTimes.length < 2) {
      throw createRowError(row, 'trip_id', row.trip_id, 'has fewer than 2 rows in stop_times.txt');
    }
    return {
      location: row.location,
      id: row.trip_id,
      routeId: resolveReference(row, 'route_id', routes, 'routes.txt').route_id,
      serviceId: resolveReference(row, 'service_id', services, 'calendar.txt or calendar_dates.txt')
        .id,
      direction: row.direction_id === '0' ? 0 : 1,
      shape: resolveReference(row, 'shape_id', shapes, 'shapes.txt'),
      stopTimes,
    };
  });
  return sortByKey(trips, trip => trip.id);
}
