import fc from 'fast-check';
import { network } from '../../../test/fixtures/network';
import { fitCamera, ZOOM } from '../camera';
import { clusterBusStops } from '../content/clusterBusStops';
import {
  createAreaFeatures,
  createNetworkPaths,
  createRailFeatures,
  createStationFeatures,
} from '../content/createNetworkContent';
import { getDotRadius } from '../dots';
import { createProjection } from '../projection';
import { layoutLabels } from './layoutLabels';
import { getSquare } from './placements';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 170, bottom: 100 };
const BUTTON = { x: 324, y: 678, width: 66, height: 66 };
const CITY_CAMERA = fitCamera(
  { points: network.openStations, maxZoom: 14 },
  SIZE,
  INSETS,
  ZOOM.city,
);

const paths = createNetworkPaths(network, true);
const stations = createStationFeatures(network, true, null);
const places = [...createRailFeatures(network), ...createAreaFeatures(network)];

function layOut(camera, settings = { mapLabels: 'en', stationScript: 'en' }) {
  const viewport = { ...camera, ...SIZE };
  const features = [...stations, ...clusterBusStops(network, camera.zoom), ...places];
  const labels = layoutLabels({
    paths,
    features,
    viewport,
    insets: INSETS,
    obstacles: [BUTTON],
    settings,
  });
  return { labels, features, project: createProjection(viewport), zoom: camera.zoom };
}

function intersects(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function assertForAnyView(check) {
  const camera = fc.record({
    center: fc.constantFrom(...stations.map(({ position }) => position)),
    zoom: fc.integer({ min: 95, max: 165 }).map(tenths => tenths / 10),
  });
  const settings = fc.record({
    mapLabels: fc.constantFrom('en', 'local', 'both'),
    stationScript: fc.constantFrom('en', 'te', 'hi'),
  });
  fc.assert(
    fc.property(camera, settings, (...view) => check(layOut(...view))),
    { seed: 1, numRuns: 60 },
  );
}

function findLabelsTouching(labels, rects) {
  return labels
    .filter(label => rects.some(rect => rect !== label.rect && intersects(rect, label.rect)))
    .map(({ feature }) => feature.id);
}

it('never overlaps two labels', () => {
  assertForAnyView(({ labels }) => {
    expect(
      findLabelsTouching(
        labels,
        labels.map(({ rect }) => rect),
      ),
    ).toEqual([]);
  });
});

it('never covers a dot', () => {
  assertForAnyView(({ labels, features, project, zoom }) => {
    const dots = features
      .map(feature => getSquare(project(feature.worldPoint), getDotRadius(feature, zoom)))
      .filter(({ width }) => width > 0);

    expect(findLabelsTouching(labels, dots)).toEqual([]);
  });
});

it('keeps labels clear of controls, insets and the edges of the screen', () => {
  const coveredRects = [
    BUTTON,
    { x: 0, y: 0, width: 390, height: 170 },
    { x: 0, y: 744, width: 390, height: 100 },
    { x: -100, y: 0, width: 100, height: 844 },
    { x: 390, y: 0, width: 100, height: 844 },
  ];

  assertForAnyView(({ labels }) => expect(findLabelsTouching(labels, coveredRects)).toEqual([]));
});

it('keeps all but key labels and clusters off the lines', () => {
  assertForAnyView(({ labels, project }) => {
    const linePoints = paths.flatMap(({ worldPoints }) =>
      worldPoints.map(point => getSquare(project(point), 0)),
    );
    const otherLabels = labels.filter(
      ({ feature }) => feature.label !== 'key' && feature.kind !== 'busCluster',
    );

    expect(findLabelsTouching(otherLabels, linePoints)).toEqual([]);
  });
});

it('places at most 40 labels', () => {
  const viewport = { ...CITY_CAMERA, zoom: 13, width: 3000, height: 3000 };
  const settings = { mapLabels: 'en', stationScript: 'en' };

  expect(
    layoutLabels({ paths, features: stations, viewport, insets: INSETS, obstacles: [], settings }),
  ).toHaveLength(40);
});

it.each(['en', 'te', 'hi'])('labels interchanges and termini at city zoom in %s', stationScript => {
  const { labels } = layOut(CITY_CAMERA, { mapLabels: 'local', stationScript });

  expect(labels.slice(0, 7).map(({ feature }) => feature.id)).toEqual([
    'AME',
    'MGB',
    'PRG',
    'MYP',
    'LBN',
    'NAG',
    'RDG',
  ]);
});

it('labels both Parade Ground stations once their dots are apart', () => {
  const { labels } = layOut({ center: network.stationsById.get('PRG'), zoom: 13 });

  expect(labels.slice(0, 2).map(({ feature }) => feature.id)).toEqual(['PRG', 'JBS']);
});

it('shows only bus clusters when labels are off', () => {
  const { labels } = layOut(CITY_CAMERA, { mapLabels: 'off', stationScript: 'en' });

  expect([...new Set(labels.map(({ feature }) => feature.kind))]).toEqual(['busCluster']);
});
