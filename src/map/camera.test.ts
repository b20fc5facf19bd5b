import { network } from '../../test/fixtures/network';
import { clampCamera, fitCamera, ZOOM } from './camera';
import { createProjection, toWorldPoint } from './projection';

const SIZE = { width: 390, height: 844 };
const AMEERPET = { lat: 17.4353, lon: 78.4448 };

function projectAll(points, camera, size) {
  return points.map(toWorldPoint).map(createProjection({ ...camera, ...size }));
}

it('centres one point between the insets, at maxZoom', () => {
  const focus = { points: [AMEERPET], maxZoom: 13 };

  const camera = fitCamera(focus, SIZE, { top: 100, bottom: 344 }, ZOOM.city);

  expect(camera.zoom).toBe(13);
  expect(projectAll([AMEERPET], camera, SIZE)).toEqual([
    { x: expect.closeTo(195), y: expect.closeTo(300) },
  ]);
});

it('fits the network between the margins of a 320 dp phone', () => {
  const size = { width: 320, height: 568 };
  const focus = { points: network.openStations, maxZoom: 14 };

  const camera = fitCamera(focus, size, { top: 140, bottom: 90 }, ZOOM.city);

  const xs = projectAll(network.openStations, camera, size).map(({ x }) => x);
  expect([Math.min(...xs), Math.max(...xs)]).toEqual([expect.closeTo(32), expect.closeTo(288)]);
});

it('falls back to minZoom when the insets cover the whole map', () => {
  const focus = { points: network.openStations, maxZoom: 14 };

  expect(fitCamera(focus, SIZE, { top: 500, bottom: 500 }, 9.5).zoom).toBe(9.5);
});

it('keeps the camera within the city and the zoom range', () => {
  expect(clampCamera({ center: { lat: 28.6, lon: 77.2 }, zoom: 20 }, 9.5)).toEqual({
    center: { lat: 17.56, lon: 78.28 },
    zoom: 16.5,
  });
});
