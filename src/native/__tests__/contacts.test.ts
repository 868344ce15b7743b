import AddressBook from 'react-native-contacts';

import { contacts } from '../contacts';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

async function convertEntry(fields: object) {
  (AddressBook.getAllWithoutPhotos as jest.Mock).mockResolvedValue([
    { recordID: '1', givenName: 'Ada', postalAddresses: [], ...fields },
  ]);
  return (await contacts.listContacts())[0];
}

it.each([
  [{ displayName: 'Dr Ada Byron' }, 'Dr Ada Byron'],
  [{ familyName: 'Byron' }, 'Ada Byron'],
  [{ givenName: '', company: 'Elm Dental' }, 'Elm Dental'],
  [{ givenName: null }, undefined],
])('names the entry %j as %s', async (fields, expected) => {
  expect((await convertEntry(fields))?.name).toBe(expected);
});

it.each([
  ['Android', { formattedAddress: '4 Elm Row\nFlat 2\nLeeds' }],
  ['iOS', { street: '4 Elm Row\nFlat 2', city: 'Leeds', region: '' }],
])('puts an %s address on one line', async (_platform, address) => {
  const contact = await convertEntry({ postalAddresses: [address, {}] });

  expect(contact.addresses).toEqual([
    { label: '', text: '4 Elm Row, Flat 2, Leeds' },
  ]);
});
