import type { ValueStore } from '../../src/core/events/ValueStore';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { FakeDisk } from './FakeDisk';
import { deleteEntry, setEntry } from './storeEntries';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items: ValueStore<Record<string, string>>;

  constructor(disk: FakeDisk) {
    this.items = disk.createStore('keyValueStorage.items', {});
  }

  async getItem(key: string): Promise<string | null> {
    return this.items.getValue()[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    setEntry(this.items, key, value);
  }

  async removeItem(key: string): Promise<void> {
    deleteEntry(this.items, key);
  }
}
