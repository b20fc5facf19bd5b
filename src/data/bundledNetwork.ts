import type { NetworkDocument } from '../domain';
import networkJson from './network.json';

/** Validation is too slow for the launch path, so the importer and a test run it instead. */
export const bundledDocument = networkJson as unknown as NetworkDocument;
