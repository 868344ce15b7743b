import type { RecordType, VaultRecord } from '../../models/record';
import type { Vault } from '../vault/Vault';
import { formatRemoteId, type RevisionKey } from './remoteId';
import type { RequestPool } from './RequestPool';
import { retainErasedRecords } from './retainErasedRecords';
import type { SyncPayload } from './syncPayload';
import type { SyncPlan, SyncPlanner } from './SyncPlanner';
import type { SyncProgress, SyncReport } from './syncStatus';
import type { SyncListing, SyncStore } from './SyncStore';
import { commitPayloads, readPayload } from './vaultPayloads';

interface TransferGroup {
  types: RecordType[];
  concurrency: number;
  /** The number of downloads per transaction. */
  batchSize: number;
}

const CONCURRENCY = 6;
/** Photos go last, so that a slow photo never delays a code. */
const TRANSFER_GROUPS: TransferGroup[] = [
  { types: ['place', 'code'], concurrency: CONCURRENCY, batchSize: 250 },
  { types: ['photo'], concurrency: 2, batchSize: 4 },
];

export interface RunOptions {
  /** True until a run has finished since sync was turned on. */
  isInitialSync: boolean;
  onProgress: (progress: SyncProgress) => void;
}

interface RunContext extends RunOptions {
  vault: Vault;
  store: SyncStore;
  listing: SyncListing;
  planner: SyncPlanner;
  pool: RequestPool;
  signal: AbortSignal;
}

/** Reconciles the vault with one listing. It is safe to stop at any point. */
export class SyncRun {
  private readonly plan: SyncPlan;
  private completedCount = 0;
  private readonly report: SyncReport = {
    unreadableRevisions: [],
    missingRevisions: [],
    damagedPhotoCount: 0,
  };

  constructor(private readonly context: RunContext) {
    this.plan = context.planner.planTransfers(context.listing);
  }

  async reconcileRecords(): Promise<SyncReport> {
    for (const group of TRANSFER_GROUPS) {
      await this.downloadGroup(group);
      await this.context.pool.sendRequests(
        this.plan.uploads.filter(({ type }) => group.types.includes(type)),
        group.concurrency,
        record => this.uploadRevision(record),
      );
    }
    await this.cleanUpStore();
    this.context.pool.throwFirstError();
    return this.report;
  }

  private async downloadGroup(group: TransferGroup): Promise<void> {
    const { isInitialSync, planner, signal, vault } = this.context;
    const revisions = this.plan.downloads.filter(({ type }) =>
      group.types.includes(type),
    );
    for (let start = 0; start < revisions.length; start += group.batchSize) {
      const batch = revisions.slice(start, start + group.batchSize);
      const payloads = await this.downloadBatch(batch, group.concurrency);
      if (signal.aborted) {
        return;
      }
      const records = payloads.map(payload => payload.record);
      if (isInitialSync) {
        retainErasedRecords(vault, records);
      }
      commitPayloads(vault, payloads);
      planner.markAsMerged(records);
    }
  }

  private async downloadBatch(
    revisions: RevisionKey[],
    concurrency: number,
  ): Promise<SyncPayload[]> {
    const { pool, store } = this.context;
    const payloads: SyncPayload[] = [];
    await pool.sendRequests(revisions, concurrency, async revision => {
      const result = await store.downloadRevision(revision);
      if (result === 'missing') {
        this.report.missingRevisions.push(revision);
      } else if (result === 'unreadable') {
        this.report.unreadableRevisions.push(revision);
      } else {
        payloads.push(result);
      }
      this.advanceProgress();
    });
    return payloads;
  }

  private async uploadRevision(record: VaultRecord): Promise<void> {
    const { listing, store, vault } = this.context;
    const payload = readPayload(vault, record);
    if (payload === 'damaged') {
      this.report.damagedPhotoCount += 1;
    } else if (payload !== 'superseded') {
      await store.uploadRevision(payload);
      listing.revisions.set(formatRemoteId(record), record);
    }
    this.advanceProgress();
  }

  private async cleanUpStore(): Promise<void> {
    const { listing, planner, pool, store } = this.context;
    const { repairIds } = listing;
    const unreadableIds = new Set(
      this.report.unreadableRevisions.map(formatRemoteId),
    );
    await pool.sendRequests(
      planner.listSupersededIds(listing),
      CONCURRENCY,
      remoteId => store.deleteRevision(remoteId),
    );
    await pool.sendRequests(
      Array.from(unreadableIds).filter(remoteId => !repairIds.has(remoteId)),
      CONCURRENCY,
      remoteId => store.addRepairRequest(remoteId),
    );
    await pool.sendRequests(
      Array.from(repairIds).filter(remoteId => !unreadableIds.has(remoteId)),
      CONCURRENCY,
      remoteId => store.deleteRepairRequest(remoteId),
    );
  }

  private advanceProgress(): void {
    this.completedCount += 1;
    const transferCount = this.plan.downloads.length + this.plan.uploads.length;
    const percent = Math.floor((100 * this.completedCount) / transferCount);
    this.context.onProgress({ transferCount, percent });
  }
}
