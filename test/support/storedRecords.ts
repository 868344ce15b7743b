import type { InMemoryCloud } from '../../dev/fakes/FakeCloud';

/** Lists the cloud's key and value for each record in the fake record store. */
export function listStoredRecords(cloud: InMemoryCloud) {
  return Array.from(cloud.values).filter(([key]) =>
    key.startsWith('records/'),
  ) as [string, { bytes: Uint8Array }][];
}

/** Returns the stored record whose name contains `text`. */
export function findStoredRecord(cloud: InMemoryCloud, text: string) {
  return listStoredRecords(cloud).find(([key]) => key.includes(text))![1];
}
