import type { Code } from './code';
import type { GuestPass, ReceivedPass } from './guestPass';
import type { Photo } from './photo';
import type { Place } from './place';
import type { Revision } from './revision';

export type LiveRecord = Place | Code | Photo | GuestPass | ReceivedPass;

export type RecordType = LiveRecord['type'];

export type RecordOfType<Type extends RecordType> = Extract<
  LiveRecord,
  { type: Type }
>;

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** Replaces a deleted record and holds none of the user's data. */
export interface Tombstone extends RecordKey, Revision {
  isDeleted: true;
  /** Set by "Delete all data" on every device. */
  isErasure?: true;
}

export type VaultRecord = LiveRecord | Tombstone;

/** A record without the revision fields, which the vault sets on commit. */
export type RecordDraft<Type extends LiveRecord = LiveRecord> =
  Type extends unknown
    ? Omit<Type, 'updatedAt' | 'revisionId' | 'isDeleted'>
    : never;
