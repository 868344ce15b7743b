import { SECOND_MS } from '../constants/durations';
import type { Coordinates } from '../models/coordinates';
import type { Geocoder } from '../services/Geocoder';
import { rejectAfterTimeout } from './rejectAfterTimeout';
import NativeGeocoder from './specs/NativeGeocoder';

const GEOCODE_TIMEOUT_MS = 10 * SECOND_MS;

export const geocoder: Geocoder = {
  async geocodeAddress(address) {
    try {
      const json = await rejectAfterTimeout(
        NativeGeocoder.geocodeAddress(address),
        GEOCODE_TIMEOUT_MS,
      );
      return json ? (JSON.parse(json) as Coordinates) : null;
    } catch {
      return null;
    }
  },
};
