import type { ValueStore } from '../../src/core/events/ValueStore';

export function setEntry<Entries, Key extends keyof Entries>(
  store: ValueStore<Entries>,
  key: Key,
  value: Entries[Key],
): void {
  store.setValue({ ...store.getValue(), [key]: value });
}

export function deleteEntry<Value>(
  store: ValueStore<Record<string, Value>>,
  key: string,
): void {
  const entries = { ...store.getValue() };
  delete entries[key];
  store.setValue(entries);
}
