import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocationService } from '../../../dev/fakes/createFakeLocationService';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { network } from '../../../test/fixtures/network';
import { flushPromises, pressControl, renderApp, restartApp } from '../../../test/renderApp';

describe('with location', () => {
  it('shows the nearest station and its distance (acceptance check 1)', async () => {
    await renderApp();

    expect(
      screen.getByLabelText('Nearest station, Kukatpally, 0.33 km · about 5 min walk'),
    ).toBeOnTheScreen();
  });

  it('reads a departure as one item with the minutes in full', async () => {
    await renderApp();

    expect(
      screen.getByLabelText(
        'Red Line, To L. B. Nagar, Platform 1, 1 minute, then 5 minutes, 9 minutes',
      ),
    ).toBeOnTheScreen();
  });

  it('shows current times at the first tick after 10 minutes in the background', async () => {
    const { services } = await renderApp();

    act(() => services.clock.advanceTime(10 * 60_000));

    expect(
      screen.getByLabelText(/^Red Line, To L. B. Nagar, Platform 1, 4 minutes/),
    ).toBeOnTheScreen();
  });

  it('marks an approximate distance', async () => {
    await renderApp({ permissions: createFakePermissionService('approximate') });

    expect(screen.getByText('approximately 0.33 km')).toBeOnTheScreen();
  });

  it('keeps one station while fixes alternate 20 m either side of a midpoint', async () => {
    const [from, to] = ['PRG', 'JBS'].map(id => network.stationsById.get(id));
    // The stations are 143 m apart, so 20 m is 0.14 of the way.
    const getPoint = fraction => ({
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    });
    const { services } = await renderApp({ position: getPoint(0.36) });

    act(() =>
      services.location.emitFix({
        ...getPoint(0.64),
        accuracyMeters: 10,
        timestamp: services.clock.now(),
      }),
    );

    expect(screen.getByLabelText(/^Nearest station, Parade Ground,/)).toBeOnTheScreen();
  });

  it('says so beyond 50 km from the network', async () => {
    await renderApp({ position: { lat: 17.9689, lon: 79.5941 } });

    expect(screen.getByText(/^You’re 12\d km from the nearest metro station.$/)).toBeOnTheScreen();
  });

  it('drops a position that is hours old when the app returns to the foreground', async () => {
    const { services } = await renderApp();
    act(() => services.clock.advanceTime(9 * 60 * 60_000));

    act(() => services.device.emitAppState(true));
    await flushPromises();

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('stops watching location when another screen covers it', async () => {
    const { services } = await renderApp();

    await pressControl('Settings');

    expect(services.location.getWatcherCounts().foreground).toBe(0);
  });
});

describe('without location', () => {
  it('says that it is locating until the first fix', async () => {
    await renderApp({ position: null });

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('does not watch location before the rider has allowed it', async () => {
    const { services } = await renderApp({
      permissions: createFakePermissionService('requestable'),
    });

    expect(services.location.getWatcherCounts().foreground).toBe(0);
  });

  it('finds the nearest station once the rider allows location', async () => {
    await renderApp({ permissions: createFakePermissionService('requestable') });

    await pressControl('Use location');

    expect(screen.getByLabelText(/^Nearest station, Kukatpally/)).toBeOnTheScreen();
  });

  it('notices when location is switched on', async () => {
    const location = createFakeLocationService();
    location.setEnabled(false);
    const { services } = await renderApp({ location });
    expect(screen.getByText('Location is switched off on this phone.')).toBeOnTheScreen();

    location.setEnabled(true);
    act(() => services.clock.advanceTime(1000));
    await flushPromises();

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('remembers the station that the rider chose', async () => {
    const permissions = createFakePermissionService('blocked');
    const { services } = await renderApp({ permissions });
    await pressControl(/Choose a station/);
    fireEvent.changeText(screen.getByLabelText('Find a station'), 'miyapur');
    await pressControl(/^Miyapur, Red Line/);

    await restartApp(services, { permissions });

    expect(screen.getByLabelText('Choose a station, Miyapur')).toBeOnTheScreen();
  });
});

describe('late at night', () => {
  it('says that one direction has ended', async () => {
    await renderApp({ now: '2027-01-13T23:30' });

    expect(
      screen.getByLabelText(
        /^Red Line, To L. B. Nagar, No more trains today – first train at 06:0\d$/,
      ),
    ).toBeOnTheScreen();
  });

  it('gives the first train after the last has left', async () => {
    await renderApp({ now: '2027-01-13T23:40', position: network.stationsById.get('MYP') });

    expect(screen.getByText('No more trains today – first train at 06:00')).toBeOnTheScreen();
  });
});

it('warns that an expired timetable may be out of date', async () => {
  await renderApp({ now: '2030-02-06T09:01' });

  expect(screen.getByText(/times may be out of date/)).toBeOnTheScreen();
});
