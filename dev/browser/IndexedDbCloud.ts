import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FakeCloud } from '../fakes/FakeCloud';

/** A cloud that every tab of the browser shares. */
export class IndexedDbCloud implements FakeCloud {
  private readonly store = createStore('doorpin-cloud', 'values');

  readValue<Value>(key: string): Promise<Value | undefined> {
    return get(key, this.store);
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return set(key, value, this.store);
  }

  deleteValue(key: string): Promise<void> {
    return del(key, this.store);
  }

  listKeys(): Promise<string[]> {
    return keys(this.store);
  }
}
