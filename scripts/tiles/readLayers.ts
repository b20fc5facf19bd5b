import type { FeatureCollection, Geometry } from 'geojson';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Coordinates } from '../../src/domain';
import type { TileLayers } from './encodeTiles';
import {
  selectAreas,
  selectLines,
  selectStreets,
  type SourceFeature,
  type SourceProperties,
} from './selectFeatures';

/** Reads the GeoJSON files in `geoDirectory` and selects what each tile layer holds. */
export function readLayers(geoDirectory: string, stations: readonly Coordinates[]): TileLayers {
  function readFeatures(name: string): SourceFeature[] {
    const text = readFileSync(path.join(geoDirectory, `${name}.geojson`), 'utf8');
    return (JSON.parse(text) as FeatureCollection<Geometry, SourceProperties>).features;
  }

  return {
    green: selectAreas(readFeatures('green')),
    waterways: selectLines(readFeatures('waterways'), { river: 8, canal: 12, stream: 12 }),
    water: selectAreas(readFeatures('water')),
    runways: selectLines(readFeatures('airports'), { runway: 9 }),
    streets: selectStreets(readFeatures('streets'), stations),
    roads: selectLines(readFeatures('roads'), {
      motorway: 8,
      trunk: 8,
      primary: 8,
      secondary: 9,
      tertiary: 11,
    }),
    railways: selectLines(readFeatures('railways'), { main: 8, service: 13 }),
  };
}
