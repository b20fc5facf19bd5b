import type { LocationFix } from '../geo';
import type { Network } from '../network';
import type { LegStop } from '../routing';
import { MINUTE_MS, SECOND_MS } from '../timetable';
import { isFresh } from './isFresh';
import { moveProgress } from './moveProgress';
import { delayTrain, matchTrain, takeNextTrain } from './retiming';
import { snapToPath } from './ridePath';
import { getExpectedPosition, getJourneyKm, getScheduledRange } from './schedule';
import type { Progress, Ride, RoutePosition, UnconfirmedFixes } from './types';

const MAX_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

/** 90 km/h. The trains are limited to 80. */
const MAX_SPEED_KM_PER_MS = 0.025 / SECOND_MS;

/** Covers GPS noise and the snapping of positions to stations. */
const TOLERANCE_KM = 0.35;

/** How far unconfirmed first fixes must advance to be on a train, not on the road below it. */
const MIN_MOVEMENT_KM = 0.2;

/** After a gap this long, a ride of one stop can be over before a second fix arrives. */
const LONG_GAP_MS = 45 * SECOND_MS;

/** A rider who is on the platform this long after the departure time is not on that train. */
const MISSED_TRAIN_MS = MINUTE_MS;

export function applyLocationFix(
  network: Network,
  progress: Progress,
  fix: LocationFix,
  now: number,
): Progress {
  const position = isUsableFix(progress, fix, now) ? locateFix(progress, fix) : null;
  if (!position) {
    return progress;
  }
  const journeyKm = getJourneyKm(progress.rides, position);
  const fixes = appendFix(progress.unconfirmedFixes, journeyKm, fix.timestamp);
  if (!isConfirmed(progress, fixes)) {
    return { ...progress, unconfirmedFixes: fixes };
  }
  const knownProgress = isLeftOnPlatform(progress, position, now)
    ? { ...progress, position, lastVehiclePosition: null }
    : progress;
  const isBehind = journeyKm < getJourneyKm(knownProgress.rides, knownProgress.position);
  const heldPosition = isBehind ? knownProgress.position : position;
  const ride = retimeRide(network, knownProgress, heldPosition, fix.timestamp);
  return {
    ...moveProgress(network, knownProgress, ride, heldPosition, fix.timestamp),
    lastFixAt: fix.timestamp,
    unconfirmedFixes: null,
  };
}

/** True when the feed alone moved the progress along with a train that the rider did not board. */
function isLeftOnPlatform(progress: Progress, position: RoutePosition, now: number): boolean {
  return (
    position.rideIndex === progress.position.rideIndex &&
    position.distanceKm === 0 &&
    progress.position.distanceKm > 0 &&
    progress.lastVehiclePosition !== null &&
    !isFresh(progress.lastFixAt, now)
  );
}

function isUsableFix(progress: Progress, fix: LocationFix, now: number): boolean {
  const previousFixAt = progress.unconfirmedFixes?.lastAt ?? progress.lastFixAt;
  return (
    fix.accuracyMeters <= MAX_ACCURACY_METERS &&
    Math.abs(now - fix.timestamp) <= MAX_FIX_AGE_MS &&
    fix.timestamp >= progress.positionAt - MAX_FIX_AGE_MS &&
    (previousFixAt === null || fix.timestamp > previousFixAt)
  );
}

/** Where two lines run side by side, the current ride wins unless a later train is under way. */
function locateFix(progress: Progress, fix: LocationFix): RoutePosition | null {
  const candidates = progress.rides.flatMap(({ path }, rideIndex) => {
    const distanceKm =
      rideIndex < progress.position.rideIndex
        ? null
        : snapToPath(path, fix, fix.accuracyMeters / 1000);
    return distanceKm === null ? [] : [{ rideIndex, distanceKm }];
  });
  const expected = getExpectedPosition(progress, fix.timestamp);
  const expectedCandidate = candidates.find(
    ({ rideIndex }) => rideIndex === expected.rideIndex && expected.distanceKm > 0,
  );
  return expectedCandidate ?? candidates[0] ?? null;
}

function isReachable(movementKm: number, durationMs: number): boolean {
  const maxMovementKm = Math.max(0, durationMs) * MAX_SPEED_KM_PER_MS;
  return movementKm >= -TOLERANCE_KM && movementKm <= maxMovementKm + TOLERANCE_KM;
}

function appendFix(
  fixes: UnconfirmedFixes | null,
  journeyKm: number,
  timestamp: number,
): UnconfirmedFixes {
  const lastFix = { lastKm: journeyKm, lastAt: timestamp };
  return fixes && isReachable(journeyKm - fixes.lastKm, timestamp - fixes.lastAt)
    ? { ...fixes, ...lastFix, count: fixes.count + 1 }
    : { ...lastFix, firstKm: journeyKm, count: 1 };
}

/** The less a position agrees with the progress so far, the more consecutive fixes it needs. */
function isConfirmed(progress: Progress, fixes: UnconfirmedFixes): boolean {
  const { rides, position, positionAt, lastFixAt } = progress;
  const movementKm = fixes.lastKm - getJourneyKm(rides, position);
  const isUnlocated = lastFixAt === null && getJourneyKm(rides, position) === 0;
  if (isUnlocated && movementKm > 0 && fixes.count > 1) {
    return fixes.count >= 3 && fixes.lastKm - fixes.firstKm >= MIN_MOVEMENT_KM;
  }
  if (!isReachable(movementKm, fixes.lastAt - positionAt)) {
    return fixes.count >= 3;
  }
  const isAfterGap = lastFixAt !== null && fixes.lastAt - lastFixAt >= LONG_GAP_MS;
  if (isAfterGap && rides[position.rideIndex].leg.stops.length === 2) {
    return true;
  }
  const expected = getExpectedPosition(progress, fixes.lastAt);
  // A departure before the train is due has no tolerance, because it can fire the alert.
  const maxExpectedKm =
    getJourneyKm(rides, expected) + (expected.distanceKm > 0 ? TOLERANCE_KM : 0);
  return fixes.lastKm <= maxExpectedKm || fixes.count >= 2;
}

function retimeRide(
  network: Network,
  progress: Progress,
  position: RoutePosition,
  observedAt: number,
): Ride {
  const ride = progress.rides[position.rideIndex];
  if (position.distanceKm === 0) {
    const readyAt = observedAt - MISSED_TRAIN_MS;
    const hasMissedTrain = ride.leg.departAt + ride.delayMs < readyAt;
    return hasMissedTrain ? takeNextTrain(network, ride, readyAt) : ride;
  }
  const getRange = (stops: LegStop[]) => getScheduledRange(stops, ride.path, position.distanceKm);
  const wasOnBoard =
    progress.position.rideIndex === position.rideIndex && progress.position.distanceKm > 0;
  return wasOnBoard
    ? delayTrain(ride, getRange, observedAt)
    : matchTrain(network, ride, getRange, observedAt);
}
