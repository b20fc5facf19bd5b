import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { MAX_DOCUMENT_BYTES, parseNetworkDocument, type NetworkDocument } from '../../src/domain';
import { InputError } from './InputError';

export const BUNDLED_DOCUMENT_PATH = join(__dirname, '../../src/data/network.json');

export function readDocument(path: string): NetworkDocument {
  try {
    return parseNetworkDocument(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    throw InputError.wrap(path, error);
  }
}

/** Writes and then renames, so that a failure leaves the old file intact. Returns the byte count. */
export function writeDocument(path: string, document: NetworkDocument): number {
  const bytes = Buffer.from(`${JSON.stringify(document)}\n`);
  if (bytes.length > MAX_DOCUMENT_BYTES) {
    throw new InputError(
      `The document has ${bytes.length} bytes; the limit is ${MAX_DOCUMENT_BYTES}`,
    );
  }
  const temporaryPath = `${path}.${process.pid}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  try {
    writeFileSync(temporaryPath, bytes);
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
  return bytes.length;
}
