import { CsvError, parse, type Info } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import type * as z from 'zod';

import { InputError } from './InputError';

/** `location` is the row's `path:line`, for error messages. */
export type CsvRow<Schema extends z.ZodObject> = z.output<Schema> & { location: string };

interface CsvRecord {
  record: Record<string, string>;
  info: Info;
}

/** Reads a CSV file with a header. A column is required unless its schema accepts `undefined`. */
export function readCsv<Schema extends z.ZodObject>(
  path: string,
  schema: Schema,
): CsvRow<Schema>[] {
  if (!existsSync(path)) {
    throw new InputError(`${path}: file not found`);
  }
  const { header, records } = parseRecords(path);
  checkHeader(path, header, schema);

  return records.map(({ record, info }) => {
    const location = `${path}:${info.lines}`;
    const result = schema.safeParse(record);
    if (!result.success) {
      const [issue] = result.error.issues;
      const column = String(issue.path[0]);
      throw createRowError({ location }, column, record[column], issue.message);
    }
    return { ...result.data, location };
  });
}

/** Like `readCsv`, but a missing file has no rows. */
export function readOptionalCsv<Schema extends z.ZodObject>(path: string, schema: Schema) {
  return existsSync(path) ? readCsv(path, schema) : [];
}

/** Formats an error as `trips.txt:7: route_id "PINK" matches no row of routes.txt`. */
export function createRowError(
  row: { location: string },
  column: string,
  value: string | number,
  problem: string,
): InputError {
  return new InputError(`${row.location}: ${column} "${value}" ${problem}`);
}

/** Indexes rows by a column whose values must be unique. */
export function indexRows<Column extends string, Row extends Record<Column | 'location', string>>(
  rows: Row[],
  column: Column,
): Map<string, Row> {
  const rowsById = new Map<string, Row>();
  for (const row of rows) {
    const firstRow = rowsById.get(row[column]);
    if (firstRow) {
      throw createRowError(row, column, row[column], `duplicates ${firstRow.location}`);
    }
    rowsById.set(row[column], row);
  }
  return rowsById;
}

/** Follows the ID in `row[column]` to its entry in `targets`, which were read from `targetFile`. */
export function resolveReference<Column extends string, Target>(
  row: Record<NoInfer<Column> | 'location', string>,
  column: Column,
  targets: ReadonlyMap<string, Target>,
  targetFile: string,
): Target {
  const target = targets.get(row[column]);
  if (target === undefined) {
    throw createRowError(row, column, row[column], `matches no row of ${targetFile}`);
  }
  return target;
}

function parseRecords(path: string): { header: string[]; records: CsvRecord[] } {
  let header: string[] = [];
  try {
    const records = parse<CsvRecord>(readFileSync(path), {
      bom: true,
      columns: (columns: string[]) => (header = columns),
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    });
    return { header, records };
  } catch (error) {
    if (error instanceof CsvError) {
      throw new InputError(`${path}:${error.lines}: ${error.message}`);
    }
    throw error;
  }
}

function checkHeader(path: string, header: string[], schema: z.ZodObject): void {
  for (const [column, columnSchema] of Object.entries(schema.shape)) {
    const count = header.filter(name => name === column).length;
    if (count > 1) {
      throw new InputError(`${path}:1: column "${column}" occurs ${count} times`);
    }
    if (count === 0 && !columnSchema.safeParse(undefined).success) {
      throw new InputError(`${path}:1: column "${column}" is missing from "${header.join(',')}"`);
    }
  }
}
