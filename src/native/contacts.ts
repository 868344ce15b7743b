import AddressBook, {
  type Contact as AddressBookContact,
  type PostalAddress,
} from 'react-native-contacts';

import type { Contact, ContactAddress, Contacts } from '../services/Contacts';

/** Only Android supplies `formattedAddress`. Any field can have line breaks. */
function convertAddress(address: PostalAddress): ContactAddress {
  const { label, formattedAddress, street, city, region, postCode, country } =
    address;
  const multilineText =
    formattedAddress || [street, city, region, postCode, country].join('\n');
  const lines = multilineText.split('\n').map(line => line.trim());
  return { label: label ?? '', text: lines.filter(Boolean).join(', ') };
}

/** Only Android supplies `displayName`. */
function convertContact(contact: AddressBookContact): Contact {
  const { displayName, givenName, familyName, company } = contact;
  const personName = [givenName, familyName].filter(Boolean).join(' ');
  return {
    id: contact.recordID,
    name: displayName || personName || company || '',
    addresses: contact.postalAddresses
      .map(convertAddress)
      .filter(address => address.text !== ''),
  };
}

export const contacts: Contacts = {
  async listContacts() {
    const entries = await AddressBook.getAllWithoutPhotos();
    return entries.map(convertContact).filter(contact => contact.name !== '');
  },
};
