export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Epoch milliseconds. */
  timestamp: number;
}
