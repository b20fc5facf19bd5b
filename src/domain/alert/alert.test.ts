import { formatClockTime, network } from '../../../test/fixtures/network';
import {
  getScheduledFixes,
  getStationFixes,
  parseClockTime,
  planJourney,
} from '../../../test/fixtures/ride';
import { getAlertTriggers, reduceAlert, startAlert } from '.';

// Kukatpally 09:02:04, ESI Hospital 09:10:27, S. R. Nagar 09:11:59, Ameerpet 09:14:29.
const directJourney = planJourney('KUK', 'AME', '09:01');
// The same train, then Ameerpet 09:20:45, Durgam Cheruvu 09:35:49, HITEC City 09:37:36.
const transferJourney = planJourney('KUK', 'HTC', '09:01');

function createAlert(journey, leadStations = 1, clockTime = '09:01') {
  return startAlert(network, journey, leadStations, parseClockTime(clockTime));
}

function applyFixes(alert, fixes) {
  return fixes.reduce(
    (current, fix) => reduceAlert(network, current, { type: 'locationFix', fix }),
    alert,
  );
}

function applyTick(alert, clockTime) {
  return reduceAlert(network, alert, { type: 'clockTick', now: parseClockTime(clockTime) });
}

function getStatuses(alert) {
  return alert.rideAlerts.map(({ status }) => status);
}

it('starts armed', () => {
  expect(createAlert(transferJourney)).toMatchObject({
    state: 'armed',
    originId: 'KUK',
    destinationId: 'HTC',
    leadStations: 1,
    startedAt: '2027-01-13T03:31:00.000Z',
  });
});

it.each([
  // S. R. Nagar is 700 m from ESI Hospital, so the train must first have left ESI Hospital.
  [1, '09:10:45', 'armed'],
  [1, '09:10:55', 'approaching'],
  // ESI Hospital is 1,020 m from Erragadda, which the train leaves at 09:08:39.
  [2, '09:09:00', 'armed'],
  [2, '09:09:10', 'approaching'],
])('with a lead of %i, at %s by location fixes alone, is %s', (leadStations, clockTime, state) => {
  const fixes = getScheduledFixes(directJourney, '09:01', clockTime);

  expect(applyFixes(createAlert(directJourney, leadStations), fixes).state).toBe(state);
});

it('is fired once the notification for the destination has been shown', () => {
  const alert = applyFixes(
    createAlert(directJourney),
    getScheduledFixes(directJourney, '09:01', '09:11'),
  );

  expect(reduceAlert(network, alert, { type: 'notificationShown', rideIndex: 0 }).state).toBe(
    'fired',
  );
});

it('stays armed when a transfer is due', () => {
  const alert = applyFixes(
    createAlert(transferJourney),
    getScheduledFixes(transferJourney, '09:01', '09:12'),
  );

  expect([alert.state, ...getStatuses(alert)]).toEqual(['armed', 'due', 'pending']);
});

it('is due as an estimate at the time of the timed notification', () => {
  expect(applyTick(createAlert(directJourney), '09:11:59')).toMatchObject({
    state: 'approaching',
    rideAlerts: [{ isEstimate: true }],
  });
});

it('skips a transfer that was over when it started', () => {
  const alert = applyFixes(
    createAlert(transferJourney, 1, '09:17'),
    getStationFixes('AME', '09:17', '09:18'),
  );

  expect(getStatuses(alert)).toEqual(['skipped', 'pending']);
});

it('takes up a ride that the timetable had ended when the rider is still on it', () => {
  const fixes = getScheduledFixes(transferJourney, '09:15', '09:17', 6 * 60_000);

  expect(getStatuses(applyFixes(createAlert(transferJourney, 1, '09:15'), fixes))).toEqual([
    'due',
    'pending',
  ]);
});

it('expires 3 hours after the start', () => {
  expect(applyTick(createAlert(directJourney), '12:01').state).toBe('expired');
});

it('ignores positions after a cancellation', () => {
  const alert = reduceAlert(network, createAlert(directJourney), { type: 'cancel' });

  expect(applyFixes(alert, getScheduledFixes(directJourney, '09:01', '09:14')).state).toBe(
    'cancelled',
  );
});

describe('getAlertTriggers', () => {
  it('names the station and the time for each ride', () => {
    const triggers = getAlertTriggers(transferJourney, 1).map(
      ({ stationId, notifyAt, isTransfer }) => [stationId, formatClockTime(notifyAt), isTransfer],
    );

    expect(triggers).toEqual([
      ['SRN', '09:11:59', true],
      ['DGC', '09:35:49', false],
    ]);
  });

  it('fires after the departure when the ride is no longer than the lead', () => {
    expect(getAlertTriggers(planJourney('OMC', 'MGB', '09:00'), 2)).toMatchObject([
      { stationId: 'OMC', isAfterDeparture: true, notifyAt: parseClockTime('09:02:59') },
    ]);
  });
});
