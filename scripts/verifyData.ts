import { parseArgs } from 'node:util';

import { BUNDLED_DOCUMENT_PATH, readDocument } from './data/documentFile';
import { readFeed } from './data/gtfs/readFeed';
import { InputError } from './data/InputError';
import { runCommand } from './data/runCommand';
import { verifyTimetable } from './data/verifyTimetable';

const USAGE = 'Usage: npm run data:verify -- --gtfs DIR [--document FILE]';
const MAX_PRINTED_MISMATCH_COUNT = 20;

function verifyData(): string {
  const { gtfs, document } = parseArgs({
    options: {
      gtfs: { type: 'string' },
      document: { type: 'string', default: BUNDLED_DOCUMENT_PATH },
    },
  }).values;
  if (!gtfs) {
    throw new InputError(USAGE);
  }
  const { stopTimeCount, dateCount, mismatches } = verifyTimetable(
    readFeed(gtfs),
    readDocument(document),
  );
  if (mismatches.length > 0) {
    const summary = `${document} differs from the feed. Mismatches: ${mismatches.length}`;
    throw new InputError([summary, ...mismatches.slice(0, MAX_PRINTED_MISMATCH_COUNT)].join('\n'));
  }
  return `All ${stopTimeCount} stop times match the app's timetable on ${dateCount} dates`;
}

runCommand(verifyData);
