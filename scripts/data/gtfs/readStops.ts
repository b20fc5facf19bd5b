import { join } from 'node:path';
import * as z from 'zod';

import { allowEmpty, latitude, longitude, optionalText, requiredText } from '../columns';
import { createRowError, indexRows, readCsv, resolveReference, type CsvRow } from '../readCsv';
import type { FeedStopTime } from './types';

const stopSchema = z.object({
  stop_id: requiredText,
  stop_name: z.string(),
  // GTFS lets pathway nodes and boarding areas leave their coordinates empty.
  stop_lat: allowEmpty(latitude),
  stop_lon: allowEmpty(longitude),
  zone_id: z.string(),
  parent_station: z.string(),
  platform_code: optionalText,
});

export type StopRow = CsvRow<typeof stopSchema>;

/** Reads stops.txt, keyed by `stop_id`. */
export function readStops(directory: string): Map<string, StopRow> {
  const stops = indexRows(readCsv(join(directory, 'stops.txt'), stopSchema), 'stop_id');
  for (const stop of stops.values()) {
    getParentStation(stop, stops);
  }
  return stops;
}

/** A platform's ID does not identify its station: PRG4 belongs to JBS. Only `parent_station` does. */
export function resolvePlatform(
  stop: StopRow,
  stops: Map<string, StopRow>,
): Pick<FeedStopTime, 'station' | 'platform' | 'zoneId'> {
  const parent = getParentStation(stop, stops);
  const { stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon } = parent;
  if (lat === undefined || lon === undefined) {
    throw createRowError(parent, 'stop_id', id, 'is a station without stop_lat or stop_lon');
  }
  return { station: { id, name, lat, lon }, platform: stop.platform_code, zoneId: stop.zone_id };
}

function getParentStation(stop: StopRow, stops: Map<string, StopRow>): StopRow {
  return stop.parent_station ? resolveReference(stop, 'parent_station', stops, 'stops.txt') : stop;
}
