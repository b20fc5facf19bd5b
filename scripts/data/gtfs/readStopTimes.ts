import { join } from 'node:path';
import * as z from 'zod';

import { groupBy } from '../collections';
import { decimal, gtfsTime, requiredText, wholeNumber } from '../columns';
import { formatServiceTime } from '../formatServiceTime';
import { createRowError, readCsv, resolveReference, type CsvRow } from '../readCsv';
import { resolvePlatform, type StopRow } from './readStops';
import type { FeedStopTime } from './types';

const regularStop = z
  .enum(['', '0'], 'is not supported: every stop must allow boarding and alighting')
  .optional();

const stopTimeSchema = z.object({
  trip_id: requiredText,
  stop_sequence: wholeNumber,
  stop_id: requiredText,
  arrival_time: gtfsTime,
  departure_time: gtfsTime,
  shape_dist_traveled: decimal,
  pickup_type: regularStop,
  drop_off_type: regularStop,
});

type StopTimeRow = CsvRow<typeof stopTimeSchema>;

/** Reads stop_times.txt, keyed by `trip_id` and in travel order. */
export function readStopTimes(
  directory: string,
  trips: ReadonlyMap<string, unknown>,
  stops: Map<string, StopRow>,
): Map<string, FeedStopTime[]> {
  const rows = readCsv(join(directory, 'stop_times.txt'), stopTimeSchema);
  rows.forEach(row => resolveReference(row, 'trip_id', trips, 'trips.txt'));
  rows.sort((a, b) => a.stop_sequence - b.stop_sequence);

  const stopTimesByTrip = new Map<string, FeedStopTime[]>();
  for (const [tripId, tripRows] of groupBy(rows, row => row.trip_id)) {
    tripRows.forEach((row, index) => checkOrder(row, tripRows[index - 1]));
    stopTimesByTrip.set(
      tripId,
      tripRows.map(row => ({
        ...resolvePlatform(resolveReference(row, 'stop_id', stops, 'stops.txt'), stops),
        location: row.location,
        arrivalSec: row.arrival_time,
        departureSec: row.departure_time,
        distanceMeters: row.shape_dist_traveled,
      })),
    );
  }
  return stopTimesByTrip;
}

function checkOrder(row: StopTimeRow, previous: StopTimeRow | undefined): void {
  if (row.departure_time < row.arrival_time) {
    const time = formatServiceTime(row.departure_time);
    throw createRowError(row, 'departure_time', time, 'is before arrival_time');
  }
  if (!previous) {
    return;
  }
  if (row.stop_sequence === previous.stop_sequence) {
    throw createRowError(
      row,
      'stop_sequence',
      row.stop_sequence,
      `duplicates ${previous.location}`,
    );
  }
  if (row.arrival_time < previous.departure_time) {
    const time = formatServiceTime(row.arrival_time);
    throw createRowError(row, 'arrival_time', time, "is before the previous stop's departure");
  }
  if (row.shape_dist_traveled <= previous.shape_dist_traveled) {
    const problem = "is not greater than the previous stop's";
    throw createRowError(row, 'shape_dist_traveled', row.shape_dist_traveled, problem);
  }
}
