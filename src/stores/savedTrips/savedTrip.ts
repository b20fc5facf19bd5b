import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';

export const MAX_LABEL_LENGTH = 40;

/** Station names as they were at the save, for a station that a later update removes. */
const stationNamesSchema = z.object({
  nameEn: z.string(),
  nameTe: z.nullable(z.string()),
  nameHi: z.nullable(z.string()),
});

export const savedTripSchema = z.object({
  id: z.string(),
  originId: z.string(),
  destinationId: z.string(),
  label: z.optional(z.string()),
  createdAt: z.iso.datetime(),
  lastFare: z.int(),
  lastMinutes: z.int(),
  originNames: stationNamesSchema,
  destinationNames: stationNamesSchema,
});

export type SavedTrip = z.infer<typeof savedTripSchema>;

/** Trims `text` and collapses its white space. Blank text is no label. */
export function normalizeLabel(text: string): string | undefined {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || undefined;
}

/** Counts characters as a reader does: an emoji or a Telugu syllable is one. */
export function getLabelLength(text: string): number {
  return countGraphemes(normalizeLabel(text) ?? '');
}
