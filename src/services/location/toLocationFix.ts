import type { LocationFix } from '../../domain';

interface NativeCoordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
}

/** Returns null for a negative `accuracy`, with which iOS marks the coordinates as invalid. */
export function toLocationFix(
  { latitude, longitude, accuracy }: NativeCoordinates,
  timestampMs: number,
): LocationFix | null {
  if (accuracy < 0) {
    return null;
  }
  return {
    lat: latitude,
    lon: longitude,
    accuracyMeters: accuracy,
    timestamp: Math.round(timestampMs),
  };
}
