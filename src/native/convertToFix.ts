import type { LocationFix } from '../models/coordinates';

/** The fields that both location libraries report. */
interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
  /** Epoch milliseconds or ISO 8601. */
  timestamp: number | string;
}

export function convertToFix({ coords, timestamp }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: new Date(timestamp).getTime(),
  };
}
