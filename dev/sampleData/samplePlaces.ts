import { DAY_MS } from '../../src/constants/durations';
import { DEFAULT_POSITION } from '../fakes/FakeLocation';
import { offsetCoordinates } from '../fakes/offsetCoordinates';
import { GREEN_DOOR_JPEG, RED_DOOR_JPEG } from './samplePhotos';
import type { PlaceSeed } from './seedPlaces';

export function buildSamplePlaces(now: number): PlaceSeed[] {
  function addDays(dayCount: number): string {
    return new Date(now + dayCount * DAY_MS).toISOString();
  }

  return [
    {
      name: 'Maple Court',
      category: 'home',
      ...offsetCoordinates(DEFAULT_POSITION, { eastM: 18, northM: 24 }),
      tags: ['family', 'deliveries'],
      notes: 'Third floor, left. Pull the door before you push.',
      codes: [
        { label: 'Street door', value: '4821#' },
        { label: 'Inner gate', value: '07B15' },
      ],
      photos: [GREEN_DOOR_JPEG, RED_DOOR_JPEG],
    },
    {
      name: 'Studio 4B',
      category: 'office',
      ...offsetCoordinates(DEFAULT_POSITION, { eastM: 960, northM: -720 }),
      tags: ['work'],
      codes: [
        { label: 'Main entrance', value: '9035', expiresAt: addDays(3) },
        { label: 'Loading bay', value: '*2207', expiresAt: addDays(-9) },
      ],
    },
    {
      name: 'Gym locker',
      category: 'gym',
      ...offsetCoordinates(DEFAULT_POSITION, { eastM: -2240, northM: 1680 }),
      codes: [{ label: 'Locker 112', value: '36-24-12' }],
    },
    { name: 'Bike lock', codes: [{ value: '0042' }] },
    {
      name: 'Lisbon flat',
      category: 'rental',
      lat: 38.7117,
      lng: -9.1303,
      tags: ['travel'],
      codes: [{ label: 'Lockbox', value: '5580', expiresAt: addDays(-20) }],
    },
  ];
}
