import fc from 'fast-check';

import { parseVaultRecord } from '../recordSchemas';

const REVISION = {
  id: 'AAAAAAAAAAAAAAAAAAAAA',
  revisionId: 'BBBBBBBBBBBBBBBBBBBBB',
  updatedAt: '2027-01-08T09:41:00.000Z',
};
const TOMBSTONE = { ...REVISION, type: 'place', isDeleted: true };
const LIVE = { ...REVISION, isDeleted: false, createdAt: REVISION.updatedAt };
const PHOTO = { ...LIVE, type: 'photo', placeId: 'CCCCCCCCCCCCCCCCCCCCC' };
const CODE = {
  ...PHOTO,
  type: 'code',
  label: '',
  value: '0070',
  expiresAt: null,
  sortIndex: 0,
};
const PLACE = {
  ...LIVE,
  type: 'place',
  name: 'Maple Court',
  category: 'home',
  lat: 59.3,
  lng: 18.1,
  savedLat: null,
  savedLng: null,
  radiusM: 100,
  reminderOn: true,
  isCodeShownOnArrival: true,
  tags: ['family'],
  notes: '',
  contactId: null,
};

describe('parseVaultRecord', () => {
  it.each([
    ['place', PLACE],
    ['code', CODE],
    ['photo', PHOTO],
    ['tombstone', TOMBSTONE],
    ['record with a field of a later release', { ...PLACE, floorIndex: 3 }],
  ])('returns a %s unchanged', (_description, record) => {
    expect(parseVaultRecord({ ...record })).toEqual(record);
  });

  it.each([
    ['a numeric code value', { ...CODE, value: 70 }],
    ['an empty code value', { ...CODE, value: '' }],
    ['an expiry that is not a date', { ...CODE, expiresAt: 'tomorrow' }],
    ['month 13', { ...CODE, updatedAt: '2027-13-08T09:41:00.000Z' }],
    ['an id with a path separator', { ...CODE, id: '../AAAAAAAAAAAAAAAAAA' }],
    ['a missing field', { ...PLACE, lat: undefined }],
    ['a latitude above 90', { ...PLACE, lat: 91 }],
    ['a name of 61 characters', { ...PLACE, name: 'a'.repeat(61) }],
    ['a non-boolean isDeleted', { ...TOMBSTONE, isDeleted: 'true' }],
    ['the tombstone of a guest pass', { ...TOMBSTONE, type: 'guestPass' }],
  ])('returns null for %s', (_description, record) => {
    expect(parseVaultRecord(record)).toBeNull();
  });

  it('returns null for arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), value => {
        expect(parseVaultRecord(value)).toBeNull();
      }),
      { seed: 7 },
    );
  });
});
