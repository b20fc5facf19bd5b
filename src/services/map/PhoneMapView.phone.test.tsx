import { mapLibreNativeModules } from '../../../test/mapLibreNativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { network } from '../../../test/fixtures/network';
import { createNetworkPaths, createStationFeatures } from '../../map/content/createNetworkContent';
import { createBaseStyle } from '../../map/createBaseStyle';
import { createDotOverlay, createPathOverlay } from '../../map/overlays';
import { MAP_PALETTES } from '../../map/palette';
import { PhoneMapView } from './PhoneMapView';

const palette = MAP_PALETTES.light;
const AMEERPET = { lat: 17.4353, lon: 78.4448 };
const TRANSITION = { camera: { center: AMEERPET, zoom: 14 }, durationMs: 280, easing: 'ease' };
const LABEL = {
  id: 'AME',
  position: AMEERPET,
  anchor: 'bottom-right',
  offset: { x: -5, y: -10 },
  content: <Text>అమీర్‌పేట్</Text>,
};
const SCENE = {
  createBaseStyle: tileUrl => createBaseStyle(palette, tileUrl),
  overlays: [
    createPathOverlay(createNetworkPaths(network, true), palette),
    createDotOverlay(createStationFeatures(network, true, null), palette),
  ],
  markers: [LABEL],
  minZoom: 9.5,
  camera: { center: { lat: 17.4, lon: 78.5 }, zoom: 11 },
  transition: null,
};

function renderMap({ scene = {}, isInteractive = true } = {}) {
  const handlers = {
    onResize: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };
  const createElement = changes => (
    <PhoneMapView scene={{ ...SCENE, ...changes }} isInteractive={isInteractive} {...handlers} />
  );
  render(createElement(scene));
  const mapContainer = screen.queryByTestId('native-map-view');
  if (mapContainer) {
    act(() => mapContainer.props.onLayout());
  }
  return { ...handlers, updateScene: changes => screen.rerender(createElement(changes)) };
}

function sendMapEvent(name, nativeEvent = null) {
  fireEvent(screen.getByTestId('native-map'), name, { nativeEvent });
}

function findHostProps(typePattern) {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && typePattern.test(type))
    .map(({ props }) => props);
}

function getMarkerProps() {
  return findHostProps(/^MLRN(MarkerView|PointAnnotation)$/)[0];
}

function sendTouch(name, pageX, pageY, touchCount = 1) {
  const nativeEvent = { pageX, pageY, timestamp: Date.now(), touches: Array(touchCount).fill({}) };
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

function tap(pageX, pageY) {
  sendTouch('touchStart', pageX, pageY);
  sendTouch('touchEnd', pageX, pageY, 0);
}

beforeEach(() => {
  jest.useFakeTimers();
  mapLibreNativeModules.MLRNCameraModule.setStop.mockClear();
  // The map's top left corner is at (0, 100) on the page.
  View.prototype.measure.mockImplementation(callback => callback(0, 0, 390, 600, 0, 100));
});

afterEach(() => jest.useRealTimers());

it('reports its size before it has a camera, and draws no map yet', () => {
  const { onResize } = renderMap({ scene: { camera: null } });

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  });

  expect(onResize).toHaveBeenCalledWith({ width: 390, height: 600 });
  expect(screen.queryByTestId('native-map')).toBeNull();
});

