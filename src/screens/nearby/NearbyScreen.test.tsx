import { act, screen } from '@testing-library/react-native';
import { createFakeLocationService } from '../../../dev/fakes/createFakeLocationService';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { pressControl, renderApp } from '../../../test/renderApp';

const url = 'manzil://nearby';
const START = { lat: 17.4874, lon: 78.4134 };
const METERS_PER_LATITUDE_DEGREE = 111_195;

function getStationLabels() {
  return screen.getAllByLabelText(/\d\.\d\d km/).map(row => row.props.accessibilityLabel);
}

function moveNorth({ location, clock }, distanceMeters) {
  const lat = START.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE;
  act(() => location.emitFix({ ...START, lat, accuracyMeters: 10, timestamp: clock.now() }));
}

describe('with location', () => {
  it('lists the nearest stations first, with distances to 2 decimals', async () => {
    await renderApp({ url, position: START });

    expect(getStationLabels().slice(0, 4)).toEqual([
      'Kukatpally, 0.33 km · about 5 min walk, Nearest',
      'KPHB Colony, 1.42 km · about 23 min walk',
      'Balanagar, 1.50 km · about 24 min walk',
      'Moosapet, 2.19 km',
    ]);
  });

  it('lists 10 stations', async () => {
    await renderApp({ url });

    expect(getStationLabels()).toHaveLength(10);
  });

  it('shows the next trains below the first station', async () => {
    await renderApp({ url, position: START });

    const [toLbNagar, toMiyapur] = screen.getAllByLabelText(/Platform/);
    expect(toLbNagar).toHaveAccessibleName(/^Red Line, To L. B. Nagar, Platform 1, 1 minute, /);
    expect(toMiyapur).toHaveAccessibleName(/^Red Line, To Miyapur, Platform 2, 2 minutes, /);
  });

  it('keeps the distances after a move of 90 m', async () => {
    const { services } = await renderApp({ url, position: START });

    moveNorth(services, 90);

    expect(getStationLabels()[0]).toMatch(/^Kukatpally, 0.33 km/);
  });

  it('refreshes the distances after a move of 110 m', async () => {
    const { services } = await renderApp({ url, position: START });

    moveNorth(services, 110);

    expect(getStationLabels()[0]).toMatch(/^Kukatpally, 0.42 km/);
  });

  it('marks approximate distances', async () => {
    await renderApp({
      url,
      position: START,
      permissions: createFakePermissionService('approximate'),
    });

    expect(getStationLabels()[0]).toBe('Kukatpally, approximately 0.33 km, Nearest');
  });

  it('stops watching location while a station covers it', async () => {
    const { services } = await renderApp({ url });
    expect(services.location.getWatcherCounts().foreground).toBe(1);

    await pressControl(/^Kukatpally, /);

    expect(services.location.getWatcherCounts().foreground).toBe(0);
  });
});

describe('without a nearby position', () => {
  it('says that it is locating until the first fix', async () => {
    const { services } = await renderApp({ url, position: null });
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    moveNorth(services, 0);

    expect(getStationLabels()[0]).toMatch(/^Kukatpally, /);
  });

  it('lists stations once the rider allows location', async () => {
    await renderApp({ url, permissions: createFakePermissionService('requestable') });

    await pressControl('Use location');

    expect(getStationLabels()[0]).toMatch(/^Kukatpally, /);
  });

  it("opens the phone's settings after a denial", async () => {
    const permissions = createFakePermissionService('blocked');
    await renderApp({ url, permissions });

    await pressControl('Open settings');

    expect(permissions.getOpenedSettingsCount()).toBe(1);
  });

  it('says that location is switched off', async () => {
    const location = createFakeLocationService();
    location.setEnabled(false);

    await renderApp({ url, location });

    expect(screen.getByText('Location is switched off on this phone.')).toBeOnTheScreen();
  });

  it('leads to the lines beyond 50 km from the network', async () => {
    await renderApp({ url, position: { lat: 17.9689, lon: 79.5941 } });
    expect(screen.getByText('No metro near you')).toBeOnTheScreen();

    await pressControl('See all lines');

    expect(screen.getByLabelText(/^Red Line, Miyapur to/)).toBeOnTheScreen();
  });
});
