import type { FareSlab, Interchange, Line, Phase, PhaseRoute } from '../../../src/domain';

type Names = [english: string, telugu: string, hindi: string, urdu: string];

/** Names in the four scripts, then any other spellings that search should match. */
export type NamesAndAliases = [...Names, ...aliases: string[]];

/** `id` is the feed's `route_id`. */
export type CuratedLine = Omit<Line, 'status' | 'lengthKm' | 'geometry'>;

export interface RailConnection {
  /** The rail station's `osm_id` in mmts_stations.csv. */
  osmId: string;
  name: string;
  hasMainLineTrains: boolean;
}

/** A route with a `lineId` takes its length and stations from the feed. */
export type CuratedPhaseRoute = Pick<PhaseRoute, 'id' | 'status' | 'fromName' | 'toName'> &
  Partial<PhaseRoute>;

export type CuratedPhase = Omit<Phase, 'routes'> & { routes: CuratedPhaseRoute[] };

export interface CuratedPlaces {
  /** By `osm_id` in landmarks.csv or mmts_stations.csv. */
  landmarks: Record<string, NamesAndAliases>;
  /** `osm_id`s in areas.csv of well-known areas that are not tagged as a suburb or town. */
  extraAreaIds: string[];
  /** Names in areas.csv that are generic, duplicated or not the name of an area. */
  excludedAreaNames: string[];
  /** Replacement names, by the name in areas.csv. */
  areaNames: Record<string, NamesAndAliases>;
}

/** Everything in the network document that neither the feed nor the map data supplies. */
export interface CuratedInput {
  revision: number;
  lines: CuratedLine[];
  /** By the feed's station ID. A station without an entry keeps the feed's English name. */
  stationNames: Record<string, NamesAndAliases>;
  /** By an ID that the feed does not use. */
  plannedStationNames: Record<string, NamesAndAliases>;
  railConnections: Record<string, RailConnection>;
  /** One direction of each transfer. The build adds the other. */
  transfers: Interchange[];
  fareSlabs: FareSlab[];
  /** For a zone that has no fare rules, the zone whose rules apply. */
  fallbackFareZones: Record<string, string>;
  phases: CuratedPhase[];
  phasesAsOf: string;
  places: CuratedPlaces;
  attributions: string[];
}
