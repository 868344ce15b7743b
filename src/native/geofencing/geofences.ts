import type { Geofence } from 'react-native-background-geolocation';

import type { Coordinates } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';

/** The library has no significant-change event; leaving this geofence is one. */
export const MOVEMENT_GEOFENCE_ID = 'significantChange';

const MOVEMENT_RADIUS_M = 500;

export function buildMovementGeofence({ lat, lng }: Coordinates): Geofence {
  return {
    identifier: MOVEMENT_GEOFENCE_ID,
    latitude: lat,
    longitude: lng,
    radius: MOVEMENT_RADIUS_M,
    notifyOnEntry: false,
    notifyOnExit: true,
  };
}

export function convertToGeofence({ id, lat, lng, radiusM }: Region): Geofence {
  return {
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
    notifyOnEntry: true,
    notifyOnExit: true,
  };
}

export function convertToRegion(geofence: Geofence): Region {
  const { identifier, latitude, longitude, radius } = geofence;
  return { id: identifier, lat: latitude, lng: longitude, radiusM: radius };
}

/** Omits the further fields, such as `vertices`, of a stored geofence. */
export function rebuildGeofence(storedGeofence: Geofence): Geofence {
  const region = convertToRegion(storedGeofence);
  return region.id === MOVEMENT_GEOFENCE_ID
    ? buildMovementGeofence(region)
    : convertToGeofence(region);
}
