import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { network } from '../../test/fixtures/network';
import { createNetworkPaths, createStationFeatures } from './content/createNetworkContent';
import { createBaseStyle } from './createBaseStyle';
import { createDotOverlay, createPathOverlay } from './overlays';
import { MAP_PALETTES } from './palette';

it.each(['light', 'dark'])("passes MapLibre's validator in %s, overlays included", colorScheme => {
  const palette = MAP_PALETTES[colorScheme];
  const style = createBaseStyle(palette, 'asset://tiles/{z}/{x}/{y}.pbf');
  for (const { id, data, layers } of [
    createPathOverlay(createNetworkPaths(network, true), palette),
    createDotOverlay(createStationFeatures(network, true, 'AME'), palette),
  ]) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers.map(layer => ({ ...layer, source: id })));
  }

  expect(validateStyleMin(style)).toEqual([]);
});
