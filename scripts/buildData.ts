import { parseArgs } from 'node:util';

import { buildDocument } from './data/buildDocument';
import { CURATED_INPUT } from './data/curated';
import { BUNDLED_DOCUMENT_PATH, writeDocument } from './data/documentFile';
import { readFeed } from './data/gtfs/readFeed';
import { InputError } from './data/InputError';
import { readMapData } from './data/places/readMapData';
import { runCommand } from './data/runCommand';

const USAGE = 'Usage: npm run data:build -- --gtfs DIR --geo DIR [--output FILE]';

function buildData(): string {
  const { gtfs, geo, output } = parseArgs({
    options: {
      gtfs: { type: 'string' },
      geo: { type: 'string' },
      output: { type: 'string', default: BUNDLED_DOCUMENT_PATH },
    },
  }).values;
  if (!gtfs || !geo) {
    throw new InputError(USAGE);
  }
  const feed = readFeed(gtfs);
  const document = buildDocument(feed, readMapData(geo), CURATED_INPUT);
  const byteCount = writeDocument(output, document);
  return `Wrote ${output}: version ${document.dataVersion}, ${feed.trips.length} trips, ${byteCount} bytes`;
}

runCommand(buildData);
