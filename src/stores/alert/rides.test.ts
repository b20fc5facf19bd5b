import { createAppWithAlert } from '../../../test/alert/createAlertTestApp';
import {
  getScheduledFixes,
  getStationFix,
  getStationFixes,
  parseClockTime,
  planJourney,
} from '../../../test/fixtures/ride';

// Kukatpally 09:02:04, ESI Hospital 09:10:27, S. R. Nagar 09:11:59, Ameerpet 09:14:29.
const journey = planJourney('KUK', 'AME', '09:01');
const AMEERPET_TEXT = 'Get off at Ameerpet, the stop after S. R. Nagar.';
const ESTIMATE_TEXT = 'This is a timetable estimate, so check where you are.';

it('fires when the fixes reach the station before the destination', async () => {
  const app = await createAppWithAlert(journey, '09:01');

  await app.emitFixes(getScheduledFixes(journey, '09:01', '09:12'));

  expect(app.getShownBodies()).toEqual([AMEERPET_TEXT]);
  expect(app.getAlert().state).toBe('fired');
});

it('fires when the vehicle feed reaches the station before the destination', async () => {
  const app = await createAppWithAlert(journey, '09:01', { locationPermission: 'blocked' });
  app.isForeground = true;
  app.vehicleFeed.setMode('live');

  await app.waitUntil(parseClockTime('09:12:30'));

  expect(app.getShownBodies()).toEqual([AMEERPET_TEXT]);
  expect(app.getAlert().state).toBe('fired');
});

it('is silent at Madhura Nagar, 620 m from Ameerpet, on the way to Begumpet', async () => {
  const toBegumpet = planJourney('RDG', 'BEG', '09:00');
  const app = await createAppWithAlert(toBegumpet, '09:00');

  await app.emitFixes(getScheduledFixes(toBegumpet, '09:00', '09:18:05'));
  await app.emitFixes(getStationFixes('MUN', '09:18:10', '09:23'));

  expect(app.getShownBodies()).toEqual([]);
});

describe('from Nampally to Narayanaguda, where the Green Line leaves beside the Red', () => {
  const toNarayanaguda = planJourney('NAM', 'NAR', '09:00');

  it('notifies only of the transfer until the Green Line train leaves at 09:12', async () => {
    const app = await createAppWithAlert(toNarayanaguda, '09:00');

    await app.emitFixes(getScheduledFixes(toNarayanaguda, '09:00', '09:12'));

    expect(app.getShownBodies()).toEqual([
      'Get off at Mahatma Gandhi Bus Station, the stop after Osmania Medical College. Then take the Green Line.',
    ]);
  });

  it('notifies of the destination on the Green Line', async () => {
    const app = await createAppWithAlert(toNarayanaguda, '09:00');

    await app.emitFixes(getScheduledFixes(toNarayanaguda, '09:00', '09:16'));

    expect(app.getShownTimes()).toEqual(['09:05:45', '09:12:30']);
  });
});

describe('for the one stop from Osmania Medical College to MGBS', () => {
  // The train leaves at 09:02:34 and arrives at 09:04:16.
  const oneStop = planJourney('OMC', 'MGB', '09:00');

  it('is silent on the platform while three trains go by', async () => {
    const app = await createAppWithAlert(oneStop, '09:00');

    await app.emitFixes(getStationFixes('OMC', '09:00', '09:13'));

    expect(app.getShownBodies()).toEqual([]);
  });

  it('notifies once the train is about 200 m out', async () => {
    const app = await createAppWithAlert(oneStop, '09:00');

    await app.emitFixes(getScheduledFixes(oneStop, '09:00', '09:05'));

    expect(app.getShownTimes()).toEqual(['09:03:10']);
  });

  it('notifies with the first fix after a gap that covered an unscheduled departure', async () => {
    const app = await createAppWithAlert(oneStop, '09:00');

    await app.emitFixes(getStationFixes('OMC', '09:00', '09:01'));
    await app.emitFixes(getScheduledFixes(oneStop, '09:02', '09:02', -100_000));

    expect(app.getShownTimes()).toEqual(['09:02:00']);
  });

  it('is silent after one fix 250 m out before the train is due', async () => {
    const app = await createAppWithAlert(oneStop, '09:00');

    await app.emitFixes(getStationFixes('OMC', '09:00', '09:01'));
    await app.emitFixes(getScheduledFixes(oneStop, '09:01:05', '09:01:05', -135_000));

    expect(app.getShownBodies()).toEqual([]);
  });
});

