import {
  buildNetwork,
  DAY_MS,
  getNextDepartures,
  getServiceDayStart,
  getTrainTrips,
  SECOND_MS,
  type Network,
  type NetworkDocument,
  type Service,
} from '../../src/domain';
import { formatServiceTime } from './formatServiceTime';
import type { Feed, FeedTrip } from './gtfs/types';

interface Train {
  lineId: string;
  direction: number;
  stops: { stationId: string; arrivalSec: number; departureSec: number; platform?: string }[];
}

export interface Verification {
  /** Stop times of the trips that run on at least one date. */
  stopTimeCount: number;
  dateCount: number;
  mismatches: string[];
}

/** Compares the feed's stop times, in both directions, with those that the app's timetable gives. */
export function verifyTimetable(feed: Feed, document: NetworkDocument): Verification {
  const network = buildNetwork(document);
  const dates = selectDates(feed.services);
  const comparedTrips = new Set<FeedTrip>();

  const mismatches = dates.flatMap(date => {
    const serviceIds = feed.services.filter(service => isActive(service, date)).map(({ id }) => id);
    const trips = feed.trips.filter(trip => serviceIds.includes(trip.serviceId));
    trips.forEach(trip => comparedTrips.add(trip));
    const expected = new Set(trips.map(toTrain).flatMap(describeStopTimes));
    const actual = new Set(getAppTrains(network, date).flatMap(describeStopTimes));
    return [
      ...subtract(expected, actual).map(stopTime => `${date} only in the feed: ${stopTime}`),
      ...subtract(actual, expected).map(stopTime => `${date} only in the app: ${stopTime}`),
    ];
  });
  const stopTimeCount = [...comparedTrips].reduce((sum, trip) => sum + trip.stopTimes.length, 0);
  return { stopTimeCount, dateCount: dates.length, mismatches };
}

/**
 * Returns every exception date, and the week that follows each change of the weekly timetable, so
 * every combination of services occurs. The last week of each service checks its end date. Dates
 * after the calendar are left out, because the app deliberately repeats the last week there.
 */
function selectDates(services: Service[]): string[] {
  const weeklyServices = services.filter(service => service.weekdays.length > 0);
  const lastDate =
    weeklyServices
      .map(service => service.endDate)
      .sort()
      .at(-1) ?? '';
  const exceptionDates = services.flatMap(service => [
    ...service.addedDates,
    ...service.removedDates,
  ]);
  const weekDates = weeklyServices.flatMap(({ startDate, endDate }) =>
    [startDate, addDays(endDate, -6), addDays(endDate, 1)]
      .flatMap(date => [0, 1, 2, 3, 4, 5, 6].map(dayCount => addDays(date, dayCount)))
      .filter(date => date >= startDate && date <= lastDate),
  );
  return [...new Set([...weekDates, ...exceptionDates])].sort();
}

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, date.length);
}

/** The GTFS calendar rule, kept independent of the app's implementation, which is under test. */
function isActive(service: Service, date: string): boolean {
  const isScheduled =
    service.weekdays.includes(new Date(date).getUTCDay()) &&
    date >= service.startDate &&
    date <= service.endDate;
  return service.addedDates.includes(date) || (isScheduled && !service.removedDates.includes(date));
}

function toTrain({ routeId, direction, stopTimes }: FeedTrip): Train {
  const stops = stopTimes.map(stop => ({ ...stop, stationId: stop.station.id }));
  return { lineId: routeId, direction, stops };
}

function getAppTrains(network: Network, date: string): Train[] {
  const midnight = Date.parse(`${date}T00:00:00+05:30`);
  const dayStart = getServiceDayStart(midnight + DAY_MS / 2);
  const platforms = new Map(
    network.openStations.flatMap(({ id }) =>
      getNextDepartures(network, id, dayStart, Infinity).map(({ tripId, departAt, platform }) => [
        `${tripId} ${id} ${departAt}`,
        platform,
      ]),
    ),
  );
  return getTrainTrips(network, dayStart).map(({ tripId, lineId, direction, stops }) => ({
    lineId,
    direction,
    stops: stops.map(({ stationId, arriveAt, departAt }) => ({
      stationId,
      arrivalSec: (arriveAt - midnight) / SECOND_MS,
      departureSec: (departAt - midnight) / SECOND_MS,
      platform: platforms.get(`${tripId} ${stationId} ${departAt}`),
    })),
  }));
}

/** The app has platforms only for departures, so the last stop is described without one. */
function describeStopTimes({ lineId, direction, stops }: Train): string[] {
  const start = `${stops[0].stationId} at ${formatServiceTime(stops[0].departureSec)}`;
  return stops.map(({ stationId, arrivalSec, departureSec, platform }, index) => {
    const times = `${formatServiceTime(arrivalSec)}-${formatServiceTime(departureSec)}`;
    const detail = index < stops.length - 1 ? `platform ${platform}` : 'last stop';
    return `${lineId} direction ${direction} from ${start}: ${stationId} ${times}, ${detail}`;
  });
}

function subtract(items: Set<string>, excludedItems: Set<string>): string[] {
  return [...items].filter(item => !excludedItems.has(item));
}
