import { join } from 'node:path';
import * as z from 'zod';

import { sortByKey } from '../collections';
import { latitude, longitude, requiredText, wholeNumber } from '../columns';
import { InputError } from '../InputError';
import { indexRows, readCsv, type CsvRow } from '../readCsv';

const pointSchema = z.object({ osm_id: requiredText, lat: latitude, lon: longitude });

const areaSchema = pointSchema.extend({
  kind: requiredText,
  name: requiredText,
  name_te: z.string(),
  name_hi: z.string(),
  name_ur: z.string(),
});

const busStopSchema = z.object({
  stop_id: requiredText,
  name: requiredText,
  lat: latitude,
  lon: longitude,
  daily_trip_count: wholeNumber,
  route_numbers: z.string().transform(text => text.split(';').filter(Boolean)),
});

export type AreaRow = CsvRow<typeof areaSchema>;
export type BusStopRow = CsvRow<typeof busStopSchema>;

/** Maps are keyed by `osm_id`. Everything is sorted by ID, whatever the row order. */
export interface MapData {
  areas: Map<string, AreaRow>;
  landmarks: Map<string, CsvRow<typeof pointSchema>>;
  railStations: Map<string, CsvRow<typeof pointSchema>>;
  busStops: BusStopRow[];
}

export function readMapData(directory: string): MapData {
  const busStops = readCsv(join(directory, 'bus_stops.csv'), busStopSchema);
  return {
    areas: indexByOsmId(readCsv(join(directory, 'areas.csv'), areaSchema)),
    landmarks: indexByOsmId(readCsv(join(directory, 'landmarks.csv'), pointSchema)),
    railStations: indexByOsmId(readCsv(join(directory, 'mmts_stations.csv'), pointSchema)),
    busStops: sortByKey(busStops, stop => stop.stop_id),
  };
}

/** Looks up an `osm_id` that the curated input names. */
export function getOsmRow<Row>(rows: Map<string, Row>, osmId: string, fileName: string): Row {
  const row = rows.get(osmId);
  if (!row) {
    throw new InputError(`${fileName}: no row has osm_id "${osmId}", which the curated input uses`);
  }
  return row;
}

function indexByOsmId<Row extends CsvRow<typeof pointSchema>>(rows: Row[]): Map<string, Row> {
  return indexRows(
    sortByKey(rows, row => row.osm_id),
    'osm_id',
  );
}
