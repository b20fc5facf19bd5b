import * as z from 'zod/mini';

export interface ParseResult<Value> {
  value: Value;
  /** The parts of the stored data that failed validation. */
  invalidRecords: unknown[];
}

export interface StoredFormat<Value> {
  key: string;
  version: number;
  /** Validates the stored `data`. Throws when no part of it is usable. */
  parse(data: unknown): ParseResult<Value>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function encodeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

/** Decodes `text`. Text that is unusable as a whole becomes one invalid record. */
export function decodeValue<Value>(
  format: StoredFormat<Value>,
  text: string | null,
  defaultValue: Value,
): ParseResult<Value> {
  if (text === null) {
    return { value: defaultValue, invalidRecords: [] };
  }
  const unusableResult = { value: defaultValue, invalidRecords: [text] };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version === format.version ? format.parse(data) : unusableResult;
  } catch {
    return unusableResult;
  }
}

/** Validates each record of a stored array on its own, so that one bad record loses no other. */
export function parseRecords<Item>(
  schema: z.ZodMiniType<Item>,
  data: unknown,
): ParseResult<Item[]> {
  const result: ParseResult<Item[]> = { value: [], invalidRecords: [] };
  for (const record of z.array(z.unknown()).parse(data)) {
    const parsedRecord = schema.safeParse(record);
    if (parsedRecord.success) {
      result.value.push(parsedRecord.data);
    } else {
      result.invalidRecords.push(record);
    }
  }
  return result;
}

/** Validates each field of a stored object on its own. A missing or invalid one takes its default. */
export function parseFields<Value extends object>(
  schema: z.ZodMiniType<Value>,
  data: unknown,
  defaultValue: Value,
): ParseResult<Value> {
  const result: ParseResult<Value> = { value: defaultValue, invalidRecords: [] };
  for (const [key, field] of Object.entries(z.record(z.string(), z.unknown()).parse(data))) {
    const parsedValue = schema.safeParse({ ...result.value, [key]: field });
    if (parsedValue.success) {
      result.value = parsedValue.data;
    } else {
      result.invalidRecords.push({ [key]: field });
    }
  }
  return result;
}
