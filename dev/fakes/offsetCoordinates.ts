import type { Coordinates } from '../../src/models/coordinates';

const METERS_PER_DEGREE = 111_195;

export interface MetricOffset {
  eastM: number;
  northM: number;
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Uses a flat-earth approximation, accurate within a city. */
export function offsetCoordinates(
  origin: Coordinates,
  { eastM = 0, northM = 0 }: Partial<MetricOffset>,
): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / getMetersPerLongitudeDegree(origin.lat),
  };
}

/** The inverse of `offsetCoordinates`. */
export function measureOffset(
  origin: Coordinates,
  point: Coordinates,
): MetricOffset {
  return {
    eastM: (point.lng - origin.lng) * getMetersPerLongitudeDegree(origin.lat),
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}
