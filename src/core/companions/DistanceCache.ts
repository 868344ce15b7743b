import type { Coordinates } from '../../models/coordinates';
import type { Place } from '../../models/place';
import { computeDistanceM } from '../location/computeDistanceM';
import { getPin } from '../places/pin';

/** Smaller movements would republish on measurement noise. */
const MIN_MOVEMENT_M = 25;

type PinFields = Pick<Place, 'lat' | 'lng'>;

/** Distances from the phone, cached so that an edit measures only its place. */
export class DistanceCache {
  private origin: Coordinates | null = null;
  private distancesM = new WeakMap<PinFields, number>();

  hasOrigin(): boolean {
    return this.origin !== null;
  }

  /** Returns whether `position` is far enough away to become the origin. */
  updateOrigin(position: Coordinates): boolean {
    const hasMoved =
      this.origin === null ||
      computeDistanceM(this.origin, position) >= MIN_MOVEMENT_M;
    if (hasMoved) {
      this.origin = position;
      this.distancesM = new WeakMap();
    }
    return hasMoved;
  }

  /** Returns `Number.MAX_VALUE` without a pin or without an origin. */
  getDistanceM(place: PinFields): number {
    let distanceM = this.distancesM.get(place);
    if (distanceM === undefined) {
      const pin = getPin(place);
      distanceM =
        pin && this.origin
          ? computeDistanceM(this.origin, pin)
          : Number.MAX_VALUE;
      this.distancesM.set(place, distanceM);
    }
    return distanceM;
  }
}
