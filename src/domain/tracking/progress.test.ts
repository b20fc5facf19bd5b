import fc from 'fast-check';
import { formatClockTime, network, parseInstant } from '../../../test/fixtures/network';
import {
  getScheduledFix,
  getScheduledFixes,
  getStationFix,
  getStationFixes,
  getTrackPoint,
  parseClockTime,
  planJourney,
} from '../../../test/fixtures/ride';
import {
  createProgress,
  getNameableStationIds,
  getRideLegs,
  getTrackingView,
  reduceProgress,
} from '.';

// Kukatpally 09:02:04, Moosapet 09:05:32, Bharat Nagar 09:07:08, Erragadda 09:08:39,
// Ameerpet 09:14:29, then the Blue Line at 09:20:45 to HITEC City at 09:37:36.
// A train at a station counts as late from 25 s after its departure time.
const journey = planJourney('KUK', 'HTC', '09:01');
const [redLeg] = getRideLegs(journey);
const initialProgress = createProgress(network, journey, parseClockTime('09:01'));

function applyFixes(progress, fixes) {
  return fixes.reduce(
    (current, fix) => reduceProgress(network, current, { type: 'locationFix', fix }),
    progress,
  );
}

function applyVehicle(progress, stationId, clockTime, changes = {}) {
  const { lat, lon, timestamp } = getStationFix(stationId, parseClockTime(clockTime));
  const position = {
    tripId: redLeg.tripId,
    lineId: 'RED',
    lat,
    lon,
    currentStationId: stationId,
    timestamp,
    ...changes,
  };
  return reduceProgress(network, progress, { type: 'vehiclePosition', position, now: timestamp });
}

function getView(progress, clockTime) {
  return getTrackingView(progress, parseClockTime(clockTime));
}

