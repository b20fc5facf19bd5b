import { parseNetworkDocument, type Interchange, type NetworkDocument } from '../../src/domain';
import { buildLines } from './buildLines';
import { buildOperatorFares } from './buildOperatorFares';
import { buildPhases } from './buildPhases';
import { buildOpenStations, buildPlannedStations } from './buildStations';
import { buildTimetable } from './buildTimetable';
import type { CuratedInput } from './curated/types';
import type { Feed } from './gtfs/types';
import { InputError } from './InputError';
import { buildNearbyPlaces } from './places/buildNearbyPlaces';
import { buildPlaces } from './places/buildPlaces';
import type { MapData } from './places/readMapData';

/** Builds a validated network document. Equal inputs give an equal document. */
export function buildDocument(
  feed: Feed,
  mapData: MapData,
  curated: CuratedInput,
): NetworkDocument {
  const { lines, lineStations } = buildLines(feed.trips, curated.lines);
  const openStations = buildOpenStations(feed.trips, lineStations, mapData, curated);
  const places = buildPlaces(mapData, openStations, curated.places);

  const document = validateDocument({
    dataVersion: `${feed.startDate}.${String(curated.revision).padStart(3, '0')}`,
    lines,
    stations: [...openStations, ...buildPlannedStations(curated)],
    lineStations,
    services: feed.services,
    ...buildTimetable(feed.trips),
    fareSlabs: curated.fareSlabs,
    operatorFares: [],
    interchanges: curated.transfers.flatMap(transfer => [transfer, reverseTransfer(transfer)]),
    nearbyPlaces: buildNearbyPlaces(openStations, places, mapData.busStops),
    places: [...places.suburbs, ...places.landmarks],
    phases: buildPhases(curated.phases, lines, lineStations),
    phasesAsOf: curated.phasesAsOf,
    attributions: curated.attributions,
  });
  // These fares come from planning trips, which needs the rest of the document.
  const operatorFares = buildOperatorFares(document, feed, curated.fallbackFareZones);
  return validateDocument({ ...document, operatorFares });
}

function reverseTransfer(transfer: Interchange): Interchange {
  return {
    stationId: transfer.toStationId,
    toStationId: transfer.stationId,
    fromLineId: transfer.toLineId,
    toLineId: transfer.fromLineId,
    transferMin: transfer.transferMin,
  };
}

function validateDocument(document: NetworkDocument): NetworkDocument {
  try {
    return parseNetworkDocument(document);
  } catch (error) {
    throw InputError.wrap('The feed and the curated input give an invalid document', error);
  }
}
