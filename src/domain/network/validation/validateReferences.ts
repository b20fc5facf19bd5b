import { indexById } from '../collections';
import type { Network } from '../network';
import type { NetworkDocument } from '../networkSchema';
import { assertReferences, assertUnique, rejectValue } from './assertions';

function validateUniqueness(document: NetworkDocument): void {
  for (const key of ['lines', 'stations', 'services', 'patterns', 'places'] as const) {
    assertUnique<{ id: string }>(key, document[key], ['id']);
  }
  assertUnique('sponsorBanners', document.sponsorBanners ?? [], ['id']);
  assertUnique('lineStations', document.lineStations, ['lineId', 'stationId']);
  assertUnique('lineStations', document.lineStations, ['lineId', 'seq']);
  assertUnique('runTimes', document.runTimes, ['lineId', 'fromStationId', 'toStationId']);
  assertUnique('operatorFares', document.operatorFares, ['originId', 'destinationId']);
  assertUnique('nearbyPlaces', document.nearbyPlaces, ['stationId', 'id']);
  assertUnique('phases', document.phases, ['number']);
  assertUnique('interchanges', document.interchanges, [
    'stationId',
    'fromLineId',
    'toStationId',
    'toLineId',
  ]);
}

function validateStationReferences({ document, stationsById }: Network): void {
  function assertStations<Field extends string>(
    path: string,
    items: Record<Field, string>[],
    fields: Field[],
  ) {
    assertReferences(path, items, fields, stationsById, 'station');
  }

  assertStations('lineStations', document.lineStations, ['stationId']);
  assertStations('runTimes', document.runTimes, ['fromStationId', 'toStationId']);
  assertStations('operatorFares', document.operatorFares, ['originId', 'destinationId']);
  assertStations('interchanges', document.interchanges, ['stationId', 'toStationId']);
  assertStations('nearbyPlaces', document.nearbyPlaces, ['stationId']);
}

function validateLineReferences({ document, linesById }: Network): void {
  for (const key of ['lineStations', 'patterns', 'headways', 'runTimes'] as const) {
    assertReferences(key, document[key], ['lineId'], linesById, 'line');
  }
  const { interchanges } = document;
  assertReferences('interchanges', interchanges, ['fromLineId', 'toLineId'], linesById, 'line');
}

function validatePhaseRoutes({ document, linesById, stationsById }: Network): void {
  document.phases.forEach(({ routes }, phaseIndex) => {
    const routesPath = `phases[${phaseIndex}].routes`;
    assertUnique(routesPath, routes, ['id']);
    assertReferences(routesPath, routes, ['lineId'], linesById, 'line');
    routes.forEach(({ stationIds, openings }, routeIndex) => {
      const path = `${routesPath}[${routeIndex}]`;
      const unknownIndex = stationIds.findIndex(stationId => !stationsById.has(stationId));
      if (unknownIndex !== -1) {
        const stationPath = `${path}.stationIds[${unknownIndex}]`;
        rejectValue(stationPath, stationIds[unknownIndex], 'matches no station');
      }
      const fields = ['fromStationId', 'toStationId'] as const;
      assertReferences(`${path}.openings`, openings, [...fields], stationsById, 'station');
    });
  });
}

/** Checks that IDs are unique and that every reference resolves. */
export function validateReferences(network: Network): void {
  const { headways, patterns, services } = network.document;
  validateUniqueness(network.document);
  validateStationReferences(network);
  validateLineReferences(network);
  validatePhaseRoutes(network);
  assertReferences('headways', headways, ['patternId'], indexById(patterns), 'pattern');
  assertReferences('headways', headways, ['serviceId'], indexById(services), 'service');
}
