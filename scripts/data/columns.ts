import * as z from 'zod';

export const requiredText = z.string().min(1, 'must not be empty');

export const optionalText = z.string().default('');

export const wholeNumber = z.string().regex(/^\d+$/, 'is not a whole number').transform(Number);

export const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'is not a decimal number')
  .transform(Number);

export const latitude = decimal.refine(degrees => Math.abs(degrees) <= 90, 'is not a latitude');

export const longitude = decimal.refine(degrees => Math.abs(degrees) <= 180, 'is not a longitude');

export const flag = z.enum(['0', '1'], 'is not 0 or 1');

/** A GTFS date, as YYYY-MM-DD. */
export const gtfsDate = z
  .string()
  .regex(/^\d{8}$/, 'is not a date in YYYYMMDD format')
  .transform(text => `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`)
  .pipe(z.iso.date('is not a calendar date'));

/** A GTFS time, as seconds since midnight of the service date. */
export const gtfsTime = z
  .string()
  .regex(/^\d?\d:[0-5]\d:[0-5]\d$/, 'is not a time in HH:MM:SS format')
  .transform(text => {
    const [hours, minutes, seconds] = text.split(':').map(Number);
    return hours * 3600 + minutes * 60 + seconds;
  })
  .refine(
    timeSec => timeSec >= 3 * 3600 && timeSec < 27 * 3600,
    'is outside the service day, 03:00:00 to 26:59:59 (00:05 after midnight is 24:05:00)',
  );

export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => text || undefined)
    .pipe(schema.optional());
}
