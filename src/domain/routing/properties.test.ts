import fc from 'fast-check';
import { network, parseInstant } from '../../../test/fixtures/network';
import { getConnections, scanEarliestArrivals } from '../../../test/fixtures/networkScan';
import { DAY_MS, getServiceDayStart, HOUR_MS, MINUTE_MS, SECOND_MS } from '../timetable';
import { findLatestDeparture, getPinnedJourney, getTripSummary, planTrip, timeJourney } from '.';

const FRIDAY_START = parseInstant('2027-01-15T03:00');
const STATION_IDS = network.openStations.map(({ id }) => id);

/** Friday to Sunday, with extra weight on the first and last trains. */
const instant = fc
  .tuple(
    fc.integer({ min: 0, max: 2 }),
    fc.oneof(
      fc.integer({ min: 0, max: DAY_MS - 1 }),
      fc.integer({ min: 2.5 * HOUR_MS, max: 3.5 * HOUR_MS }),
      fc.integer({ min: 19.5 * HOUR_MS, max: 21 * HOUR_MS }),
    ),
  )
  .map(([dayOffset, offsetMs]) => FRIDAY_START + dayOffset * DAY_MS + offsetMs);

const stationId = fc.constantFrom(...STATION_IDS);

const tripRequest = fc.noBias(
  fc
    .record({ originId: stationId, destinationId: stationId, departAt: instant })
    .filter(({ originId, destinationId }) => originId !== destinationId),
);

function assertForAnyRequest(numRuns, check) {
  fc.assert(fc.property(tripRequest, check), { seed: 2, numRuns });
}

function getEarliestArrival(request) {
  return planTrip(network, request).routeOptions.at(-1).journey.arriveAt;
}

it('arrives within a minute of a plain scan over the timetable', () => {
  const connectionsByDay = [0, 1, 2, 3].map(dayOffset =>
    getConnections(network, FRIDAY_START + dayOffset * DAY_MS),
  );
  function scanFrom(originId, departAt) {
    const connections = connectionsByDay[Math.floor((departAt - FRIDAY_START) / DAY_MS)];
    return scanEarliestArrivals(network, connections, originId, departAt);
  }

  assertForAnyRequest(40, ({ originId, departAt }) => {
    const arrivals = scanFrom(originId, departAt);
    const nextDayArrivals = scanFrom(originId, getServiceDayStart(departAt) + DAY_MS);

    const wrongIds = STATION_IDS.filter(id => id !== originId).filter(destinationId => {
      const expectedAt = arrivals.get(destinationId) ?? nextDayArrivals.get(destinationId);
      const lossMs = getEarliestArrival({ originId, destinationId, departAt }) - expectedAt;
      return !(lossMs >= 0 && lossMs < MINUTE_MS);
    });

    expect(wrongIds).toEqual([]);
  });
});

it('pins every journey that a summary shows, on either route', () => {
  assertForAnyRequest(100, ({ departAt, ...pair }) => {
    const request = { ...pair, timing: { mode: 'leaveNow' } };
    const summary = getTripSummary(network, request, departAt);
    const selection = summary.alternative?.option.journey;
    const journeys = [summary, getTripSummary(network, { ...request, selection }, departAt)]
      .flatMap(entry => [...entry.journeys, entry.departedJourney, entry.lastConnection])
      .filter(journey => journey !== null);

    expect(journeys.map(journey => getPinnedJourney(network, { ...pair, ...journey }))).toEqual(
      journeys,
    );
  });
});

it("reproduces a journey's legs when it times them from their own departure", () => {
  assertForAnyRequest(200, request => {
    const { legs, departAt } = planTrip(network, request).routeOptions.at(-1).journey;

    expect(timeJourney(network, legs, departAt).legs).toEqual(legs);
  });
});

it('finds the latest departure, after which no plan arrives in time', () => {
  assertForAnyRequest(200, ({ departAt, ...pair }) => {
    const arriveBy = getEarliestArrival({ ...pair, departAt });
    const latest = findLatestDeparture(network, { ...pair, arriveBy });

    expect(latest.arriveAt).toBeLessThanOrEqual(arriveBy);
    expect(getEarliestArrival({ ...pair, departAt: latest.departAt + SECOND_MS })).toBeGreaterThan(
      arriveBy,
    );
  });
});
