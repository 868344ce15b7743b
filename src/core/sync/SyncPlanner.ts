import type { VaultRecord } from '../../models/record';
import type { Vault } from '../vault/Vault';
import { formatRemoteId, SYNCED_TYPES, type RevisionKey } from './remoteId';
import type { SyncListing } from './SyncStore';

export interface SyncPlan {
  downloads: RevisionKey[];
  uploads: VaultRecord[];
}

/** Compares the vault with listings, for as long as it stays unlocked. */
export class SyncPlanner {
  /**
   * The remote ids of the revisions that the vault holds or has superseded.
   * Without it, each edit would download the revision that it replaced.
   */
  private readonly mergedIds = new Set<string>();
  /** The remote ids of the photos whose local bytes need a new download. */
  private readonly damagedIds = new Set<string>();

  constructor(private readonly vault: Vault) {}

  markAsMerged(revisions: RevisionKey[]): void {
    for (const revision of revisions) {
      const remoteId = formatRemoteId(revision);
      this.mergedIds.add(remoteId);
      this.damagedIds.delete(remoteId);
    }
  }

  /** Returns false when `revision` is already marked. */
  markAsDamaged(revision: RevisionKey): boolean {
    const remoteId = formatRemoteId(revision);
    const isNew = !this.damagedIds.has(remoteId);
    this.damagedIds.add(remoteId);
    return isNew;
  }

  planTransfers({ revisions, repairIds }: SyncListing): SyncPlan {
    const uploads: VaultRecord[] = [];
    for (const type of SYNCED_TYPES) {
      for (const record of this.vault.listRevisions(type)) {
        const remoteId = formatRemoteId(record);
        this.mergedIds.add(remoteId);
        if (!revisions.has(remoteId) || repairIds.has(remoteId)) {
          uploads.push(record);
        }
      }
    }

    const unmerged: RevisionKey[] = [];
    revisions.forEach((revision, remoteId) => {
      if (!this.mergedIds.has(remoteId) || this.damagedIds.has(remoteId)) {
        unmerged.push(revision);
      }
    });
    const downloads = SYNCED_TYPES.flatMap(type =>
      unmerged.filter(revision => revision.type === type),
    );
    return { downloads, uploads };
  }

  /** Lists the remote ids of revisions whose successor is in the store. */
  listSupersededIds({ revisions }: SyncListing): string[] {
    const supersededIds: string[] = [];
    revisions.forEach((revision, remoteId) => {
      const latest = this.vault.getRevision(revision);
      if (
        latest !== undefined &&
        latest.revisionId !== revision.revisionId &&
        this.mergedIds.has(remoteId) &&
        revisions.has(formatRemoteId(latest))
      ) {
        supersededIds.push(remoteId);
      }
    });
    return supersededIds;
  }
}
