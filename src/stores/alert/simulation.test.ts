import { createAlertTestApp } from '../../../test/alert/createAlertTestApp';
import { createRandomTrip, simulateTrip } from '../../../test/alert/simulateTrip';
import { formatClockTime } from '../../../test/fixtures/network';
import { getRideLegs } from '../../domain';

const TRIP_COUNT = Number(process.env.SIMULATED_TRIPS ?? 500);
const TIMEOUT_MS = TRIP_COUNT * 240;
const SEEDS = Array.from({ length: TRIP_COUNT }, (_, index) => index + 1);

it(
  'notifies once per leg, between boarding and the stop, despite bad fixes, delays and restarts',
  async () => {
    const failures = [];
    for (const seed of SEEDS) {
      for (const { leg, notifications } of await simulateTrip(createRandomTrip(seed))) {
        const times = notifications.map(({ shownAt }) => shownAt);
        if (times.length !== 1 || times[0] < leg.departAt || times[0] > leg.arriveAt) {
          const ride = [leg.departAt, leg.arriveAt].map(formatClockTime).join('-');
          const stops = `${leg.originId}-${leg.destinationId}`;
          failures.push(`seed ${seed}, ${stops} ${ride}: shown at ${times.map(formatClockTime)}`);
        }
      }
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);

it(
  "notifies once per leg, at the timetable's time, with no positions at all",
  async () => {
    for (const seed of SEEDS) {
      const { journey, leadStations, startAt } = createRandomTrip(seed);
      const app = await createAlertTestApp({ startAt });
      const expectedTimes = getRideLegs(journey).map(({ stops, departAt }) =>
        stops.length - 1 > leadStations ? stops.at(-1 - leadStations).arriveAt : departAt + 25_000,
      );

      await app.controller.startAlert(journey, leadStations);
      for (const instant of expectedTimes) {
        await app.setTime(instant - 1);
        await app.setTime(instant);
      }
      await app.setTime(journey.arriveAt + 3_600_000);

      expect(app.getShownTimes()).toEqual(expectedTimes.map(formatClockTime));
    }
  },
  TIMEOUT_MS,
);