it('reads tiles from the app bundle and names no server', () => {
  renderMap();

  const { mapStyle } = screen.getByTestId('native-map').props;

  expect(mapStyle.match(/\w+:\/\/[^"]+/g)).toEqual(['asset://tiles/{z}/{x}/{y}.pbf']);
});

it('opens at the camera of the scene, limited to the city', () => {
  renderMap();

  expect(findHostProps(/^MLRNCamera$/)[0]).toMatchObject({
    initialViewState: { center: [78.5, 17.4], zoom: 11 },
    minZoom: 9.5,
    maxZoom: 16.5,
    maxBounds: [78.28, 17.24, 78.64, 17.56],
  });
});

it('draws the lines, then the stations, each from a source of its own', () => {
  renderMap();

  const layers = findHostProps(/^MLRNLayer$/).map(({ source, id }) => `${source}/${id}`);

  expect(layers.filter(layer => /\/(lines|stop-dots)$/.test(layer))).toEqual([
    'paths/lines',
    'dots/stop-dots',
  ]);
});

it('anchors a marker with its text at its coordinate', () => {
  renderMap();

  expect(screen.getByText('అమీర్‌పేట్')).toBeOnTheScreen();
  expect(getMarkerProps()).toMatchObject({
    lngLat: [78.4448, 17.4353],
    anchor: { x: 1, y: 1 },
    offset: { x: -5, y: -10 },
  });
});

it('does not mirror in a right-to-left layout', () => {
  renderMap();

  expect(screen.getByTestId('map')).toHaveStyle({ direction: 'ltr' });
});

it('moves a marker to its new position over transitionMs', () => {
  const train = { ...LABEL, transitionMs: 1000, position: { lat: 17.4, lon: 78.4 } };
  const { updateScene } = renderMap({ scene: { markers: [train] } });

  updateScene({ markers: [{ ...train, position: { lat: 17.4, lon: 78.402 } }] });
  act(() => jest.advanceTimersByTime(500));
  expect(getMarkerProps().lngLat[0]).toBeCloseTo(78.401, 3);

  act(() => jest.advanceTimersByTime(600));
  expect(getMarkerProps().lngLat).toEqual([78.402, 17.4]);
});

it('holds a transition until the style has loaded', () => {
  const { setStop } = mapLibreNativeModules.MLRNCameraModule;
  renderMap({ scene: { transition: TRANSITION } });
  expect(setStop).not.toHaveBeenCalled();

  sendMapEvent('didFinishLoadingStyle');

  expect(setStop.mock.calls).toEqual([
    [expect.any(Number), { center: [78.4448, 17.4353], zoom: 14, duration: 280, easing: 'ease' }],
  ]);
});

it('runs a transition once, however often the scene changes', () => {
  const { updateScene } = renderMap({ scene: { transition: TRANSITION } });
  sendMapEvent('didFinishLoadingStyle');

  updateScene({ transition: TRANSITION, markers: [] });

  expect(mapLibreNativeModules.MLRNCameraModule.setStop).toHaveBeenCalledTimes(1);
});

it('reports where the camera stops, except while the map loads', () => {
  const { onCameraChange } = renderMap();

  sendMapEvent('regionDidChange', { center: [0, 0], zoom: 0 });
  sendMapEvent('didFinishLoadingStyle');
  sendMapEvent('regionDidChange', { center: [78.45, 17.41], zoom: 12.5 });

  expect(onCameraChange.mock.calls).toEqual([[{ center: { lat: 17.41, lon: 78.45 }, zoom: 12.5 }]]);
});

it('reports the start of a gesture but not of a transition', () => {
  const { onGestureStart } = renderMap();

  sendMapEvent('regionWillChange', { userInteraction: false });
  sendMapEvent('regionWillChange', { userInteraction: true });

  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

it('lets touches through when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.getByTestId('map').props.pointerEvents).toBe('none');
});

it('reports a tap relative to the map', () => {
  const { onPress } = renderMap();

  tap(120, 300);
  jest.advanceTimersByTime(250);

  expect(onPress.mock.calls).toEqual([[{ x: 120, y: 200 }]]);
});

it.each([
  [
    'a double tap',
    () => {
      tap(120, 300);
      jest.advanceTimersByTime(100);
      tap(120, 300);
    },
  ],
  [
    'a pan that returns to its start',
    () => {
      sendTouch('touchStart', 120, 300);
      sendTouch('touchMove', 160, 300);
      sendTouch('touchEnd', 120, 300, 0);
    },
  ],
  [
    'a touch with two fingers',
    () => {
      sendTouch('touchStart', 120, 300);
      sendTouch('touchStart', 200, 300, 2);
      sendTouch('touchEnd', 120, 300, 0);
    },
  ],
  [
    'a long press',
    () => {
      sendTouch('touchStart', 120, 300);
      jest.advanceTimersByTime(800);
      sendTouch('touchEnd', 120, 300, 0);
    },
  ],
])('reports no tap for %s', (_name, performGesture) => {
  const { onPress } = renderMap();

  performGesture();
  jest.advanceTimersByTime(1000);

  expect(onPress).not.toHaveBeenCalled();
});