it('is silent after one stray fix at S. R. Nagar while the rider is at Kukatpally', async () => {
  const app = await createAppWithAlert(journey, '09:01');

  await app.emitFixes([
    ...getStationFixes('KUK', '09:01', '09:01:20'),
    getStationFix('SRN', parseClockTime('09:01:25')),
    ...getStationFixes('KUK', '09:01:30', '09:02'),
  ]);

  expect(app.getShownBodies()).toEqual([]);
});

it('shows the timed notification when the fixes end two stations before the destination', async () => {
  const app = await createAppWithAlert(journey, '09:01');

  await app.emitFixes(getScheduledFixes(journey, '09:01', '09:10:25'));
  await app.waitUntil(parseClockTime('09:15'));

  expect(app.getShownBodies()).toEqual([`${AMEERPET_TEXT} ${ESTIMATE_TEXT}`]);
  expect(app.getAlert().state).toBe('fired');
});

it('moves the timed notification while the train is held', async () => {
  const app = await createAppWithAlert(journey, '09:01');

  await app.emitFixes(getScheduledFixes(journey, '09:01', '09:05:30'));
  await app.emitFixes(getStationFixes('MSP', '09:05:32', '09:10:32'));

  expect(app.getScheduledTimes()).toEqual(['09:16:29']);
});

it('follows the 09:02, not the 09:06, when it starts on board at 09:03', async () => {
  const app = await createAppWithAlert(planJourney('KUK', 'AME', '09:03'), '09:03');

  await app.emitFixes(getScheduledFixes(journey, '09:03', '09:03:30'));

  expect(app.getAlert().progress.rides[0].leg.tripId).toBe('RED.0.2027-01-13.MYP.085528');
  expect(app.getScheduledTimes()).toEqual(['09:11:59']);
});

it('shows no timed notification after a cancellation', async () => {
  const app = await createAppWithAlert(journey, '09:01');

  await app.controller.cancelAlert();
  await app.setTime(parseClockTime('10:00'));

  expect(app.getShownBodies()).toEqual([]);
});

it('shows no timed notification after an early arrival by location', async () => {
  const app = await createAppWithAlert(journey, '09:00');

  await app.emitFixes(getScheduledFixes(journey, '09:00', '09:13', -100_000));
  await app.setTime(parseClockTime('10:00'));

  expect(app.getShownBodies()).toEqual([AMEERPET_TEXT]);
});

describe('from Miyapur to HITEC City, when the process is killed at Erragadda', () => {
  const toHitecCity = planJourney('MYP', 'HTC', '09:00');

  async function restartAtErragadda() {
    const app = await createAppWithAlert(toHitecCity, '09:03');
    await app.emitFixes(getScheduledFixes(toHitecCity, '09:03', '09:17:25'));
    app.exit();
    await app.setTime(parseClockTime('09:18'));
    await app.launch();
    return app;
  }

  it('brings the banner back', async () => {
    const app = await restartAtErragadda();

    expect(app.getBanner()).toMatchObject({
      status: 'active',
      destination: { nameEn: 'HITEC City' },
    });
  });

  it('notifies once for Ameerpet and once for HITEC City', async () => {
    const app = await restartAtErragadda();

    await app.emitFixes(getScheduledFixes(toHitecCity, '09:18', '09:50'));

    expect(app.getShownBodies()).toEqual([
      `${AMEERPET_TEXT} Then take the Blue Line.`,
      'Get off at HITEC City, the stop after Durgam Cheruvu.',
    ]);
  });
});

it('schedules a notification and warns that it may be late when exact alarms are denied', async () => {
  const app = await createAppWithAlert(journey, '09:01', {
    notifications: { canScheduleExactly: false },
  });

  expect(app.getScheduledTimes()).toEqual(['09:11:59']);
  expect(app.getBanner().warning).toBe('mayBeLate');
});

it.each([
  ['JBS', 'Then walk to JBS Parade Ground.'],
  ['SCR', 'Then walk to JBS Parade Ground for the Green Line.'],
])('names the walk on the way from Begumpet to %s', async (destinationId, text) => {
  const withWalk = planJourney('BEG', destinationId, '09:00');
  const app = await createAppWithAlert(withWalk, '09:00');

  await app.emitFixes(getScheduledFixes(withWalk, '09:00', '09:10'));

  expect(app.getShownBodies()).toEqual([
    `Get off at Parade Ground, the stop after Paradise. ${text}`,
  ]);
});
