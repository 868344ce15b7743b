import type { ValueStore } from '../../src/core/events/ValueStore';
import type { Contact, Contacts } from '../../src/services/Contacts';
import type { FakeSystem } from './FakeSystem';

export class FakeContacts implements Contacts {
  readonly entries: ValueStore<Contact[]>;

  constructor(private readonly system: FakeSystem) {
    this.entries = system.disk.createStore<Contact[]>('contacts.entries', []);
  }

  async listContacts(): Promise<Contact[]> {
    if (!this.system.permissions.isGranted('contacts')) {
      throw new Error('Missing permission: name=contacts');
    }
    return this.entries.getValue();
  }
}
