import fc from 'fast-check';

import { getStartTimesSec } from '../../src/domain/timetable/headway';
import { buildTimetable } from './buildTimetable';

const SIX_AM_SEC = 6 * 3600;

function createTrip(startSec, { serviceId = 'WK', runSec = 90 } = {}) {
  const arrivalSec = startSec + runSec;
  return {
    routeId: 'RED',
    direction: 0,
    serviceId,
    stopTimes: [
      { station: { id: 'A' }, platform: '1', arrivalSec: startSec - 20, departureSec: startSec },
      { station: { id: 'B' }, platform: '2', arrivalSec, departureSec: arrivalSec + 15 },
    ],
  };
}

it('counts the offsets of a pattern from its first departure', () => {
  expect(buildTimetable([createTrip(SIX_AM_SEC)]).patterns).toEqual([
    {
      id: 'p0',
      lineId: 'RED',
      direction: 0,
      stationIds: ['A', 'B'],
      arrivalOffsetsSec: [-20, 90],
      departureOffsetsSec: [0, 105],
      platforms: ['1', '2'],
    },
  ]);
});

it('starts a new headway where the interval changes', () => {
  const trips = [0, 270, 540, 1000].map(offsetSec => createTrip(SIX_AM_SEC + offsetSec));

  expect(buildTimetable(trips).headways).toMatchObject([
    { fromTime: '06:00:00', toTime: '06:09:00', minutes: 4.5 },
    { fromTime: '06:16:40', toTime: '06:16:40', minutes: 0 },
  ]);
});

it('shares one pattern between services', () => {
  const trips = [createTrip(SIX_AM_SEC), createTrip(SIX_AM_SEC, { serviceId: 'SU' })];

  expect(buildTimetable(trips).headways).toMatchObject([
    { patternId: 'p0', serviceId: 'SU' },
    { patternId: 'p0', serviceId: 'WK' },
  ]);
});

it('uses the median run time, which one slow train does not change', () => {
  const trips = [90, 1140, 84].map(runSec => createTrip(SIX_AM_SEC, { runSec }));

  expect(buildTimetable(trips).runTimes).toEqual([
    { lineId: 'RED', fromStationId: 'A', toStationId: 'B', minutes: 1.5, dwellSec: 15 },
  ]);
});

it('gives headways that expand to exactly the start times of the trips', () => {
  const bands = fc.array(
    fc.tuple(fc.integer({ min: 61, max: 400 }), fc.integer({ min: 1, max: 40 })),
    { maxLength: 4 },
  );

  fc.assert(
    fc.property(bands, intervalsAndCounts => {
      const startTimes = [SIX_AM_SEC];
      for (const [intervalSec, count] of intervalsAndCounts) {
        for (let index = 0; index < count; index++) {
          startTimes.push(startTimes.at(-1) + intervalSec);
        }
      }
      const { headways } = buildTimetable(startTimes.map(startSec => createTrip(startSec)));

      expect(headways.flatMap(getStartTimesSec)).toEqual(startTimes);
    }),
    { seed: 1 },
  );
});
