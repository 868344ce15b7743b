/** WGS 84 latitude and longitude in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  /** Horizontal accuracy radius in meters. */
  accuracyM: number;
  /** Measurement time in epoch milliseconds. */
  timestamp: number;
}
