import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { bundledDocument } from '../src/data/bundledNetwork';
import { buildNetwork } from '../src/domain';
import { encodeTiles } from './tiles/encodeTiles';
import { readLayers } from './tiles/readLayers';

const OUTPUT_DIRECTORY = 'assets/tiles';
const MAX_TOTAL_BYTES = 3_000_000;

function buildTiles() {
  const { geo } = parseArgs({ options: { geo: { type: 'string' } } }).values;
  if (!geo) {
    throw new Error('Usage: npm run tiles:build -- --geo DIR');
  }

  const tiles = encodeTiles(readLayers(geo, buildNetwork(bundledDocument).openStations));
  const totalBytes = tiles.reduce((sum, { data }) => sum + data.length, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(`The tiles take ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}.`);
  }

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const { zoom, x, y, data } of tiles) {
    const file = path.join(OUTPUT_DIRECTORY, `${zoom}/${x}/${y}.pbf`);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, data);
  }
  console.log(`Wrote ${tiles.length} tiles, ${totalBytes} bytes, to ${OUTPUT_DIRECTORY}.`);
}

try {
  buildTiles();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
