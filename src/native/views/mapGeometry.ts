import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../../models/coordinates';

const METERS_PER_LATITUDE_DEGREE = 111_320;

const WORLD_REGION: Region = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 120,
};

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Returns the square of `spanM` meters around `center`. */
export function computeRegion(
  center: Coordinates | null,
  spanM: number,
): Region {
  if (center === null) {
    return WORLD_REGION;
  }
  const latitudeDelta = spanM / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = Math.min(
    latitudeDelta / Math.cos((center.lat * Math.PI) / 180),
    WORLD_REGION.longitudeDelta,
  );
  return { ...convertToLatLng(center), latitudeDelta, longitudeDelta };
}
