export {
  buildNetwork,
  getLine,
  getLineStations,
  getNearbyPlaces,
  getOpenLengthKm,
  getOpenLines,
  getStation,
  getStationLines,
  isOpenStation,
} from './network';
export type { Network, OpenStation, StationOnLine } from './network';
export { MAX_DOCUMENT_BYTES } from './networkSchema';
export type * from './networkSchema';
export { parseNetworkDocument } from './parseNetworkDocument';
