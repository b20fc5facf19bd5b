import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { network } from '../../../test/fixtures/network';
import { flushPromises, renderApp, restartApp } from '../../../test/renderApp';

const KHAIRATABAD = network.stationsById.get('KHA');
const DELHI = { lat: 28.61, lon: 77.21 };

function renderMap(options = {}) {
  return renderApp({ url: 'manzil://map', ...options });
}

function getMap() {
  return screen.getByTestId('map');
}

function getCamera() {
  return getMap().props.scene.camera;
}

function findMarkers(idPrefix) {
  return getMap().props.scene.markers.filter(({ id }) => id.startsWith(idPrefix));
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

async function tapMap(position) {
  fireEvent(getMap(), 'tap', position);
  await flushPromises();
}

describe('labels', () => {
  it('shows Hindi names under an Urdu interface when the station script is Hindi', async () => {
    const { stores } = await renderMap({ settings: { uiLanguage: 'ur' } });

    await act(() => stores.settings.changeSettings({ stationScript: 'hi' }));

    expect(screen.getByRole('button', { name: 'اسٹیشن تلاش کریں' })).toBeOnTheScreen();
    expect(screen.getByTestId('marker-AME')).toHaveTextContent('अमीरपेट');
  });

  it('shows no names after the rider chooses Off', async () => {
    await renderMap();

    await press('button', 'Labels and key');
    await press('radio', 'Off');
    await press('button', 'Close');

    expect(findMarkers('').map(({ id }) => id)).toEqual(['rider']);
  });

  it('labels the stations that a pan brings into view', async () => {
    await renderMap();

    fireEvent(getMap(), 'pan', { center: network.stationsById.get('DSN'), zoom: 14 });

    expect(within(getMap()).getByText('Dilsukh Nagar')).toBeOnTheScreen();
    expect(within(getMap()).queryByText('Ameerpet')).toBeNull();
  });

  it('credits the map data', async () => {
    await renderMap();

    expect(screen.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeOnTheScreen();
  });
});

describe('layers', () => {
  it('hides area names when Areas is switched off', async () => {
    await renderMap();
    expect(findMarkers('area:')).not.toEqual([]);

    await press('checkbox', 'Areas');

    expect(findMarkers('area:')).toEqual([]);
  });

  it('remembers Bus stops after a restart', async () => {
    const { services } = await renderMap();
    await press('checkbox', 'Bus stops');

    await restartApp(services, { url: 'manzil://map' });

    expect(screen.getByRole('checkbox', { name: 'Bus stops' })).toBeChecked();
    expect(findMarkers('busCluster:')).not.toEqual([]);
  });

  it('zooms in on a tapped bus cluster', async () => {
    await renderMap({ settings: { mapLayers: { rail: false, areas: false, busStops: true } } });
    fireEvent(getMap(), 'pan', { center: KHAIRATABAD, zoom: 12 });
    const [{ position, offset }] = findMarkers('busCluster:');
    const degreesPerPixel = 360 / (512 * 2 ** 12);

    await tapMap({
      lat: position.lat - offset.y * degreesPerPixel,
      lon: position.lon + offset.x * degreesPerPixel,
    });

    expect(getCamera().zoom).toBeGreaterThanOrEqual(13);
  });
});

describe('the station sheet', () => {
  it('opens on a tapped station with its next trains and rail badge', async () => {
    await renderMap();

    await tapMap(KHAIRATABAD);

    expect(screen.getByRole('button', { name: 'Khairatabad, station details' })).toBeOnTheScreen();
    expect(screen.getByText('To L. B. Nagar')).toBeOnTheScreen();
    expect(screen.getByText('MMTS')).toBeOnTheScreen();
  });

  it('opens from an accessibility action of the map', async () => {
    await renderMap();
    const map = screen.getByRole('img', { name: 'Map of the metro network' });
    const action = map.props.accessibilityActions.find(({ label }) => label === 'Miyapur');

    fireEvent(map, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

    expect(screen.getByRole('button', { name: 'Miyapur, station details' })).toBeOnTheScreen();
  });

  it('opens on the station that the rider searches for, and moves the map there', async () => {
    await renderMap();

    await press('button', 'Find a station');
    fireEvent.changeText(screen.getByRole('searchbox'), 'nagole');
    fireEvent.press(screen.getAllByRole('button', { name: /^Nagole/ })[0]);
    await flushPromises();

    expect(screen.getByRole('button', { name: 'Nagole, station details' })).toBeOnTheScreen();
    expect(getCamera()).toMatchObject({ center: { lon: expect.closeTo(78.559, 2) }, zoom: 12.2 });
  });

  it('closes on a tap beside the stations, and leaves the camera where it is', async () => {
    await renderMap({ url: 'manzil://map?stationId=KHA' });
    const camera = getCamera();

    await tapMap({ lat: 17.4, lon: 78.435 });

    expect(screen.queryByRole('button', { name: 'Plan to' })).toBeNull();
    expect(getCamera()).toEqual(camera);
  });

  it('stays closed for a link to an unknown station', async () => {
    await renderMap({ url: 'manzil://map?stationId=XYZ' });

    expect(screen.queryByRole('button', { name: 'Plan to' })).toBeNull();
    expect(screen.getByTestId('marker-AME')).toBeOnTheScreen();
  });

  it.each([
    ['Plan from', /^From, Khairatabad/],
    ['Plan to', /^To, Khairatabad/],
  ])('opens the planner from %s', async (buttonName, expectedField) => {
    await renderMap({ url: 'manzil://map?stationId=KHA' });

    await press('button', buttonName);

    expect(screen.getByRole('button', { name: expectedField })).toBeOnTheScreen();
  });

  it('leads to Station detail', async () => {
    await renderMap({ url: 'manzil://map?stationId=KHA' });

    await press('button', 'Khairatabad, station details');

    expect(
      screen.getByRole('img', { name: 'Map of the streets around Khairatabad' }),
    ).toBeOnTheScreen();
  });
});

describe("the rider's position", () => {
  const RIDER_CAMERA = { center: { lon: expect.closeTo(78.4134, 4) }, zoom: 13 };

  it('centres the map on the rider', async () => {
    await renderMap();

    await press('button', 'Show where I am');

    expect(getCamera()).toMatchObject(RIDER_CAMERA);
  });

  it('returns to the whole network on a second press', async () => {
    await renderMap();
    const networkCamera = getCamera();

    await press('button', 'Show where I am');
    await press('button', 'Show the whole network');

    expect(getCamera()).toEqual(networkCamera);
  });

  it('explains before it asks for the permission, then centres on the rider', async () => {
    await renderMap({ permissions: createFakePermissionService('requestable') });

    await press('button', 'Show where I am');
    expect(screen.getByText(/It never leaves your phone/)).toBeOnTheScreen();
    await press('button', 'Use location');

    expect(getCamera()).toMatchObject(RIDER_CAMERA);
  });

  it('keeps the network in view for a rider outside the city, and says why', async () => {
    await renderMap({ position: DELHI });

    await press('button', 'Show where I am');

    expect(screen.getByText(/You’re outside Hyderabad/)).toBeOnTheScreen();
    expect(screen.getByTestId('marker-AME')).toBeOnTheScreen();
  });

  it('stops watching location when another tab is in view', async () => {
    const { services } = await renderMap();
    expect(services.location.getWatcherCounts().foreground).toBe(1);

    await press('tab', 'Lines');

    expect(services.location.getWatcherCounts().foreground).toBe(0);
  });
});
