import {
  createAlertTestApp,
  createAppWithAlert,
  flushPromises,
} from '../../../test/alert/createAlertTestApp';
import {
  getScheduledFix,
  getScheduledFixes,
  getStationFixes,
  parseClockTime,
  planJourney,
} from '../../../test/fixtures/ride';
import { createTrackingSession } from './createTrackingSession';

// Kukatpally 09:02:04, Erragadda 09:08:39, Ameerpet 09:14:29, the Blue Line at 09:20:45.
const journey = planJourney('KUK', 'HTC', '09:01');
const laterJourney = planJourney('KUK', 'HTC', '09:07');
const FIRST_TRIP_ID = 'RED.0.2027-01-13.MYP.085528';

function createApp(clockTime, options = {}) {
  return createAlertTestApp({ startAt: parseClockTime(clockTime), ...options });
}

function startSession(app, trackedJourney = journey) {
  const { services, networkStore, controller } = app;
  const session = createTrackingSession(
    { services, networkStore, alertController: controller },
    trackedJourney,
  );
  app.isForeground = true;
  session.start();
  return session;
}

it('follows the timetable as the clock runs', async () => {
  const app = await createApp('09:01');
  const session = startSession(app);

  await app.setTime(parseClockTime('09:07:30'));

  expect(session.getState().view).toMatchObject({
    source: 'timetable',
    nextStop: { stationId: 'ERA' },
  });
});

it.each([
  ['live', 'vehicleFeed'],
  ['stale', 'timetable'],
])('with a %s feed has the source %s', async (mode, source) => {
  const app = await createApp('09:07:30');
  app.vehicleFeed.setMode(mode);

  expect(startSession(app).getState().view.source).toBe(source);
});

it("changes to the next ride's train at the transfer", async () => {
  const app = await createApp('09:14');
  app.vehicleFeed.setMode('live');
  const session = startSession(app);

  await app.waitUntil(parseClockTime('09:15'));

  expect(session.getState().progress.lastVehiclePosition.tripId).toBe(
    'BLUE.0.2027-01-13.NAG.085135',
  );
  expect(app.vehicleFeed.getListenerCount()).toBe(1);
});

it('watches no location until the rider says that they are on the train', async () => {
  const app = await createApp('09:01');

  startSession(app);

  expect(app.location.getWatcherCounts().foreground).toBe(0);
});

it("finds the rider's train from the phone", async () => {
  const app = await createApp('09:07:30');
  const session = startSession(app, laterJourney);

  await session.followPhone();
  await app.emitFixes(getScheduledFixes(journey, '09:07:30', '09:08:10'));

  expect(session.getState().view).toMatchObject({
    source: 'location',
    leg: { tripId: FIRST_TRIP_ID },
  });
});

it('watches location once when a cached fix arrives during the subscription', async () => {
  const app = await createApp('09:07:30');
  app.location.emitFix(getScheduledFix(journey, parseClockTime('09:07:30')));

  await startSession(app).followPhone();

  expect(app.location.getWatcherCounts().foreground).toBe(1);
});

it.each([
  ['blocked', 'denied'],
  ['approximate', 'approximateOnly'],
])('cannot follow the phone with %s location', async (locationPermission, result) => {
  const session = startSession(await createApp('09:01', { locationPermission }));

  expect([await session.followPhone(), session.getState().isFollowingPhone]).toEqual([
    result,
    false,
  ]);
});

it('cannot follow the phone with location switched off', async () => {
  const app = await createApp('09:01');
  app.location.setEnabled(false);

  expect(await startSession(app).followPhone()).toBe('locationOff');
});

it('stops watching at the destination', async () => {
  const app = await createApp('09:36');
  await startSession(app).followPhone();

  await app.emitFixes(getScheduledFixes(journey, '09:36', '09:38'));

  expect(app.location.getWatcherCounts().foreground).toBe(0);
});

it('leaves no subscription after stop', async () => {
  const app = await createApp('09:01');
  const session = startSession(app);
  await session.followPhone();

  session.stop();

  expect([
    app.ticks.getListenerCount(),
    app.vehicleFeed.getListenerCount(),
    app.location.getWatcherCounts().foreground,
  ]).toEqual([0, 0, 0]);
});

describe('with an active alert', () => {
  it("shows the alert's progress on the same journey", async () => {
    const app = await createAppWithAlert(journey, '09:01');
    await app.emitFixes(getStationFixes('KUK', '09:01', '09:04'));

    expect(startSession(app).getState()).toMatchObject({
      isFollowingPhone: true,
      view: { phase: 'beforeDeparture' },
    });
  });

  it('moves the alert to the train that the rider names', async () => {
    const app = await createAppWithAlert(laterJourney, '09:07:30', {
      locationPermission: 'blocked',
    });

    startSession(app, laterJourney).nameNextStation('ERA');
    await flushPromises();

    expect(app.getScheduledTimes()).toEqual(['09:11:59', '09:35:49']);
  });

  it('leaves the alert of another journey alone', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    startSession(app, laterJourney).nameNextStation('DGC');
    await flushPromises();

    expect(app.getAlert().progress.position).toEqual({ rideIndex: 0, distanceKm: 0 });
  });

  it('follows the phone to the destination after the alert has fired', async () => {
    const app = await createAppWithAlert(journey, '09:30');
    const session = startSession(app);

    await app.emitFixes(getScheduledFixes(journey, '09:30', '09:38'));

    expect(session.getState().view).toMatchObject({ phase: 'arrived', source: 'location' });
  });
});
