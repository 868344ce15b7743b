export interface ContactAddress {
  /** The contact's own label, such as `home`; can be empty. */
  label: string;
  /** The postal address on one line. */
  text: string;
}

export interface Contact {
  id: string;
  name: string;
  addresses: ContactAddress[];
}

export interface Contacts {
  /** Rejects without the `contacts` permission. */
  listContacts(): Promise<Contact[]>;
}
