import type { Contact } from '../../services/Contacts';
import { searchPlaces } from './searchPlaces';

/** Returns the contacts whose name and addresses match `query`, in order. */
export function searchContacts(contacts: Contact[], query: string): Contact[] {
  const entries = contacts.map(contact => ({
    contact,
    name: contact.name,
    tags: contact.addresses.map(address => address.text),
  }));
  return searchPlaces(entries, query).map(entry => entry.contact);
}
