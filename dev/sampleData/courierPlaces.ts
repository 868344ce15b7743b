import { DEFAULT_POSITION } from '../fakes/FakeLocation';
import { offsetCoordinates } from '../fakes/offsetCoordinates';
import type { PlaceSeed } from './seedPlaces';

const STREET_NAMES = ['Alder', 'Birch', 'Cedar', 'Hazel', 'Rowan'].flatMap(
  name => [`${name} Road`, `${name} Street`, `${name} Terrace`],
);
const DOOR_COUNT_PER_STREET = 20;
const DOOR_SPACING_M = 40;
const STREET_SPACING_M = 120;

/** Builds 300 doors on parallel streets, with overlapping radii. */
export function buildCourierPlaces(): PlaceSeed[] {
  return STREET_NAMES.flatMap((streetName, streetIndex) =>
    Array.from({ length: DOOR_COUNT_PER_STREET }, (_, doorIndex) => ({
      name: `${doorIndex * 2 + 1} ${streetName}`,
      ...offsetCoordinates(DEFAULT_POSITION, {
        eastM: doorIndex * DOOR_SPACING_M,
        northM: -(streetIndex + 1) * STREET_SPACING_M,
      }),
      tags: [`round ${(streetIndex % 3) + 1}`],
      codes: [{ value: String(1047 + streetIndex * 523 + doorIndex * 37) }],
    })),
  );
}
