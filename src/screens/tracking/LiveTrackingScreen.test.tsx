import { act, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { createFakeVehicleFeed } from '../../../dev/fakes/createFakeVehicleFeed';
import { parseClockTime } from '../../../test/fixtures/ride';
import { flushPromises, pressControl, renderApp } from '../../../test/renderApp';
import {
  removeStationByUpdate,
  rideUntil,
  setClockTime,
  startJourneyAlert,
  TRACKING_URL,
} from '../../../test/rideApp';
import * as timeline from '../../components/Timeline/TimelineRow';

const UNAVAILABLE = 'Live position unavailable – showing timetable estimate';

function renderTracking(clockTime, { feedMode = 'silent', ...options } = {}) {
  const clock = createFakeClock(parseClockTime(clockTime));
  const vehicleFeed = createFakeVehicleFeed(clock, feedMode);
  return renderApp({ url: TRACKING_URL, clock, vehicleFeed, position: null, ...options });
}

function getStopLabels() {
  return screen.getAllByRole('listitem').map(stop => stop.props['aria-label']);
}

describe('along the journey', () => {
  it('says which train to board before the departure', async () => {
    await renderTracking('09:01');

    expect(screen.getByRole('heading', { name: 'Kukatpally' })).toBeOnTheScreen();
    expect(screen.getByText('Take the Red Line')).toBeOnTheScreen();
    expect(screen.getByText('Towards L. B. Nagar · Platform 1')).toBeOnTheScreen();
  });

  it('shows the next station, the minutes to it and the arrival time on board', async () => {
    await renderTracking('09:07:20');

    expect(screen.getByRole('heading', { name: 'Erragadda' })).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '1 minute' })).toBeOnTheScreen();
    expect(screen.getByText('Arrive at HITEC City at 09:37')).toBeOnTheScreen();
    expect(screen.getByText('Change at Ameerpet in 4 stops')).toBeOnTheScreen();
  });

  it('lists the stops from the last one passed', async () => {
    await renderTracking('09:10:30');

    expect(getStopLabels().slice(0, 4)).toEqual([
      'ESI Hospital, 09:10, passed',
      'S. R. Nagar, 09:11',
      'Ameerpet, 09:14',
      'Ameerpet, 09:20, Blue Line, Towards Raidurg · Platform 3',
    ]);
  });

  it('names the next train during a transfer', async () => {
    await renderTracking('09:16');

    expect(screen.getByText('Change to the Blue Line')).toBeOnTheScreen();
    expect(screen.getByText('Towards Raidurg · Platform 3')).toBeOnTheScreen();
  });

  it('says when the destination is the next stop', async () => {
    await renderTracking('09:36:30');

    expect(screen.getByText('Get off at HITEC City, the next stop')).toBeOnTheScreen();
  });

  it('confirms an arrival that the feed reported', async () => {
    await renderTracking('09:38', { feedMode: 'live' });

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('words an arrival by the timetable as an estimate', async () => {
    await renderTracking('09:38');

    expect(screen.getByText('You should have arrived')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I’m on this train' })).toBeOnTheScreen();
  });

  it('tells the rider to walk when the journey starts on the skywalk', async () => {
    await renderTracking('09:01', { url: 'manzil://trip/PRG/MGB/live' });

    expect(screen.getByText('Walk to JBS Parade Ground for the Green Line')).toBeOnTheScreen();
  });

  it('names the day of a journey that starts tomorrow', async () => {
    await renderTracking('23:50', { url: 'manzil://trip/KUK/AME/live' });

    expect(screen.getByText(/^Tomorrow · Arrive at Ameerpet at 06:/)).toBeOnTheScreen();
  });

  it('keeps the journey that was next when the screen opened', async () => {
    const { services } = await renderTracking('09:01', { url: 'manzil://trip/KUK/HTC/live' });

    await setClockTime(services, '09:07:20');

    expect(screen.getByRole('heading', { name: 'Erragadda' })).toBeOnTheScreen();
  });

  it('does not re-render the stop list on a tick that passes no station', async () => {
    const { services } = await renderTracking('09:07:20', { feedMode: 'live' });
    const renderRow = jest.spyOn(timeline, 'TimelineRow');

    await setClockTime(services, '09:07:26');

    expect(renderRow).not.toHaveBeenCalled();
    renderRow.mockRestore();
  });
});

describe('the vehicle feed', () => {
  it('shows the train and counts the age of its position', async () => {
    const { services } = await renderTracking('09:07:20', { feedMode: 'live' });

    await setClockTime(services, '09:07:24');

    expect(screen.getByText('Live · last updated 4 s ago')).toBeOnTheScreen();
    expect(screen.getByTestId('marker-train')).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  it('gives way to the estimate when the position is older than 90 s', async () => {
    const { services } = await renderTracking('09:07:20', { feedMode: 'live' });

    services.vehicleFeed.setMode('silent');
    await setClockTime(services, '09:08:51');

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(screen.getByText('last updated 91 s ago')).toBeOnTheScreen();
  });

  it('is reported unavailable for a trip that was planned offline', async () => {
    const networkData = { downloadDocument: async () => ({ status: 'unreachable' }) };
    await renderTracking('09:01', { url: 'manzil://trip/KUK/HTC', networkData });

    await pressControl('Track train');

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('is reported unavailable when none is configured', async () => {
    await renderTracking('09:07', { vehicleFeed: null });

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('loses its listener when the rider leaves', async () => {
    const { services } = await renderTracking('09:07', { feedMode: 'live' });

    await pressControl('Back');

    expect(services.vehicleFeed.getListenerCount()).toBe(0);
  });
});

describe('I’m on this train', () => {
  const NEXT_TRIP_URL = 'manzil://trip/KUK/HTC/live';

  it('finds an earlier train from the phone’s position', async () => {
    const { services } = await renderTracking('09:03', { url: NEXT_TRIP_URL });

    await pressControl('I’m on this train');
    await rideUntil(services, '09:05');

    expect(screen.getByText('Following your phone’s location')).toBeOnTheScreen();
    expect(getStopLabels()).toContain('Ameerpet, 09:14');
  });

  it('offers the station list until a fix arrives', async () => {
    await renderTracking('09:03');

    await pressControl('I’m on this train');
    await pressControl('Choose next station');

    expect(screen.getByText('Which station is next?')).toBeOnTheScreen();
  });

  it('finds the train from the next station when location is denied', async () => {
    const permissions = createFakePermissionService('blocked');
    await renderTracking('09:07:30', { url: NEXT_TRIP_URL, permissions });

    await pressControl('I’m on this train');
    await pressControl('Erragadda');
    await pressControl('Yes, it’s next');

    expect(screen.getByRole('heading', { name: 'Erragadda' })).toBeOnTheScreen();
    expect(getStopLabels()).toContain('Ameerpet, 09:14');
  });

  it('does not move to a distant station that the rider takes back', async () => {
    await renderTracking('09:04:30', { permissions: createFakePermissionService('blocked') });
    await pressControl('I’m on this train');
    await pressControl('HITEC City');

    await pressControl('Choose again');
    await pressControl('Moosapet');

    expect(screen.getByRole('heading', { name: 'Moosapet' })).toBeOnTheScreen();
  });

  it('hands the train that it found to the alert', async () => {
    const permissions = createFakePermissionService('blocked');
    await renderTracking('09:07:30', { url: NEXT_TRIP_URL, permissions });
    await pressControl('I’m on this train');
    await pressControl('Erragadda');
    await pressControl('Yes, it’s next');

    await pressControl('Set alert');

    expect(getStopLabels()).toContain('S. R. Nagar, 09:11, Rings to change');
  });
});

describe('with an alert', () => {
  it('does not offer to set it again', async () => {
    const { stores } = await renderTracking('09:01');

    await startJourneyAlert(stores);

    expect(screen.queryByRole('button', { name: 'Set alert' })).toBeNull();
  });

  it('follows the phone to the end after a tap on the last notification', async () => {
    const { services, stores } = await renderTracking('09:33', { url: 'manzil://settings' });
    await startJourneyAlert(stores);
    await rideUntil(services, '09:35');

    const [notification] = services.notifications.getShownNotifications().slice(-1);
    act(() => services.notifications.tapNotification(notification));
    await flushPromises();
    await rideUntil(services, '09:38');

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  });
});

it.each([
  ['an unknown station', 'KUK/XYZ', 'Station not found'],
  ['a walk alone', 'PRG/JBS', 'No train on this trip'],
])('explains a link to %s', async (_, path, title) => {
  await renderTracking('09:01', { url: `manzil://trip/${path}/live` });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('after an update has removed the destination', () => {
  beforeEach(async () => removeStationByUpdate(await renderTracking('09:07:20'), 'HTC'));

  it('keeps its name', () => {
    expect(screen.getByText('Arrive at HITEC City at 09:37')).toBeOnTheScreen();
  });

  it('says why there is no map', () => {
    expect(screen.getByText(/^The timetable changed during this trip/)).toBeOnTheScreen();
  });
});
