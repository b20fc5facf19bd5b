import * as z from 'zod/mini';
import { buildNetwork } from './network';
import { networkDocumentSchema, type NetworkDocument } from './networkSchema';
import { assertInRange, rejectValue } from './validation/assertions';
import { getLineSequences, validateLines } from './validation/validateLines';
import { validateReferences } from './validation/validateReferences';
import { validateTimetable } from './validation/validateTimetable';

/** The least and greatest length of the lists that the cost of a query depends on. */
const LENGTH_RANGES = [
  ['lines', 1, 64],
  ['stations', 2, 2000],
  ['services', 1, 500],
  ['headways', 1, 50_000],
  ['interchanges', 0, 500],
  ['places', 0, 20_000],
] as const;

function parseShape(input: unknown): NetworkDocument {
  const result = networkDocumentSchema.safeParse(input, {
    error: z.locales.en().localeError,
    reportInput: true,
  });
  if (!result.success) {
    const [{ path, input: value, message }] = result.error.issues;
    rejectValue(z.core.toDotPath(path) || 'document', value, `is invalid (${message})`);
  }
  return result.data;
}

function validateRanges(document: NetworkDocument): void {
  for (const [key, minLength, maxLength] of LENGTH_RANGES) {
    assertInRange(`${key}.length`, document[key].length, minLength, maxLength);
  }
  if (!z.iso.date().safeParse(document.dataVersion.split('.')[0]).success) {
    rejectValue('dataVersion', document.dataVersion, 'does not start with a valid date');
  }
  document.fareSlabs.forEach(({ maxKm }, index, slabs) => {
    if (index > 0 && maxKm <= slabs[index - 1].maxKm) {
      const reason = `does not exceed the previous slab's ${slabs[index - 1].maxKm}`;
      rejectValue(`fareSlabs[${index}].maxKm`, maxKm, reason);
    }
  });
}

/**
 * Validates shape, references and ranges, so that the result is safe for every domain function.
 * Throws an error that names the path and the value of the first fault.
 */
export function parseNetworkDocument(input: unknown): NetworkDocument {
  const document = parseShape(input);
  validateRanges(document);
  const network = buildNetwork(document);
  validateReferences(network);
  const sequences = getLineSequences(document);
  validateLines(network, sequences);
  validateTimetable(document, sequences);
  return document;
}
