import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../services/Unsubscribe';

interface ReadableStore<Value> {
  /** Must return an identical value until the store changes. */
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function useStoreValue<Value>(store: ReadableStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
