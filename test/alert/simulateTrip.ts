import {
  type Coordinates,
  getRideLegs,
  type Journey,
  type LeadStations,
  type LocationFix,
  MINUTE_MS,
  planTrip,
  type RideLeg,
  SECOND_MS,
  timeJourney,
} from '../../src/domain';
import { network, parseInstant } from '../fixtures/network';
import { getStationFix, getTrackPoint } from '../fixtures/ride';
import { createAlertTestApp } from './createAlertTestApp';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const MAX_GAP_MS = MINUTE_MS;
const MAX_DELAY_MS = 10 * MINUTE_MS;
const METERS_PER_DEGREE = 111_200;

/** Probabilities for each fix. */
const GAP_RATE = 0.02;
const STRAY_RATE = 0.02;
const INACCURATE_RATE = 0.05;

/** The share of gaps that are a restart of the process. */
const RESTART_RATE = 0.1;

type Random = ReturnType<typeof createRandom>;

/** Park and Miller's generator, so that a seed gives the same trip everywhere. */
function createRandom(seed: number) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  // The first values of neighbouring seeds are alike.
  Array.from({ length: 5 }, next);
  return {
    between: (minimum: number, maximum: number) => minimum + next() * (maximum - minimum),
    occurs: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)],
    normal: () => Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}

export interface RandomTrip {
  journey: Journey;
  leadStations: LeadStations;
  /** When the rider, on the first platform, starts the alert. */
  startAt: number;
  random: Random;
}

export function createRandomTrip(seed: number): RandomTrip {
  const random = createRandom(seed);
  for (;;) {
    const date = random.pick(['2027-01-13', '2027-01-16', '2027-01-17']);
    const startAt =
      parseInstant(`${date}T07:00`) + Math.round(random.between(0, 14 * 3600)) * SECOND_MS;
    const plan = planTrip(network, {
      originId: random.pick(network.openStations).id,
      destinationId: random.pick(network.openStations).id,
      departAt: startAt,
    });
    if (plan.status === 'planned' && plan.routeOptions[0].journey.legs[0].kind === 'ride') {
      const { journey } = random.pick(plan.routeOptions);
      return { journey, leadStations: seed % 2 === 0 ? 2 : 1, startAt, random };
    }
  }
}

/** Returns `leg` as it really runs: on time, late from the start, or held at a station. */
function delayLeg(leg: RideLeg, random: Random): RideLeg {
  const delayMs = random.occurs(0.5) ? random.between(0, MAX_DELAY_MS) : 0;
  const heldIndex = random.occurs(0.5) ? 0 : Math.floor(random.between(0, leg.stops.length - 1));
  const stops = leg.stops.map((stop, index) => ({
    ...stop,
    arriveAt: stop.arriveAt + (index > heldIndex ? delayMs : 0),
    departAt: stop.departAt + (index >= heldIndex ? delayMs : 0),
  }));
  return { ...leg, stops, departAt: stops[0].departAt, arriveAt: stops.at(-1)!.arriveAt };
}

/** The rider changes trains faster or slower than planned, and takes the first one that is due. */
function getActualLegs({ journey, random }: RandomTrip): RideLeg[] {
  const actualLegs: RideLeg[] = [];
  for (const plannedLeg of getRideLegs(journey)) {
    const previousLeg = actualLegs.at(-1);
    const transferMs = plannedLeg.transferMin * MINUTE_MS * random.between(0.5, 1.5);
    const leg = previousLeg
      ? getRideLegs(timeJourney(network, [plannedLeg], previousLeg.arriveAt + transferMs)!)[0]
      : plannedLeg;
    actualLegs.push(delayLeg(leg, random));
  }
  return actualLegs;
}

/** A train accelerates and brakes, and the rider waits at the coordinates of the next station. */
function getActualPosition(legs: RideLeg[], instant: number): Coordinates {
  const leg = legs.find(({ arriveAt }) => instant <= arriveAt + 30 * SECOND_MS) ?? legs.at(-1)!;
  if (instant < leg.departAt) {
    return getStationFix(leg.originId, instant);
  }
  const stopIndex = leg.stops.slice(1, -1).filter(stop => stop.departAt <= instant).length;
  const [from, to] = leg.stops.slice(stopIndex);
  const elapsed = Math.min(1, (instant - from.departAt) / (to.arriveAt - from.departAt));
  return getTrackPoint(leg, stopIndex, elapsed * elapsed * (3 - 2 * elapsed));
}

function addNoise({ lat, lon }: Coordinates, deviationMeters: number, random: Random) {
  return {
    lat: lat + (random.normal() * deviationMeters) / METERS_PER_DEGREE,
    lon: lon + (random.normal() * deviationMeters) / METERS_PER_DEGREE,
  };
}

/** A stray fix claims to be accurate, and is at any station or about 2 km from the rider. */
function createFix(position: Coordinates, timestamp: number, random: Random): LocationFix {
  if (random.occurs(STRAY_RATE)) {
    const stationFix = getStationFix(random.pick(network.openStations).id, timestamp);
    return random.occurs(0.5) ? stationFix : { ...stationFix, ...addNoise(position, 2000, random) };
  }
  const accuracyMeters = random.occurs(INACCURATE_RATE)
    ? random.between(40, 300)
    : random.between(5, 40);
  // 68% of fixes lie within their accuracy, which is 1.5 standard deviations in a plane.
  return { ...addNoise(position, accuracyMeters / 1.5, random), accuracyMeters, timestamp };
}

/** Rides `trip` with the phone put away. Returns each leg as it ran, with its notifications. */
export async function simulateTrip(trip: RandomTrip) {
  const { journey, leadStations, startAt, random } = trip;
  const legs = getActualLegs(trip);
  const app = await createAlertTestApp({ startAt });
  await app.controller.startAlert(journey, leadStations);

  for (let now = startAt; now < legs.at(-1)!.arriveAt + MINUTE_MS; now += FIX_INTERVAL_MS) {
    await app.emitFixes([createFix(getActualPosition(legs, now), now, random)]);
    if (random.occurs(GAP_RATE)) {
      const isRestart = random.occurs(RESTART_RATE);
      if (isRestart) {
        app.exit();
      }
      now += Math.round(random.between(0, MAX_GAP_MS - FIX_INTERVAL_MS));
      await app.waitUntil(now);
      if (isRestart) {
        await app.launch();
      }
    }
  }
  // A timed notification that was left behind would be shown now.
  await app.setTime(startAt + 4 * 60 * MINUTE_MS);

  const shownNotifications = app.notifications.getShownNotifications();
  return legs.map((leg, rideIndex) => ({
    leg,
    notifications: shownNotifications.filter(({ id }) => id.endsWith(`.${rideIndex}`)),
  }));
}
