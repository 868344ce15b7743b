import type { Code } from '../../models/code';
import type { Photo, PhotoVariant } from '../../models/photo';
import type {
  RecordKey,
  RecordOfType,
  RecordType,
  VaultRecord,
} from '../../models/record';
import { KeychainError } from '../../services/Keychain';
import type { Services } from '../../services/Services';
import { Emitter } from '../events/Emitter';
import type { BackgroundIndex } from './BackgroundIndex';
import type { BlobCipher } from './BlobCipher';
import { buildIndexChanges } from './buildIndexChanges';
import { buildIndexEntry } from './indexEntry';
import { compareByCreation, compareCodes } from './recordOrder';
import { RecordSet } from './RecordSet';
import { RecordStorage } from './RecordStorage';
import { resolveChanges, type VaultChanges } from './resolveChanges';
import { runTransaction } from './runTransaction';

export type ChangeSource = 'user' | 'sync';

export type VaultEvent =
  | { type: 'unlocked' }
  | { type: 'locked' }
  /** The database was archived or deleted. The vault is locked. */
  | { type: 'cleared' }
  | {
      type: 'committed';
      source: ChangeSource;
      records: VaultRecord[];
      /** The places whose record, codes or photos changed. */
      placeIds: string[];
    };

export class VaultLockedError extends Error {
  constructor() {
    super('Invalid vault state: expected unlocked, got locked');
  }
}

/** The user's records. While locked it reads as empty and refuses writes. */
export class Vault {
  private storage: RecordStorage | null = null;
  private records = new RecordSet();
  private damagedKeys: RecordKey[] = [];
  private readonly events = new Emitter<VaultEvent>();
  private readonly photoReadFailures = new Emitter<string>();

  readonly subscribe = this.events.subscribe;
  /** Reports the photo id each time that `readPhotoBytes` finds no valid data. */
  readonly onPhotoReadFailure = this.photoReadFailures.subscribe;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'database'>,
    private readonly backgroundIndex: BackgroundIndex,
  ) {}

  isUnlocked(): boolean {
    return this.storage !== null;
  }

  loadRecords(cipher: BlobCipher): void {
    const storage = new RecordStorage(this.services.database, cipher);
    const { records, damagedKeys } = storage.readRecords();
    // A key that decrypts no record is the wrong key.
    if (records.length === 0 && damagedKeys.length > 0) {
      throw new KeychainError('unavailable');
    }
    this.storage = storage;
    this.damagedKeys = damagedKeys;
    this.records = new RecordSet();
    for (const record of records) {
      this.records.setRecord(record);
    }
    this.repairIndex();
    this.events.emit({ type: 'unlocked' });
  }

  dropRecords(reason: 'locked' | 'cleared'): void {
    this.storage = null;
    this.records = new RecordSet();
    this.damagedKeys = [];
    if (reason === 'cleared') {
      this.backgroundIndex.clearCache();
    }
    this.events.emit({ type: reason });
  }

  /** Returns the latest revision of a record, which can be a tombstone. */
  getRevision(key: RecordKey): VaultRecord | undefined {
    return this.records.getRecord(key);
  }

  /** Lists the latest revisions of one type, tombstones included. */
  listRevisions(type: RecordType): VaultRecord[] {
    return this.records.listRecords(type);
  }

  getRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordOfType<Type> | undefined {
    const record = this.records.getRecord({ type, id });
    return record?.isDeleted ? undefined : (record as RecordOfType<Type>);
  }

  listRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[] {
    return this.records
      .listRecords(type)
      .filter((record): record is RecordOfType<Type> => !record.isDeleted);
  }

  /** Lists a place's codes in the user's order. */
  listCodes(placeId: string): Code[] {
    return this.records
      .listChildren(placeId)
      .filter(child => child.type === 'code')
      .sort(compareCodes);
  }

  /** Lists a place's photos, oldest first. */
  listPhotos(placeId: string): Photo[] {
    return this.records
      .listChildren(placeId)
      .filter(child => child.type === 'photo')
      .sort(compareByCreation);
  }

  /** Lists the rows that failed authentication and have not been replaced. */
  listDamagedKeys(): RecordKey[] {
    return this.damagedKeys.filter(key => !this.getRevision(key));
  }

  countDamagedRecords(): number {
    return this.listDamagedKeys().length;
  }

  /** Throws when the data is missing or fails authentication. */
  readPhotoBytes(photoId: string, variant: PhotoVariant): Uint8Array {
    const storage = this.requireStorage();
    try {
      return storage.readPhotoBytes(photoId, variant);
    } catch (error) {
      this.photoReadFailures.emit(photoId);
      throw error;
    }
  }

  /** Writes records and their index rows in one transaction, or throws. */
  commitChanges(changes: VaultChanges, source: ChangeSource = 'user'): void {
    const { clock, database } = this.services;
    const storage = this.requireStorage();
    const pending = resolveChanges(this.records, changes, clock.getTime());
    const records = pending.listAllRecords();
    if (records.length === 0) {
      return;
    }
    const indexChanges = buildIndexChanges(this.records, pending);

    const writeRows = (): void => {
      for (const record of records) {
        storage.writeRecord(record);
        const photoData = changes.photoData?.get(record.id);
        if (photoData !== undefined && !record.isDeleted) {
          storage.writePhotoData(record.id, photoData);
        }
      }
      for (const [placeId, entry] of indexChanges) {
        this.backgroundIndex.writeEntry(placeId, entry);
      }
    };
    // A photo repair adds no revision, so stored revisions cannot confirm it.
    const areRowsStored = (): boolean =>
      records.some(record => record !== this.getRevision(record)) &&
      storage.hasRevisions(records);
    runTransaction(database, writeRows, areRowsStored);

    for (const record of records) {
      this.records.setRecord(record);
    }
    const placeIds = Array.from(indexChanges.keys());
    this.events.emit({ type: 'committed', source, records, placeIds });
  }

  private requireStorage(): RecordStorage {
    if (this.storage === null) {
      throw new VaultLockedError();
    }
    return this.storage;
  }

  private repairIndex(): void {
    try {
      if (this.backgroundIndex.isRebuildRequired()) {
        this.backgroundIndex.rebuildIndex(
          this.listRecords('place')
            .map(place => buildIndexEntry(place, this.listCodes(place.id)))
            .filter(entry => entry !== null),
        );
      }
    } catch {
      // A full disk must not block reading codes. The next unlock retries.
    }
  }
}
