import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { createBaseStyle } from '../../src/map/createBaseStyle';
import { MAP_PALETTES } from '../../src/map/palette';
import { listTiles, listZooms } from './listTiles';

const TILE_DIRECTORY = path.join(__dirname, '../../assets/tiles');
const files = readdirSync(TILE_DIRECTORY, { recursive: true }).filter(file =>
  file.endsWith('.pbf'),
);

function readLayerNames(file) {
  const data = readFileSync(path.join(TILE_DIRECTORY, file));
  return Object.keys(new VectorTile(new PbfReader(data)).layers);
}

it('has a file for every tile that the style can request', () => {
  const expectedFiles = listZooms()
    .flatMap(listTiles)
    .map(({ zoom, x, y }) => path.normalize(`${zoom}/${x}/${y}.pbf`));

  expect([...files].sort()).toEqual(expectedFiles.sort());
});

it('takes at most 3 MB', () => {
  const sizes = files.map(file => statSync(path.join(TILE_DIRECTORY, file)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
});

it('holds every layer of the style in the tile of Begumpet', () => {
  const { layers } = createBaseStyle(MAP_PALETTES.light, 'asset://tiles/{z}/{x}/{y}.pbf');

  expect(new Set(readLayerNames('12/2940/1846.pbf'))).toEqual(
    new Set(layers.flatMap(layer => layer['source-layer'] ?? [])),
  );
});

it('leaves minor streets out below zoom 12', () => {
  expect(readLayerNames('11/1470/923.pbf')).not.toContain('streets');
});
