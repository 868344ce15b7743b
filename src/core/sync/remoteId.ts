import type { RecordKey, RecordType } from '../../models/record';
import { ID_LENGTH } from '../vault/createId';

/** In transfer order: a place precedes its codes and photos. */
export const SYNCED_TYPES: RecordType[] = ['place', 'code', 'photo'];

const REMOTE_ID_PATTERN = new RegExp(
  `^(${SYNCED_TYPES.join('|')})-(.{${ID_LENGTH}})-(.{${ID_LENGTH}})$`,
);

export interface RevisionKey extends RecordKey {
  revisionId: string;
}

/** Returns the part of a revision's `recordName` that follows the namespace. */
export function formatRemoteId({ type, id, revisionId }: RevisionKey): string {
  return `${type}-${id}-${revisionId}`;
}

/** Returns null unless `remoteId` names a revision of a synced type. */
export function parseRemoteId(remoteId: string): RevisionKey | null {
  const match = REMOTE_ID_PATTERN.exec(remoteId);
  if (match === null) {
    return null;
  }
  return { type: match[1] as RecordType, id: match[2], revisionId: match[3] };
}
