import type { Settings } from '../../models/settings';
import type { RevisionKey } from './remoteId';

export type SyncFailure =
  | 'offline'
  | 'unreachable'
  | 'refused'
  | 'signedOut'
  | 'missingKey'
  | 'changedKey'
  | 'storage';

export interface SyncProgress {
  transferCount: number;
  percent: number;
}

/** What a finished run had to skip. */
export interface SyncReport {
  /** In the store, but failed authentication or validation. */
  unreadableRevisions: RevisionKey[];
  /** Listed, but gone from the store before their download. */
  missingRevisions: RevisionKey[];
  /** Not uploaded, because their local bytes failed authentication. */
  damagedPhotoCount: number;
}

export type SyncResult =
  | { outcome: 'finished'; report: SyncReport }
  | { outcome: 'failed'; failure: SyncFailure }
  /** The vault is locked, sync is off, or a typed key replaced the secret. */
  | { outcome: 'cancelled' };

export interface SyncActivity {
  /** Null between runs. */
  progress: SyncProgress | null;
  /** Of the last run that ended; it stays set during a retry. */
  failure: SyncFailure | null;
  /** Of the last run that ended; null unless it finished. */
  report: SyncReport | null;
}

export const IDLE_ACTIVITY: SyncActivity = {
  progress: null,
  failure: null,
  report: null,
};

export type SyncStatus =
  | { phase: 'off' }
  | { phase: 'syncing'; progress: SyncProgress }
  | { phase: 'pending'; changeCount: number }
  | { phase: 'failed'; failure: SyncFailure }
  | { phase: 'synced'; lastSyncAt: string };

/** Lists the revisions that a run saw in the store and could not merge. */
export function listSkippedRevisions(report: SyncReport): RevisionKey[] {
  return [...report.unreadableRevisions, ...report.missingRevisions];
}

export function selectSyncStatus(
  { syncOn, lastSyncAt }: Pick<Settings, 'syncOn' | 'lastSyncAt'>,
  { progress, failure }: SyncActivity,
  changeCount: number,
): SyncStatus {
  if (!syncOn) {
    return { phase: 'off' };
  }
  if (progress !== null) {
    return { phase: 'syncing', progress };
  }
  if (failure !== null && failure !== 'offline' && failure !== 'unreachable') {
    return { phase: 'failed', failure };
  }
  if (changeCount > 0 || lastSyncAt === null) {
    return { phase: 'pending', changeCount };
  }
  return failure === 'unreachable'
    ? { phase: 'failed', failure }
    : { phase: 'synced', lastSyncAt };
}
