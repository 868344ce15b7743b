import {
  MAX_CODE_VALUE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
} from '../../src/constants/limits';
import { DEFAULT_POSITION } from '../fakes/FakeLocation';
import { offsetCoordinates } from '../fakes/offsetCoordinates';
import { RED_DOOR_JPEG } from './samplePhotos';
import type { PlaceSeed } from './seedPlaces';

/** A place whose texts have their maximum length, and a right-to-left one. */
export const EDGE_CASE_PLACES: PlaceSeed[] = [
  {
    name: 'The Old Biscuit Factory, Warehouse Block C, Courtyard Access',
    category: 'garage',
    ...offsetCoordinates(DEFAULT_POSITION, { northM: 10 }),
    tags: [
      'deliveries before nine o’clock',
      'work',
      'loading bay',
      'keyholder',
    ],
    notes: ''.padEnd(
      MAX_NOTES_LENGTH,
      'Follow the cobbles past the café, then take the second gate. ',
    ),
    codes: [
      {
        label: 'Pedestrian gate by the loaders',
        value: ''.padEnd(MAX_CODE_VALUE_LENGTH, '#0101*482190'),
      },
      { label: 'Lift lobby on the ground floor', value: '#0101*482190#' },
      { label: 'Bike store', value: '36-24-12' },
    ],
    photos: Array(MAX_PHOTO_COUNT).fill(RED_DOOR_JPEG),
  },
  {
    name: 'הבית של סבתא',
    category: 'friend',
    ...offsetCoordinates(DEFAULT_POSITION, { northM: 20 }),
    tags: ['משפחה'],
    notes: 'קומה 3, הדלת השמאלית.',
    codes: [
      { label: 'שער כניסה', value: '482 190#' },
      { label: 'باب المرآب', value: '*73 10#' },
    ],
  },
];
