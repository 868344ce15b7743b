import type { Coordinates } from '../models/coordinates';

export interface Geocoder {
  /** Resolves null on no result, failure or timeout. */
  geocodeAddress(address: string): Promise<Coordinates | null>;
}
