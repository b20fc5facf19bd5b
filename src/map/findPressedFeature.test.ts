import { network } from '../../test/fixtures/network';
import { createStationFeatures } from './content/createNetworkContent';
import { findPressedFeature } from './findPressedFeature';
import { createProjection } from './projection';

const features = createStationFeatures(network, false, null);
const [ameerpet] = features;
const STREET_VIEWPORT = { center: ameerpet.position, zoom: 15, width: 400, height: 800 };

it('finds a station up to 24 dp from its dot', () => {
  expect(findPressedFeature({ x: 223, y: 400 }, features, [], STREET_VIEWPORT).id).toBe('AME');
});

it('finds nothing further away', () => {
  expect(findPressedFeature({ x: 225, y: 400 }, features, [], STREET_VIEWPORT)).toBeNull();
});

it('finds a station by its label', () => {
  const label = { feature: ameerpet, rect: { x: 214, y: 392, width: 60, height: 16 } };

  expect(findPressedFeature({ x: 270, y: 400 }, features, [label], STREET_VIEWPORT).id).toBe('AME');
});

it('tells every station from its neighbours at city zoom', () => {
  const viewport = { ...STREET_VIEWPORT, zoom: 10 };
  const project = createProjection(viewport);

  const pressedIds = features.map(
    ({ worldPoint }) => findPressedFeature(project(worldPoint), features, [], viewport).id,
  );

  expect(pressedIds).toEqual(features.map(({ id }) => id));
});
