import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { TaskQueue } from '../events/TaskQueue';
import { ValueStore } from '../events/ValueStore';

const STORAGE_KEY = 'syncQueue';

/**
 * The ids of the places with changes that no run has uploaded. It only drives
 * "Sync pending": a run compares every record, so storage errors are ignored.
 */
export class SyncQueue {
  readonly changeCount = new ValueStore(0);
  private readonly sequenceNumbersById = new Map<string, number>();
  private lastSequenceNumber = 0;
  private readonly storageTasks = new TaskQueue();

  constructor(private readonly storage: KeyValueStorage) {
    this.runStorageTask(() => this.loadIds());
  }

  addIds(placeIds: string[]): void {
    this.lastSequenceNumber += 1;
    for (const placeId of placeIds) {
      this.sequenceNumbersById.set(placeId, this.lastSequenceNumber);
    }
    this.runStorageTask(() => this.saveIds());
  }

  /** Identifies the changes so far, for `removeIdsThrough`. */
  getSequenceNumber(): number {
    return this.lastSequenceNumber;
  }

  /** Keeps the ids that were added, or added again, after `sequenceNumber`. */
  removeIdsThrough(sequenceNumber: number): Promise<void> {
    return this.runStorageTask(() => {
      this.sequenceNumbersById.forEach((idSequenceNumber, placeId) => {
        if (idSequenceNumber <= sequenceNumber) {
          this.sequenceNumbersById.delete(placeId);
        }
      });
      return this.saveIds();
    });
  }

  removeAllIds(): Promise<void> {
    return this.removeIdsThrough(this.lastSequenceNumber);
  }

  private runStorageTask(task: () => Promise<void>): Promise<void> {
    return this.storageTasks.runTask(task).catch(() => undefined);
  }

  private async loadIds(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    for (const placeId of JSON.parse(json ?? '[]') as string[]) {
      if (!this.sequenceNumbersById.has(placeId)) {
        this.sequenceNumbersById.set(placeId, 0);
      }
    }
    this.changeCount.setValue(this.sequenceNumbersById.size);
  }

  private saveIds(): Promise<void> {
    const placeIds = Array.from(this.sequenceNumbersById.keys());
    this.changeCount.setValue(placeIds.length);
    return placeIds.length === 0
      ? this.storage.removeItem(STORAGE_KEY)
      : this.storage.setItem(STORAGE_KEY, JSON.stringify(placeIds));
  }
}
