import type { Line, LineStation, Phase, PhaseRoute } from '../../src/domain';
import type { CuratedPhase, CuratedPhaseRoute } from './curated/types';

export function buildPhases(
  phases: CuratedPhase[],
  lines: Line[],
  lineStations: LineStation[],
): Phase[] {
  return phases.map(phase => ({
    ...phase,
    routes: phase.routes.map(route => buildRoute(route, lines, lineStations)),
  }));
}

function buildRoute(
  route: CuratedPhaseRoute,
  lines: Line[],
  lineStations: LineStation[],
): PhaseRoute {
  const defaults = {
    lengthKm: null,
    stationCount: null,
    stationIds: [],
    viaAreas: [],
    openings: [],
  };
  const line = lines.find(({ id }) => id === route.lineId);
  if (!line) {
    return { ...defaults, ...route };
  }
  const stationIds = lineStations
    .filter(({ lineId }) => lineId === line.id)
    .map(({ stationId }) => stationId);
  return {
    ...defaults,
    ...route,
    lengthKm: line.lengthKm,
    stationCount: stationIds.length,
    stationIds,
  };
}