describe('by the timetable', () => {
  it.each([
    ['09:01', 'beforeDeparture', { kind: 'board', stationId: 'KUK' }],
    ['09:07:30', 'riding', { kind: 'transfer', stationId: 'AME', stopCount: 4 }],
    ['09:16', 'changing', { kind: 'board', stationId: 'AME' }],
    ['09:36', 'riding', { kind: 'alight', stationId: 'HTC', stopCount: 1 }],
    ['09:38', 'arrived', null],
  ])('gives the phase and the instruction at %s', (clockTime, phase, instruction) => {
    expect(getView(initialProgress, clockTime)).toMatchObject({ phase, instruction });
  });

  it('names the next station, its time and the stops behind', () => {
    expect(getView(initialProgress, '09:07:30')).toMatchObject({
      source: 'timetable',
      updatedAt: null,
      nextStop: { stationId: 'ERA', expectedAt: parseClockTime('09:08:39') },
      reachedStopCount: 4,
    });
  });

  it('places the train on the alignment', () => {
    const { lat, lon } = getScheduledFix(journey, parseClockTime('09:07:30'));

    expect(getView(initialProgress, '09:07:30').trainPosition).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  it('never goes backwards on the 23:48 from MGBS, which runs past midnight', () => {
    const progress = createProgress(
      network,
      planJourney('MGB', 'JBS', '23:45'),
      parseClockTime('23:45'),
    );
    const stopCounts = [];
    for (
      let now = parseClockTime('23:47');
      now <= parseInstant('2027-01-14T00:04');
      now += 10_000
    ) {
      const { reachedStopCount } = getTrackingView(progress, now);
      if (reachedStopCount !== stopCounts.at(-1)) {
        stopCounts.push(reachedStopCount);
      }
    }

    expect(stopCounts).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('places a train that runs through a station at its next stop', () => {
    const stops = redLeg.stops.filter(stop => stop.stationId !== 'BLR');
    const progress = createProgress(network, { ...journey, legs: [{ ...redLeg, stops }] }, 0);
    const { lat, lon } = getStationFix('MSP', 0);

    expect(getView(progress, '09:05:32').trainPosition).toEqual({
      lat: expect.closeTo(lat, 3),
      lon: expect.closeTo(lon, 3),
    });
  });

  it('ends with the walk to the destination', () => {
    const progress = createProgress(
      network,
      planJourney('BEG', 'JBS', '09:00'),
      parseClockTime('09:00'),
    );

    expect(getView(progress, '09:11').instruction).toEqual({ kind: 'walk', stationId: 'JBS' });
  });

  it('refuses a journey that is only a walk', () => {
    expect(() => createProgress(network, planJourney('PRG', 'JBS', '09:00'), 0)).toThrow(
      'no leg of kind "ride"',
    );
  });
});

describe('by location', () => {
  const atMoosapet = applyFixes(initialProgress, getScheduledFixes(journey, '09:01', '09:05:30'));

  it('follows the phone', () => {
    expect(getView(atMoosapet, '09:05:35')).toMatchObject({
      source: 'location',
      currentStationId: 'MSP',
      updatedAt: parseClockTime('09:05:30'),
    });
  });

  it('continues by the timetable 90 s after the last fix', () => {
    expect(getView(atMoosapet, '09:07:30')).toMatchObject({
      source: 'timetable',
      nextStop: { stationId: 'ERA' },
    });
  });

  it('moves to a later connection when the train is held', () => {
    const progress = applyFixes(atMoosapet, getStationFixes('MSP', '09:05:35', '09:10:35'));
    const legs = getView(progress, '09:10:35').journey.legs;

    expect(formatClockTime(legs[0].arriveAt)).toBe('09:19:07');
    expect(formatClockTime(legs[1].departAt)).toBe('09:22:32');
  });

  it('moves a rider who is still on the platform to the next train', () => {
    const progress = applyFixes(initialProgress, getStationFixes('KUK', '09:01', '09:03:10'));

    expect(formatClockTime(getView(progress, '09:03:10').leg.departAt)).toBe('09:06:28');
  });

  it('keeps the last train of the night for a rider who is still on the platform', () => {
    const lastProgress = createProgress(
      network,
      planJourney('MGB', 'JBS', '23:45'),
      parseClockTime('23:45'),
    );
    const view = getView(
      applyFixes(lastProgress, getStationFixes('MGB', '23:47', '23:55')),
      '23:55',
    );

    expect(view).toMatchObject({
      phase: 'beforeDeparture',
      leg: { tripId: 'GREEN.0.2027-01-13.MGB.234800' },
    });
  });

  it('finds the earlier train that the rider is really on', () => {
    const progress = createProgress(
      network,
      planJourney('KUK', 'HTC', '09:07'),
      parseClockTime('09:07'),
    );
    const view = getView(
      applyFixes(progress, getScheduledFixes(journey, '09:07:30', '09:08:10')),
      '09:08:10',
    );

    expect(view.leg.tripId).toBe('RED.0.2027-01-13.MYP.085528');
    expect(formatClockTime(view.journey.arriveAt)).toBe('09:37:36');
  });

  it('does not take a rider who stands under the line for one on a train', () => {
    const point = getTrackPoint(redLeg, 0, 0.5);
    const fixes = getStationFixes('KUK', '09:01', '09:04').map(fix => ({ ...fix, ...point }));

    expect(applyFixes(initialProgress, fixes).position.distanceKm).toBe(0);
  });

  it.each([
    ['worse than 100 m', { accuracyMeters: 101 }],
    ['far from the route', { lat: 17.52 }],
    ['older than the last one', { timestamp: parseClockTime('09:05:25') }],
  ])('ignores a fix that is %s', (_, changes) => {
    const fix = { ...getScheduledFix(journey, parseClockTime('09:06')), ...changes };

    expect(applyFixes(atMoosapet, [fix])).toBe(atMoosapet);
  });

  it('ignores a fix that arrives more than 30 s late', () => {
    const fix = getScheduledFix(journey, parseClockTime('09:06'));
    const event = { type: 'locationFix', fix, now: parseClockTime('09:06:31') };

    expect(reduceProgress(network, atMoosapet, event)).toBe(atMoosapet);
  });

  it.each([
    ['09:05:40', 'MSP'],
    ['09:05:45', 'ESI'],
  ])(
    'accepts an impossible jump only with its third fix: at %s the rider is at %s',
    (clockTime, stationId) => {
      const progress = applyFixes(atMoosapet, getStationFixes('ESI', '09:05:35', clockTime));

      expect(getView(progress, clockTime).currentStationId).toBe(stationId);
    },
  );

  it('never moves back, whatever the fixes', () => {
    const stationIds = getRideLegs(journey).flatMap(({ stops }) =>
      stops.map(stop => stop.stationId),
    );
    const visits = fc.array(
      fc.tuple(
        fc.constantFrom(...stationIds),
        fc.integer({ min: 1, max: 4 }),
        fc.integer({ min: 1, max: 120 }),
      ),
    );
    fc.assert(
      fc.property(visits, sequence => {
        let progress = initialProgress;
        let now = parseClockTime('09:01');
        for (const [stationId, fixCount, intervalSec] of sequence) {
          const { rideIndex, distanceKm } = progress.position;
          progress = applyFixes(
            progress,
            Array.from({ length: fixCount }, () =>
              getStationFix(stationId, (now += intervalSec * 1000)),
            ),
          );
          const { position } = progress;
          expect(
            position.rideIndex - rideIndex || position.distanceKm - distanceKm,
          ).toBeGreaterThanOrEqual(0);
        }
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe('by the vehicle feed', () => {
  it.each([
    ['09:09:30', 'vehicleFeed'],
    ['09:09:31', 'timetable'],
  ])('reads a position from 09:08 at %s as %s', (clockTime, source) => {
    expect(getView(applyVehicle(initialProgress, 'MSP', '09:08'), clockTime).source).toBe(source);
  });

  it('delays the stops ahead', () => {
    const { nextStop } = getView(applyVehicle(initialProgress, 'MSP', '09:07:32'), '09:07:32');

    expect(nextStop).toEqual({ stationId: 'BTN', expectedAt: parseClockTime('09:08:43') });
  });

  it('delays the departure of a train that has not reached the rider', () => {
    const view = getView(applyVehicle(initialProgress, 'KPH', '09:02:57'), '09:02:57');

    expect(view).toMatchObject({
      phase: 'beforeDeparture',
      nextStop: { stationId: 'KUK', expectedAt: parseClockTime('09:04:39') },
    });
  });

  it('keeps the departure time of a train that waits at its terminus', () => {
    const earlyProgress = createProgress(network, journey, parseClockTime('08:30'));

    const { nextStop } = getView(applyVehicle(earlyProgress, 'MYP', '08:30'), '08:30');

    expect(nextStop).toEqual({ stationId: 'KUK', expectedAt: parseClockTime('09:02:04') });
  });

  it('returns to the next train when the first fixes show the rider on the platform', () => {
    const progress = applyVehicle(initialProgress, 'BLR', '09:04:07');

    const view = getView(
      applyFixes(progress, getStationFixes('KUK', '09:04:10', '09:04:30')),
      '09:04:30',
    );

    expect(view.nextStop).toEqual({ stationId: 'KUK', expectedAt: parseClockTime('09:06:28') });
  });

  it('ends the ride when the train is past its last stop', () => {
    expect(getView(applyVehicle(initialProgress, 'PUN', '09:17'), '09:17').phase).toBe('changing');
  });

  it.each([
    ['is older than 90 s', { timestamp: parseClockTime('09:06:29') }],
    ['belongs to another train', { tripId: 'RED.0.2027-01-13.MYP.085952' }],
    ['is off the line', { lat: 17.6 }],
  ])('ignores a position that %s', (_, changes) => {
    expect(applyVehicle(initialProgress, 'MSP', '09:08', changes)).toBe(initialProgress);
  });

  it('ignores a train that left while the phone is on the platform', () => {
    const progress = applyFixes(initialProgress, getStationFixes('KUK', '09:01', '09:03'));

    expect(getView(applyVehicle(progress, 'BLR', '09:04:07'), '09:04:07').phase).toBe(
      'beforeDeparture',
    );
  });
});

describe('by the next station that the rider names', () => {
  const laterProgress = createProgress(
    network,
    planJourney('KUK', 'HTC', '09:07'),
    parseClockTime('09:07'),
  );

  function nameStation(progress, stationId, clockTime) {
    return reduceProgress(network, progress, {
      type: 'nextStationNamed',
      stationId,
      now: parseClockTime(clockTime),
    });
  }

  it('finds the train that is due there', () => {
    expect(getView(nameStation(laterProgress, 'ERA', '09:07:30'), '09:07:30')).toMatchObject({
      leg: { tripId: 'RED.0.2027-01-13.MYP.085528' },
      nextStop: { stationId: 'ERA', expectedAt: parseClockTime('09:08:39') },
    });
  });

  it.each(['09:09', '09:10', '09:11', '09:12'])(
    'makes it the next station at %s, also between two scheduled trains',
    clockTime => {
      expect(
        getView(nameStation(laterProgress, 'ERA', clockTime), clockTime).nextStop.stationId,
      ).toBe('ERA');
    },
  );

  it('finds a train of a later ride', () => {
    expect(getView(nameStation(laterProgress, 'DGC', '09:34'), '09:34').leg.tripId).toBe(
      'BLUE.0.2027-01-13.NAG.085135',
    );
  });

  it('offers only the stations ahead', () => {
    expect(getNameableStationIds(nameStation(laterProgress, 'DGC', '09:34'))).toEqual([
      'DGC',
      'HTC',
    ]);
  });
});
