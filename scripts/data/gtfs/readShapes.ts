import { join } from 'node:path';
import * as z from 'zod';

import { groupBy } from '../collections';
import { decimal, latitude, longitude, requiredText, wholeNumber } from '../columns';
import { createRowError, readCsv, type CsvRow } from '../readCsv';
import type { ShapePoint } from './types';

const shapeSchema = z.object({
  shape_id: requiredText,
  shape_pt_lat: latitude,
  shape_pt_lon: longitude,
  shape_pt_sequence: wholeNumber,
  shape_dist_traveled: decimal,
});

/** Reads shapes.txt, keyed by `shape_id`. */
export function readShapes(directory: string): Map<string, ShapePoint[]> {
  const rows = readCsv(join(directory, 'shapes.txt'), shapeSchema);
  rows.sort((a, b) => a.shape_pt_sequence - b.shape_pt_sequence);
  const rowsByShape = groupBy(rows, row => row.shape_id);
  return new Map([...rowsByShape].map(([id, shapeRows]) => [id, createShape(shapeRows)]));
}

function createShape(rows: CsvRow<typeof shapeSchema>[]): ShapePoint[] {
  return rows.map((row, index) => {
    const distanceMeters = row.shape_dist_traveled;
    if (index > 0 && distanceMeters < rows[index - 1].shape_dist_traveled) {
      const problem = "is less than the previous point's";
      throw createRowError(row, 'shape_dist_traveled', distanceMeters, problem);
    }
    return { lat: row.shape_pt_lat, lon: row.shape_pt_lon, distanceMeters };
  });
}
