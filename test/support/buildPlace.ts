import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocation';
import { offsetCoordinates } from '../../dev/fakes/offsetCoordinates';
import type { PlaceSeed } from '../../dev/sampleData/seedPlaces';

/** Builds "Maple Court" with the code 4821 and no pin, unless overridden. */
export function buildPlace(fields: Partial<PlaceSeed> = {}): PlaceSeed {
  return { name: 'Maple Court', codes: [{ value: '4821' }], ...fields };
}

/** Returns the point `northM` meters north of a test phone's initial position. */
export function buildPin(northM: number) {
  return offsetCoordinates(DEFAULT_POSITION, { northM });
}
